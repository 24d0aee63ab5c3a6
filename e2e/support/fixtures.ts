import { AxeBuilder } from '@axe-core/playwright';
import {
  test as base,
  type BrowserContext,
  type BrowserContextOptions,
  expect,
  type Page,
} from '@playwright/test';
import { createPerson, type RemotePerson } from '../../server/src/testing/remote-people';
import type { ServerProcess } from '../../server/src/testing/server-process';
import { spawnTestServer } from '../../server/src/testing/spawn-test-server';
import { watchCanvases } from './canvas';
import { collectProblems, openApp, type VisitOptions } from './visit';

export { befriend, placeIdOf, savePlan } from '../../server/src/testing/remote-people';
export { DESKTOP, PHONE } from './chromium';
export { expect };

interface Fixtures {
  /** Signs someone up through the API: `person({ name: 'Ana', home: 'Köln' })`. */
  person: (fields?: Parameters<typeof createPerson>[1]) => Promise<RemotePerson>;
  /** Opens the app in a browser profile of its own, signed in as this person, or signed out for null. */
  visit: (
    person: RemotePerson | null,
    path?: string,
    options?: VisitOptions & BrowserContextOptions,
  ) => Promise<Page>;
}

/** One server serves all of a worker's tests, which stay apart by making people of their own. */
export const test = base.extend<Fixtures, { server: ServerProcess }>({
  server: [
    // Playwright reads a fixture's needs from this pattern, so it must be there even when empty.
    // eslint-disable-next-line no-empty-pattern
    async ({}, provide) => {
      const server = await spawnTestServer();
      await provide(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  person: ({ server }, provide) => provide((fields) => createPerson(server, fields)),

  async visit({ browser, server }, provide) {
    const contexts: BrowserContext[] = [];
    const problems: string[] = [];
    await provide(async (person, path = '/', { today, ...options } = {}) => {
      const context = await browser.newContext({ baseURL: server.url, ...options });
      contexts.push(context);
      await collectProblems(context, problems);
      await watchCanvases(context);
      return openApp(context, new URL(path, server.url), person, { today });
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(problems, 'page errors and content policy violations').toEqual([]);
  },
});

/** Checks what is on the screen against WCAG 2.2 AA. */
export async function expectAccessible(page: Page) {
  const tags = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
  // Something that is still fading in would be judged on its contrast halfway.
  await expect(async () => {
    const { violations } = await new AxeBuilder({ page }).withTags(tags).analyze();
    expect(
      violations.flatMap(({ id, nodes }) =>
        nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`),
      ),
    ).toEqual([]);
  }).toPass({ timeout: 20_000 });
}
