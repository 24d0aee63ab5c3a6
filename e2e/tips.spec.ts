import { randomUUID } from 'node:crypto';
import { addDays, dayOnDevice } from '@timeline/core/days';
import { befriend, DESKTOP, expect, expectAccessible, savePlan, test } from './support/fixtures';

const LISBON = '2267057';
const BROOKLYN = '5110302';

const tip = (author, venueName, fields = {}) =>
  author.put(`/tips/${randomUUID()}`, { placeId: LISBON, venueName, category: 'eat', ...fields });
const inDays = (from, to) => ({
  startDate: addDays(dayOnDevice(new Date()), from),
  endDate: addDays(dayOnDevice(new Date()), to),
});
const button = (page, name) => page.getByRole('button', { name });
const agreed = (page) => page.getByTestId('agreed-venue').filter({ visible: true });
const plain = (page) => page.getByTestId('venue').filter({ visible: true });
const ownTips = async (author) => (await author.get('/me/tips')).tips;

async function pickCity(page, city) {
  await button(page, /^City/).click();
  await page.getByLabel('Search for a city').first().fill(city);
  await page
    .getByRole('dialog')
    .last()
    .getByRole('button', { name: new RegExp(`^${city}`) })
    .first()
    .click();
}

/** Someone, then friends of theirs with these names. Inês lives in Lisbon. */
async function circle(person, ...names) {
  const people = [await person()];
  for (const name of names) people.push(await person({ name, home: name === 'Inês' ? 'Lisbon' : 'Oslo' }));
  await befriend(...people);
  return people;
}

test('five spellings are one highlighted place in the editor and in plan detail, and a sixth is offered it', async ({
  person,
  visit,
}) => {
  const [me, ...friends] = await circle(person, 'Inês', 'Ben', 'Tomás', 'Mei', 'Noor');
  const spellings = [
    'Pastéis de Belém',
    'pasteis de belem',
    'PASTEIS DE BELÉM!',
    'Pastéis-de-Belém',
    'Pasteis  de Belem ',
  ];
  for (const [index, name] of spellings.entries())
    await tip(friends[index], name, { note: `Note by ${friends[index].name}` });
  await tip(friends[1], 'A Cevicheria');
  await tip(friends[1], 'Park', { category: 'drink' });
  const { startDate, endDate } = inDays(20, 24);
  await savePlan(friends[1], { city: 'Lisbon', ...inDays(24, 26) });

  const page = await visit(me, `/plans/new?startDate=${startDate}&endDate=${endDate}`);
  await pickCity(page, 'Lisbon');
  await expect(agreed(page)).toHaveText([/^Pastéis de Belém.*5 friends.*Inês, lives there/s]);
  await expect(plain(page)).toHaveText([/^A Cevicheria.*Ben, there when you are/]);
  await expectAccessible(page);
  await button(page, 'See all 3').click();
  await page.getByRole('radio', { name: 'Drink 1' }).click();
  await expect(page.getByTestId('venue-list').getByTestId('venue')).toHaveText([/^Park/]);
  await page.keyboard.press('Escape');
  await button(page, 'Save trip').click();
  await expect.poll(async () => (await me.get('/plans')).plans.length).toBe(2);

  const trip = (await me.get('/plans')).plans.find(({ kind }) => kind === 'trip');
  for (const options of [{}, { viewport: DESKTOP, colorScheme: 'dark' }]) {
    const detail = await visit(me, `/?plan=${trip.id}`, options);
    await expect(agreed(detail)).toHaveText([/^Pastéis de Belém.*5 friends/]);
    await button(detail, /^Pastéis de Belém/).click();
    for (const { name } of friends) await expect(agreed(detail)).toContainText(`Note by ${name}`);
    await expectAccessible(detail);
  }

  const sixth = await person({ name: 'Sam' });
  await befriend(sixth, me, ...friends);
  const form = await visit(sixth, `/tips/new?placeId=${LISBON}`);
  await form.getByLabel('Place name').pressSequentially('Pastel de Belém');
  await expectAccessible(form);
  await button(form, 'Pastéis de Belém, 5 friends').click();
  await button(form, 'Save tip').click();
  await expect.poll(async () => (await me.get(`/tips?placeId=${LISBON}`)).venues[0].friendCount).toBe(6);
});

test('every script survives, and a tip for Brooklyn shows on a trip to New York', async ({
  person,
  visit,
}) => {
  const [me, ben, mei] = await circle(person, 'Ben', 'Mei');
  const apart = ['ハンダ', 'ร้านเจ๊ไฝ', 'مطعم الريف', 'Пушкинъ', '🍕🍕', '🍜'];
  for (const name of ['パンダ', ...apart]) await tip(ben, name, { placeId: BROOKLYN });
  await tip(mei, 'ﾊﾟﾝﾀﾞ', { placeId: BROOKLYN });
  const trip = await savePlan(me, { city: 'New York', ...inDays(3, 6) });

  const page = await visit(me, `/?plan=${trip.id}`, {
    viewport: { width: 390, height: 1400 },
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await expect(agreed(page)).toHaveText([/^パンダ.*2 friends/]);
  for (const name of apart) await expect(plain(page).getByText(name, { exact: true })).toBeVisible();
  await button(page, /^ร้านเจ๊ไฝ/).click();
  await button(page, 'Copy name').click();
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe('ร้านเจ๊ไฝ');
});

test('a friend twice, the viewer, an ex-friend and a stranger make no agreement, and markup stays text', async ({
  person,
  visit,
}) => {
  const [me, ben, former] = await circle(person, 'Ben', 'Former');
  const note = '<img src=x onerror=alert(1)><b>{{count}} $t(common.you)</b>';
  for (const author of [me, ben, former, await person()]) await tip(author, 'Ramiro');
  await tip(ben, 'Ramiro!', { note });
  await me.delete(`/friends/${former.id}`);

  const page = await visit(me, `/cities/${LISBON}`);
  await button(page, /^Ramiro/).click();
  await expect(page.getByText(note, { exact: true })).toBeVisible();
  await expect(plain(page)).toHaveCount(1);
  await expect(agreed(page)).toHaveCount(0);
  await expect(page.getByText('Former')).toHaveCount(0);
  await expectAccessible(page);
});

test('tips for a coming trip are read, ticked and written offline, and sent later', async ({
  person,
  visit,
}) => {
  const [me, ines, ben] = await circle(person, 'Inês', 'Ben');
  for (const author of [ines, ben]) await tip(author, 'Pastéis de Belém');
  await savePlan(me, { city: 'Lisbon', ...inDays(3, 6) });
  const page = await visit(me, '/');
  await expect
    .poll(() => page.evaluate(() => Object.keys(localStorage).filter((key) => key.includes('"tips"')).length))
    .toBe(3);

  let cutOff = true;
  await page.route('**/api/**', (route) => (cutOff ? route.abort() : route.continue()));
  await page.goto('/tips');
  await button(page, /^Lisbon.*2 tips · 1 agreed place/).click();
  await page.getByRole('checkbox', { name: 'Shortlist Pastéis de Belém' }).click();
  await button(page, /^Pastéis de Belém/).click();
  await button(page, 'I recommend this too').click();
  await button(page, 'Add a tip').click();
  await page.getByLabel('Place name').fill('Ramiro');
  await button(page, 'Save tip').click();
  await expect(plain(page)).toHaveText([/^Ramiro/]);

  await page.reload();
  await expect(plain(page)).toHaveText([/^Ramiro/]);
  await expect(page.getByRole('checkbox', { name: 'Shortlist Pastéis de Belém' })).toBeChecked();
  expect(await ownTips(me)).toEqual([]);

  cutOff = false;
  await expect
    .poll(() => ownTips(me), { timeout: 45_000 })
    .toMatchObject([{ venueName: 'Pastéis de Belém' }, { venueName: 'Ramiro' }]);
  expect((await me.get(`/tips?placeId=${LISBON}`)).shortlist).toEqual(['pasteisdebelem']);
});

test('a finished trip asks once, and a pasted list is reviewed with a word about the hidden trip', async ({
  person,
  visit,
}) => {
  const [me, ben] = await circle(person, 'Ben');
  await savePlan(me, { city: 'Lisbon', hiddenFrom: [ben.id], ...inDays(-5, -2) });
  const page = await visit(me, '/tips');
  await expect(page.getByText('How was Lisbon?')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Not this time').click();
  await page.reload();
  await expect(page.getByText('Share the places you love')).toBeVisible();
  await expect(page.getByText('How was Lisbon?')).toHaveCount(0);

  await button(page, 'Paste a list').click();
  await pickCity(page, 'Lisbon');
  await page
    .getByLabel('Your list')
    .fill('Eat:\n• Ramiro – get the prawns\n2. 100 Maneiras\n- Remember the adapter');
  await button(page, 'Review list').click();
  await expect(page.getByText(/hidden from some friends/)).toBeVisible();
  await page.getByRole('checkbox', { name: /Remember the adapter/ }).click();
  await button(page, 'Correct 100 Maneiras').click();
  await page.getByRole('textbox', { name: 'Note' }).fill('Book ahead');
  await expectAccessible(page);
  expect(await ownTips(me)).toEqual([]);
  await button(page, 'Add 2 tips').click();
  await expect(button(page, /^Ramiro.*Eat · get the prawns/)).toBeVisible();
  await expect
    .poll(() => ownTips(me))
    .toMatchObject([
      { venueName: '100 Maneiras', category: 'eat', note: 'Book ahead' },
      { venueName: 'Ramiro', note: 'get the prawns' },
    ]);
});

test('a city without tips leads to friends who visibly know it, and their profile to their tips', async ({
  person,
  visit,
}) => {
  const [me, ines, ben, mei] = await circle(person, 'Inês', 'Ben', 'Mei');
  await savePlan(ben, { city: 'Lisbon', ...inDays(-400, -395) });
  await savePlan(mei, { city: 'Lisbon', hiddenFrom: [me.id], ...inDays(-9, -5) });
  await tip(ines, 'Lucali', { placeId: BROOKLYN });
  await tip(ben, 'Katz’s', { placeId: BROOKLYN });

  const page = await visit(me, `/cities/${LISBON}`);
  await expect(button(page, /lives there|has been/)).toHaveText([/Inêslives there/, /Benhas been/]);
  await expectAccessible(page);
  await button(page, /Inês/).click();
  await button(page, /^New York.*Lucali/).click();
  await expect(plain(page)).toHaveText([/^Lucali/]);
  await page.getByRole('radio', { name: 'All 2' }).click();
  await expect(plain(page)).toHaveCount(2);
});
