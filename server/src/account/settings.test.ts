import { afterAll, beforeAll, expect, test } from 'vitest';
import { CITY, startTestServer, type TestServer } from '../testing/server';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

test('an edit changes what it names and nothing else, and friends see it', async () => {
  const [ana, ben] = [
    await server.member('Ana', CITY.koeln, { birthdayDay: 3, birthdayMonth: 5 }),
    await server.member('Ben'),
  ];
  await server.befriend(ana, ben);
  const before = await ana.ok('GET', '/me');
  expect(await ana.ok('PATCH', '/me', {})).toEqual(before);
  const edited = await ana.ok('PATCH', '/me', {
    displayName: '  Ana   María ',
    colourPairId: 'rust',
    handle: 'other',
    email: 'x@example.test',
  });
  expect(edited).toEqual({ ...before, displayName: 'Ana María', colourPairId: 'rust' });
  expect((await ben.timeline()).rows[1].user).toMatchObject({
    displayName: 'Ana María',
    colourPairId: 'rust',
  });

  expect(await ana.ok('PATCH', '/me', { birthdayDay: 29, birthdayMonth: 2 })).toMatchObject({
    birthdayDay: 29,
    birthdayMonth: 2,
  });
  expect(await ana.ok('PATCH', '/me', { birthdayDay: null })).toMatchObject({
    birthdayDay: null,
    birthdayMonth: null,
  });
});

test.each([
  [{ displayName: '  ' }, 'displayName'],
  [{ birthdayDay: 31, birthdayMonth: 4 }, 'birthdayDay'],
  [{ birthdayDay: 4 }, 'birthdayMonth'],
  [{ colourPairId: 'tartan' }, 'colourPairId'],
  [{ colourPairId: 'cherry', displayName: 'Changed' }, 'colourPairId'],
  [{ alertSwitches: { pings: 'no' } }, 'alertSwitches'],
])('%o is refused whole, naming %s', async (edit, field) => {
  const ana = await server.member('Ana');
  const before = await ana.ok('GET', '/me');
  expect((await ana.call('PATCH', '/me', edit)).body.field).toBe(field);
  expect(await ana.ok('GET', '/me')).toEqual(before);
});

test('switches flipped at once all hold', async () => {
  const ana = await server.member('Ana');
  const names = Object.keys((await ana.ok('GET', '/me')).alertSwitches);
  await Promise.all(names.map((name) => ana.ok('PATCH', '/me', { alertSwitches: { [name]: false } })));
  expect(Object.values((await ana.ok('GET', '/me')).alertSwitches)).toEqual(Array(5).fill(false));
});

test('the help and privacy pages need no sign-in', async () => {
  const { call } = server.caller();
  const [help, privacy] = [await call('GET', '/pages/help'), await call('GET', '/pages/privacy')];
  expect([help.headers.get('content-type'), help.text]).toEqual([
    'text/html; charset=utf-8',
    expect.stringContaining('<h1>Help'),
  ]);
  expect(privacy.text).toContain('GeoNames');
  expect((await call('GET', '/pages/other')).status).toBe(400);
});
