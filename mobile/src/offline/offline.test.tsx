import { randomUUID } from 'node:crypto';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { dayFromNumber } from '@timeline/core/days';
import { signOut } from '@/auth/sign-out';
import { answerConfirm, openApp, press } from '@/testing/app';
import { network } from '@/testing/network';
import { befriend, person } from '@/testing/people';
import { readFiles, toText, writeFile } from './cache-files';
import { queueEdit } from './edits';
import { keysUnder, queuePrefix } from './storage';
import sample from './testing/queue-format-1.json';

/** Plan ids are unique across a server, so each run gives the sample new ones, and its two people real ones. */
async function storeSample(accountId, friends) {
  const ids = new Map(friends.map(({ id }, at) => [`00000000-0000-4000-8000-00000000000${at + 1}`, id]));
  const fresh = (id) => ids.get(id) ?? ids.set(id, randomUUID()).get(id);
  for (const edit of JSON.parse(JSON.stringify(sample).replace(/[\da-f]{8}-[\da-f-]{27}/g, fresh)))
    await AsyncStorage.setItem(queuePrefix(accountId) + edit.id, JSON.stringify(edit));
}

test('a queue stored in format 1 is sent, and its draft can still be discarded', async () => {
  const [ana, ben, cleo] = [await person(), await person({ name: 'Ben' }), await person({ name: 'Cleo' })];
  await befriend(ana, ben, cleo);
  await storeSample(ana.id, [ben, cleo]);
  await openApp(ana, '/unsent');
  expect(await screen.findByText('This shares a day with your trip to Paris.')).toBeOnTheScreen();
  await waitFor(async () => expect(await keysUnder(queuePrefix(ana.id))).toHaveLength(1));

  expect((await ana.get('/plans')).plans.filter(({ kind }) => kind === 'trip')).toMatchObject([
    { endDate: '2027-03-13', hiddenFrom: [ben.id], note: 'Graça' },
    { startDate: '2027-03-14' },
  ]);
  expect(await ana.get('/friends')).toMatchObject({ hiddenIds: [ben.id], blocked: [{ id: cleo.id }] });
  expect((await ana.get('/me/tips')).tips).toMatchObject([{ venueName: 'Pastéis de Belém' }]);
  expect(network.requests.filter((request) => /^(PUT|POST) \/api\/(friends|plans)/.test(request))).toEqual([
    `PUT /api/friends/${ben.id}/hide-trips`,
    `PUT /api/friends/${cleo.id}/block`,
    'POST /api/plans/batch',
  ]);

  await press('Discard');
  await answerConfirm('Discard');
  expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
});

test('signing out warns of unsent edits, then leaves neither them nor the cache', async () => {
  const [ana, ben] = [await person(), await person({ name: 'Ben' })];
  await openApp(ana, '/unsent');
  await waitFor(async () => expect(await keysUnder('cache:')).not.toEqual([]));
  network.offline = true;
  await queueEdit({ kind: 'hide', personId: ben.id, name: 'Ben', on: true });

  const [, question] = await Promise.all([signOut(), answerConfirm('Stay signed in')]);
  expect(question.title).toBe('Sign out and lose 1 change?');
  expect(await screen.findByText('Hide your trips from Ben')).toBeOnTheScreen();

  await Promise.all([signOut(), answerConfirm('Sign out')]);
  expect(await screen.findByLabelText('E-mail address')).toBeOnTheScreen();
  await waitFor(async () => expect([await keysUnder('cache:'), await keysUnder('queue:')]).toEqual([[], []]));
});

test('two years of 500 friends fit Android’s entries and come back whole', async () => {
  const rows = Array.from({ length: 500 }, (_, at) => {
    const home = randomUUID();
    const segments = Array.from({ length: 49 }, (_, step) => ({
      ...(step % 2
        ? { planId: randomUUID(), kind: 'trip', state: 'away' }
        : { planId: home, kind: 'chapter', state: 'home' }),
      placeId: String(2_000_000 + ((at * step) % 300)),
      startDate: dayFromNumber(20_800 + step * 15),
      endDate: dayFromNumber(20_814 + step * 15),
    }));
    return { user: { id: randomUUID(), displayName: `Friend ${at} 🌍` }, segments };
  });
  const query = { queryKey: ['timeline'], data: { rows, crossings: [], places: {} }, updatedAt: 1 };
  await writeFile('sample', toText(query));

  const entries = await AsyncStorage.multiGet(await keysUnder('sample'));
  const sizes = entries.map(([, text]) => Buffer.byteLength(text));
  expect(Math.max(...sizes)).toBeLessThan(2_000_000);
  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThan(JSON.stringify(query).length / 2);
  expect((await readFiles('sample'))[0].query).toEqual(query);

  await AsyncStorage.removeItem('sample#1');
  expect((await readFiles('sample'))[0].query).toBeUndefined();
});
