import { readFile, stat } from 'node:fs/promises';
import { LIMITS } from '@timeline/core/limits';
import { sql } from 'drizzle-orm';
import { festivals } from '../db/schema';
import { type Database, openStore, type StoreLocation } from '../db/store';
import { OperatorError } from '../operator-error';
import { openGazetteer } from '../places/gazetteer';
import type { Edition } from './bundled';
import { fullName, readFestivalFile } from './festival-file';

/** One statement, so all are stored or none. A festival with a known id is replaced and keeps its marks. */
export async function storeFestivals(db: Database, editions: Edition[]): Promise<void> {
  await db
    .insert(festivals)
    .values(editions)
    .onConflictDoUpdate({
      target: festivals.id,
      set: {
        name: sql`excluded.name`,
        placeId: sql`excluded.place_id`,
        startDate: sql`excluded.start_date`,
        endDate: sql`excluded.end_date`,
      },
    });
}

async function textOf(file: string): Promise<string> {
  try {
    if ((await stat(file)).size > LIMITS.festivalFileBytes)
      throw new Error(`it is over ${LIMITS.festivalFileBytes / 1e6} MB`);
    return new TextDecoder('utf-8', { fatal: true }).decode(await readFile(file));
  } catch (error) {
    throw new OperatorError(`${file} cannot be read as a JSON file in UTF-8: ${(error as Error).message}.`);
  }
}

export async function importFestivals(location: StoreLocation, file: string): Promise<void> {
  const gazetteer = openGazetteer();
  const editions = readFestivalFile(gazetteer, await textOf(file));
  const store = await openStore(location);
  await storeFestivals(store.db, editions).finally(() => store.close());
  for (const { id, name, placeId, startDate, endDate } of editions)
    console.log(`${startDate} to ${endDate}  ${name} in ${fullName(gazetteer.find(placeId)!)} (${id})`);
  console.log(`Imported ${editions.length} ${editions.length === 1 ? 'festival' : 'festivals'}.`);
}
