import type { Page, Route } from '@playwright/test';
import { befriend, expect, expectAccessible, savePlan, test as base } from './support/fixtures';
import { expectIn, tapFirstTrip } from './support/grid';
import {
  addTrip,
  button,
  closeAudience,
  crossingAlertsOf,
  day,
  days,
  fillPlan,
  hideFrom,
  ownRow,
  plansOf,
  saveAndLeave,
} from './support/planning';

const stored = (page: Page, prefix: string) =>
  page.evaluate((start) => Object.keys(localStorage).filter((key) => key.startsWith(start)), prefix);

/** Ana has the timeline open and synced. Ben lives in Lisbon and Cleo in Porto, so both can be picked offline. */
const test = base.extend({
  async circle({ person, visit }, provide) {
    const ana = await person();
    const [ben, cleo] = [
      await person({ name: 'Ben', home: 'Lisbon' }),
      await person({ name: 'Cleo', home: 'Porto' }),
    ];
    await befriend(ana, ben, cleo);
    const page = await visit(ana);
    await expect.poll(() => stored(page, `cache:${ana.id}:synced`)).toHaveLength(1);
    await page.waitForFunction(() =>
      performance.getEntries().some(({ name }) => name.includes('bottom-panel')),
    );
    await provide({ ana, ben, page });
  },
});

/** What a cut-off page's requests meet. It is swapped, since changing Playwright's routes lets go of requests in flight. */
let line: (route: Route) => Promise<void>;

/** Unlike `setOffline`, this lets the page itself be loaded again, as an installed app can be. */
async function cutOff(page: Page) {
  line = (route) => route.abort();
  await page.context().route('**/api/**', (route) => line(route));
  await page.reload();
  await expect(page.getByText(/^Offline/)).toBeVisible();
}

async function reconnect(page: Page) {
  line = (route) => route.continue();
  await page.evaluate(() => dispatchEvent(new Event('online')));
}

async function editFirstTrip(page: Page) {
  await tapFirstTrip(page.getByTestId('own-row'));
  await button(page, 'Edit plan').click();
}

async function signIn(page: Page, server, { email }) {
  await page.getByLabel('E-mail address').fill(email);
  await button(page, 'Send code').click();
  await page.getByLabel('Sign-in code').fill(await server.codeFor(email));
  await expect(ownRow(page)).toBeVisible();
}

test('a trip added offline shows as pending, and syncs on reconnecting', async ({
  circle: { ana, ben, page },
}) => {
  await page.context().setOffline(true);
  await expect(page.getByText(/^Offline · synced \d\d:\d\d/)).toBeVisible();
  await addTrip(page, 'Lisbon', days(0, 4));
  await expect(ownRow(page)).toHaveAccessibleName(/Lisbon.*Pending/);
  await expectIn(page.getByTestId('own-row'), 'trips').toMatchObject([{ dashed: true }]);
  await expectAccessible(page);
  expect(await plansOf(ana)).toEqual([]);

  await page.context().setOffline(false);
  await expect(ownRow(page)).not.toHaveAccessibleName(/Pending/);
  await expect(ownRow(page)).toHaveAccessibleName(/Lisbon/);
  await expectIn(page.getByTestId('own-row'), 'trips').toMatchObject([{ dashed: false }]);
  await expect(page.getByText(/^Offline/)).toBeHidden();
  expect(await plansOf(ana)).toMatchObject([days(0, 4)]);
  expect(await crossingAlertsOf(ben)).toHaveLength(1);
  await expect.poll(() => stored(page, 'queue:')).toEqual([]);
});

test('a saved trip stays in view when the connection goes before fresh data arrives', async ({
  circle: { page },
}) => {
  line = async () => {};
  await page.route(/\/api\/(plans|timeline)(\?|$)/, (route) => line(route));
  const refreshing = page.waitForRequest('**/api/plans');
  await addTrip(page, 'Lisbon', days(0, 4));
  await refreshing;
  // A second sync starts while the first is still waiting for its answers.
  line = (route) => route.abort();
  await page.evaluate(() => dispatchEvent(new Event('online')));
  await page.waitForTimeout(1_000);
  await expect(ownRow(page)).toHaveAccessibleName(/Lisbon/);
  expect(await stored(page, 'queue:')).toHaveLength(1);
});

test('the last synced timeline shows before any request answers', async ({ circle: { page } }) => {
  await page.route('**/api/**', () => {});
  await page.reload();
  await expect(page.getByRole('button', { name: /^Ben\..*Lisbon/ })).toBeVisible({ timeout: 10_000 });
});

test('pending edits survive a reload, and two tabs keep each other’s', async ({ circle: { ana, page } }) => {
  await cutOff(page);
  const second = await page.context().newPage();
  await second.goto('/');
  await Promise.all([addTrip(page, 'Lisbon', days(0, 4)), addTrip(second, 'Porto', days(10, 12))]);
  await page.reload();
  for (const tab of [page, second]) await expect(tab.getByText(/2 changes waiting/)).toBeVisible();
  await expect(ownRow(page)).toHaveAccessibleName(/Lisbon.*Pending.*Porto.*Pending/);

  await reconnect(page);
  await expect.poll(() => plansOf(ana)).toMatchObject([days(0, 4), days(10, 12)]);
  for (const tab of [page, second])
    await expect(ownRow(tab)).toHaveAccessibleName(/^(?!.*Pending).*Lisbon.*Porto/);
});

test('a reply lost after the server saved makes one trip, and the next edit is not stale', async ({
  circle: { ana, ben, page },
}) => {
  await cutOff(page);
  await addTrip(page, 'Lisbon', days(0, 4));
  line = async (route) => {
    if (route.request().url().endsWith('/api/me')) return route.continue();
    if (route.request().method() === 'PUT') {
      line = (later) => later.abort();
      await route.fetch();
    }
    await route.abort();
  };
  await page.evaluate(() => dispatchEvent(new Event('online')));
  await expect.poll(() => plansOf(ana)).toHaveLength(1);
  await expect(ownRow(page)).toHaveAccessibleName(/Pending/);

  await editFirstTrip(page);
  await page.getByLabel('Last day', { exact: true }).fill(day(6));
  await saveAndLeave(page);
  await reconnect(page);
  await expect.poll(() => stored(page, 'queue:')).toEqual([]);
  expect(await plansOf(ana)).toMatchObject([days(0, 6)]);
  expect(await crossingAlertsOf(ben)).toHaveLength(1);
});

test('a trip created and then hidden offline never reaches that friend', async ({
  circle: { ana, ben, page },
}) => {
  await page.context().setOffline(true);
  await addTrip(page, 'Lisbon', days(0, 4));
  await addTrip(page, 'Köln', days(6, 7));
  await editFirstTrip(page);
  await hideFrom(page, 'Ben');
  await expect(page.getByText('Hiding takes effect once synced.')).toBeVisible();
  await closeAudience(page);
  await saveAndLeave(page);

  const sent = page.waitForRequest('**/api/plans/batch');
  await page.context().setOffline(false);
  await sent;
  await expect.poll(() => plansOf(ana)).toMatchObject([{ hiddenFrom: [ben.id], version: 2 }, days(6, 7)]);
  expect(await crossingAlertsOf(ben)).toEqual([]);
});

test('a queue waits through a 401 and another account, and goes when its owner returns', async ({
  circle: { ana, ben, page },
  server,
}) => {
  await cutOff(page);
  await addTrip(page, 'Porto', days(0, 4));
  await page.context().clearCookies();
  await reconnect(page);
  await expect(page.getByLabel('E-mail address')).toBeVisible();
  await expect.poll(() => stored(page, 'cache:')).toEqual([]);

  await signIn(page, server, ben);
  await expect(ownRow(page)).toHaveAccessibleName(/^(?!.*Porto).*Lisbon/);
  await page.goto('/unsent');
  await expect(page.getByText('Everything is synced')).toBeVisible();
  await page.context().clearCookies();
  await page.goto('/');
  expect([await plansOf(ana), await plansOf(ben)]).toEqual([[], []]);

  await signIn(page, server, ana);
  await expect.poll(() => plansOf(ana)).toMatchObject([days(0, 4)]);
  expect(await plansOf(ben)).toEqual([]);
});

test('a queue is not sent with a cookie that has become someone else’s', async ({
  circle: { ana, ben, page },
}) => {
  await cutOff(page);
  await addTrip(page, 'Porto', days(0, 4));
  const [cookie] = await page.context().cookies();
  await page.context().addCookies([{ ...cookie, value: ben.token }]);
  await reconnect(page);
  await expect(ownRow(page)).toHaveAccessibleName(/^(?!.*Porto).*Lisbon/);
  expect(await plansOf(ben)).toEqual([]);
  expect(await stored(page, `queue:${ana.id}`)).toHaveLength(1);
});

test('a refused edit becomes a draft, hides the stored plan anyway and blocks nothing', async ({
  circle: { ana, ben, page },
}) => {
  await addTrip(page, 'Lisbon', days(0, 4));
  const [{ id }] = await plansOf(ana);
  await expect.poll(() => stored(page, 'queue:')).toEqual([]);
  await page.context().setOffline(true);
  await addTrip(page, 'Porto', days(10, 12));
  await editFirstTrip(page);
  await page.getByLabel('Last day', { exact: true }).fill(day(6));
  await hideFrom(page, 'Ben');
  await closeAudience(page);
  await saveAndLeave(page);
  await page.keyboard.press('Escape');
  await savePlan(ana, { id, city: 'Lisbon', ...days(0, 4), note: 'From the laptop' });

  await page.context().setOffline(false);
  await button(page, /1 change was not saved/).click();
  await expect(page.getByText(/changed somewhere else/)).toBeVisible();
  await expectAccessible(page);
  const kept = { hiddenFrom: [ben.id], note: 'From the laptop' };
  expect(await plansOf(ana)).toMatchObject([{ ...days(0, 4), ...kept }, days(10, 12)]);

  await button(page, 'Fix it').click();
  await saveAndLeave(page);
  await expect(page.getByText('Everything is synced')).toBeVisible();
  expect(await plansOf(ana)).toMatchObject([{ ...days(0, 6), ...kept }, days(10, 12)]);
});

test('shortening Lisbon and then adding Porto offline both land', async ({ circle: { ana, page } }) => {
  await addTrip(page, 'Lisbon', days(0, 4));
  await page.context().setOffline(true);
  await button(page, 'Add a plan').click();
  await fillPlan(page, 'Porto', day(4), day(7));
  await button(page, /^End Lisbon on/).click();
  await expect(page.getByText(/This shares a day/)).toBeHidden();
  await saveAndLeave(page);
  await page.context().setOffline(false);
  await expect.poll(() => plansOf(ana)).toMatchObject([days(0, 3), days(4, 7)]);
});

test('a plan can be made when the connection goes before the other screens have downloaded', async ({
  person,
  visit,
}) => {
  const ana = await person();
  const page = await visit(ana);
  await page.route(/\/(new|edit|alerts|bottom-panel)-\w+\.js$/, (route) => route.abort());
  await page.reload();
  await expect(ownRow(page)).toBeVisible();
  await expect.poll(() => stored(page, `cache:${ana.id}:["plans"`)).not.toHaveLength(0);
  await page.context().setOffline(true);

  await button(page, /^Alerts/).click();
  await expect(page.getByText('This screen needs a connection')).toBeVisible();
  await button(page, 'Back').click();
  await addTrip(page, 'Köln', days(0, 2));
  await page.context().setOffline(false);
  await expect.poll(() => plansOf(ana)).toMatchObject([days(0, 2)]);
});
