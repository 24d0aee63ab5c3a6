import Fastify from 'fastify';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { ALLOWANCES } from '../limits/allowances';
import { admit } from '../testing/groups';
import { personWithEverything, startWalkableServer } from '../testing/route-walk';
import { CITY } from '../testing/server';
import { guardRoutes } from './access';

let server;
beforeAll(async () => (server = await startWalkableServer()));
afterAll(() => server.close());

const named = (access) =>
  server.routes
    .filter((route) => route.access === access)
    .map(({ name }) => name)
    .sort();

test('a route that does not say who may call it cannot be added', () => {
  const app = Fastify();
  guardRoutes(app, server.services);
  expect(() => app.get('/forgotten', async () => 'open')).toThrow('does not declare');
});

test('only signing in, the help pages and the health check are public', () => {
  expect(named(undefined)).toEqual([]);
  expect(named('public')).toEqual([
    'GET /auth/providers',
    'GET /health',
    'GET /pages/:name',
    'POST /auth/code',
    'POST /auth/platform',
    'POST /auth/verify',
  ]);
});

test('every other route needs a live session, and most a finished profile', async () => {
  const { callsTo } = await personWithEverything(server);
  const signedOut = await server.member('Gone');
  await signedOut.ok('POST', '/auth/sign-out');
  const newcomer = await server.signIn('newcomer@example.test');
  for (const route of server.routes.filter(({ access }) => access !== 'public')) {
    const { paths, body } = callsTo(route);
    for (const caller of [server.caller(), server.caller({ authorization: 'Bearer made-up' }), signedOut])
      expect((await caller.call(route.method, paths[0], body)).status, route.name).toBe(401);
    if (route.access === 'member')
      expect((await newcomer.call(route.method, paths[0], body)).body.code, route.name).toBe(
        'onboarding_needed',
      );
  }
});

const OUTSIDERS = {
  'a stranger': async () => {},
  'someone asking to be a friend': ({ owner }, them) =>
    them.ok('POST', '/friends/requests', { handle: owner.handle }),
  'a blocked friend': async ({ owner }, them) => {
    await server.befriend(owner, them);
    await owner.ok('PUT', `/friends/${them.id}/block`);
  },
  'an ex-friend': async ({ owner }, them) => {
    await server.befriend(owner, them);
    await owner.ok('DELETE', `/friends/${them.id}`);
  },
  'a group member who is no friend': ({ owner, sharedGroup }, them) => admit(owner, sharedGroup, them),
};

/** With someone else's id in them, these still touch only the caller's own rows or public data. */
const HARMLESS =
  /^(GET \/(places\/:id|pages\/:name)|(PUT|DELETE) \/festivals\/:id\/mark|(PUT|DELETE) \/friends\/.*|DELETE \/groups\/:id\/requests\/mine)$/;
const GROUP_SIGHT = [
  'GET /groups/:id',
  'GET /groups/:id/timeline',
  'GET /people/:userId/photo',
  'GET /plans/:id',
  'POST /groups/:id/leave',
];

// Reads go first and goodbyes last, so that each call is made while the relationship still stands.
const turn = ({ name, method }) => (method === 'GET' ? 0 : /block|leave|DELETE \/friends/.test(name) ? 2 : 1);

test.each(Object.keys(OUTSIDERS))('%s reads no secret and changes nothing, on any route', async (who) => {
  const scene = await personWithEverything(server);
  const { owner, sharedGroup, callsTo } = scene;
  const them = await server.member('Walker', CITY.copenhagen);
  await OUTSIDERS[who](scene, them);
  const inGroup = who.includes('group');
  const secrets = [...scene.secrets, owner.email, ...(inGroup ? [] : [scene.openPlanId])];
  const ownerState = () =>
    Promise.all(
      ['/me', '/plans', '/me/tips', '/proposals', `/groups/${sharedGroup.id}/requests`].map((path) =>
        owner.ok('GET', path),
      ),
    );
  const before = await ownerState();

  const allowed = new Set();
  const routes = server.routes.filter(({ name }) => !['POST /auth/sign-out', 'DELETE /me'].includes(name));
  for (const route of routes.sort((a, b) => turn(a) - turn(b))) {
    const { paths, body, query } = callsTo(route);
    for (const path of paths) {
      const { status, text } = await them.call(route.method, `${path}?${new URLSearchParams(query)}`, body);
      expect(status, route.name).toBeLessThan(500);
      expect(new RegExp(secrets.join('|'), 'i').exec(text)?.[0], route.name).toBeUndefined();
      if (status < 300 && route.path.includes(':') && !HARMLESS.test(route.name)) allowed.add(route.name);
    }
  }
  expect([...allowed].sort()).toEqual(inGroup ? GROUP_SIGHT.toSorted() : []);
  expect(await ownerState()).toEqual(before);
  expect([await owner.alerts('ping'), await owner.alerts('tripProposed'), await owner.alerts()]).toEqual([
    [],
    [],
    [],
  ]);
  expect(await owner.alerts('joinRequest')).toMatchObject([{ read: false }, { read: false }]);
});

test('the same walk by a friend does find the secrets', async () => {
  const { friend, openPlanId, callsTo } = await personWithEverything(server);
  let read = '';
  for (const route of server.routes.filter(({ method }) => method === 'GET')) {
    const { paths, query } = callsTo(route);
    for (const path of paths)
      read += (await friend.call('GET', `${path}?${new URLSearchParams(query)}`)).text;
  }
  for (const secret of ['secret note', 'ZZ987', openPlanId, 'Secret café', 'Secret trip', '"birthdayDay":9'])
    expect(read).toContain(secret);
});

test.each([
  ['writes', 'PUT', `/friends/${crypto.randomUUID()}/hide-trips`, {}],
  ['unknownHandles', 'POST', '/friends/requests', { handle: 'nobody.has.this' }],
  ['joins', 'POST', `/groups/${'x'.repeat(22)}/join`, undefined],
  ['uploads', 'PUT', '/me/photo', { base64: 'AAAA' }],
])(
  '%s stop at their allowance, for that person only, and start again later',
  async (allowance, method, path, body) => {
    const { most, seconds } = ALLOWANCES[allowance];
    const [busy, other] = [await server.member('Busy'), await server.member('Other')];
    server.clock.now = new Date(server.clock.now.getTime() + 60_000);
    const answers = [];
    for (let call = 0; call <= most; call++) answers.push(await busy.call(method, path, body));
    expect(answers.findIndex(({ status }) => status === 429)).toBe(most);
    expect(answers[most].headers.get('retry-after')).toBe(String(seconds));
    expect((await other.call(method, path, body)).status).not.toBe(429);
    server.clock.now = new Date(server.clock.now.getTime() + seconds * 1000);
    expect((await busy.call(method, path, body)).status).not.toBe(429);
  },
);
