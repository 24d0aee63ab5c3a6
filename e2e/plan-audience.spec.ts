import { dayInWords } from '@timeline/core/day-words';
import { befriend, expect, expectAccessible, test } from './support/fixtures';
import {
  button,
  closeAudience,
  crossingAlertsOf,
  day,
  days,
  fillPlan,
  hideFrom,
  plansOf,
  saveAndLeave,
} from './support/planning';

const inWords = (offset: number) => dayInWords(day(offset), day(-20));

test('hiding a trip drops the promise of meeting, and the preview is the friend’s real view', async ({
  person,
  visit,
}) => {
  const [ana, ben] = [await person(), await person({ name: 'Ben', home: 'Lisbon' })];
  await befriend(ana, ben);
  const page = await visit(ana, '/plans/new');
  await fillPlan(page, 'Lisbon', day(0), day(4));
  await expect(page.getByText('Ben will be there')).toBeVisible();

  await hideFrom(page, 'Ben');
  await expect(page.getByText(/sees a blank in your row/)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'See my row as a friend does').click();
  await page.getByRole('radio', { name: 'Ben' }).click();
  const view = page.getByRole('dialog', { name: 'As Ben sees you' });
  await expect(view.getByRole('listitem')).toHaveText([
    /^Home in Köln/,
    new RegExp(`^Nothing shown.*${inWords(4)}`),
    /^Home in Köln/,
  ]);
  await expectAccessible(page);
  await view.getByRole('button', { name: 'Close' }).click();
  await closeAudience(page);
  await expect(page.getByText('Ben will be there')).toBeHidden();
  await saveAndLeave(page);

  const { rows } = await ben.get(`/timeline?from=${day(-1)}&to=${day(5)}`);
  expect(rows[1].segments).toMatchObject([days(-1, -1), days(5, 5)]);
  expect(await crossingAlertsOf(ben)).toEqual([]);

  await page.goto(`/friends/${ben.id}`);
  await button(page, 'See my row as this friend does').click();
  await expect(view.getByRole('listitem')).toHaveText([/^Home in Köln/, /^Nothing shown/, /^Home in Köln/]);
});

test('someone under the hide switch is already excluded, and can be let in for one plan', async ({
  person,
  visit,
}) => {
  const [ana, ben] = [await person(), await person({ name: 'Ben' })];
  await befriend(ana, ben);
  await ana.put(`/friends/${ben.id}/hide-trips`, { hidden: true });
  const page = await visit(ana, '/plans/new');
  await fillPlan(page, 'Oslo', day(0), day(2));
  await expect(page.getByText('Hidden from Ben')).toBeVisible();
  await hideFrom(page, 'Ben');
  await closeAudience(page);
  await saveAndLeave(page);
  expect(await plansOf(ana)).toMatchObject([{ shownTo: [ben.id], hiddenFrom: [] }]);
});

test('restricting a festival plan offers to withdraw “might go”', async ({ person, visit }) => {
  const ana = await person();
  const festivalNow = async () => (await ana.get(`/festivals?from=${day(0)}`)).festivals[0];
  const { id, place, startDate, endDate } = await festivalNow();
  await ana.put(`/festivals/${id}/mark`, { state: 'going' });
  const page = await visit(
    ana,
    `/plans/new?${new URLSearchParams({ festivalId: id, placeId: place.id, startDate, endDate })}`,
  );
  await button(page, /^Who sees this/).click();
  await page.getByRole('radio', { name: /^Only friends it crosses/ }).click();
  await closeAudience(page);
  await button(page, 'Save festival').click();
  await button(page, 'Withdraw').click();
  await expect.poll(festivalNow).toMatchObject({ mark: null });
  expect(await plansOf(ana, 'festival')).toMatchObject([{ festivalId: id, audience: 'crossing' }]);
});

test('a plan can name a group, and be hidden from a member who is not a friend', async ({
  person,
  visit,
}) => {
  const [ana, ben, cleo, dev] = await Promise.all(
    ['Ana', 'Ben', 'Cleo', 'Dev'].map((name) => person({ name, home: 'Lisbon' })),
  );
  await befriend(ana, ben, cleo);
  const group = await ana.post('/groups', { name: 'Choir' });
  for (const joiner of [ben, dev]) await joiner.post(`/groups/${group.inviteCode}/join`);
  for (const { id } of (await ana.get(`/groups/${group.id}/requests`)).requests)
    await ana.post(`/groups/${group.id}/requests/${id}/approve`);

  const page = await visit(ana, '/plans/new');
  await fillPlan(page, 'Lisbon', day(0), day(2));
  await expect(page.getByText('Ben and Cleo will be there')).toBeVisible();
  await hideFrom(page, 'Dev');
  await page.getByRole('radio', { name: /^Chosen friends/ }).click();
  await page.getByRole('checkbox', { name: 'Choir' }).click();
  await expectAccessible(page);
  await closeAudience(page);
  await expect(page.getByText('Ben will be there')).toBeVisible();
  await saveAndLeave(page);
  expect(await plansOf(ana)).toMatchObject([
    { audience: 'selected', groupIds: [group.id], hiddenFrom: [dev.id] },
  ]);
});
