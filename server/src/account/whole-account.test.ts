// Both tests ask the database for its tables, so a new table fails them until it has been thought about.
import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import sharp from 'sharp';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { tableNames } from '../backup/catalogue';
import { festivals, identities } from '../db/schema';
import { formGroup } from '../testing/groups';
import { CITY, startTestServer, type TestServer } from '../testing/server';

let server: TestServer;
beforeEach(async () => void (server = await startTestServer()));
afterEach(() => server.close());

/** Zoë uses every feature, and other people name her wherever they can. */
async function liveAFullLife() {
  const { db } = server.services;
  const zoe = await server.member('Zoë Quillfeather');
  const [ben, cy, asker, asked, pest, blocker] = await Promise.all(
    ['Ben', 'Cy', 'Asker', 'Asked', 'Pest', 'Blocker'].map((name) => server.member(name, CITY.oslo)),
  );
  await server.befriend(zoe, ben, cy, pest, blocker);
  await asker.ok('POST', '/friends/requests', { handle: zoe.handle });
  await zoe.ok('POST', '/friends/requests', { handle: asked.handle });
  await zoe.ok('PUT', `/friends/${pest.id}/block`);
  await blocker.ok('PUT', `/friends/${zoe.id}/block`);
  await zoe.ok('PUT', `/friends/${cy.id}/hide-trips`, { hidden: true });
  await cy.ok('PUT', `/friends/${zoe.id}/hide-trips`, { hidden: true });

  await zoe.trip(CITY.lisbon, '2027-03-10', '2027-03-14', { audience: 'crossing', note: 'Her own note' });
  await zoe.ok('DELETE', `/plans/${(await zoe.trip(CITY.london, '2027-04-01', '2027-04-02')).id}`);
  await zoe.trip(CITY.bangkok, '2027-09-01', '2027-09-09');
  const friendsPlans = [
    await ben.trip(CITY.porto, '2027-03-12', '2027-03-16', { audience: 'crossing' }),
    await ben.trip(CITY.chiangMai, '2027-09-03', '2027-09-05', {
      audience: 'selected',
      selectedIds: [zoe.id, cy.id],
      note: 'His note',
    }),
    await ben.trip(CITY.tokyo, '2027-06-01', '2027-06-05', { hiddenFrom: [zoe.id, cy.id] }),
    await cy.trip(CITY.newYork, '2027-07-01', '2027-07-05', { shownTo: [zoe.id] }),
  ];

  await zoe.ok('PUT', `/tips/${randomUUID()}`, {
    placeId: CITY.lisbon,
    venueName: 'Manteigaria',
    category: 'eat',
  });
  await zoe.ok('PUT', '/shortlist', { placeId: CITY.lisbon, venueName: 'Manteigaria', shortlisted: true });
  await zoe.ok('POST', '/pings', { toId: ben.id, presetId: 'meet' });
  await ben.ok('POST', '/pings', { toId: zoe.id, presetId: 'meet' });

  const shared = await formGroup(zoe, ben, cy);
  const lonely = await formGroup(zoe);
  const theirs = await formGroup(asked);
  await zoe.ok('POST', `/groups/${theirs.inviteCode}/join`);
  const window = { title: 'Alps', windowStart: '2027-08-01', windowEnd: '2027-08-20', lengthDays: 3 };
  await zoe.ok('POST', '/proposals', { ...window, inviteeIds: [ben.id] });
  const proposal = await ben.ok('POST', '/proposals', { ...window, inviteeIds: [zoe.id] });
  await zoe.ok('PUT', `/proposals/${proposal.id}/unavailability`, { dates: ['2027-08-02'] });

  await db.insert(festivals).values({
    id: 'fair',
    name: 'Fair',
    placeId: CITY.berlin,
    startDate: '2027-05-01',
    endDate: '2027-05-02',
  });
  await zoe.ok('PUT', '/festivals/fair/mark', { state: 'going' });
  await db.insert(identities).values({ provider: 'apple', subject: 'subject', userId: zoe.id });
  await zoe.ok('POST', '/purchases', { store: 'local', token: 'receipt' });
  const picture = await sharp({ create: { width: 64, height: 64, channels: 3, background: 'teal' } })
    .png()
    .toBuffer();
  await zoe.ok('PUT', '/me/photo', { base64: picture.toString('base64') });
  const tablet = await server.signIn(zoe.email);
  await server.caller().ok('POST', '/auth/code', { email: zoe.email });
  return { zoe, tablet, ben, cy, friendsPlans, shared, lonely, theirs };
}

/** The tables in which some column of some row matches. */
async function tablesMatching(pattern: string) {
  const { db } = server.services;
  const found = [];
  for (const name of await tableNames(db)) {
    if (await db.$count(sql`${sql.identifier(name)} as whole_row`, sql`whole_row::text ~* ${pattern}`))
      found.push(name);
  }
  return found;
}

const NAME_NOBODY = ['festivals', 'groups', 'server_keys'];

test('deletion leaves no trace of the person in any column of any table, and everyone else whole', async () => {
  const { zoe, tablet, ben, cy, friendsPlans, shared, lonely } = await liveAFullLife();
  await ben.ok('POST', '/friends/requests', { handle: cy.handle });
  const everyTable = await tableNames(server.services.db);
  const traces = [zoe.id, zoe.email, zoe.handle, 'Quillfeather', server.services.keyedHash(zoe.email)].join(
    '|',
  );
  expect(await tablesMatching('.'), 'liveAFullLife must fill every table').toEqual(everyTable);
  expect(await tablesMatching(traces), 'and put Zoë in each that can name a person').toEqual(
    everyTable.filter((name) => !NAME_NOBODY.includes(name)),
  );

  await zoe.ok('DELETE', '/me');
  expect(await tablesMatching(traces)).toEqual([]);
  expect(await tablesMatching(lonely.id)).toEqual([]);
  for (const device of [zoe, tablet]) expect((await device.call('GET', '/me')).status).toBe(401);

  expect(await ben.timeline()).toMatchObject({ rows: [{ user: { id: ben.id } }], crossings: [] });
  expect(await ben.ok('GET', `/plans/${friendsPlans[1].id}`)).toEqual({
    ...friendsPlans[1],
    selectedIds: [cy.id],
  });
  expect(await ben.ok('GET', `/plans/${friendsPlans[2].id}`)).toEqual({
    ...friendsPlans[2],
    hiddenFrom: [cy.id],
  });
  expect((await ben.ok('GET', '/groups')).groups).toMatchObject([{ id: shared.id, admin: true }]);
  expect(await (await server.signIn(zoe.email)).ok('GET', '/me')).toMatchObject({ onboarded: false });
});

/** Where each table's rows go in the export. Null is for those that hold nothing of the person's own. */
const EXPORTED_AS = {
  alerts: 'alerts',
  blocks: 'blocked',
  crossings: null, // Worked out from friends' plans.
  deleted_plans: 'deletedPlans',
  disclosures: 'crossingOnlyDaysShown',
  festival_marks: 'festivalMarks',
  festivals: null,
  friend_requests: ['friendRequestsSent', 'friendRequestsReceived'],
  friendships: 'friends',
  group_members: 'groups',
  groups: 'groups',
  hide_switches: 'tripsHiddenFrom',
  identities: 'signInProviders',
  join_requests: 'joinRequests',
  photos: 'photo',
  pings: 'pingsSent',
  plans: 'plans',
  proposal_people: 'groupTripAnswers',
  proposals: 'groupTripsProposed',
  purchases: 'purchases',
  rate_counts: null,
  server_keys: null,
  sessions: 'sessions',
  shortlisted_venues: 'shortlistedVenues',
  sign_in_codes: null,
  spare_codes: null,
  tips: 'tips',
  users: 'profile',
};

test("the export has the person's part of every table, and nothing of their friends' plans", async () => {
  const { zoe, ben, friendsPlans, shared, theirs } = await liveAFullLife();
  expect(Object.keys(EXPORTED_AS).sort()).toEqual((await tableNames(server.services.db)).sort());

  const { body, text } = await zoe.call('GET', '/me/export');
  for (const section of Object.values(EXPORTED_AS).flat().filter(Boolean))
    expect(Object.keys(body[section] ?? {}), section).not.toEqual([]);
  expect(body.profile).toMatchObject({
    email: zoe.email,
    displayName: 'Zoë Quillfeather',
    createdAt: expect.any(String),
  });
  expect(body.plans.map(({ placeId, note }) => [body.places[placeId].name, note])).toEqual([
    ['Köln', null],
    ['Lisbon', 'Her own note'],
    ['Bangkok', null],
  ]);
  expect((await sharp(Buffer.from(body.photo.split(',')[1], 'base64')).metadata()).format).toBe('jpeg');

  const notHers = [
    ...friendsPlans.flatMap(({ id, placeId }) => [id, `"${placeId}"`]),
    ...['Porto', 'Chiang Mai', 'Oslo', 'His note', 'Blocker', 'muted', 'tokenHash'],
    ...[ben.email, shared.inviteCode, theirs.inviteCode],
  ];
  expect(notHers.filter((secret) => text.includes(secret))).toEqual([]);
});

test('deleting while friends save and ping fails nobody and leaves nothing', async () => {
  const [zoe, ...friends] = await Promise.all(['Zoë', 'Ben', 'Cy', 'Di'].map((name) => server.member(name)));
  await server.befriend(zoe, ...friends);
  const trip = {
    kind: 'trip',
    audience: 'all',
    placeId: CITY.berlin,
    startDate: '2027-03-01',
    endDate: '2027-03-02',
  };
  const answers = await Promise.all([
    ...friends.map((friend) => friend.call('PUT', `/plans/${randomUUID()}`, trip)),
    zoe.call('DELETE', '/me'),
    ...friends.map((friend) => friend.call('POST', '/pings', { toId: zoe.id, presetId: 'meet' })),
  ]);
  expect(answers.slice(0, 4).map(({ status }) => status)).toEqual([200, 200, 200, 200]);
  expect(answers.filter(({ status }) => status >= 500)).toEqual([]);
  expect(await tablesMatching(zoe.id)).toEqual([]);
});
