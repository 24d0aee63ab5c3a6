import { befriend, expect, expectAccessible, test } from './support/fixtures';

const button = (page, name) => page.getByRole('button', { name, exact: true });
const windows = (page) => page.getByTestId('windows').getByText(/Jun$/);

test('a busy day ranks its windows last; the proposer confirms and an invitee accepts', async ({
  person,
  visit,
}) => {
  const [ana, ben, cal] = [
    await person({ name: 'Ana' }),
    await person({ name: 'Ben', home: 'Oslo' }),
    await person({ name: 'Cal', home: 'Oslo' }),
  ];
  await befriend(ana, ben, cal);
  const today = '2027-05-20';

  const proposer = await visit(ana, '/groups', { today });
  await button(proposer, 'Propose a trip').click();
  await proposer.getByLabel('Title').fill('Surf weekend');
  await proposer.getByLabel('Earliest day').fill('2027-06-01');
  await proposer.getByLabel('Latest day').fill('2027-06-10');
  await proposer.getByLabel('Length in days').fill('2');
  await button(proposer, 'Friends to invite').click();
  for (const name of [/^Ben/, /^Cal/]) await proposer.getByRole('checkbox', { name }).click();
  await button(proposer, 'Done').click();
  await expectAccessible(proposer);
  await button(proposer, 'Send proposal').click();
  await expect(proposer.getByText('3 people have not answered and count as free.')).toBeVisible();

  // Far from UTC, where a day read as a timestamp would slip.
  const invitee = await visit(ben, '/groups', { today, timezoneId: 'Pacific/Honolulu' });
  await invitee.getByRole('button', { name: /^Surf weekend/ }).click();
  await invitee.getByRole('checkbox', { name: 'Cannot do Thu 3 Jun' }).click();
  await expect(windows(invitee).nth(1)).toHaveText('Fri 4 – Sat 5 Jun');
  await expect(invitee.getByText('1 other person')).toBeVisible();
  await expect(invitee.getByText('Cal', { exact: true })).toHaveCount(0);
  await expectAccessible(invitee);

  await proposer.reload();
  await expect(windows(proposer)).toHaveText([/ 1 –/, / 4 –/, / 5 –/, / 6 –/, / 7 –/]);
  await button(proposer, 'Show all 9').click();
  await expect(windows(proposer)).toHaveText(
    [1, 4, 5, 6, 7, 8, 9, 2, 3].map((date) => new RegExp(` ${date} –`)),
  );
  await expect(proposer.getByText('2 of 3 free · not Ben')).toHaveCount(2);

  await button(proposer, 'Confirm Fri 4 – Sat 5 Jun').click();
  await proposer.getByLabel('Search for a city').first().fill('Lisbon');
  await proposer
    .getByRole('button', { name: /^Lisbon/ })
    .first()
    .click();
  await button(proposer, 'Confirm').click();

  await button(invitee, 'Accept').click();
  await expect(invitee.getByRole('radio', { name: /^All friends/ })).toBeChecked();
  await expectAccessible(invitee);
  await button(invitee, 'Add to my plans').click();
  await button(invitee, 'Open your plan').click();
  await expect(invitee.getByRole('dialog')).toContainText(/Lisbon.*Fri 4 – Sat 5 Jun/s);

  await proposer.reload();
  await expect(proposer.getByText('Accepted', { exact: true })).toHaveCount(1);
  await expectAccessible(proposer);
  expect((await cal.get('/plans')).plans).toHaveLength(1);
});
