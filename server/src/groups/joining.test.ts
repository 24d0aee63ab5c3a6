import { LIMITS } from '@timeline/core/limits';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { knows } from '../friends/queries';
import { admit, formGroup } from '../testing/groups';
import { startTestServer } from '../testing/server';

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.close());

const people = (...names) => Promise.all(names.map((name) => server.member(name)));
const ask = (person, group) => person.call('POST', `/groups/${group.inviteCode}/join`);
const waiting = async (admin, group) => (await admin.ok('GET', `/groups/${group.id}/requests`)).requests;
const decide = (admin, group, request, verb) =>
  admin.call('POST', `/groups/${group.id}/requests/${request.id}/${verb}`);
const mayKnow = async (viewer, person) =>
  (await server.services.db.execute(sql`select ${knows(viewer.id, person.id)} as known`)).rows[0].known;

test('a link makes a request, and approval gives the tab but no friendship', async () => {
  const [ada, ben] = await people('Ada', 'Ben');
  const group = await ada.ok('POST', '/groups', { name: '  Climbing   club ' });
  expect(group.inviteCode).toMatch(/^[\w-]{22}$/);
  expect(group.inviteUrl).toBe(`${server.url}/join/${group.inviteCode}`);
  const tab = `/groups/${group.id}/timeline?from=2027-01-01&to=2027-01-31`;

  expect(await ben.ok('GET', `/groups/${group.inviteCode}/join`)).toEqual({
    id: group.id,
    name: 'Climbing club',
    status: 'outside',
  });
  expect(await waiting(ada, group)).toEqual([]);
  expect(await mayKnow(ada, ben)).toBe(false);
  await Promise.all([ask(ben, group), ask(ben, group)]);
  const [request, ...others] = await waiting(ada, group);
  expect([request.user.id, others]).toEqual([ben.id, []]);
  expect([await mayKnow(ada, ben), await mayKnow(ben, ada)]).toEqual([true, false]);
  expect(await ada.alerts('joinRequest')).toMatchObject([{ title: 'Ben asked to join Climbing club' }]);
  expect((await ada.ok('GET', `/groups/${group.id}`)).requestCount).toBe(1);
  expect(await ben.ok('GET', '/groups')).toEqual({
    groups: [],
    waiting: [{ id: group.id, name: 'Climbing club' }],
  });
  expect((await ben.call('GET', tab)).status).toBe(404);

  const twice = await Promise.all([
    decide(ada, group, request, 'approve'),
    decide(ada, group, request, 'approve'),
  ]);
  expect(twice.map(({ status }) => status)).toEqual([200, 200]);
  expect((await ben.ok('GET', tab)).rows.map(({ user }) => user.id)).toEqual([ben.id, ada.id]);
  expect((await ben.ok('GET', '/friends')).friends).toEqual([]);
  expect((await ben.timeline()).rows).toHaveLength(1);
  expect(await ada.alerts('joinRequest')).toEqual([]);
  expect(await ben.alerts('joinApproved')).toMatchObject([{ path: `/?group=${group.id}` }]);
  expect(await ben.ok('GET', `/groups/${group.id}`)).toMatchObject({
    admin: false,
    inviteCode: null,
    inviteUrl: null,
  });
  expect((await ask(ben, group)).body.status).toBe('member');
});

test('a declined or withdrawn request lets nobody in, and can be made again', async () => {
  const [ada, ben] = await people('Ada', 'Ben');
  const group = await formGroup(ada);
  await ask(ben, group);
  const [first] = await waiting(ada, group);
  await decide(ada, group, first, 'decline');
  expect((await ben.ok('GET', `/groups/${group.inviteCode}/join`)).status).toBe('declined');
  expect((await decide(ada, group, first, 'approve')).body.code).toBe('already_decided');

  await ask(ben, group);
  const [second] = await waiting(ada, group);
  expect(await ada.alerts('joinRequest')).toHaveLength(1);
  await ben.ok('DELETE', `/groups/${group.id}/requests/mine`);
  expect(await ada.alerts('joinRequest')).toEqual([]);
  expect((await decide(ada, group, second, 'approve')).status).toBe(404);
  expect(await ben.ok('GET', '/groups')).toEqual({ groups: [], waiting: [] });
});

test('only admins act on a group, and to others it answers as if it did not exist', async () => {
  const [ada, ben, cal, dee] = await people('Ada', 'Ben', 'Cal', 'Dee');
  const group = await formGroup(ada, ben);
  await ask(cal, group);
  const [request] = await waiting(ada, group);
  for (const [method, rest] of [
    ['GET', '/requests'],
    ['POST', `/requests/${request.id}/approve`],
    ['POST', `/requests/${request.id}/decline`],
    ['POST', '/link'],
    ['PUT', `/admins/${ben.id}`],
    ['DELETE', `/members/${ada.id}`],
  ]) {
    const missing = await dee.call(method, `/groups/${crypto.randomUUID()}${rest}`);
    expect(missing.status).toBe(404);
    for (const person of [ben, cal, dee])
      expect((await person.call(method, `/groups/${group.id}${rest}`)).text).toBe(missing.text);
  }
  expect((await decide(dee, await formGroup(dee), request, 'approve')).status).toBe(404);
  expect(await waiting(ada, group)).toHaveLength(1);
});

test('a replaced link stops working', async () => {
  const [ada, ben] = await people('Ada', 'Ben');
  const group = await formGroup(ada);
  const renewed = await ada.ok('POST', `/groups/${group.id}/link`);
  expect(await ask(ben, group)).toMatchObject({
    status: 404,
    body: { message: expect.stringContaining('no longer works') },
  });
  expect((await ask(ben, renewed)).body.status).toBe('pending');
  expect((await ask(ben, { inviteCode: 'cut-short' })).body.message).toContain('not complete');
});

test('a request never reaches an admin across a block, and looks pending to the asker', async () => {
  const [ada, ben, cal] = await people('Ada', 'Ben', 'Cal');
  const group = await formGroup(ada, ben);
  await ada.ok('PUT', `/groups/${group.id}/admins/${ben.id}`);
  await ada.ok('PUT', `/friends/${cal.id}/block`);
  expect((await ask(cal, group)).body.status).toBe('pending');
  expect([await waiting(ada, group), await ada.alerts('joinRequest')]).toEqual([[], []]);
  expect((await ada.ok('GET', `/groups/${group.id}`)).requestCount).toBe(0);
  expect(await ben.alerts('joinRequest')).toHaveLength(1);
  expect(await waiting(ben, group)).toHaveLength(1);
});

test('the limits on groups and members refuse with the reason, and leave the request waiting', async () => {
  const [ada, ben, cal] = await people('Ada', 'Ben', 'Cal');
  const group = await formGroup(ada);
  const { db } = server.services;
  await db.execute(sql`
    with made as (insert into groups (name, invite_code) select 'Filler', gen_random_uuid() from generate_series(1, ${LIMITS.groups}) returning id)
    insert into group_members (group_id, user_id, admin) select id, ${ben.id}, true from made`);
  expect((await ben.call('POST', '/groups', { name: 'One more' })).body.code).toBe('too_many_groups');
  expect((await ask(ben, group)).body.code).toBe('too_many_groups');

  await db.execute(sql`
    with made as (insert into users (colour_pair_id, invite_code) select 'x', gen_random_uuid() from generate_series(2, ${LIMITS.groupMembers}) returning id)
    insert into group_members (group_id, user_id) select ${group.id}, id from made`);
  await expect(admit(ada, group, cal)).rejects.toThrow('group_full');
  expect(await waiting(ada, group)).toHaveLength(1);
  expect((await ada.call('POST', '/groups', { name: ' ' })).body).toMatchObject({
    field: 'name',
    message: 'A name is needed.',
  });
});
