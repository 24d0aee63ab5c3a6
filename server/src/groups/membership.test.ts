import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { groups } from '../db/schema';
import { admit, formGroup } from '../testing/groups';
import { CITY, startTestServer } from '../testing/server';
import { leaveAllGroups } from './membership';

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.close());

const people = (...names) => Promise.all(names.map((name) => server.member(name)));
const leave = (person, group, body?) => person.call('POST', `/groups/${group.id}/leave`, body);
const adminsOf = async (viewer, group) =>
  (await viewer.ok('GET', `/groups/${group.id}`)).members.filter(({ admin }) => admin).map(({ id }) => id);
const exists = async (group) => (await server.services.db.$count(groups, eq(groups.id, group.id))) === 1;
const tabOf = (viewer, group) =>
  viewer.ok('GET', `/groups/${group.id}/timeline?from=2027-03-01&to=2027-03-31`);
const tripsOnTab = async (viewer, group, owner) =>
  (await tabOf(viewer, group)).rows
    .find(({ user }) => user.id === owner.id)
    .segments.filter(({ kind }) => kind === 'trip')
    .map(({ placeId }) => placeId);

test('the last admin leaves only by naming another member, and the last member ends the group', async () => {
  const [ada, ben, cal] = await people('Ada', 'Ben', 'Cal');
  const group = await formGroup(ada, ben);
  expect((await leave(ada, group)).body.code).toBe('successor_needed');
  expect((await ada.call('DELETE', `/groups/${group.id}/members/${ada.id}`)).body.code).toBe(
    'successor_needed',
  );
  for (const { id } of [ada, cal])
    expect((await leave(ada, group, { successorId: id })).body.code).toBe('not_a_member');
  expect((await leave(ada, group, { successorId: ben.id })).status).toBe(200);
  expect(await adminsOf(ben, group)).toEqual([ben.id]);
  expect((await ada.call('GET', `/groups/${group.id}`)).status).toBe(404);
  await leave(ben, group);
  expect(await exists(group)).toBe(false);
  expect(await ben.alerts('joinApproved')).toEqual([]);
});

test.each([
  ['leave', (person, _, group) => leave(person, group), 409],
  [
    'remove each other',
    (person, other, group) => person.call('DELETE', `/groups/${group.id}/members/${other.id}`),
    404,
  ],
])('when two admins %s at once, one of them stays', async (_, act, refused) => {
  const [ada, ben, cal] = await people('Ada', 'Ben', 'Cal');
  for (let round = 0; round < 8; round++) {
    const group = await formGroup(ada, ben, cal);
    await ada.ok('PUT', `/groups/${group.id}/admins/${ben.id}`);
    const answers = await Promise.all([act(ada, ben, group), act(ben, ada, group)]);
    expect(answers.map(({ status }) => status).sort()).toEqual([200, refused]);
    expect(await adminsOf(cal, group)).toHaveLength(1);
  }
});

test('an admin and their successor leaving at once never leave a group without an admin', async () => {
  const [ada, ben, cal] = await people('Ada', 'Ben', 'Cal');
  for (let round = 0; round < 8; round++) {
    const group = await formGroup(ada, ben, cal);
    await Promise.all([leave(ada, group, { successorId: ben.id }), leave(ben, group)]);
    expect(await adminsOf(cal, group)).toHaveLength(1);
  }
});

test('a deleted account’s groups pass to the longest-standing member, or go', async () => {
  const [ada, ben, cal] = await people('Ada', 'Ben', 'Cal');
  const [run, shared, alone] = [
    await formGroup(ada, cal, ben),
    await formGroup(ada, cal, ben),
    await formGroup(ada),
  ];
  await ada.ok('PUT', `/groups/${shared.id}/admins/${ben.id}`);
  await server.services.db.transaction((tx) => leaveAllGroups(tx, ada.id));
  expect([await adminsOf(ben, run), await adminsOf(ben, shared)]).toEqual([[cal.id], [ben.id]]);
  expect(await exists(alone)).toBe(false);
});

test('a tab shows plans for all friends, and to friends those that name the group', async () => {
  const [ada, friend, mate, hidden] = await people('Ada', 'Friend', 'Mate', 'Hidden');
  await server.befriend(ada, friend);
  const [group, other] = [await formGroup(ada, friend, mate, hidden), await formGroup(ada, friend)];
  const open = await ada.trip(CITY.lisbon, '2027-03-01', '2027-03-02', {
    note: 'Wedding',
    flightNumber: 'TP541',
    hiddenFrom: [hidden.id],
  });
  await ada.trip(CITY.porto, '2027-03-04', '2027-03-05', { audience: 'selected', groupIds: [group.id] });
  await ada.trip(CITY.oslo, '2027-03-07', '2027-03-08', {
    audience: 'selected',
    selectedIds: [friend.id, mate.id],
  });
  await ada.trip(CITY.berlin, '2027-03-10', '2027-03-11', { audience: 'crossing' });

  expect(await tripsOnTab(friend, group, ada)).toEqual([CITY.lisbon, CITY.porto]);
  expect(await tripsOnTab(friend, other, ada)).toEqual([CITY.lisbon]);
  expect(await tripsOnTab(mate, group, ada)).toEqual([CITY.lisbon]);
  expect(await tripsOnTab(hidden, group, ada)).toEqual([]);
  expect((await tabOf(mate, group)).crossings).toEqual([]);
  expect(await mate.ok('GET', `/plans/${open.id}`)).toMatchObject({ note: null, flightNumber: null });

  await mate.ok('PUT', `/friends/${ada.id}/block`);
  expect((await tabOf(mate, group)).rows.find(({ user }) => user.id === ada.id).segments).toEqual([]);
  await ada.ok('DELETE', `/groups/${group.id}/members/${hidden.id}`);
  expect((await hidden.call('GET', `/plans/${open.id}`)).status).toBe(404);
  expect((await tabOf(ada, group)).rows).toHaveLength(3);
});

test('joining and leaving make and end the crossings of a plan shared with the group', async () => {
  const [ada, ben] = [await server.member('Ada'), await server.member('Ben', CITY.lisbon)];
  await server.befriend(ada, ben);
  const group = await formGroup(ada);
  await ada.trip(CITY.lisbon, '2027-03-04', '2027-03-05', { audience: 'selected', groupIds: [group.id] });
  const alertCounts = async () => [(await ada.alerts()).length, (await ben.alerts()).length];
  expect(await alertCounts()).toEqual([0, 0]);
  await admit(ada, group, ben);
  expect(await alertCounts()).toEqual([1, 1]);
  await leave(ben, group);
  expect(await alertCounts()).toEqual([0, 0]);
});
