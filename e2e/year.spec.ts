import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { dayInWords } from '@timeline/core/day-words';
import { dayOnDevice } from '@timeline/core/days';
import { expect, placeIdOf, savePlan, test } from './support/fixtures';
import { sentencesOf } from './support/grid';
import {
  addTrip,
  button,
  closeAudience,
  day,
  days,
  fillPlan,
  hideFrom,
  saveAndLeave,
} from './support/planning';

const inWords = (offset) => dayInWords(day(offset), dayOnDevice(new Date()));

/** The other journeys each start from a prepared account. Here every step rests on those before it. */
test('one person’s year, from signing up to deleting the account', async ({ person, visit, server }) => {
  test.slow();
  const handle = `n${randomUUID().slice(0, 8)}`;
  const [ben, ines] = [
    await person({ name: 'Ben', home: 'Oslo' }),
    await person({ name: 'Inês', home: 'Lisbon' }),
  ];
  await savePlan(ben, { city: 'Lisbon', ...days(-2, 2) });
  const placeId = await placeIdOf(ben, 'Lisbon');
  await ben.put(`/tips/${randomUUID()}`, { placeId, venueName: 'Pastéis de Belém', category: 'eat' });
  await ines.put(`/tips/${randomUUID()}`, { placeId, venueName: 'pasteis de belem', category: 'eat' });

  const page = await visit(null);
  const openTab = (name) => page.getByRole('link', { name }).click();
  /** Maya's row as a friend gets it: a city and a first day for each stretch. */
  async function rowFor(friend) {
    const { rows, places } = await friend.get(`/timeline?from=${day(0)}&to=${day(300)}`);
    const row = rows.find(({ user }) => user.displayName === 'Maya');
    return row?.segments.map(({ placeId, startDate }) => [places[placeId].name, startDate]);
  }

  await test.step('sign up', async () => {
    await page.getByLabel('E-mail address').fill(`${handle}@example.com`);
    await button(page, 'Send code').click();
    await page.getByLabel('Sign-in code').fill(await server.codeFor(`${handle}@example.com`));
    await page.getByLabel('Your name').fill('Maya');
    await page.getByLabel('Handle').fill(handle);
    await button(page, 'Home city').click();
    await page.getByRole('textbox', { name: 'Search for a city' }).fill('Koeln');
    await page.getByRole('button', { name: /^Köln/ }).first().click();
    await button(page, 'Open my timeline').click();
  });

  await test.step('make two friends', async () => {
    await button(page, 'Add friends').click();
    await ines.post('/friends/requests', { handle });
    await page.getByLabel('Your friend’s handle').fill(`@${ben.handle}`);
    await button(page, /^Add$/).click();
    await expect(page.getByText('Waiting for an answer')).toBeVisible();
    await ben.post(`/friends/${(await ben.get('/friends')).incoming[0].id}/accept`);
    await button(page, 'Accept Inês').click();
    await expect(page.getByText('2 friends', { exact: true })).toBeVisible();
    await openTab('Timeline');
  });

  await test.step('plan Lisbon from their tips, and go on to Porto in the middle of it', async () => {
    await button(page, 'Add a plan').click();
    await fillPlan(page, 'Lisbon', day(0), day(9));
    await expect(page.getByText('Ben and Inês will be there')).toBeVisible();
    await expect(button(page, /de Bel.m.*2 friends/i)).toBeVisible();
    await saveAndLeave(page);

    await button(page, 'Add a plan').click();
    await fillPlan(page, 'Porto', day(5), day(9));
    await button(page, `End Lisbon on ${inWords(4)}`).click();
    await saveAndLeave(page);
  });

  await test.step('move abroad for six months, with a trip from there that Ben must not see', async () => {
    await button(page, 'Add a plan').click();
    await page.getByRole('radio', { name: 'Chapter' }).click();
    await fillPlan(page, 'Copenhagen', day(30), day(210));
    await expect(page.getByText(`You go back to Köln on ${inWords(211)}.`)).toBeVisible();
    await saveAndLeave(page, 'Save chapter');

    await button(page, 'Add a plan').click();
    await fillPlan(page, 'Oslo', day(60), day(63));
    await hideFrom(page, 'Ben');
    await closeAudience(page);
    await saveAndLeave(page);
  });

  await test.step('run a group trip', async () => {
    await openTab('Groups');
    await button(page, 'Propose a trip').click();
    await page.getByLabel('Title').fill('Surf weekend');
    await page.getByLabel('Earliest day').fill(day(240));
    await page.getByLabel('Latest day').fill(day(243));
    await button(page, 'Friends to invite').click();
    await page.getByRole('checkbox', { name: /^Ben/ }).click();
    await button(page, 'Done').click();
    await button(page, 'Send proposal').click();
    await expect(page.getByText('Best dates')).toBeVisible();
    const [{ id }] = (await ben.get('/proposals')).proposals;
    await ben.put(`/proposals/${id}/unavailability`, { dates: [day(240)] });
    await page.reload();
    await expect(page.getByText('1 of 2 free · not Ben')).toBeVisible();
    await page
      .getByRole('button', { name: /^Confirm / })
      .first()
      .click();
    await page.getByRole('textbox', { name: 'Search for a city' }).fill('Biarritz');
    await page
      .getByRole('button', { name: /^Biarritz/ })
      .first()
      .click();
    await button(page, /^Confirm$/).click();
    await button(page, /^Accept$/).click();
    await button(page, 'Add to my plans').click();
    await button(page, 'Open your plan').click();
    await page.getByRole('dialog', { name: 'Biarritz' }).getByRole('button', { name: 'Close' }).click();
  });

  await test.step('add a trip offline', async () => {
    await page.context().setOffline(true);
    await addTrip(page, 'Lisbon', days(280, 283));
    await expect(page.getByText(/^Offline · 1 change waiting/).last()).toBeVisible();
    await page.context().setOffline(false);
  });

  await test.step('each friend sees the year, less what is hidden from them', async () => {
    const year = [
      ['Lisbon', day(0)],
      ['Porto', day(5)],
      ['Köln', day(10)],
      ['Copenhagen', day(30)],
      ['Oslo', day(60)],
      ['Copenhagen', day(64)],
      ['Köln', day(211)],
      ['Biarritz', day(241)],
      ['Köln', day(244)],
      ['Lisbon', day(280)],
      ['Köln', day(284)],
    ];
    await expect.poll(() => rowFor(ines)).toEqual(year);
    expect(await rowFor(ben)).toEqual(year.filter(([city]) => city !== 'Oslo'));
    const abroad = await visit(ines, '/', { today: day(100) });
    await expect(sentencesOf(abroad, 'Maya')).toHaveAccessibleName(/home in Copenhagen/i);
    await abroad.close();
  });

  await test.step('export, then delete', async () => {
    await button(page, /Settings/).click();
    const download = page.waitForEvent('download');
    await button(page, /Export your data/).click();
    const exported = JSON.parse(await readFile(await (await download).path(), 'utf8'));
    expect(exported.plans).toHaveLength(8);
    await button(page, 'Delete account').click();
    await button(page, 'Delete for good').click();
    await expect(page.getByLabel('E-mail address')).toBeVisible();
    expect(await rowFor(ines)).toBeUndefined();
    expect((await ben.get('/proposals')).proposals).toEqual([]);
    expect((await ben.get('/notifications')).notifications).toEqual([]);
  });
});
