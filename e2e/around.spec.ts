import { befriend, DESKTOP, expect, expectAccessible, savePlan, test } from './support/fixtures';

const button = (page, name) => page.getByRole('button', { name });

test('on a Sunday, Around covers yesterday and today, and stays readable offline', async ({
  person,
  visit,
}) => {
  const ana = await person();
  const zoe = await person({ name: 'Zoe' });
  const ben = await person({ name: 'Ben', home: 'Oslo', birthdayDay: 29, birthdayMonth: 2 });
  const shy = await person({ name: 'Shy' });
  await befriend(ana, zoe, ben, shy);
  await savePlan(ben, { city: 'Köln', startDate: '2027-02-10', endDate: '2027-02-13' });
  // Away on a hidden trip, so unknown: never shown as at home.
  await savePlan(shy, {
    city: 'Lisbon',
    startDate: '2027-02-12',
    endDate: '2027-02-15',
    hiddenFrom: [ana.id],
  });

  const page = await visit(ana, '/around', { today: '2027-02-14', colorScheme: 'dark' });
  const listed = [
    /^Zoe.*Lives here · both days/,
    /^Ben.*Visiting · Saturday only/,
    /^Ben.*Sun 28 Feb · in 14 days/,
  ];
  await expect(button(page, /^(Zoe|Ben|Shy)/)).toHaveText(listed);
  await expect(page.getByText('Sat 13 – Sun 14 Feb')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Ping Zoe').click();
  await button(page, /^Let.s meet/).click();
  await expect
    .poll(async () => (await zoe.get('/notifications')).notifications.filter(({ type }) => type === 'ping'))
    .toHaveLength(1);

  await page.route('**/api/**', (route) => route.abort());
  await page.reload();
  await expect(button(page, /^(Zoe|Ben|Shy)/)).toHaveText(listed);
});

test('a festival starts a plan, and restricting that plan offers to withdraw “might go”', async ({
  person,
  visit,
}) => {
  const [ana, ben] = [await person(), await person({ name: 'Ben' })];
  await befriend(ana, ben);
  await ben.put('/festivals/oktoberfest-2027/mark', { state: 'going' });
  const namedToBen = async () => (await ben.get('/festivals?from=2027-09-10')).festivals[0].friends.length;

  const page = await visit(ana, '/around', { today: '2027-09-10', viewport: DESKTOP });
  await button(page, 'Festivals').click();
  await expect(page.getByText('Sat 18 Sep – Sun 3 Oct · usual dates')).toBeVisible();
  await expect(button(page, '1 friend might go')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Might go to Oktoberfest' }).first().click();
  await expect.poll(namedToBen).toBe(1);
  await expectAccessible(page);

  await button(page, 'Add a plan for Oktoberfest').first().click();
  await expect(button(page, /^City, Munich/)).toBeVisible();
  await button(page, /^Who sees this/).click();
  await page.getByRole('radio', { name: /^Chosen friends/ }).click();
  await button(page, 'Done').click();
  await button(page, 'Save festival').click();
  await button(page, /^Withdraw/).click();
  await expect.poll(namedToBen).toBe(0);
  await expect
    .poll(async () => (await ana.get('/plans')).plans.at(-1))
    .toMatchObject({
      kind: 'festival',
      festivalId: 'oktoberfest-2027',
      startDate: '2027-09-18',
      endDate: '2027-10-03',
    });
});
