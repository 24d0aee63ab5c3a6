import { dayInWords } from '@timeline/core/day-words';
import { befriend, DESKTOP, expect, expectAccessible, placeIdOf, savePlan, test } from './support/fixtures';
import { button, day, days, fillPlan, ownRow, plansOf, saveAndLeave } from './support/planning';

const inWords = (offset: number) => dayInWords(day(offset), day(-20));

test('the editor says who will be there, and one tap turns a near miss into a crossing', async ({
  person,
  visit,
}) => {
  const [ana, ben, noor, sam] = await Promise.all(
    ['Ana', 'Ben', 'Noor', 'Sam'].map((name) => person({ name })),
  );
  await befriend(ana, ben, noor, sam, await person({ name: 'Tomás', home: 'Porto' }));
  await savePlan(ben, { city: 'Lisbon', ...days(-2, 2) });
  await savePlan(noor, { city: 'Lisbon', ...days(5, 9) });
  await savePlan(sam, { city: 'Lisbon', ...days(0, 9), audience: 'crossing' });

  const page = await visit(ana, '/plans/new');
  await fillPlan(page, 'Lisbon', day(0), day(4));
  await expect(page.getByText('Ben will be there')).toBeVisible();
  await expect(page.getByText('Also in Portugal: Tomás')).toBeVisible();
  await expect(page.getByText(/Sam/)).toHaveCount(0);
  await expectAccessible(page);

  await button(page, 'Stay one more day to meet Noor').click();
  await expect(page.getByText('Ben and Noor will be there')).toBeVisible();
  await button(page, 'Arrival, flight and note').click();
  await page.getByLabel('Arrival time').fill('2.05 pm');
  await page.getByLabel('Flight number').fill('tp 541');
  await page.getByLabel('Note', { exact: true }).fill('Staying in <b>Graça</b>');
  await button(page, 'Done').click();
  await saveAndLeave(page);

  const [trip] = await plansOf(ana);
  expect(trip).toMatchObject({ ...days(0, 5), arrivalTime: '14:05', flightNumber: 'TP541' });
  await page.goto(`/?plan=${trip.id}`);
  const detail = page.getByRole('dialog', { name: 'Lisbon' });
  await expect(detail.getByText('Arrives 14:05 · TP 541')).toBeVisible();
  await expect(detail.getByText('Staying in <b>Graça</b>')).toBeVisible();
  for (const line of ['Ben visiting', 'Noor visiting', 'Sam visiting', 'Tomás in Porto'])
    await expect(detail.getByText(line)).toBeVisible();
  await expect(button(page, 'Ping Noor')).toBeVisible();
  await expect(detail.locator('button:focus')).toHaveCount(0);
  await expectAccessible(page);
});

test('one tap ends Lisbon the day before Porto, once Porto is saved', async ({ person, visit }) => {
  const ana = await person();
  await savePlan(ana, { city: 'Lisbon', ...days(0, 4), note: 'Kept' });
  const page = await visit(ana, '/plans/new');
  await fillPlan(page, 'Porto', day(4), day(7));
  await expect(page.getByText(/This shares a day with your trip to Lisbon/)).toBeVisible();
  await expectAccessible(page);
  await button(page, `End Lisbon on ${inWords(3)}`).click();
  await expect(page.getByText(/This shares a day/)).toBeHidden();
  await button(page, 'Close').click();
  await button(page, 'Discard').click();
  await expect(page.getByRole('heading', { name: 'New plan' })).toBeHidden();
  expect(await plansOf(ana)).toMatchObject([{ ...days(0, 4), version: 1 }]);

  await button(page, 'Add a plan').click();
  await fillPlan(page, 'Porto', day(3), day(7));
  await button(page, `End Lisbon on ${inWords(2)}`).click();
  await page.getByLabel('First day', { exact: true }).fill(day(4));
  await expect(page.getByText(`Saving also ends Lisbon on ${inWords(3)}`)).toBeVisible();
  await saveAndLeave(page);
  expect(await plansOf(ana)).toMatchObject([{ ...days(0, 3), note: 'Kept' }, days(4, 7)]);
});

test('a trip over 90 days becomes a chapter with a return, and editing a home makes no other', async ({
  person,
  visit,
}) => {
  const ana = await person();
  const [home] = await plansOf(ana, 'chapter');
  const page = await visit(ana, '/plans/new');
  await fillPlan(page, 'Lisbon', day(0), day(90));
  await expect(page.getByText(/this one has 91/)).toBeVisible();
  await button(page, 'Make it a chapter').click();
  await expect(page.getByText(`You go back to Köln on ${inWords(91)}.`)).toBeVisible();
  await saveAndLeave(page, 'Save chapter');
  const tiles = [
    { endDate: day(-1) },
    days(0, 90),
    { placeId: home.placeId, startDate: day(91), endDate: null },
  ];
  expect(await plansOf(ana, 'chapter')).toMatchObject(tiles);

  await page.goto(`/plans/${home.id}/edit`);
  await expect(page.getByLabel('Last day', { exact: true })).toHaveValue('');
  await expect(page.getByText(/This lasts until your Lisbon chapter/)).toBeVisible();
  await saveAndLeave(page, 'Save chapter');
  expect(await plansOf(ana, 'chapter')).toMatchObject(tiles);
});

test('a failed save keeps the form and offers to try again', async ({ person, visit }) => {
  const ana = await person();
  const page = await visit(ana, '/plans/new');
  await button(page, 'Save trip').click();
  for (const error of ['Choose a city.', 'Choose the first day.', 'Choose the last day.'])
    await expect(page.getByText(error)).toBeVisible();

  await fillPlan(page, 'Oslo', day(0), day(2));
  const json = { code: 'unavailable', message: 'The server is busy.' };
  await page.route('**/api/plans/*', (route) => route.fulfill({ status: 503, json }), { times: 1 });
  await button(page, 'Save trip').click();
  await expect(page.getByText(json.message)).toBeVisible();
  expect(await plansOf(ana)).toEqual([]);
  await saveAndLeave(page, 'Try again');
  expect(await plansOf(ana)).toMatchObject([days(0, 2)]);
});

test('a stale edit comes back merged, and keeps the newer exclusion', async ({ person, visit }) => {
  const [ana, ben] = [await person(), await person({ name: 'Ben' })];
  await befriend(ana, ben);
  const { id } = await savePlan(ana, { city: 'Oslo', ...days(0, 2) });
  const page = await visit(ana, `/plans/${id}/edit`);
  await page.getByLabel('Last day', { exact: true }).fill(day(5));
  await savePlan(ana, { id, city: 'Oslo', ...days(0, 2), hiddenFrom: [ben.id] });

  await button(page, 'Save trip').click();
  await expect(page.getByText(/changed somewhere else/)).toBeVisible();
  await expect(page.getByText('Hidden from Ben')).toBeVisible();
  await saveAndLeave(page);
  expect(await plansOf(ana)).toMatchObject([{ ...days(0, 5), hiddenFrom: [ben.id] }]);
});

test('deleting asks first, and the only home cannot go', async ({ person, visit }) => {
  const ana = await person();
  const { id } = await savePlan(ana, { city: 'Oslo', ...days(0, 2) });
  const page = await visit(ana, `/?plan=${id}`, { viewport: DESKTOP });
  await button(page, 'Delete plan').click();
  await button(page, 'Cancel').click();
  expect(await plansOf(ana)).toHaveLength(1);
  await button(page, 'Delete plan').click();
  await button(page, /^Delete$/).click();
  await expect(ownRow(page)).not.toHaveAccessibleName(/Oslo/);
  await expect.poll(() => plansOf(ana)).toEqual([]);

  await page.goto(`/?plan=${id}`);
  await expect(page.getByText('That plan is not available')).toBeVisible();
  await page.goto(`/?plan=${(await plansOf(ana, 'chapter'))[0].id}`);
  await button(page, 'Delete plan').click();
  await expect(page.getByText(/This is your only home/)).toBeVisible();
});

test('a friend’s plan offers to plan a trip there too', async ({ person, visit }) => {
  const [ana, ben] = [await person(), await person({ name: 'Ben' })];
  await befriend(ana, ben);
  const { id } = await savePlan(ben, { city: 'Lisbon', ...days(0, 4), note: 'Come along' });
  const page = await visit(ana, `/?plan=${id}`);
  await expect(page.getByText('Come along')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Edit plan' })).toHaveCount(0);
  await button(page, 'Plan a trip there too').click();
  await expect(page.getByText('Ben will be there')).toBeVisible();
  await saveAndLeave(page);
  expect(await plansOf(ana)).toMatchObject([
    { placeId: await placeIdOf(ana, 'Lisbon'), ...days(0, 4), note: null },
  ]);
  await expect(button(page, 'Ping Ben')).toBeVisible();
  await expect(button(page, 'Plan a trip there too')).toBeHidden();
});

for (const timezoneId of ['Pacific/Auckland', 'Pacific/Honolulu', 'Europe/Berlin']) {
  test(`dates across a clock change are saved and shown as entered in ${timezoneId}`, async ({
    person,
    visit,
  }) => {
    const ana = await person();
    const dates = { startDate: '2027-03-27', endDate: '2027-04-05' };
    const page = await visit(ana, '/plans/new', { timezoneId, today: '2027-03-01' });
    await fillPlan(page, 'Oslo', dates.startDate, dates.endDate);
    await saveAndLeave(page);
    const [trip] = await plansOf(ana);
    expect(trip).toMatchObject(dates);
    await page.goto(`/?plan=${trip.id}`);
    await expect(page.getByText('Sat 27 Mar – Mon 5 Apr · 10 days')).toBeVisible();
  });
}

test('a trip needs its last day, and a chapter does not', async ({ person, visit }) => {
  const page = await visit(await person());
  await button(page, 'Add a plan').click();
  await fillPlan(page, 'Lisbon', day(0));
  await button(page, 'Save trip').click();
  await expect(page.getByText('Choose the last day.')).toBeVisible();
  await expect(page.getByText(/^Check what is marked/)).toBeVisible();
  await page.getByRole('radio', { name: 'Chapter' }).click();
  await expect(page.getByText(/^Check what is marked/)).toBeHidden();
});
