import { LIMITS } from '@timeline/core/limits';
import { expect } from 'vitest';
import { WAIT_MS } from '../server/src/alerts/waiting-apps';
import { bearer, clientOf } from '../server/src/testing/client';

/** Has a person's apps wait on each of these servers, and expects `cause` to wake them all with one more alert. */
export async function expectWoken(
  servers: { url: string }[],
  { token }: { token: string },
  cause: () => Promise<unknown>,
) {
  const apps = servers.map((server) => clientOf(server, bearer(token)));
  const before = await apps[0].get('/notifications/unread');
  const runsOutAt = performance.now() + WAIT_MS;
  /** As the app does, it waits again when an earlier alert's sending wakes it for nothing. */
  async function news(app) {
    const answer = await app.call('GET', `/notifications/unread?after=${before.version}`);
    return answer.body.version === before.version ? news(app) : answer;
  }
  const polls = apps.map((app) => Array.from({ length: LIMITS.openApps + 1 }, () => news(app)));
  // The one too many is refused, which shows that the others are waiting.
  for (const onOneServer of polls) expect((await Promise.race(onOneServer)).status).toBe(429);

  await cause();
  const woken = (await Promise.all(polls.flat())).filter(({ ok }) => ok);
  expect(woken.map(({ body }) => body.count)).toEqual(
    Array(LIMITS.openApps * servers.length).fill(before.count + 1),
  );
  expect(performance.now(), 'they were woken, and did not just run out').toBeLessThan(runsOutAt);
}
