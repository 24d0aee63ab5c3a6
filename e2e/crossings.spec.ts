import { spanInWords } from '@timeline/core/day-words';
import { befriend, expect, expectAccessible, savePlan, test } from './support/fixtures';
import { badgesIn, DAY_WIDTH, rowOf, sentencesOf } from './support/grid';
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
  const trip = (await page.getByTestId('trip').boundingBox())!;
  const homeAgain = (await page.getByTestId('home').nth(1).boundingBox())!;
  expect(Math.round(trip.width / DAY_WIDTH)).toBe(5);
  expect(homeAgain.x - trip.x - trip.width).toBeCloseTo(2);
  await expect(rowOf(page, 'You').getByText('Copenhagen')).toHaveCount(2);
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
    await expect(badgesIn(rowOf(page, 'You'))).toBeVisible();
    await expect(badgesIn(rowOf(page, friend))).toBeVisible();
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
    await expect(page.getByTestId('country-badge')).toHaveCount(2);
    await expect(page.getByTestId('city-badge')).toHaveCount(0);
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
  const bands = rowOf(his, 'Ana').getByTestId('home');
  const [before, after] = [(await bands.first().boundingBox())!, (await bands.last().boundingBox())!];
  expect(Math.round((after.x - before.x - before.width) / DAY_WIDTH)).toBe(5);
  await expect(rowOf(his, 'Ana').getByTestId('trip')).toHaveCount(0);
  await expect(his.getByTestId(/-badge$/)).toHaveCount(0);
  for (const each of [ana, ben]) expect(await crossingAlertsOf(each)).toEqual([]);
});
