import { readFile } from 'node:fs/promises';
import { befriend, expect, expectAccessible, savePlan, test } from './support/fixtures';

test('acceptance check 10: the fourth ping in 24 hours is refused with a message', async ({
  person,
  visit,
}) => {
  const [ana, ben] = [await person(), await person({ name: 'Ben', home: 'Oslo' })];
  await befriend(ana, ben);
  const pings = async () =>
    (await ben.get('/notifications')).notifications.filter(({ type }) => type === 'ping');
  const page = await visit(ana, `/friends/${ben.id}`);
  const preset = page.getByRole('button', { name: 'When are you around?' });
  for (const sent of [1, 2, 3, 3]) {
    await expect(preset).toBeHidden();
    await page.getByRole('button', { name: 'Ping Ben' }).click();
    await preset.click();
    await expect.poll(pings).toHaveLength(sent);
  }
  const refusal = await ana.call('POST', '/pings', { toId: ben.id, presetId: 'meet' });
  expect(refusal.status).toBe(429);
  await expect(page.getByText(refusal.body.message.split('.')[0])).toBeVisible();
});

test('acceptance check 11: bought colours are unlocked on a fresh install', async ({ person, visit }) => {
  const ana = await person();
  const page = await visit(ana, '/settings/colours');
  await expect(page.getByRole('radio', { name: /locked/ })).toHaveCount(24);
  await page.getByRole('button', { name: 'Unlock all 24' }).click();
  await expect(page.getByRole('radio', { name: /locked/ })).toHaveCount(0);

  const reinstalled = await visit(ana, '/settings/colours');
  await reinstalled.getByRole('button', { name: 'Restore purchase' }).click();
  await expect(reinstalled.getByText('All colour pairs are unlocked')).toBeVisible();
  await expect(reinstalled.getByRole('radio')).toHaveCount(28);
  await expect(reinstalled.getByRole('radio', { name: /locked/ })).toHaveCount(0);
});

test('a new crossing reaches an open app and is listed once', async ({ person, visit }) => {
  const [ana, ben] = [await person(), await person({ name: 'Ben', home: 'Oslo' })];
  await befriend(ana, ben);
  const page = await visit(ana, '/alerts');
  await expect(page.getByText('You and Ben are friends').first()).toBeVisible();
  await savePlan(ben, { city: 'Köln', startDate: '2099-03-10', endDate: '2099-03-14' });
  await expect(page.getByText('You and Ben cross in Köln').first()).toBeVisible();
  await page.reload();
  await expect(page.getByText('You and Ben cross in Köln')).toHaveCount(1);
});

test('a notification switch is flipped from the keyboard, and holds', async ({ person, visit }) => {
  const ana = await person();
  const page = await visit(ana, '/settings/notifications');
  const pings = page.getByRole('switch', { name: 'Pings' });
  await expect(pings).toBeChecked();
  await pings.press('Space');
  await expect.poll(async () => (await ana.get('/me')).alertSwitches.pings).toBe(false);
  await expect(pings).not.toBeChecked();
  await expectAccessible(page);
});

test('Settings exports the user’s data, then deletes the account and signs out', async ({
  person,
  visit,
}) => {
  const ana = await person();
  const page = await visit(ana, '/settings');
  await expect(page.getByText('GeoNames')).toBeVisible();
  await expectAccessible(page);
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: /Export your data/ }).click();
  expect(await readFile(await (await download).path(), 'utf8')).toContain(ana.email);
  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('button', { name: 'Delete for good' }).click();
  await expect(page).toHaveURL(/sign-in/);
  expect((await ana.call('GET', '/me')).status).toBe(401);
});
