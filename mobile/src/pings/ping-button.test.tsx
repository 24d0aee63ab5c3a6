import { screen } from '@testing-library/react-native';
import { openApp, press } from '@/testing/app';
import { network } from '@/testing/network';
import { befriend, person } from '@/testing/people';

test('a ping needs a connection and is not queued, and the fourth is refused with a message', async () => {
  const [ana, ben] = await Promise.all([person({ name: 'Ana' }), person({ name: 'Ben' })]);
  await befriend(ben, ana);
  for (const presetId of ['around', 'around']) await ana.post('/pings', { toId: ben.id, presetId });
  await openApp(ana, `/friends/${ben.id}`);
  async function ping(words, outcome) {
    await press('Ping Ben');
    await press(words);
    await screen.findByText(outcome);
  }

  await screen.findByRole('button', { name: 'Ping Ben' });
  network.offline = true;
  await ping("Let's meet", /^Pings need a connection/);
  network.offline = false;
  await ping('Welcome back!', 'Ping sent to Ben');
  await ping("Let's meet", /^You have sent Ben 3 pings in 24 hours/);
  const { notifications } = await ben.get('/notifications');
  expect(notifications.filter(({ type }) => type === 'ping').map(({ body }) => body)).toEqual([
    'Welcome back!',
    'When are you around?',
    'When are you around?',
  ]);
});
