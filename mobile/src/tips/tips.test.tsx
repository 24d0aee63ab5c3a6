import { randomUUID } from 'node:crypto';
import { act, screen, waitFor, within } from '@testing-library/react-native';
import { addDays } from '@timeline/core/days';
import { setStringAsync } from 'expo-clipboard';
import { syncNow } from '@/offline/sync';
import { answerConfirm, openApp, pickCity, press, type } from '@/testing/app';
import { goOffline, network } from '@/testing/network';
import { befriend, person, savePlan } from '@/testing/people';
import { currentDay } from '@/utils/use-today';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const LISBON = '2267057';
const tip = (author, venueName, note?, category = 'eat') =>
  author.put(`/tips/${randomUUID()}`, { placeId: LISBON, venueName, category, note });
const expectTips = (author, tips) =>
  waitFor(async () => expect((await author.get('/me/tips')).tips).toMatchObject(tips));
const inDays = (from, to) => ({ startDate: addDays(currentDay(), from), endDate: addDays(currentDay(), to) });

async function circle() {
  const me = await person();
  const ines = await person({ name: 'Inês', home: 'Lisbon' });
  const ben = await person({ name: 'Ben', home: 'Oslo' });
  await befriend(me, ines, ben);
  await tip(ines, 'Pastéis de Belém', 'Go before nine');
  await tip(ben, 'pasteis de belem', 'Sit inside');
  await tip(ben, 'Park', null, 'drink');
  return { me, ines, ben };
}

test('a city’s agreed place opens to its notes, and can be copied, ticked and recommended', async () => {
  const { me, ben } = await circle();
  for (const traveller of [me, ben]) await savePlan(traveller, { city: 'Lisbon', ...inDays(5, 8) });
  await openApp(me, `/cities/${LISBON}`);
  expect(within(await screen.findByTestId('agreed-venue')).getByText('2 friends')).toBeOnTheScreen();

  await press(/Pastéis de Belém/);
  expect(await screen.findByText('Inês · lives there · there when you are')).toBeOnTheScreen();
  expect(screen.getByText('Ben · there when you are')).toBeOnTheScreen();
  expect(screen.getByText('Sit inside')).toBeOnTheScreen();

  await press('Copy name');
  expect(setStringAsync).toHaveBeenCalledWith('Pastéis de Belém');
  await press('I recommend this too');
  expect(await screen.findByRole('button', { name: 'Edit your tip' })).toBeOnTheScreen();
  await expectTips(me, [{ venueName: 'Pastéis de Belém', category: 'eat' }]);

  await press('Shortlist Park', 'checkbox');
  await press('Shortlist 1', 'radio');
  expect(screen.queryByText('Pastéis de Belém')).toBeNull();
  await waitFor(async () => expect((await me.get(`/tips?placeId=${LISBON}`)).shortlist).toEqual(['park']));
});

test('a tip is checked, added under a friend’s spelling, edited and deleted', async () => {
  const { me } = await circle();
  await openApp(me, '/tips');
  await press('Add a tip');
  await press('Save tip');
  expect(await screen.findByText('Choose a city.')).toBeOnTheScreen();
  expect(screen.getByText('The place’s name is needed.')).toBeOnTheScreen();

  await pickCity('City', 'Lisbon');
  await type('Place name', 'Pastel de Belém');
  await press('Pastéis de Belém, 2 friends');
  await type('Note', '👩‍👩‍👧‍👦'.repeat(281));
  expect(screen.getByText('281 / 280')).toBeOnTheScreen();
  await press('Save tip');
  expect(await screen.findByText('A note can be at most 280 characters.')).toBeOnTheScreen();
  await type('Note', 'Warm');
  await press('Save tip');

  await press(/Eat · Warm/);
  await press('Coffee', 'radio');
  await press('Save tip');
  await expectTips(me, [{ venueName: 'Pastéis de Belém', category: 'coffee', note: 'Warm' }]);
  await press(/Coffee · Warm/);
  await press('Delete tip');
  await answerConfirm('Delete');
  expect(await screen.findByText('Share the places you love')).toBeOnTheScreen();
  await expectTips(me, []);
});

test('a save whose answer is lost keeps the form, and trying again makes one tip', async () => {
  const { me } = await circle();
  await openApp(me, `/tips/new?placeId=${LISBON}`);
  await screen.findByText('Friends already tipped in Lisbon');
  await type('Place name', 'Ramiro');
  network.beforeAnswer = async ({ method }) => method === 'PUT' && Promise.reject(new TypeError('Lost'));
  await press('Save tip');
  expect(await screen.findByText(/cannot be reached/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Ramiro')).toBeOnTheScreen();
  network.beforeAnswer = async () => undefined;
  await press('Try again');
  await waitFor(() => expect(screen.queryByLabelText('Place name')).toBeNull());
  await expectTips(me, [{ venueName: 'Ramiro' }]);
});

test('a list pasted offline is reviewed, waits, and is sent later', async () => {
  const { me } = await circle();
  await savePlan(me, { city: 'Lisbon', audience: 'crossing', ...inDays(-5, -2) });
  await openApp(me, '/tips');
  await screen.findByText('How was Lisbon?');
  await press('Paste a list');
  await pickCity('City', 'Lisbon');
  await type('Your list', `Bars:\n1. Park – rooftop\n2. Pastel de Belem\n3. Zé – ${'a'.repeat(300)}`);
  await press('Review list');
  expect(await screen.findByText(/hidden from some friends/)).toBeOnTheScreen();
  await press('Same as “Pastéis de Belém”?');

  await goOffline();
  await press('Add 3 tips');
  expect(await screen.findByText('Correct or untick “Zé” first.')).toBeOnTheScreen();
  await press(/^Zé/, 'checkbox');
  await press('Add 2 tips');
  await waitFor(() => expect(screen.getAllByText('Not sent yet')).toHaveLength(2));
  expect(screen.queryByText('How was Lisbon?')).toBeNull();
  await expectTips(me, []);

  network.offline = false;
  await act(syncNow);
  await expectTips(me, [
    { venueName: 'Park', category: 'drink', note: 'rooftop' },
    { venueName: 'Pastéis de Belém' },
  ]);
  await waitFor(() => expect(screen.queryAllByText('Not sent yet')).toEqual([]));
});
