import { act, cleanup, screen, waitFor } from '@testing-library/react-native';
import { focusManager } from '@tanstack/react-query';
import { addDays, dayOnDevice } from '@timeline/core/days';
import { Linking } from 'react-native';
import { queryClient } from '@/api/query-client';
import { openSession } from '@/auth/open-session';
import { forgetSession } from '@/auth/session';
import { openApp, pickCity, press } from '@/testing/app';
import { allDay, deviceCalendar } from '@/testing/device-calendar';
import { network } from '@/testing/network';
import { person } from '@/testing/people';
import { inTimeZone } from '@/testing/time-zone';

const OSLO = '3143244';
const FIRST = addDays(dayOnDevice(new Date()), 30);
const LAST = addDays(FIRST, 2);

const event = (title, location, first = FIRST, last = LAST) => ({
  id: title,
  title,
  location,
  ...allDay(first, last),
});
const tripsOf = async (owner) => (await owner.get('/plans')).plans.filter(({ kind }) => kind === 'trip');
const questions = () => screen.queryAllByRole('button', { name: /^Yes, add/ });

async function reopenAs(someone) {
  cleanup();
  await forgetSession();
  queryClient.clear();
  await openSession(someone.token);
  await openApp(null, '/calendar');
}

beforeEach(() => deviceCalendar.reset());

describe.each(['America/Los_Angeles', 'Pacific/Auckland'])('in %s', (zone) => {
  inTimeZone(zone);

  test('a three-day event in Oslo is suggested, and becomes a trip only after yes', async () => {
    const ana = await person();
    deviceCalendar.events = [
      event('Surprise for Ben', 'Karl Johans gate 31, 0159 Oslo'),
      event('Day out', 'Bergen', FIRST, FIRST),
      event('Holiday', null),
      { ...event('Called off', 'Rome'), status: 'canceled' },
    ];
    await openApp(ana, '/calendar');
    await press('Allow calendar access');
    expect(await screen.findByText('Oslo, Norway')).toBeOnTheScreen();
    expect(questions()).toHaveLength(1);
    expect(await tripsOf(ana)).toEqual([]);

    await press(/^Yes, add Surprise for Ben/);
    await press('Save trip');
    expect(await screen.findByText('No trips to suggest')).toBeOnTheScreen();
    expect(await tripsOf(ana)).toMatchObject([
      { placeId: OSLO, startDate: FIRST, endDate: LAST, source: 'calendar', note: null },
    ]);
    expect(network.requests.filter((request) => request.includes('/places'))).toEqual([
      'POST /api/places/match',
    ]);
  });
});

test('closing the editor leaves the question open, and the city can be chosen there', async () => {
  const ana = await person();
  deviceCalendar.grant();
  deviceCalendar.events = [event('Training', 'Zoom')];
  await openApp(ana, '/calendar');
  await screen.findByText(/^No city found/);
  await press(/^Yes, add Training/);
  await screen.findByRole('button', { name: 'Save trip' });
  await press('Close');

  await press(/^Yes, add Training/);
  await pickCity(/^City/, 'Oslo');
  await press('Save trip');
  await screen.findByText('No trips to suggest');
  const [trip] = await tripsOf(ana);
  expect(trip).toMatchObject({ placeId: OSLO, source: 'calendar' });

  await ana.call('DELETE', `/plans/${trip.id}`);
  await reopenAs(ana);
  expect(await screen.findByText('No trips to suggest')).toBeOnTheScreen();
});

test('no is remembered for that occurrence and that account, and can be taken back', async () => {
  const [ana, ben] = [await person(), await person()];
  deviceCalendar.grant();
  deviceCalendar.events = [
    event('Cabin', 'Oslo'),
    event('Cabin', 'Oslo', addDays(FIRST, 7), addDays(LAST, 7)),
  ];
  await openApp(ana, '/calendar');
  await waitFor(() => expect(questions()).toHaveLength(2));
  await press(screen.getAllByRole('button', { name: /^No, skip/ })[0].props.accessibilityLabel);
  await waitFor(() => expect(questions()).toHaveLength(1));

  await reopenAs(ben);
  await waitFor(() => expect(questions()).toHaveLength(2));
  await reopenAs(ana);
  await waitFor(() => expect(questions()).toHaveLength(1));
  await press('Bring back the one you skipped');
  await waitFor(() => expect(questions()).toHaveLength(2));
  expect(await tripsOf(ana)).toEqual([]);
});

test('a denial explains itself, links to Settings, and clears on coming back with access', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  Object.assign(deviceCalendar, { allows: false, events: [event('Cabin', 'Oslo')] });
  await openApp(await person(), '/calendar');
  await press('Allow calendar access');
  expect(await screen.findByText(/^To suggest trips, the app needs to read events/)).toBeOnTheScreen();
  await press('Open Settings');
  expect(openSettings).toHaveBeenCalled();

  focusManager.setFocused(false);
  deviceCalendar.grant();
  act(() => focusManager.setFocused(true));
  expect(await screen.findByText('Oslo, Norway')).toBeOnTheScreen();
});
