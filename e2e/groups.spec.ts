import { randomUUID } from 'node:crypto';
import { expect, expectAccessible, savePlan, test } from './support/fixtures';

const button = (page, name) => page.getByRole('button', { name });
const rows = (page) => page.getByTestId('row').filter({ visible: true });

test('a stranger joins by the link once approved, gets the group’s tab and is no friend', async ({
  person,
  visit,
}) => {
  const [ana, ben] = [await person({ name: 'Ana' }), await person({ name: 'Ben', home: 'Oslo' })];
  const today = '2027-03-08';
  await savePlan(ana, { city: 'Lisbon', startDate: '2027-03-10', endDate: '2027-03-14' });
  await savePlan(ana, {
    city: 'Porto',
    startDate: '2027-03-16',
    endDate: '2027-03-20',
    audience: 'selected',
  });

  const admin = await visit(ana, '/groups', { today, permissions: ['clipboard-read', 'clipboard-write'] });
  await button(admin, 'New group').click();
  await expect(admin.getByText('What members will see')).toBeVisible();
  await expectAccessible(admin);
  await admin.getByLabel('Name').fill('Climbing club');
  await button(admin, 'Create group').click();
  await button(admin, /^Share the link/).click();
  await expect(admin.getByText('Link copied')).toBeVisible();

  const joiner = await visit(ben, await admin.evaluate('navigator.clipboard.readText()'), { today });
  await expect(joiner.getByText('What members will see')).toBeVisible();
  await expectAccessible(joiner);
  await button(joiner, 'Ask to join').click();
  await expect(joiner.getByText('You have asked to join Climbing club')).toBeVisible();

  await expect(button(admin, 'Approve Ben')).toBeVisible();
  await expectAccessible(admin);
  await button(admin, 'Approve Ben').click();
  await expect(admin.getByText('2 members', { exact: true }).filter({ visible: true })).toBeVisible();

  await button(joiner, 'Open the group’s timeline').click();
  await expect(joiner.getByRole('radio', { name: 'Climbing club' })).toBeChecked();
  await expect(rows(joiner)).toHaveCount(1);
  await expect(button(joiner, /^Ana\..*Away in Lisbon/)).toBeVisible();
  await expect(button(joiner, /Porto/)).toHaveCount(0);

  await joiner.goto('/groups');
  await expect(button(joiner, /^Climbing club/)).toBeVisible();
  await expectAccessible(joiner);
  await joiner.goto('/friends');
  await expect(joiner.getByText('No friends yet')).toBeVisible();
  expect((await ana.get('/friends')).friends).toEqual([]);
});

test('a link opened signed out is waiting after sign-in and onboarding', async ({
  person,
  visit,
  server,
}) => {
  const ana = await person();
  const group = await ana.post('/groups', { name: 'Choir' });
  const handle = `n${randomUUID().slice(0, 8)}`;
  const page = await visit(null, group.inviteUrl);
  await page.getByLabel('E-mail address').fill(`${handle}@example.com`);
  await button(page, 'Send code').click();
  await page.getByLabel('Sign-in code').fill(await server.codeFor(`${handle}@example.com`));

  // Opened once more, now signed in but not onboarded.
  await expect(page.getByLabel('Your name')).toBeVisible();
  await page.goto(group.inviteUrl);
  await page.getByLabel('Your name').fill('Noor');
  await page.getByLabel('Handle').fill(handle);
  await button(page, 'Home city').click();
  await page.getByLabel('Search for a city').first().fill('Oslo');
  await button(page, /^Oslo/).first().click();
  await button(page, 'Open my timeline').click();

  await button(page, 'Ask to join').click();
  await expect(page.getByText('You have asked to join Choir')).toBeVisible();
  expect((await ana.get(`/groups/${group.id}/requests`)).requests).toMatchObject([
    { user: { displayName: 'Noor' } },
  ]);
});
