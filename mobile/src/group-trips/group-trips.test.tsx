import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { noonOn } from '@timeline/core/days';
import { answerConfirm, openApp, pickMoment, press, type } from '@/testing/app';
import { network } from '@/testing/network';
import { befriend, person, placeIdOf, savePlan } from '@/testing/people';

async function friends() {
  const [ana, ben] = [await person({ name: 'Ana' }), await person({ name: 'Ben' })];
  await befriend(ana, ben);
  return { ana, ben };
}

async function proposed() {
  const { ana, ben } = await friends();
  const days = { windowStart: '2037-06-01', windowEnd: '2037-06-10', lengthDays: 2 };
  const { id } = await ana.post('/proposals', { title: 'Surf', ...days, inviteeIds: [ben.id] });
  return { ana, ben, path: `/proposals/${id}`, route: `/group-trips/${id}` };
}

const strike = (date) => press(new RegExp(`^Cannot do \\w+ ${date} Jun`), 'checkbox');

test('the form names what is wrong, then proposes a trip that can be cancelled', async () => {
  const { ana, ben } = await friends();
  await openApp(ana, '/groups');
  await press('Propose a trip');
  await type('Title', 'Surf');
  await pickMoment('Earliest day', noonOn('2037-06-01'));
  await pickMoment('Latest day', noonOn('2037-12-01'));
  await press('Friends to invite');
  await press(/^Ben/, 'checkbox');
  await press('Done');
  await press('Send proposal');
  expect(await screen.findByText(/Choose from at most 120 days/)).toBeOnTheScreen();
  await pickMoment(/^Latest day/, noonOn('2037-06-02'));
  expect(await screen.findByText(/A 3-day trip does not fit/)).toBeOnTheScreen();
  await type('Length in days', '2');
  await press('Send proposal');

  await screen.findByText('Best dates');
  expect((await ben.get('/proposals')).proposals).toMatchObject([
    { title: 'Surf', windowEnd: '2037-06-02', lengthDays: 2 },
  ]);
  await press('Cancel this trip');
  await answerConfirm('Cancel this trip');
  expect(await screen.findByText('This trip has been cancelled')).toBeOnTheScreen();
});

test('quick taps are all saved, and one that fails is taken back', async () => {
  const { ben, path, route } = await proposed();
  await openApp(ben, route);
  await press('I can do any day');
  await screen.findByText('Can do any day');
  network.beforeAnswer = () => new Promise((resolve) => setTimeout(resolve, 150));
  for (const date of [3, 4, 5, 4]) await strike(date);
  await waitFor(async () =>
    expect((await ben.get(path)).mine.unavailable).toEqual(['2037-06-03', '2037-06-05']),
  );
  await screen.findByText('Cannot do 2 days');

  network.offline = true;
  await strike(9);
  expect(await screen.findByText(/The server cannot be reached/)).toBeOnTheScreen();
  await waitFor(() => expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(2));
});

test('an answer from a screen left open on a cancelled trip is refused with the reason', async () => {
  const { ana, ben, path, route } = await proposed();
  await openApp(ben, route);
  await screen.findByText('Best dates');
  await ana.post(`${path}/cancel`);
  await strike(3);
  expect(await screen.findByText('This trip has been cancelled.')).toBeOnTheScreen();
  await waitFor(() => expect(screen.queryByText('Best dates')).toBeNull());
});

test('confirming a trip with no city asks for one, and the proposer may still decline', async () => {
  const { ana, path, route } = await proposed();
  await openApp(ana, route);
  await press(/^Confirm \w+ 2 – /);
  await type('Search for a city', 'Lisbon');
  fireEvent.press((await screen.findAllByRole('button', { name: /^Lisbon/ }))[0]);
  expect((await answerConfirm('Confirm')).title).toMatch(/3 Jun 2037 in Lisbon\?$/);
  await press('Decline');
  expect(await screen.findByText(/You declined/)).toBeOnTheScreen();
  expect(await ana.get(path)).toMatchObject({
    confirmed: { startDate: '2037-06-02' },
    place: { name: 'Lisbon' },
  });
});

test('accepting shows an overlap, mends it in one tap and saves the chosen audience', async () => {
  const { ana, ben, path, route } = await proposed();
  await ana.post(`${path}/confirm`, { startDate: '2037-06-04', placeId: await placeIdOf(ana, 'Lisbon') });
  await savePlan(ben, { city: 'Porto', startDate: '2037-06-01', endDate: '2037-06-04' });
  await openApp(ben, route);
  await press('Accept');
  await press(/^Only friends/, 'radio');
  await press('Add to my plans');
  await waitFor(() => expect(screen.getAllByText(/shares a day with your trip to Porto/)).toHaveLength(2));
  await press(/^End Porto/);
  await waitFor(() => expect(screen.queryByText(/shares a day/)).toBeNull());
  await press('Add to my plans');

  await screen.findByRole('button', { name: 'Open your plan' });
  expect((await ben.get('/plans')).plans.slice(1)).toMatchObject([
    { endDate: '2037-06-03' },
    { startDate: '2037-06-04', audience: 'crossing', source: 'groupTrip' },
  ]);
});
