import { addDays, dayOnDevice } from '@timeline/core/days';
import { onTestFinished } from 'vitest';
import { openStore, type StoreLocation } from '../server/src/db/store';
import { serverFile } from '../server/src/paths';
import { spawnServer } from '../server/src/testing/server-process';
import { createTestDatabase } from '../server/src/testing/store';

/** The long forms run the same checks many more times. */
export const LONG = Boolean(process.env.LONG);
export const rounds = (quick: number, long: number) => (LONG ? long : quick);

/** A process that is killed when the test ends, if it has not ended by then. */
export function spawnForTest(...args: Parameters<typeof spawnServer>) {
  const child = spawnServer(...args);
  onTestFinished(async () => void (await child.stop('SIGKILL')));
  return child;
}

/** Runs the built `friends-timeline` command. */
export function command(env: Record<string, string>, ...args: string[]) {
  return spawnForTest(process.execPath, [serverFile('bin.js'), ...args], { env });
}

export async function runToEnd(env: Record<string, string>, ...args: string[]) {
  const child = command(env, ...args);
  return { code: await child.exited, output: child.output() };
}

export async function emptyPostgresDatabase() {
  const { url, drop } = await createTestDatabase();
  onTestFinished(drop);
  return url;
}

export async function openForTest(location: StoreLocation) {
  const store = await openStore(location);
  onTestFinished(() => store.close());
  return store.db;
}

/** A trip of whole days, counted from a week ahead so that it is in the future in every time zone. */
export function tripAhead(city: string, startsIn: number, days = 1) {
  const startDate = addDays(dayOnDevice(new Date()), 7 + startsIn);
  return { city, startDate, endDate: addDays(startDate, days - 1) };
}
