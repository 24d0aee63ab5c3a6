import { existsSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { dirname, join, resolve } from 'node:path';
import { backUp } from '../backup/back-up';
import { restore } from '../backup/restore';
import { holdsDatabase } from '../db/embedded/folder';
import { openStore, type StoreLocation } from '../db/store';
import { OperatorError } from '../operator-error';

async function backUpFrom(location: StoreLocation, file: string): Promise<void> {
  // Opening would make an empty database, and a mistyped folder would then look backed up.
  if (!location.databaseUrl && !holdsDatabase(location.dataDir)) {
    throw new OperatorError(`There is no database in ${resolve(location.dataDir)}. Check DATA_DIR.`);
  }
  const store = await openStore(location);
  await backUp(store.db, file).finally(() => store.close());
}

export async function backUpToFile(location: StoreLocation, file: string): Promise<void> {
  if (existsSync(file)) throw new OperatorError(`${file} already exists. Give the backup a new name.`);
  if (!existsSync(dirname(file)))
    throw new OperatorError(`There is no folder ${dirname(file)} to write the backup in.`);
  await backUpFrom(location, file);
  console.log(`Backed up to ${resolve(file)}.`);
}

export async function restoreFromFile(location: StoreLocation, file: string): Promise<void> {
  await restore(file, location);
  console.log(`Restored from ${resolve(file)}.`);
}

export async function moveToPostgres({ databaseUrl, dataDir }: StoreLocation): Promise<void> {
  if (!databaseUrl) throw new OperatorError('Set DATABASE_URL to the PostgreSQL database to move to.');
  const file = join(dataDir, 'moving.gz');
  await backUpFrom({ dataDir }, file);
  await restore(file, { databaseUrl, dataDir }).finally(() => rm(file));
  console.log(
    `Copied to PostgreSQL. Keep DATABASE_URL set from now on. ${resolve(dataDir)} is no longer needed.`,
  );
}
