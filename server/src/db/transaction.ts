import { errorCode } from './failures';
import type { Database } from './store';

const DEADLOCK = '40P01';
const ROW_GONE = '23503';
const ROW_TAKEN = '23505';
const RACES = [DEADLOCK, ROW_GONE, ROW_TAKEN];
const TRIES = 4;

const sequels = new WeakMap<Database, Set<() => void>>();

/** Calls `sequel` once, if and when the `inTransaction` that gave this `tx` commits. */
export const afterCommit = (tx: Database, sequel: () => void): void => void sequels.get(tx)?.add(sequel);

/** Runs `work` in a transaction, again if it lost a race: the next try sees the winner's rows and answers properly. */
export async function inTransaction<T>(db: Database, work: (tx: Database) => Promise<T>): Promise<T> {
  for (let tries = 1; ; tries++) {
    try {
      const own = new Set<() => void>();
      const result = await db.transaction((tx) => {
        sequels.set(tx, own);
        return work(tx);
      });
      for (const sequel of own) sequel();
      return result;
    } catch (error) {
      if (tries === TRIES || !RACES.includes(errorCode(error) ?? '')) throw error;
    }
  }
}
