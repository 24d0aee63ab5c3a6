import { join } from 'node:path';
import { chromium, type Page } from '@playwright/test';
import { DESKTOP, launchOptions, PHONE } from './chromium';
import { collectProblems, openApp } from './visit';

const VIEWS = {
  light: { viewport: PHONE, colorScheme: 'light' },
  dark: { viewport: PHONE, colorScheme: 'dark' },
  desktop: { viewport: DESKTOP, colorScheme: 'light' },
} as const;

const SETTLE_MS = 1_500;

/** Saves `<folder>/<route>-{light,dark,desktop}.png` for each route, and prints any page errors. */
export async function photograph(
  server: { url: string },
  person: { token: string } | null,
  routes: string[],
  { folder = 'test-results/screens', deviceScaleFactor = 1, prepare = async (_page: Page) => {} } = {},
) {
  const browser = await chromium.launch(launchOptions());
  const problems: string[] = [];
  try {
    for (const route of routes) {
      for (const [view, options] of Object.entries(VIEWS)) {
        const context = await browser.newContext({ ...options, deviceScaleFactor, locale: 'en-GB' });
        await collectProblems(context, problems);
        const page = await openApp(context, new URL(route, server.url), person);
        await prepare(page);
        await page.waitForTimeout(SETTLE_MS);
        const path = join(folder, `${route.match(/\w+/g)?.join('-') ?? 'timeline'}-${view}.png`);
        await page.screenshot({ path });
        console.log(path);
        await context.close();
      }
    }
  } finally {
    await browser.close();
    for (const problem of new Set(problems)) console.error(problem);
  }
}
