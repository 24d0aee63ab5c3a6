import { randomUUID } from 'node:crypto';
import { clientOf } from '../server/src/testing/client';
import { expect, expectAccessible, test } from './support/fixtures';
import { expectIn } from './support/grid';

const newHandle = () => `n${randomUUID().slice(0, 8)}`;

async function askForCode(page, server, email) {
  await page.getByLabel('E-mail address').fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  return server.codeFor(email);
}

async function fillInProfile(page, handle) {
  await page.getByLabel('Your name').fill('Inês Faria');
  await page.getByLabel('Handle').fill(handle);
  await page.getByRole('button', { name: 'Home city' }).click();
  await page.getByRole('textbox', { name: 'Search for a city' }).pressSequentially('Koeln');
  await page.getByRole('button', { name: /^Köln/ }).first().click();
}

test('a newcomer finds Köln as "Koeln", and the timeline shows one row with its home band', async ({
  visit,
  server,
}) => {
  const handle = newHandle();
  const page = await visit(null);
  await expect(page.getByLabel('E-mail address')).toBeVisible();
  await expectAccessible(page);
  const code = await askForCode(page, server, `${handle}@example.com`);

  await page.getByLabel('Sign-in code').fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByRole('alert')).toContainText('not the code we sent');
  await expectAccessible(page);
  await page.getByLabel('Sign-in code').fill(code);

  await fillInProfile(page, handle);
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Open my timeline' }).click();
  await expectIn(page.getByTestId('own-row'), 'labels').toEqual(['Köln']);
  await expectIn(page.getByTestId('own-row'), 'homes').toHaveLength(1);
  await expect(page.getByTestId('row')).toHaveCount(0);
});

test('a session that the server has ended signs out', async ({ person, visit }) => {
  const ana = await person();
  const page = await visit(ana);
  await expect(page.getByTestId('own-row')).toBeVisible();
  await ana.post('/auth/sign-out');
  await page.reload();
  await expect(page.getByLabel('E-mail address')).toBeVisible();
});

test('a stranger’s wrong guesses do not lock the owner out', async ({ person, visit, server }) => {
  const { email } = await person();
  const guess = () => clientOf(server).call('POST', '/auth/verify', { email, code: '000000' });
  while ((await guess()).status !== 429);

  const page = await visit(null);
  const code = await askForCode(page, server, email);
  await page.getByLabel('Sign-in code').fill(code);
  await page.getByLabel('Spare code').fill(await server.spareCodeFor(email));
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await expect(page.getByTestId('own-row')).toBeVisible();
});

test('signing out with no connection leaves the browser no session', async ({ person, visit, server }) => {
  const { email } = await person();
  const page = await visit(null);
  const code = await askForCode(page, server, email);
  await page.getByLabel('Sign-in code').fill(code);
  await expect(page.getByTestId('own-row')).toBeVisible();
  await page.goto(`${server.url}/settings`);
  const statusOfMe = () =>
    page.evaluate(async () => (await fetch('/api/me', { headers: { 'x-session-cookie': '1' } })).status);
  expect(await statusOfMe()).toBe(200);

  await page.route('**/api/auth/sign-out', (route) => route.abort());
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByLabel('E-mail address')).toBeVisible();
  expect(await statusOfMe()).toBe(401);
});

test('an invite link opened signed out survives a reload, sign-in and onboarding', async ({
  person,
  visit,
  server,
}) => {
  const [ben, handle] = [await person({ name: 'Ben' }), newHandle()];
  const page = await visit(null, new URL((await ben.get('/me')).inviteUrl).pathname);
  await expect(page).toHaveURL(/sign-in/);
  await page.reload();
  const code = await askForCode(page, server, `${handle}@example.com`);
  await page.getByLabel('Sign-in code').fill(code);
  await fillInProfile(page, handle);
  await page.getByRole('button', { name: 'Open my timeline' }).click();

  await expect(page.getByText(`@${ben.handle} invited you`)).toBeVisible();
  expect((await ben.get('/friends')).incoming).toEqual([]);
  await page.getByRole('button', { name: 'Send friend request' }).click();
  await expect(page.getByText('Waiting for an answer')).toBeVisible();
  expect(await ben.get('/friends')).toMatchObject({ friends: [], incoming: [{ handle }] });
});
