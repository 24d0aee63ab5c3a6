import { createWriteStream } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import { sql } from 'drizzle-orm';
import type { QueryResult } from 'pg';
import { knownMigrations } from '../db/migrate';
import type { Database } from '../db/store';
import { tableNames } from './catalogue';
import { type Header, rowLine } from './format';

/** Small enough for a batch of photos to fit in memory. */
const FETCH_ROWS = sql`fetch 200 from backup`;

async function* backupText(tx: Database): AsyncGenerator<string> {
  const tables = await tableNames(tx);
  const header: Header = { format: 'friends-timeline-backup', migrations: knownMigrations().length, tables };
  yield `${JSON.stringify(header)}\n`;

  for (const table of tables) {
    await tx.execute(
      sql`declare backup no scroll cursor for select to_jsonb(t.*)::text as row from ${sql.identifier(table)} t`,
    );
    for (;;) {
      const { rows } = (await tx.execute(FETCH_ROWS)) as QueryResult<{ row: string }>;
      if (rows.length === 0) break;
      yield rows.map(({ row }) => rowLine(table, row)).join('');
    }
    await tx.execute(sql`close backup`);
  }
}

/** Writes every table as it stood at one instant. The file appears only once it is whole and on the disk. */
export async function backUp(db: Database, file: string): Promise<void> {
  const unfinished = `${file}.${process.pid}.unfinished`;
  try {
    await db.transaction(
      (tx) =>
        pipeline(backupText(tx), createGzip(), createWriteStream(unfinished, { mode: 0o600, flush: true })),
      { isolationLevel: 'repeatable read', accessMode: 'read only' },
    );
    await rename(unfinished, file);
  } finally {
    await rm(unfinished, { force: true });
  }
}
