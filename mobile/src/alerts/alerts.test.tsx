import { act, screen, waitFor } from '@testing-library/react-native';
import { addDays } from '@timeline/core/days';
import { router } from 'expo-router';
import { AppState, Platform } from 'react-native';
import { forgetSession, useAccount } from '@/auth/session';
import { openApp, press } from '@/testing/app';
import { layOutGrid } from '@/testing/grid';
import { network } from '@/testing/network';
import { notificationCentre as centre } from '@/testing/notification-centre';
import { befriend, person, savePlan } from '@/testing/people';
import { currentDay } from '@/utils/use-today';

beforeEach(() => {
  Object.assign(centre, {
    permission: { granted: true, canAskAgain: true },
    allows: true,
    timesAsked: 0,
    shown: [],
    lastTap: null,
  });
});

const shown = () => centre.shown.map(({ content }) => `${content.title}: ${content.body}`);
const ping = (from, to, presetId = 'meet') => from.post('/pings', { toId: to.id, presetId });
const runBackgroundTask = () => centre.tasks.get([...centre.scheduledTasks][0])!();
const polls = () => network.requests.filter((request) => request.includes('unread?after=')).length;

/** Ben is the one using the app, and has no alerts yet. */
async function friends() {
  const [ana, ben] = await Promise.all([person({ name: 'Ana' }), person({ name: 'Ben', home: 'Oslo' })]);
  await befriend(ana, ben);
  return [ana, ben];
}

async function openListening(who) {
  const before = polls();
  const app = await openApp(who);
  await waitFor(() => expect(polls()).toBeGreaterThan(before));
  return app;
}

test('a crossing updates the open timeline and shows one local notification', async () => {
  const [ana, ben] = await friends();
  await openListening(ben);
  await layOutGrid();
  await screen.findByRole('button', { name: /^Ana\. / });
  await savePlan(ana, {
    city: 'Oslo',
    startDate: addDays(currentDay(), 3),
    endDate: addDays(currentDay(), 5),
  });

  await screen.findByRole('button', { name: /^Ana\. .*Oslo/ });
  await screen.findByRole('button', { name: 'Alerts, 1 unread' });
  await waitFor(() => expect(shown()).toEqual([expect.stringMatching(/^You and Ana cross in Oslo: /)]));
  expect(centre.shown[0].trigger).toEqual(
    Platform.OS === 'android' ? { channelId: centre.channels[0] } : null,
  );

  await press('Alerts, 1 unread');
  await screen.findByRole('button', { name: /^New\. You and Ana cross in Oslo/ });
  await waitFor(async () => expect((await ben.get('/notifications/unread')).count).toBe(0));
  expect(shown()).toHaveLength(1);
});

test('the background task shows what came while closed, a tap starts the app there, and nothing repeats', async () => {
  const [ana, ben] = await friends();
  const app = await openListening(ben);
  await ping(ana, ben, 'around');
  await waitFor(() => expect(shown()).toHaveLength(1));
  app.unmount();
  useAccount.setState(null, true);

  await ping(ana, ben, 'welcome');
  expect([await runBackgroundTask(), await runBackgroundTask()]).toEqual([1, 1]);
  centre.tap(centre.shown[1]);
  await openListening(null);
  expect(await screen.findByText(`@${ana.handle}`, { exact: false })).toBeOnTheScreen();
  await waitFor(async () => expect((await ben.get('/notifications/unread')).count).toBe(1));
  expect(shown()).toEqual(['Ana: When are you around?', 'Ana: Welcome back!']);

  await act(forgetSession);
  await waitFor(() => expect(shown()).toEqual([]));
});

test('permission is asked once there is a friend, and after a refusal alerts show inside the app', async () => {
  Object.assign(centre, { permission: { granted: false, canAskAgain: true }, allows: false });
  const [ana, ben] = await Promise.all([person({ name: 'Ana' }), person({ name: 'Ben', home: 'Oslo' })]);
  const app = await openListening(ben);
  expect(centre.timesAsked).toBe(0);
  await ana.post('/friends/requests', { handle: ben.handle });
  await screen.findByText(/^Ana asked to be your friend/);
  await ben.post(`/friends/${ana.id}/accept`);
  await ping(ana, ben);
  await screen.findByText("Let's meet");
  await waitFor(() => expect(centre.timesAsked).toBe(1));
  app.unmount();

  await ping(ana, ben, 'welcome');
  await runBackgroundTask();
  await openApp(null, '/friends');
  await screen.findByText('Welcome back!');
  act(() => router.navigate('/alerts'));
  expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  expect([centre.timesAsked, shown()]).toEqual([1, []]);
});

test('listening stops in the background, and catches up after that and after a lost connection', async () => {
  const [ana, ben] = await friends();
  const listen = jest.mocked(AppState.addEventListener);
  listen.mockClear();
  await openListening(ben);
  const become = (state) =>
    act(async () => listen.mock.calls.forEach(([event, listener]) => event === 'change' && listener(state)));

  await become('background');
  await ping(ana, ben);
  await new Promise((resolve) => setTimeout(resolve, 500));
  expect(shown()).toEqual([]);
  network.offline = true;
  await become('active');
  network.offline = false;
  await waitFor(() => expect(shown()).toEqual(["Ana: Let's meet"]));
});
