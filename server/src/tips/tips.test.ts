import { randomUUID } from 'node:crypto';
import { LIMITS } from '@timeline/core/limits';
import { eq, sql } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { shortlistedVenues, tips } from '../db/schema';
import { CITY, startTestServer } from '../testing/server';

const BROOKLYN = '5110302';

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.close());

const body = (venueName, rest = {}) => ({ placeId: CITY.lisbon, venueName, category: 'eat', ...rest });
const tip = (person, venueName, { id = randomUUID(), ...rest } = {}) =>
  person.ok('PUT', `/tips/${id}`, body(venueName, rest));
const city = (person, placeId = CITY.lisbon) => person.ok('GET', `/tips?placeId=${placeId}`);
const summary = async (person, placeId?) =>
  (await city(person, placeId)).venues.map((venue) => [venue.name, venue.friendCount, venue.agreed]);
const ownTips = async (person) => (await person.ok('GET', '/me/tips')).tips;

async function circle(friendCount) {
  const people = [];
  for (let index = 0; index <= friendCount; index++) people.push(await server.member(`Person ${index}`));
  await server.befriend(...people);
  return people;
}

test('five spellings make one agreed venue, which leads and keeps every note', async () => {
  const [me, ...friends] = await circle(5);
  const spellings = [
    'Pastéis de Belém',
    'pasteis de belem',
    'PASTEIS DE BELÉM!',
    'Pastéis-de-Belém',
    'Pasteis  de Belem ',
  ];
  for (const [index, name] of spellings.entries()) await tip(friends[index], name, { note: `Note ${index}` });
  await tip(friends[0], 'Pastel de Belém');
  await tip(friends[1], 'Água no Bico');
  await tip(friends[1], 'Majestic', { placeId: CITY.porto });

  expect(await summary(me)).toEqual([
    ['Pastéis de Belém', 5, true],
    ['Água no Bico', 1, false],
    ['Pastel de Belém', 1, false],
  ]);
  const { venues, people } = await city(me);
  expect(venues[0].tips.map(({ note }) => note).sort()).toEqual(spellings.map((_, index) => `Note ${index}`));
  expect(people.map(({ id }) => id)).toEqual(friends.map(({ id }) => id).sort());
  expect((await me.ok('GET', '/tips/cities')).cities).toEqual([
    { placeId: CITY.lisbon, tipCount: 7, venueCount: 3, agreedCount: 1 },
    { placeId: CITY.porto, tipCount: 1, venueCount: 1, agreedCount: 0 },
  ]);
});

test('only two present friends make an agreement', async () => {
  const [me, friend, former, blocked] = await circle(3);
  const [stranger, friendOfFriend] = [await server.member('Stranger'), await server.member('Far')];
  await server.befriend(friend, friendOfFriend);
  for (const person of [me, friend, friend, former, blocked, stranger, friendOfFriend])
    await tip(person, 'Ramiro');
  expect(await summary(me)).toEqual([['Ramiro', 3, true]]);

  await me.ok('DELETE', `/friends/${former.id}`);
  await blocked.ok('PUT', `/friends/${me.id}/block`);
  expect(await summary(me)).toEqual([['Ramiro', 1, false]]);
  expect((await city(me)).venues[0].tips.map(({ ownerId }) => ownerId)).toEqual([me.id, friend.id].sort());
  expect((await me.ok('GET', '/tips/cities')).cities[0]).toMatchObject({ tipCount: 1, agreedCount: 0 });
  expect((await me.ok('GET', `/friends/${friend.id}/tips`)).tips).toHaveLength(1);
  for (const { id } of [former, blocked, stranger, friendOfFriend])
    expect((await me.call('GET', `/friends/${id}/tips`)).status).toBe(404);
});

test('names and notes in any script come back as written', async () => {
  const [me, friend] = await circle(1);
  const names = [
    'ร้านเจ๊ไฝ',
    'مطعم الريف',
    'Пушкинъ',
    '🍕🍕',
    '🍜',
    'パンダ',
    'ハンダ',
    "x'); drop table tips;--",
  ];
  const note = '<b>"Quoted"</b>\n\\ 👩‍👩‍👧‍👦';
  for (const name of names) await tip(friend, name, { note });
  const { venues } = await city(me);
  expect(venues.map(({ name }) => name).sort()).toEqual([...names].sort());
  expect(venues.map((venue) => venue.tips[0].note)).toEqual(names.map(() => note));
});

test('a tip for a district belongs to its city', async () => {
  const [me, friend] = await circle(1);
  expect((await tip(friend, 'Lucali', { placeId: BROOKLYN })).placeId).toBe(CITY.newYork);
  expect(await summary(me, CITY.newYork)).toEqual([['Lucali', 1, false]]);
  expect(await city(me, BROOKLYN)).toEqual(await city(me, CITY.newYork));
});

test('tipping a place again edits the earlier tip, even at the same instant', async () => {
  const me = await server.member('Ada');
  const first = await tip(me, 'Ramiro', { note: 'Prawns' });
  await Promise.all([1, 2, 3].map(() => tip(me, 'RAMIRO!', { category: 'drink' })));
  expect(await ownTips(me)).toEqual([{ ...first, venueName: 'RAMIRO!', category: 'drink', note: null }]);

  const misspelt = await tip(me, 'Ramrio');
  await tip(me, 'Ramiro', { id: misspelt.id });
  expect(await ownTips(me)).toMatchObject([{ id: misspelt.id, venueName: 'Ramiro' }]);
  await me.ok('DELETE', `/tips/${misspelt.id}`);
  expect(await ownTips(me)).toEqual([]);
});

test('someone else’s tip answers as one that does not exist, and is left alone', async () => {
  const [me, friend] = await circle(1);
  const theirs = await tip(friend, 'Ramiro');
  const missing = await me.call('DELETE', `/tips/${randomUUID()}`);
  for (const answer of [
    await me.call('PUT', `/tips/${theirs.id}`, body('Mine now')),
    await me.call('DELETE', `/tips/${theirs.id}`),
  ])
    expect([answer.status, answer.text]).toEqual([404, missing.text]);
  expect(await ownTips(friend)).toEqual([theirs]);
});

test('no answer tells when or in what order tips were written', async () => {
  const [me, ...friends] = await circle(3);
  const written = friends.flatMap((friend, index) =>
    ['Ramiro', ['Zé', 'ZÉ', 'zé'][index]].map((name) => [friend, name, randomUUID()]),
  );
  async function answersAfter(order) {
    for (const [friend, name, id] of order) await tip(friend, name, { id });
    const paths = [`/tips?placeId=${CITY.lisbon}`, '/tips/cities', `/friends/${friends[0].id}/tips`];
    const texts = await Promise.all(paths.map(async (path) => (await me.call('GET', path)).text));
    for (const [friend, , id] of order) await friend.ok('DELETE', `/tips/${id}`);
    return texts;
  }
  expect(await answersAfter(written)).toEqual(await answersAfter([...written].reverse()));
});

test('a shortlist is private, follows any spelling, and goes with the account', async () => {
  const [me, friend] = await circle(1);
  await tip(me, 'Ramiro');
  const before = await city(friend);
  const tick = (venueName, shortlisted) =>
    me.ok('PUT', '/shortlist', { placeId: CITY.lisbon, venueName, shortlisted });
  for (const name of ['Ramiro', 'ramiro!', 'Zé']) await tick(name, true);
  await tick('ZE', false);
  expect((await city(me)).shortlist).toEqual(['ramiro']);
  expect(await city(friend)).toEqual(before);

  await server.services.db.execute(sql`delete from users where id = ${me.id}`);
  for (const table of [tips, shortlistedVenues])
    expect(await server.services.db.$count(table, eq(table.ownerId, me.id))).toBe(0);
});

test('the longest name and note are counted as a reader counts them', async () => {
  const me = await server.member('Ada');
  const family = '👩‍👩‍👧‍👦';
  const marks = (seed) =>
    Array.from({ length: 14 }, (_, at) =>
      String.fromCharCode(0x1dc0 + ((seed * seed + at * seed * 7 + at) % 59)),
    ).join('');
  const venueName = Array.from(
    { length: LIMITS.venueName },
    (_, at) => String.fromCharCode(0x4e00 + at * 131) + marks(at),
  ).join('');
  expect(await tip(me, venueName, { note: family.repeat(280) })).toMatchObject({ venueName });
  const tooLong = await me.call('PUT', `/tips/${randomUUID()}`, body('Zé', { note: family.repeat(281) }));
  expect(tooLong.body).toMatchObject({ field: 'note', message: 'A note can be at most 280 characters.' });
});

test.each([
  ['venueName', { venueName: ' \u200b ' }],
  ['venueName', { venueName: 'x'.repeat(121) }],
  ['venueName', { venueName: 'a\u001fb' }],
  ['note', { note: 'a\u001eb' }],
  ['category', { category: 'shop' }],
  ['placeId', { placeId: 'nowhere' }],
])('a bad %s is refused by name', async (field, change) => {
  const me = await server.member('Ada');
  const answer = await me.call('PUT', `/tips/${randomUUID()}`, body('Ramiro', change));
  expect([answer.status, answer.body.field]).toEqual([400, field]);
});

test('at the limits a new tip or tick is refused, an edit is not, and friends get every tip', async () => {
  const [me, friend] = await circle(1);
  await server.services.db.execute(sql`
    with added as (
      insert into tips (id, owner_id, place_id, venue_name, venue_key, category)
      select gen_random_uuid(), ${me.id}, ${CITY.oslo}, 'Place ' || n, 'place' || n, 'do'
      from generate_series(1, ${LIMITS.tips}::int) n returning owner_id, place_id, venue_key)
    insert into shortlisted_venues table added`);
  expect((await me.call('PUT', `/tips/${randomUUID()}`, body('One more'))).body.code).toBe('too_many_tips');
  const tick = { placeId: CITY.oslo, venueName: 'One more', shortlisted: true };
  expect((await me.call('PUT', '/shortlist', tick)).body.code).toBe('shortlist_full');
  expect(await tip(me, 'Place 7', { placeId: CITY.oslo, note: 'Edited' })).toMatchObject({ note: 'Edited' });
  expect((await city(friend, CITY.oslo)).venues).toHaveLength(LIMITS.tips);
});
