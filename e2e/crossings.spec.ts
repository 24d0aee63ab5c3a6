import { spanInWords } from '@timeline/core/day-words';
import { befriend, expect, expectAccessible, savePlan, test } from './support/fixtures';
import { DAY_WIDTH, expectIn, rowOf, seenIn, sentencesOf } from './support/grid';
import {
  addTrip,
  button,
  closeAudience,
  crossingAlertsOf,
  day,
  days,
  fillPlan,
  hideFrom,
  saveAndLeave,
} from './support/planning';

const inWords = (first: number, last: number) => spanInWords(days(first, last), day(-20));

async function twoFriends(person) {
  const [ana, ben] = [await person(), await person({ name: 'Ben', home: 'Oslo' })];
  await befriend(ana, ben);
  return { ana, ben };
}

test('a trip shows as five days away, and then home again', async ({ person, visit }) => {
  const page = await visit(await person({ home: 'Copenhagen' }));
  await addTrip(page, 'London', days(-15, -11));
  await page.goto('/');

  await expect(sentencesOf(page, 'You')).toHaveAccessibleName(
    `You. Today at home in Copenhagen. Away in London, ${inWords(-15, -11)}.`,
  );
  await expectIn(rowOf(page, 'You'), 'labels').toContain('London');
  const { trips, homes, all } = await seenIn(rowOf(page, 'You'));
  const [trip, homeAgain] = [trips[0], homes[1]];
  expect(Math.round(trip.width / DAY_WIDTH)).toBe(5);
  expect(homeAgain.x - trip.x - trip.width).toBeCloseTo(2);
  expect(all.filter(({ text }) => text?.startsWith('Copenha'))).toHaveLength(2);
});

test('two Lisbon trips cross on their three shared days, live for both, with one alert each', async ({
  person,
  visit,
}) => {
  const { ana, ben } = await twoFriends(person);
  await savePlan(ben, { city: 'Lisbon', ...days(-10, -6) });
  const [hers, his] = [await visit(ana), await visit(ben)];
  await expect(rowOf(his, 'Ana')).toBeVisible();
  await addTrip(hers, 'Lisbon', days(-8, -4));
  await hers.goto('/');

  for (const [page, friend] of [
    [hers, 'Ben'],
    [his, 'Ana'],
  ] as const) {
    await expect(button(page, /^Next crossing/)).toContainText(`${friend} in Lisbon${inWords(-8, -6)}`);
    for (const name of ['You', friend]) await expectIn(rowOf(page, name), 'badges').toEqual(['city']);
  }
  for (const each of [ana, ben]) expect(await crossingAlertsOf(each)).toHaveLength(1);

  await button(hers, /^Next crossing/).click();
  await expect(hers.getByRole('heading', { name: 'Coming crossings' })).toBeVisible();
  await expectAccessible(hers);
  await button(hers, /^Ben Visiting/).click();
  await expect(hers.getByRole('dialog', { name: 'Lisbon' })).toContainText('Who you’ll cross');
});

test('Bangkok and Chiang Mai cross at country level', async ({ person, visit }) => {
  const { ana, ben } = await twoFriends(person);
  await savePlan(ben, { city: 'Chiang Mai', ...days(-10, -4) });
  const hers = await visit(ana);
  await addTrip(hers, 'Bangkok', days(-10, -4));
  await hers.goto('/');

  for (const [page, friend] of [
    [hers, 'Ben'],
    [await visit(ben), 'Ana'],
  ] as const) {
    await expect(page.getByText(`${friend} in Thailand`)).toBeVisible();
    for (const name of ['You', friend]) await expectIn(rowOf(page, name), 'badges').toEqual(['country']);
  }
});

test('a trip hidden from a friend is a blank to them, and crosses nothing', async ({ person, visit }) => {
  const { ana, ben } = await twoFriends(person);
  await savePlan(ben, { city: 'Lisbon', ...days(-10, -6) });
  const hers = await visit(ana, '/plans/new');
  await fillPlan(hers, 'Lisbon', day(-10), day(-6));
  await hideFrom(hers, 'Ben');
  await closeAudience(hers);
  await saveAndLeave(hers);

  const his = await visit(ben);
  await expect(sentencesOf(his, 'Ana')).toHaveAccessibleName('Ana. Today at home in Köln.');
  await expectIn(rowOf(his, 'Ana'), 'homes').toHaveLength(2);
  const [before, after] = (await seenIn(rowOf(his, 'Ana'))).homes;
  expect(Math.round((after.x - before.x - before.width) / DAY_WIDTH)).toBe(5);
  expect(await seenIn(rowOf(his, 'Ana'))).toMatchObject({ trips: [], badges: [] });
  expect((await seenIn(rowOf(his, 'You'))).badges).toEqual([]);
  for (const each of [ana, ben]) expect(await crossingAlertsOf(each)).toEqual([]);
});
