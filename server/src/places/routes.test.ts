import { afterAll, beforeAll, expect, test } from 'vitest';
import { CITY, startTestServer } from '../testing/server';

let server;
let ana;
beforeAll(async () => {
  server = await startTestServer();
  ana = await server.member('Ana');
});
afterAll(() => server.close());

test('search answers best first, with the district that matched', async () => {
  expect((await ana.ok('GET', '/places?q=Koeln'))[0]).toMatchObject({ id: CITY.koeln, name: 'Köln' });
  expect((await ana.ok('GET', '/places?q=Kreuzberg'))[0]).toMatchObject({
    id: CITY.berlin,
    matched: 'Kreuzberg',
  });
  expect(await ana.ok('GET', '/places?q=%20%2C')).toEqual([]);
});

test('a location gives its city or null', async () => {
  const placeIn = async (text) => (await ana.ok('POST', '/places/match', { text })).place;
  expect(await placeIn('Karl Johans gate 31\n0159 Oslo')).toMatchObject({ id: CITY.oslo });
  expect(await placeIn('Zoom')).toBeNull();
});

test('text past its limit is refused with the limit', async () => {
  const search = await ana.call('GET', `/places?q=${'a'.repeat(201)}`);
  expect([search.status, search.body.message]).toEqual([400, 'A search can be at most 200 characters.']);
  expect((await ana.call('POST', '/places/match', { text: 'a'.repeat(1001) })).status).toBe(400);
});
