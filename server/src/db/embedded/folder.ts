import fs from 'node:fs';
import { join, resolve } from 'node:path';
import { tryLock } from 'fs-native-extensions';
import { OperatorError } from '../../operator-error';
import type { Prepare } from '../migrate';
import type { Store } from '../store';
import { durableOptions, syncPath } from './durable';
import { startEngine, storeOnEngine } from './engine';

/**
 * Two processes on one folder would overwrite each other's writes. The operating system holds
 * this lock for as long as its process lives, and no longer. Returns the way to release it.
 */
function lockFolder(folder: string): () => void {
  let descriptor: number;
  try {
    fs.mkdirSync(folder, { recursive: true, mode: 0o700 });
    descriptor = fs.openSync(join(folder, 'lock'), 'a');
  } catch (error) {
    throw new OperatorError(`Cannot use ${folder} as DATA_DIR: ${(error as Error).message}.`);
  }
  if (tryLock(descriptor)) return () => fs.closeSync(descriptor);
  fs.closeSync(descriptor);
  throw new OperatorError(
    `Another process is using the data folder ${folder}. Stop it, or set DATA_DIR to another folder. ` +
      'Several processes can share a PostgreSQL server, named in DATABASE_URL.',
  );
}

/** A half-made database cannot be opened, so it gets its real name only once it is whole and on the disk. */
async function createDatabase(folder: string, database: string): Promise<void> {
  const unfinished = `${database}.unfinished`;
  fs.rmSync(unfinished, { recursive: true, force: true });
  await (await startEngine({ dataDir: unfinished })).close();
  for (const entry of fs.readdirSync(unfinished, { recursive: true, encoding: 'utf8' })) {
    syncPath(join(unfinished, entry));
  }
  syncPath(unfinished);
  fs.renameSync(unfinished, database);
  syncPath(folder);
}

const databaseIn = (dataDir: string): string => resolve(dataDir, 'database');

export const holdsDatabase = (dataDir: string): boolean => fs.existsSync(databaseIn(dataDir));

export async function openFolderStore(dataDir: string, prepare: Prepare): Promise<Store> {
  const folder = resolve(dataDir);
  const database = databaseIn(folder);
  const unlock = lockFolder(folder);
  try {
    if (!holdsDatabase(folder)) await createDatabase(folder, database);
    const store = await storeOnEngine(await startEngine(durableOptions(database)), prepare);
    return { ...store, close: () => store.close().finally(unlock) };
  } catch (error) {
    unlock();
    throw error;
  }
}
