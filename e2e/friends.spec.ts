import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { signIn } from '../server/src/testing/remote-people';
import { befriend, expect, expectAccessible, placeIdOf, savePlan, test } from './support/fixtures';

test('friends are listed by name and filtered, and a profile shows plans and tips', async ({
  person,
  visit,
}) => {
  const [ana, zoe, ines, ben] = await Promise.all(
    ['Ana', 'Zoe', 'Inês', 'Ben'].map((name) => person({ name })),
  );
  await befriend(ana, zoe, ines, ben);
  await savePlan(ines, { city: 'Lisbon', startDate: '2027-03-10', endDate: '2027-03-14' });
  await ines.put(`/tips/${randomUUID()}`, {
    placeId: await placeIdOf(ines, 'Porto'),
    venueName: 'Café Majestic',
    category: 'coffee',
  });

  const page = await visit(ana, '/friends', { today: '2027-03-01' });
  const rows = page.getByRole('button', { name: /^\S+ @p/ });
  await expect(rows).toHaveText([/Ben/, /Inês/, /Zoe/]);
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Search your friends' }).click();
  await page.getByRole('textbox', { name: 'Search your friends' }).fill('ines');
  await expect(rows).toHaveText([/Inês/]);
  await rows.click();

  await expect(page.getByRole('button', { name: /^Lisbon Wed 10 – Sun 14 Mar/ })).toBeVisible();
  await expect(page.getByText('Café Majestic')).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Remove friend' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Remove friend' }).click();
  await expect.poll(async () => (await ines.get('/friends')).friends).toEqual([]);
});

test('on a 320-point phone a request keeps its name on one line, above its answers', async ({
  person,
  visit,
}) => {
  const [ana, asker] = [await person(), await person({ name: 'Konstantina' })];
  await asker.post('/friends/requests', { handle: ana.handle });
  const page = await visit(ana, '/friends', { viewport: { width: 320, height: 640 } });
  const name = (await page.getByText('Konstantina', { exact: true }).boundingBox())!;
  const accept = (await page.getByRole('button', { name: 'Accept Konstantina' }).boundingBox())!;
  expect(name.height).toBeLessThan(30);
  expect(accept.y).toBeGreaterThan(name.y + name.height);
});

test('a photo chosen at onboarding opens at full size for a friend', async ({ person, visit, server }) => {
  const handle = `n${randomUUID().slice(0, 8)}`;
  const newcomer = await signIn(server, `${handle}@example.com`);
  const own = await visit(newcomer);
  const buffer = await sharp({ create: { width: 2560, height: 1920, channels: 3, background: 'teal' } })
    .png()
    .toBuffer();
  const chooser = own.waitForEvent('filechooser');
  await own.getByRole('button', { name: 'Add a photo' }).click();
  await (await chooser).setFiles({ name: 'me.png', mimeType: 'image/png', buffer });
  await expect(own.getByRole('button', { name: 'Change photo' })).toBeVisible();
  await own.getByLabel('Your name').fill('Ben');
  await own.getByLabel('Handle').fill(handle);
  await own.getByRole('button', { name: 'Home city' }).click();
  await own.getByRole('textbox', { name: 'Search for a city' }).fill('Oslo');
  await own.getByRole('button', { name: /^Oslo/ }).first().click();
  await own.getByRole('button', { name: 'Open my timeline' }).click();
  await expect(own.getByTestId('own-row')).toBeVisible();

  const ana = await person();
  await newcomer.post('/friends/requests', { handle: ana.handle });
  const page = await visit(ana, '/friends');
  await page.getByRole('button', { name: 'Accept Ben' }).click();
  await expect(page.getByText('1 friend', { exact: true })).toBeVisible();
  await page.getByRole('button', { name: 'See Ben’s photo' }).click();
  const photo = page.getByRole('img', { name: 'Photo of Ben' });
  await expect(photo).toHaveJSProperty('naturalWidth', 1280);
  await expectAccessible(page);
  await page.keyboard.press('Escape');
  await expect(photo).toBeHidden();
});
