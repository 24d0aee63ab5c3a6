import sharp from 'sharp';
import { paintedOn } from './support/canvas';
import { befriend, expect, savePlan, test } from './support/fixtures';
import { DAY_WIDTH, expectIn, pointOn, rowOf, seenIn } from './support/grid';
import { button, day, days } from './support/planning';

test('a picture built up by scrolling is the one that a fresh painting gives', async ({ person, visit }) => {
  const ana = await person();
  await savePlan(ana, { city: 'Lisbon', ...days(-17, -13) });
  for (let count = 0; count < 16; count++) {
    const friend = await person({ name: `Zed ${count}`, home: 'Porto' });
    await savePlan(friend, { city: 'Lisbon', ...days(count - 22, count - 18) });
    await befriend(ana, friend);
  }
  const page = await visit(ana, '/', { deviceScaleFactor: 1.5 });
  await expectIn(rowOf(page, 'You'), 'badges').toContain('city');

  const changedPixels = await page.getByTestId('grid').evaluate(async (grid) => {
    const canvas = document.querySelector('canvas')!;
    const nextPicture = async () => {
      for (let frame = 0; frame < 2; frame++) await new Promise(requestAnimationFrame);
      return canvas.getContext('2d')!.getImageData(0, 0, canvas.width, canvas.height).data;
    };
    const differences = (one, other) => one.filter((value, at) => Math.abs(value - other[at]) > 96).length;
    await document.fonts.ready;
    const atFirst = await nextPicture();
    let scrolled = atFirst;
    for (const [x, y] of [
      [0, 7],
      [33, 0],
      [0, 130],
      [-9, 21],
      [0, -45],
      [0, 1],
      [0, 200],
      [0, -13],
    ]) {
      grid.scrollBy(x, y);
      scrolled = await nextPicture();
    }
    canvas.dispatchEvent(new Event('contextrestored'));
    return {
      byScrolling: differences(atFirst, scrolled),
      byRepainting: differences(scrolled, await nextPicture()),
    };
  });
  expect(changedPixels.byScrolling).toBeGreaterThan(5_000);
  expect(changedPixels.byRepainting).toBe(0);
});

test('namesakes are told apart, a photo replaces the initial, and a mouse gets a trip’s dates', async ({
  person,
  visit,
}) => {
  const ana = await person();
  const [one, other] = [
    await person({ name: 'Niran Chai', home: 'Oslo' }),
    await person({ name: 'Niran Chan', home: 'Oslo' }),
  ];
  await befriend(ana, one, other);
  await savePlan(one, { city: 'Lisbon', ...days(-15, -15) });
  const photo = await sharp({ create: { width: 300, height: 200, channels: 3, background: 'teal' } })
    .png()
    .toBuffer();
  await other.put('/me/photo', { base64: photo.toString('base64') });
  const page = await visit(ana);
  await expectIn(rowOf(page, 'Niran Chai'), 'name').toEqual(['Niran', 'Chai']);
  await expectIn(rowOf(page, 'Niran Chan'), 'name').toEqual(['Niran', 'Chan']);
  await expect
    .poll(async () => (await paintedOn(page, true)).names.filter(({ kind }) => kind === 'photo'))
    .toHaveLength(1);

  const { x, y } = await pointOn(rowOf(page, 'Niran Chai'), day(-15));
  await page.mouse.move(x, y);
  await expect(page.getByTitle(/^Lisbon, \w+ \d+ \w+ \d{4}$/)).toBeVisible();
});

test('dates that are loading, or failed to load, say so', async ({ person, visit }) => {
  const page = await visit(await person());
  await expect(rowOf(page, 'You')).toBeVisible();
  let refuse = () => {};
  const refused = new Promise<void>((resolve) => (refuse = resolve));
  await page.route('**/api/timeline?*', async (route) => {
    await refused;
    await route.fulfill({ status: 400, json: {} });
  });
  await page.getByTestId('grid').evaluate((grid, by) => grid.scrollBy(by, 0), 900 * DAY_WIDTH);
  await expect(page.getByText('Loading these dates')).toBeVisible();
  refuse();
  await expect(page.getByText('These dates did not load')).toBeVisible();
  expect((await seenIn(rowOf(page, 'You'))).homes).toEqual([]);
  await page.unrouteAll();
  await button(page, 'Try again').click();
  await expectIn(rowOf(page, 'You'), 'labels').toEqual(['Köln']);
});
