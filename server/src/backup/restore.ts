import { createReadStream } from 'node:fs';
import { createInterface } from 'node:readline';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { sql } from 'drizzle-orm';
import { errorCode } from '../db/failures';
import { knownMigrations, migrateDatabase, migrateTo } from '../db/migrate';
import { users } from '../db/schema';
import { type Database, openStore, type StoreLocation } from '../db/store';
import { OperatorError } from '../operator-error';
import { withoutKeysOrTriggers } from './catalogue';
import { type Header, headerSchema, readRowLine } from './format';

const BATCH_CHARACTERS = 2_000_000;

async function* readLines(file: string): AsyncGenerator<string, undefined> {
  try {
    // A failure of either stream reaches the reader, so the callback has nothing to do.
    yield* createInterface({ input: pipeline(createReadStream(file), createGunzip(), () => {}) });
  } catch (error) {
    throw new OperatorError(
      `Cannot read ${file} as a gzipped backup: ${(error as Error).message}. Nothing was restored.`,
    );
  }
}

function readHeader(line: string | undefined, file: string): Header {
  let header: Header;
  try {
    header = headerSchema.parse(JSON.parse(line ?? ''));
  } catch {
    throw new OperatorError(`${file} is not a file that the backup command wrote.`);
  }
  if (header.migrations > knownMigrations().length) {
    throw new OperatorError(
      `${file} was written by a newer release. Restore it with that release or a later one.`,
    );
  }
  return header;
}

/** The SQLSTATE classes of a bad value, a broken constraint and an unknown table. */
const isBadData = (error: unknown): boolean => /^(22|23|42P01|42601)/.test(errorCode(error) ?? '');

// The database's own error would quote people's rows.
const damaged = (file: string, error: unknown): OperatorError =>
  new OperatorError(
    `${file} is damaged or has been edited: the database refused a row (SQLSTATE ${errorCode(error)}). Nothing was restored.`,
  );

async function loadRows(tx: Database, lines: AsyncIterable<string>): Promise<void> {
  let batch = { table: '', rows: '' };
  async function insertBatch(): Promise<void> {
    if (!batch.rows) return;
    const table = sql.identifier(batch.table);
    await tx.execute(
      sql`insert into ${table} select * from json_populate_recordset(null::${table}, ${`[${batch.rows}]`})`,
    );
  }

  for await (const line of lines) {
    if (!line.trim()) continue;
    const { table, row } = readRowLine(line);
    if (table === batch.table && batch.rows.length < BATCH_CHARACTERS) {
      batch.rows += `,${row}`;
    } else {
      await insertBatch();
      batch = { table, rows: row };
    }
  }
  await insertBatch();
}

/**
 * Fills a database that has no accounts from a backup, wholly or not at all. Rows go into the
 * schema of their own release, and later migrations then bring them up to date.
 */
export async function restore(file: string, location: StoreLocation): Promise<void> {
  const lines = readLines(file);
  const header = readHeader((await lines.next()).value, file);

  const store = await openStore(location, async (db) => {
    await migrateTo(db, header.migrations).catch((error: unknown) => {
      if (!(error instanceof OperatorError)) throw error;
      throw new OperatorError('This backup is older than the database. Restore it into a new, empty one.');
    });
    await db.transaction(async (tx) => {
      const tables = sql.join(header.tables.map(sql.identifier), sql`, `);
      await tx.execute(sql`lock table ${tables}`);
      if ((await tx.$count(users)) > 0) {
        throw new OperatorError(
          'That database already has accounts, so it was left as it is. Use a new, empty one.',
        );
      }
      await tx.execute(sql`truncate ${tables}`);
      await withoutKeysOrTriggers(tx, () => loadRows(tx, lines)).catch((error: unknown) => {
        throw isBadData(error) ? damaged(file, error) : error;
      });
    });
    await migrateDatabase(db);
    await db.execute(sql`analyze`);
  });
  await store.close();
}
