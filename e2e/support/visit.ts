import type { BrowserContext } from '@playwright/test';
import { madeUpAddress } from '../../server/src/testing/client';

export interface VisitOptions {
  /** The browser's date. Its clock runs on from noon UTC that day, and the server's is not changed. */
  today?: string;
}

/** Adds every uncaught error and content policy violation in this profile to `problems`. */
export async function collectProblems(context: BrowserContext, problems: string[]) {
  context.on('weberror', (error) => problems.push(error.error().stack ?? error.error().message));
  await context.addInitScript(`addEventListener('securitypolicyviolation', (event) =>
    reportError(new Error('Content policy: ' + event.violatedDirective + ' blocked ' + event.blockedURI + ' in ' + event.sourceFile)))`);
}

export const giveSession = (context: BrowserContext, { hostname }: URL, token: string) =>
  context.addCookies([
    { name: 'session', value: token, domain: hostname, path: '/api', httpOnly: true, sameSite: 'Strict' },
  ]);

export async function openApp(
  context: BrowserContext,
  url: URL,
  person: { token: string } | null,
  { today }: VisitOptions = {},
) {
  await context.setExtraHTTPHeaders({ 'x-forwarded-for': madeUpAddress() });
  if (today) await context.clock.setSystemTime(`${today}T12:00:00Z`);
  if (person) await giveSession(context, url, person.token);
  const page = await context.newPage();
  await page.goto(url.href);
  return page;
}
