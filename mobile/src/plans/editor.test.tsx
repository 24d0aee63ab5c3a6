import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addDays, noonOn } from '@timeline/core/days';
import * as outlook from '@timeline/core/plans/outlook';
import { Platform } from 'react-native';
import { keysUnder } from '@/offline/storage';
import { answerConfirm, openApp, pickCity, pickMoment, press, type } from '@/testing/app';
import { goOffline, network } from '@/testing/network';
import { befriend, person, placeIdOf, savePlan } from '@/testing/people';
import { currentDay } from '@/utils/use-today';

jest.mock('@timeline/core/plans/outlook', () => {
  const real = jest.requireActual('@timeline/core/plans/outlook');
  return { ...real, outlookOf: jest.fn(real.outlookOf) };
});

const day = (offset) => addDays(currentDay(), 20 + offset);
const days = (first, last) => ({ startDate: day(first), endDate: day(last) });
const tripsOf = async (owner) => (await owner.get('/plans')).plans.filter(({ kind }) => kind === 'trip');
const newTrip = async (owner, city) =>
  `/plans/new?placeId=${await placeIdOf(owner, city)}&startDate=${day(0)}&endDate=${day(4)}`;

test('a trip is planned with the platform’s pickers, and typing leaves the rest of the form alone', async () => {
  const [ana, ben, noor] = [
    await person(),
    await person({ name: 'Ben', home: 'Lisbon' }),
    await person({ name: 'Noor' }),
  ];
  await befriend(ana, ben, noor);
  await savePlan(noor, { city: 'Lisbon', ...days(6, 9) });
  await openApp(ana, '/plans/new');
  await pickCity('City', 'Lisbon');
  await pickMoment('First day', noonOn(day(0)));
  await pickMoment('Last day', noonOn(day(4)));
  await press('Stay two more days to meet Noor');
  expect(await screen.findByText('Ben and Noor will be there')).toBeOnTheScreen();

  await press(/^Arrival, flight and note/);
  await press(/^Arrival time/);
  fireEvent(await screen.findByTestId('moment-picker'), 'valueChange', {}, new Date(2027, 0, 1, 14, 5));
  if (Platform.OS === 'ios') fireEvent.press(screen.getAllByRole('button', { name: 'Done' })[0]);
  expect(outlook.outlookOf).toHaveBeenCalled();
  jest.mocked(outlook.outlookOf).mockClear();
  for (const text of ['t', 'tp', 'tp 5411111']) await type('Flight number', text);
  await type('Note', 'Graça');
  await press('Done');
  expect(await screen.findAllByText('Enter one flight number, such as TP 541.')).not.toHaveLength(0);
  await type('Flight number', 'tp 541');
  await press('Done');
  await waitFor(() => expect(screen.queryByLabelText('Note')).toBeNull());
  expect(outlook.outlookOf).not.toHaveBeenCalled();

  await press('Save trip');
  await waitFor(async () =>
    expect(await tripsOf(ana)).toMatchObject([
      { ...days(0, 6), arrivalTime: '14:05', flightNumber: 'TP541', note: 'Graça' },
    ]),
  );
});

test('when the answer to a save is lost, trying again makes one trip', async () => {
  const ana = await person();
  await openApp(ana, await newTrip(ana, 'Oslo'));
  network.beforeAnswer = async ({ method }) => {
    if (method === 'PUT') throw new TypeError('Network request failed');
  };
  await press('Save trip');
  await screen.findByRole('button', { name: 'Try again' });
  network.beforeAnswer = async () => undefined;
  await press('Try again');
  await screen.findByRole('button', { name: 'Add a plan' });
  await waitFor(async () => expect(await keysUnder('queue:')).toEqual([]));
  expect(await tripsOf(ana)).toMatchObject([{ version: 1 }]);
});

test('a trip that gives way is shortened with the save, also when the answer to it is lost', async () => {
  const ana = await person();
  await savePlan(ana, { city: 'Porto', ...days(-3, 0) });
  await openApp(ana, await newTrip(ana, 'Oslo'));
  await press(/^End Porto/);
  await press('Undo');
  await press(/^End Porto/);
  await screen.findByText(/^Saving also ends Porto/);
  expect(await tripsOf(ana)).toMatchObject([days(-3, 0)]);
  network.beforeAnswer = async ({ url }) => {
    if (url.endsWith('/batch')) throw new TypeError('Network request failed');
  };
  await press('Save trip');
  await screen.findByRole('button', { name: 'Try again' });
  network.beforeAnswer = async () => undefined;
  await press('Try again');
  await screen.findByRole('button', { name: 'Add a plan' });
  await waitFor(async () => expect(await keysUnder('queue:')).toEqual([]));
  expect(await tripsOf(ana)).toMatchObject([days(-3, -1), days(0, 4)]);
});

test('offline, a trip waits as pending and goes by itself later', async () => {
  const ana = await person();
  await openApp(ana, await newTrip(ana, 'Oslo'));
  await screen.findByText(/No tips for Oslo/);
  await goOffline();
  await press('Save trip');
  expect(await screen.findAllByText(/^Offline · 1 change waiting/)).not.toHaveLength(0);
  expect(await tripsOf(ana)).toEqual([]);
  network.offline = false;
  await waitFor(async () => expect(await tripsOf(ana)).toMatchObject([days(0, 4)]));
});

test('a plan’s detail names who it crosses, and deletes it after asking', async () => {
  const [ana, ben] = [await person(), await person({ name: 'Ben', home: 'Lisbon' })];
  await befriend(ana, ben);
  const { id } = await savePlan(ana, { city: 'Lisbon', ...days(0, 4) });
  await openApp(ana, `/?plan=${id}`);
  expect(await screen.findByText('All 5 days')).toBeOnTheScreen();
  await press('Delete plan');
  expect((await answerConfirm('Delete')).title).toBe('Delete your plan in Lisbon?');
  await waitFor(async () => expect(await tripsOf(ana)).toEqual([]));
});
