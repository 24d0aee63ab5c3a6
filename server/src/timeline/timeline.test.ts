import { afterAll, beforeAll, expect, test } from 'vitest';
import { CITY, startTestServer } from '../testing/server';

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.close());

const days = (row) => row.segments.map((s) => [s.placeId, s.state, s.startDate, s.endDate]);

test('a trip interrupts a chapter, and the row is cut to the range', async () => {
  const ada = await server.member('Ada', CITY.copenhagen);
  await ada.trip(CITY.london, '2027-02-10', '2027-02-14');
  const { rows, places } = await ada.timeline('2027-02-01', '2027-02-28');
  expect(rows.map(days)).toEqual([
    [
      [CITY.copenhagen, 'home', '2027-02-01', '2027-02-09'],
      [CITY.london, 'away', '2027-02-10', '2027-02-14'],
      [CITY.copenhagen, 'home', '2027-02-15', '2027-02-28'],
    ],
  ]);
  expect(Object.keys(places).sort()).toEqual([CITY.copenhagen, CITY.london].sort());
});

test('two friends in one city cross on the shared days, and each is alerted once', async () => {
  const [ada, ben] = [await server.member('Ada'), await server.member('Ben', CITY.oslo)];
  await server.befriend(ada, ben);
  const his = await ben.trip(CITY.lisbon, '2027-03-10', '2027-03-14');
  const hers = await ada.trip(CITY.lisbon, '2027-03-12', '2027-03-16');
  const spans = [{ startDate: '2027-03-12', endDate: '2027-03-14' }];
  const [crossing] = (await ada.timeline()).crossings;
  expect(crossing).toMatchObject({
    friendId: ben.id,
    level: 'city',
    bothHome: false,
    myPlanId: hers.id,
    friendPlanId: his.id,
    spans,
  });
  expect((await ben.timeline()).crossings).toEqual([
    { ...crossing, friendId: ada.id, myPlanId: his.id, friendPlanId: hers.id },
  ]);
  expect(await ada.alerts()).toMatchObject([
    { title: 'You and Ben cross in Lisbon', body: 'Fri 12 – Sun 14 Mar 2027' },
  ]);
  expect(await ben.alerts()).toMatchObject([{ friendId: ada.id }]);
});

test('two cities of one country cross at country level', async () => {
  const [ada, ben] = [await server.member('Ada'), await server.member('Ben', CITY.oslo)];
  await ada.trip(CITY.bangkok, '2027-04-01', '2027-04-09');
  await ben.trip(CITY.chiangMai, '2027-04-01', '2027-04-09');
  await server.befriend(ada, ben);
  expect((await ada.timeline()).crossings).toMatchObject([{ level: 'country' }]);
  expect(await ada.alerts()).toMatchObject([{ title: 'You and Ben cross in Thailand' }]);
});

test('a hidden trip is a blank, makes no crossing and answers as a missing plan', async () => {
  const [ada, ben] = [await server.member('Ada'), await server.member('Ben', CITY.lisbon)];
  await server.befriend(ada, ben);
  const trip = await ada.trip(CITY.lisbon, '2027-03-12', '2027-03-16', { hiddenFrom: [ben.id] });
  const seen = await ben.timeline('2027-03-01', '2027-03-31');
  expect(days(seen.rows[1])).toEqual([
    [CITY.koeln, 'home', '2027-03-01', '2027-03-11'],
    [CITY.koeln, 'home', '2027-03-17', '2027-03-31'],
  ]);
  expect([seen.crossings, await ben.alerts(), await ada.alerts()]).toEqual([[], [], []]);
  const missing = await ben.call('GET', `/plans/${crypto.randomUUID()}`);
  expect(await ben.call('GET', `/plans/${trip.id}`)).toMatchObject({ status: 404, text: missing.text });
  const preview = await ada.ok('GET', `/friends/${ben.id}/view-of-me?from=2027-03-01&to=2027-03-31`);
  expect(preview.rows).toEqual([seen.rows[1]]);
});

test('a crossing-only plan shows its city and the shared days, and nothing else', async () => {
  const [ada, ben] = [await server.member('Ada'), await server.member('Ben', CITY.oslo)];
  await server.befriend(ada, ben);
  const secrets = { audience: 'crossing', note: 'Surprise', flightNumber: 'tp 541', arrivalTime: '2:05 pm' };
  const trip = await ada.trip(CITY.lisbon, '2027-03-10', '2027-03-20', secrets);
  expect(await ada.ok('GET', `/plans/${trip.id}`)).toMatchObject({
    flightNumber: 'TP541',
    arrivalTime: '14:05',
    audience: 'crossing',
  });
  expect((await ben.call('GET', `/plans/${trip.id}`)).status).toBe(404);
  await ben.trip(CITY.porto, '2027-03-14', '2027-03-15');
  const shared = { startDate: '2027-03-14', endDate: '2027-03-15' };
  const { place, ...seen } = await ben.ok('GET', `/plans/${trip.id}`);
  expect(seen).toEqual({
    ...shared,
    id: trip.id,
    ownerId: ada.id,
    kind: 'trip',
    placeId: CITY.lisbon,
    countryCode: 'PT',
    spans: [shared],
    note: null,
    flightNumber: null,
    arrivalTime: null,
  });
});

test('an unchanged timeline answers 304, and a long one is compressed', async () => {
  const ada = await server.member('Ada');
  for (const month of ['03', '04', '05', '06'])
    await ada.trip(CITY.tokyo, `2027-${month}-01`, `2027-${month}-05`);
  const path = '/timeline?from=2027-01-01&to=2027-12-31';
  const { headers } = await ada.call('GET', path);
  expect(headers.get('content-encoding')).toBe('gzip');
  const again = server.caller({ authorization: `Bearer ${ada.token}`, 'if-none-match': headers.get('etag') });
  expect((await again.call('GET', path)).status).toBe(304);
  await ada.trip(CITY.oslo, '2027-08-01', '2027-08-02');
  expect((await again.call('GET', path)).status).toBe(200);
});

test.each([
  ['from=2027-01-01&to=2029-12-31', 200],
  ['from=2027-01-01&to=2030-01-02', 400],
  ['from=2027-02-01&to=2027-01-01', 400],
  ['from=2027-02-30&to=2027-03-01', 400],
])('the range %s answers %i', async (query, status) => {
  const ada = await server.member('Ada');
  expect((await ada.call('GET', `/timeline?${query}`)).status).toBe(status);
});
