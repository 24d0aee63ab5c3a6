import { runInThisContext } from 'node:vm';

// Jest gives tests a copy of process.env, and only the real one moves the clock.
const { env } = runInThisContext('process');

/** Sets the device's time zone for the tests of this file or `describe`. */
export function inTimeZone(zone: string) {
  const before = env.TZ;
  beforeEach(() => {
    env.TZ = zone;
    expect(new Intl.DateTimeFormat().resolvedOptions().timeZone).toBe(zone);
  });
  afterEach(() => {
    if (before === undefined) delete env.TZ;
    else env.TZ = before;
  });
}
