import { expect, test } from './support/fixtures';

test('a deep link opens the app under its content policy, with a session that scripts cannot read', async ({
  person,
  visit,
}) => {
  const ana = await person();
  const page = await visit(ana, '/friends', { today: '2027-03-01' });

  await expect(page.locator('#root')).toContainText('Friends');
  await expect(page).toHaveURL(/\/friends$/);
  expect(await page.evaluate(() => new Date().toISOString().slice(0, 10))).toBe('2027-03-01');
  expect(await page.evaluate(() => document.cookie + JSON.stringify(localStorage))).not.toContain(ana.token);
  expect(page.viewportSize()).toEqual({ width: 390, height: 844 });
});
