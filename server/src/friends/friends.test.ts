import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { CITY, startTestServer } from '../testing/server';

let server, ada, ben;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.close());
beforeEach(async () => {
  [ada, ben] = [await server.member('Ada'), await server.member('Ben', CITY.oslo)];
});

const ask = (from, to) => from.ok('POST', '/friends/requests', { handle: to.handle });
const list = (person) => person.ok('GET', '/friends');
const citiesSeenBy = async (viewer) =>
  (await viewer.timeline()).rows[1].segments.map(({ placeId }) => placeId);

test('asking reveals nothing of the person asked, who sees the asker', async () => {
  await ada.ok('POST', '/friends/requests', { handle: `  @${ben.handle.toUpperCase()} ` });
  expect(await list(ada)).toMatchObject({ friends: [], incoming: [] });
  expect((await list(ada)).outgoing).toEqual([{ handle: ben.handle }]);
  expect((await list(ben)).incoming).toMatchObject([{ id: ada.id, displayName: 'Ada' }]);
  expect(await ben.alerts('friendRequest')).toHaveLength(1);
  expect([(await ada.timeline()).rows.length, (await ben.timeline()).rows.length]).toEqual([1, 1]);
  expect((await ada.call('POST', `/friends/${ben.id}/accept`)).status).toBe(404);
});

test('two people who ask each other, even at once, become friends', async () => {
  await Promise.all([ask(ada, ben), ask(ben, ada)]);
  expect(await list(ada)).toMatchObject({ friends: [{ id: ben.id }], incoming: [], outgoing: [] });
});

test('a request can be declined or withdrawn, and takes its alert with it', async () => {
  await ask(ada, ben);
  await ben.ok('DELETE', `/friends/${ada.id}`);
  expect((await list(ada)).outgoing).toEqual([]);
  await ask(ada, ben);
  await ada.ok('DELETE', `/friends/requests/${ben.handle}`);
  expect([(await list(ben)).incoming, await ben.alerts('friendRequest')]).toEqual([[], []]);
});

test('an invite link only sends a request, and stops working once replaced', async () => {
  const link = new URL((await ben.ok('GET', '/me')).inviteUrl).pathname.replace('invite', 'invites');
  expect(await ada.ok('POST', link)).toEqual({ status: 'pending' });
  expect(await list(ben)).toMatchObject({ friends: [], incoming: [{ id: ada.id }] });
  await ben.ok('POST', '/me/invite-link');
  expect((await ada.call('GET', link)).status).toBe(404);
});

test('a block ends sight both ways, looks like a pending request, and only its owner lifts it', async () => {
  await server.befriend(ada, ben);
  const trip = await ada.trip(CITY.oslo, '2027-03-01', '2027-03-03');
  await ben.ok('PUT', `/friends/${ada.id}/block`);
  for (const person of [ada, ben])
    expect([(await person.timeline()).rows.length, await person.alerts()]).toEqual([1, []]);
  expect((await ben.call('GET', `/plans/${trip.id}`)).status).toBe(404);

  await ada.ok('DELETE', `/friends/${ben.id}/block`);
  expect(await ask(ada, ben)).toEqual({ status: 'pending' });
  expect(await list(ada)).toMatchObject({ outgoing: [{ handle: ben.handle }], blocked: [] });
  expect(await list(ben)).toMatchObject({ incoming: [], blocked: [{ id: ada.id, displayName: 'Ada' }] });
  expect((await ben.call('POST', `/friends/${ada.id}/accept`)).status).toBe(404);

  await ben.ok('DELETE', `/friends/${ada.id}/block`);
  await server.befriend(ada, ben);
  expect(await ben.alerts()).toHaveLength(1);
});

test('blocking a stranger by id does not give their name', async () => {
  await ada.ok('PUT', `/friends/${ben.id}/block`);
  expect((await list(ada)).blocked).toEqual([{ id: ben.id, displayName: null }]);
});

test('the hide switch covers every plan, yields only to shownTo, and survives unfriending', async () => {
  await server.befriend(ada, ben);
  await ada.ok('PUT', `/friends/${ben.id}/hide-trips`, { hidden: true });
  await ada.trip(CITY.lisbon, '2027-03-01', '2027-03-02', { audience: 'selected', selectedIds: [ben.id] });
  await ada.trip(CITY.porto, '2027-04-01', '2027-04-02', { shownTo: [ben.id] });
  await ada.trip(CITY.tokyo, '2027-05-01', '2027-05-02', { shownTo: [ben.id], hiddenFrom: [ben.id] });
  expect(await citiesSeenBy(ben)).toEqual([CITY.porto]);
  await ben.ok('DELETE', `/friends/${ada.id}`);
  await server.befriend(ben, ada);
  expect(await citiesSeenBy(ben)).toEqual([CITY.porto]);
  await ada.ok('PUT', `/friends/${ben.id}/hide-trips`, { hidden: false });
  expect(new Set(await citiesSeenBy(ben))).toEqual(new Set([CITY.koeln, CITY.lisbon, CITY.porto]));
});
