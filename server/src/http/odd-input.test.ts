import { refusalSchema } from '@timeline/core/refusal';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { dice } from '../testing/dice';
import { personWithEverything, startWalkableServer } from '../testing/route-walk';

const SEED = Number(process.env.ODD_INPUT_SEED ?? 7);
const CALLS_PER_ROUTE = Number(process.env.ODD_INPUT_CALLS ?? 40);

let server;
beforeAll(async () => (server = await startWalkableServer()));
afterAll(() => server.close());

const ODD_TEXT = [
  ...[
    '',
    ' ',
    '\0',
    'a\0b',
    '\ud800',
    '\u202e\u200d',
    '👨‍👩‍👧‍👦',
    'ß'.repeat(100),
    'ﷺ'.repeat(100),
    'e' + '\u0301'.repeat(900),
    'x'.repeat(5000),
  ],
  ...[
    "'; --",
    '%',
    '\\',
    '{a,b}',
    '<b>x</b>',
    'line\r\nbreak',
    '__proto__',
    'constructor',
    'null',
    'NaN',
    '-1',
    '1e309',
    '9'.repeat(30),
  ],
  ...[
    '0000-01-01',
    '1900-01-01',
    '2199-12-31',
    '9999-12-31',
    '2027-02-30',
    '2027-03-12T00:00:00Z',
    '0000-01-01T00:00:00Z',
  ],
  ...[
    '00000000-0000-0000-0000-000000000000',
    'FFFFFFFF-FFFF-FFFF-FFFF-FFFFFFFFFFFF',
    'chapter',
    'festival',
    'crossing',
  ],
];
const ODD_VALUES = [
  ...ODD_TEXT,
  undefined,
  null,
  true,
  0,
  -1,
  1.5,
  2 ** 31,
  2 ** 53,
  1e308,
  [],
  [null],
  [[]],
  ['x'],
  {},
  { length: 1e9 },
];

/** The value with one part, at any depth, made odd. */
function spoil(roll, value) {
  const keys = value && typeof value === 'object' ? Object.keys(value) : [];
  if (keys.length === 0 || roll.below(12) === 0) return roll.pick(ODD_VALUES);
  const key = roll.pick(keys);
  return Object.assign(Array.isArray(value) ? [...value] : { ...value }, { [key]: spoil(roll, value[key]) });
}

function expectClear({ status, text }, what) {
  expect(status, `${what} → ${text}`).toBeLessThan(500);
  // Node itself turns away an address too long to read.
  if (status >= 400 && status !== 431)
    expect(refusalSchema.safeParse(JSON.parse(text)).success, `${what} → ${text}`).toBe(true);
}

test(
  'odd values in any path, query or body get a clear answer, never a server error',
  { timeout: 3_600_000 },
  async () => {
    const roll = dice(SEED);
    const inPath = () => encodeURIComponent(roll.pick(ODD_TEXT).toWellFormed());
    let accepted = 0;
    for (const route of server.routes.filter(
      ({ name }) => !['POST /auth/sign-out', 'DELETE /me'].includes(name),
    )) {
      const { owner, friend, callsTo } = await personWithEverything(server);
      const { paths, body, query } = callsTo(route);
      const calls = route.hasBody ? 3 * CALLS_PER_ROUTE : CALLS_PER_ROUTE / 2;
      for (let call = 0; call < calls; call++) {
        server.clock.now = new Date(server.clock.now.getTime() + 1000);
        const path =
          roll.below(route.hasBody ? 8 : 2) === 0 ? route.path.replace(/:\w+/g, inPath) : roll.pick(paths);
        const key = roll.pick([...Object.keys(query), 'before', 'size']);
        const search = new URLSearchParams({ ...query, [key]: roll.pick(ODD_TEXT) });
        const sent = route.method === 'GET' ? undefined : spoil(roll, body);
        const answer = await roll.pick([owner, friend]).call(route.method, `${path}?${search}`, sent);
        expectClear(answer, `${route.method} ${path} ${key} ${JSON.stringify(sent)?.slice(0, 300)}`);
        if (answer.status < 300) accepted++;
      }
    }
    expect(accepted, 'some odd values get past validation and reach the database').toBeGreaterThan(200);
  },
);

test.each([
  ['cut-off JSON', 'application/json', '{"a":', 400],
  ['bytes that are not text', 'application/json', new Uint8Array([0xff, 0xfe, 0]), 400],
  ['a changed prototype', 'application/json', '{"__proto__":{"admin":true}}', 400],
  ['deep nesting', 'application/json', '['.repeat(50_000) + ']'.repeat(50_000), 400],
  ['a form', 'application/x-www-form-urlencoded', 'a=1', 400],
  ['an oversized body', 'application/json', `"${'x'.repeat(1_100_000)}"`, 413],
])('%s is refused by every route that takes a body', async (_what, type, body, status) => {
  const { owner, callsTo } = await personWithEverything(server);
  const routes = server.routes.filter(
    ({ hasBody, name }) => hasBody && !(status === 413 && /photo|batch/.test(name)),
  );
  for (const route of routes) {
    const headers = { authorization: `Bearer ${owner.token}`, 'content-type': type };
    const response = await fetch(`${server.url}/api${callsTo(route).paths[0]}`, {
      method: route.method,
      headers,
      body,
    });
    expectClear({ status: response.status, text: await response.text() }, route.name);
    expect(response.status, route.name).toBe(status);
  }
});
