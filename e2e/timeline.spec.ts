import { dayInWords, spanInWords } from '@timeline/core/day-words';
import { befriend, DESKTOP, expect, expectAccessible, savePlan, test } from './support/fixtures';
import {
  DAY_WIDTH,
  expectIn,
  pointOn,
  rowOf,
  scrolled,
  seenIn,
  sentencesOf,
  stripeOn,
  tapOn,
} from './support/grid';
import { button, day, days } from './support/planning';

async function circle(person, extras = 0) {
  const ana = await person();
  const [ben, ines] = [
    await person({ name: 'Ben', home: 'Oslo' }),
    await person({ name: 'Inês', home: 'Lisbon' }),
  ];
  await befriend(ana, ben, ines, await person({ name: 'Jonas' }));
  for (let count = 1; count <= extras; count++)
    await befriend(ana, await person({ name: `Zed ${count}`, home: 'Tokyo' }));
  await savePlan(ben, { city: 'Lisbon', ...days(-19, -15) });
  const trip = await savePlan(ana, { city: 'Lisbon', ...days(-17, -13) });
  return { ana, ben, trip };
}

test('a link scrolls to a far plan and tints it; zooming keeps it in view; Today returns', async ({
  person,
  visit,
}) => {
  const { ana, ben } = await circle(person);
  const far = await savePlan(ben, { city: 'Tokyo', ...days(400, 406) });
  const page = await visit(ana, `/?plan=${far.id}`);
  await page.getByRole('dialog', { name: 'Tokyo' }).getByRole('button', { name: 'Close' }).click();
  await expectIn(rowOf(page, 'Ben'), 'labels').toContain('Tokyo');
  const [{ x }] = (await seenIn(rowOf(page, 'Ben'))).trips;
  await stripeOn(page, (stripe) => stripe.x === x - 1 && Math.round(stripe.width / DAY_WIDTH) === 7);
  await expectIn(rowOf(page, 'Inês'), 'labels').toEqual(['Lisbon']);

  for (const [name, width] of [
    ['Season', 20],
    ['Year', 4],
    ['Month', 70],
  ] as const) {
    await page.getByRole('radio', { name }).click();
    await expectIn(rowOf(page, 'Ben'), 'trips').toMatchObject([{ width: expect.closeTo(width, -0.5) }]);
  }
  await expectIn(rowOf(page, 'Ben'), 'trips').toMatchObject([{ x }]);
  await page.getByRole('button', { name: 'Today', exact: true }).click();
  await expectIn(rowOf(page, 'Ben'), 'labels').toContain('Lisbon');
});

test('scrolling back loads an earlier year', async ({ person, visit }) => {
  const { ana, ben } = await circle(person);
  await savePlan(ben, { city: 'Tokyo', ...days(-420, -412) });
  const page = await visit(ana);
  await expect(rowOf(page, 'Ben')).toBeVisible();
  await page.getByTestId('grid').evaluate((grid, by) => grid.scrollBy(by, 0), -402 * DAY_WIDTH);
  await expectIn(rowOf(page, 'Ben'), 'labels').toContain('Tokyo');
});

test('search finds people and cities', async ({ person, visit }) => {
  const page = await visit((await circle(person)).ana);
  await expectIn(rowOf(page, 'Jonas'), 'name').toEqual(['Jonas', 'same city']);
  const names = async () =>
    Promise.all((await page.getByTestId('row').all()).map(async (row) => (await seenIn(row)).name[0]));
  await button(page, 'Search').click();
  const box = page.getByRole('textbox', { name: 'Search by person or city' });
  await box.fill('ines');
  await expect(page.getByTestId('row')).toHaveCount(1);
  await expect.poll(names).toEqual(['Inês']);
  await box.fill('LISBON');
  await expect(page.getByTestId('row')).toHaveCount(2);
  await expect.poll(names).toEqual(['Ben', 'Inês']);
  await box.fill('Atlantis');
  await expect(page.getByText('Nobody matches')).toBeVisible();
  await box.press('Escape');
  await expect(page.getByTestId('row')).toHaveCount(3);
});

test('a date says who is where', async ({ person, visit }) => {
  const page = await visit((await circle(person)).ana);
  await tapOn(page.getByTestId('ruler'), day(-15));
  await expect(page.getByRole('dialog', { name: dayInWords(day(-15), day(-20)) })).toContainText(
    'In Lisbon with you · 2',
  );
  await expectAccessible(page);
  await button(page, 'Day after').click();
  await expect(page.getByRole('dialog').getByText('At home in Oslo')).toBeVisible();
});

test('two short trips under one tap open a chooser', async ({ person, visit }) => {
  const ana = await person();
  await savePlan(ana, { city: 'Oslo', ...days(-10, -10) });
  await savePlan(ana, { city: 'Porto', ...days(-8, -8) });
  const page = await visit(ana);
  await tapOn(rowOf(page, 'You'), day(-9));
  await page.getByRole('dialog', { name: 'Which plan?' }).getByRole('button', { name: /Porto/ }).click();
  await expect(page.getByRole('dialog', { name: 'Porto' })).toBeVisible();
});

for (const pointer of ['mouse', 'finger']) {
  test(`dragging a ${pointer} across the own row starts a trip on those days`, async ({ person, visit }) => {
    const page = await visit(await person(), '/', { hasTouch: pointer === 'finger' });
    const [from, to] = [
      await pointOn(rowOf(page, 'You'), day(-14)),
      await pointOn(rowOf(page, 'You'), day(-8)),
    ];
    if (pointer === 'mouse') {
      await page.mouse.move(from.x, from.y);
      await page.mouse.down();
      await page.mouse.move(to.x, to.y, { steps: 4 });
      await page.mouse.up();
    } else {
      const screen = await page.context().newCDPSession(page);
      await screen.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [from] });
      await expectIn(page.getByTestId('ruler'), 'labels').toContain(spanInWords(days(-14, -14), day(-20)));
      await screen.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [to] });
      await screen.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    }
    await expect(page.getByLabel('First day', { exact: true })).toHaveValue(day(-14));
    await expect(page.getByLabel('Last day', { exact: true })).toHaveValue(day(-8));
    expect(page.url()).not.toContain('plan=');
  });
}

test('on a desktop, keys and the wheel reach every row and day, and a plan opens beside the grid', async ({
  person,
  visit,
}) => {
  const page = await visit((await circle(person, 35)).ana, '/', { viewport: DESKTOP });
  await expect(page.getByRole('complementary')).toContainText('Ben and Inês in Lisbon');
  await expectIn(rowOf(page, 'You'), 'badges').toEqual(['city']);
  await expectIn(rowOf(page, 'You'), 'labels').toContain('2');
  await expectAccessible(page);
  expect(await page.getByTestId('row').count()).toBeLessThan(30);
  const start = await scrolled(page);

  await sentencesOf(page, 'You').focus();
  await page.keyboard.press('End');
  await expect(sentencesOf(page, 'Zed 35')).toBeFocused();
  await expect(sentencesOf(page, 'Zed 35')).toBeInViewport();
  await expect(sentencesOf(page, 'You')).toBeInViewport();
  for (const key of ['Home', 'ArrowDown', 'ArrowRight', 'Enter']) await page.keyboard.press(key);
  expect((await scrolled(page)).x).toBeGreaterThan(start.x);
  await page
    .getByRole('dialog', { name: 'Ben' })
    .getByRole('button', { name: /Lisbon/ })
    .press('Enter');
  await expect(page.getByRole('complementary')).toContainText('Ben’s trip');

  await page.mouse.move(600, 500);
  await page.mouse.wheel(0, 300);
  await expect.poll(async () => (await scrolled(page)).y).toBe(300);
  await page.mouse.move(600, (await page.getByTestId('ruler').boundingBox())!.y + 10);
  await page.mouse.wheel(0, 2000);
  await expect.poll(async () => (await scrolled(page)).x).toBeGreaterThan(start.x + 1500);
  expect((await scrolled(page)).y).toBe(300);
});

test('a swipe scrolls the rows under the pinned one, and taps land on the row now there', async ({
  person,
  visit,
}) => {
  const { ana } = await circle(person, 20);
  await befriend(ana, await person({ name: 'Zoe', home: 'Seoul' }));
  const page = await visit(ana, '/', { hasTouch: true });
  await expect(rowOf(page, 'Ben')).toBeVisible();
  const screen = await page.context().newCDPSession(page);
  const touch = (type, y?: number) =>
    screen.send('Input.dispatchTouchEvent', { type, touchPoints: y ? [{ x: 200, y }] : [] });
  await expect(async () => {
    await touch('touchStart', 760);
    for (let y = 700; y > 0; y -= 100) await touch('touchMove', y);
    await touch('touchEnd');
    await expect(sentencesOf(page, 'Zoe')).toBeInViewport({ ratio: 1, timeout: 1_000 });
  }).toPass();
  await expectIn(rowOf(page, 'Zoe'), 'name').toEqual(['Zoe']);
  await expectIn(rowOf(page, 'You'), 'labels').toContain('Lisbon');
  await rowOf(page, 'Zoe').click();
  await expect(page.getByRole('dialog', { name: 'Seoul' })).toContainText('Zoe’s home');
});

test('large text grows the rows, on a small dark screen with reduced motion', async ({ person, visit }) => {
  const options = {
    viewport: { width: 320, height: 640 },
    colorScheme: 'dark',
    reducedMotion: 'reduce',
  } as const;
  const page = await visit((await circle(person)).ana, '/', options);
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Page.setFontSizes', { fontSizes: { standard: 24 } });
  await page.reload();
  await expectIn(rowOf(page, 'Ben'), 'all').toContainEqual(
    expect.objectContaining({ text: 'Ben', size: 21 }),
  );
  expect((await rowOf(page, 'Ben').boundingBox())!.height).toBeGreaterThan(60);
  await expect(page.getByRole('button', { name: 'Today', exact: true })).toBeInViewport({ ratio: 1 });
  await expectAccessible(page);
});

// Clocks go back in Auckland on 4 April 2027, and forward in Berlin on 28 March.
for (const [timezoneId, today] of [
  ['Pacific/Auckland', '2027-03-23'],
  ['Pacific/Honolulu', '2027-03-22'],
  ['Europe/Berlin', '2027-03-22'],
]) {
  test(`dates are the same from ${timezoneId}, across clock changes`, async ({ person, visit }) => {
    const ana = await person();
    await savePlan(ana, { city: 'Lisbon', startDate: '2027-03-27', endDate: '2027-04-05' });
    const page = await visit(ana, '/', { timezoneId, today: '2027-03-22' });
    await expect(sentencesOf(page, 'You')).toHaveAccessibleName(/Away in Lisbon, Sat 27 Mar – Mon 5 Apr\.$/);
    await expectIn(page.getByTestId('ruler'), 'all').toContainEqual(
      expect.objectContaining({ text: today.slice(8), colour: '#ffffff' }),
    );

    await expectIn(rowOf(page, 'You'), 'trips').toHaveLength(1);
    const [bar] = (await seenIn(rowOf(page, 'You'))).trips;
    const first = await pointOn(rowOf(page, 'You'), '2027-03-27', today);
    expect(Math.abs(bar.x + DAY_WIDTH / 2 - first.x)).toBeLessThan(2.5);
    expect(Math.round(bar.width / DAY_WIDTH)).toBe(10);
    await tapOn(page.getByTestId('ruler'), '2027-04-05', today);
    await expect(page.getByRole('dialog', { name: 'Mon 5 Apr' })).toContainText('Away in Lisbon');
  });
}
