import { generateKeyPairSync, hash, randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { ALLOWANCES } from '../limits/allowances';
import { CLIENT_IDS, ISSUERS, startIdentityProvider } from '../testing/identity-provider';
import { startTestServer, type TestServer } from '../testing/server';

let server: TestServer;
let provider: Awaited<ReturnType<typeof startIdentityProvider>>;
beforeAll(async () => {
  provider = await startIdentityProvider();
  server = await startTestServer({ env: provider.env });
});
afterAll(() => Promise.all([server.close(), provider.close()]));

async function attempt(name: 'apple' | 'google', claims: object = {}, signing: object = {}) {
  const nonce = randomUUID();
  const usual = {
    iss: ISSUERS[name],
    aud: name === 'apple' ? CLIENT_IDS.apple : CLIENT_IDS.ios,
    sub: randomUUID(),
  };
  const identityToken = await provider.sign(
    { ...usual, nonce: hash('sha256', nonce), ...claims },
    { now: server.clock.now, ...signing },
  );
  return { provider: name, identityToken, nonce };
}
const send = async (body, on = server, headers = {}) =>
  on.caller(headers).call('POST', '/auth/platform', await body);
const accountOf = ({ body }) => server.caller({ authorization: `Bearer ${body.token}` }).ok('GET', '/me');

test('an identity is known by provider and subject, whatever its address becomes', async () => {
  const first = await send(attempt('google', { sub: '1', email: 'Ana@Gmail.com', email_verified: true }));
  expect(first.body.onboarded).toBe(false);
  const account = await accountOf(first);
  expect(account.email).toBe('ana@gmail.com');
  expect(await accountOf(await send(attempt('google', { sub: '1', email: 'new@example.test' })))).toEqual(
    account,
  );

  const other = await accountOf(await send(attempt('apple', { sub: '1' })));
  expect([other.id === account.id, other.email]).toEqual([false, null]);
});

test.each([
  ['google', { email: 'ben@gmail.com', email_verified: true }],
  ['google', { email: 'ben@work.test', email_verified: true, hd: 'work.test' }],
  ['apple', { email: 'ben@icloud.com', email_verified: 'true' }],
] as const)('%s joins the account of an address that it runs: %o', async (name, claims) => {
  const existing = await (await server.signIn(claims.email)).ok('GET', '/me');
  expect(await accountOf(await send(attempt(name, claims)))).toEqual(existing);
});

test.each([
  ['google', { email: 'cy@example.test', email_verified: true }],
  ['google', { email: 'cy@gmail.com', email_verified: false }],
  ['google', { email: 'cy@gmail.com.example.test', email_verified: true }],
  ['apple', { email: 'cy@icloud.com', email_verified: 'false' }],
] as const)('%s needs our own code, once, for %o', async (name, fields) => {
  const claims = { ...fields, sub: randomUUID() };
  const existing = await (await server.signIn(claims.email)).ok('GET', '/me');
  const body = await attempt(name, claims);
  expect((await send(body)).body).toEqual({ codeSentTo: claims.email });
  const code = server.codes.get(claims.email)!;
  expect((await send({ ...body, code: code === '000000' ? '111111' : '000000' })).body.code).toBe(
    'code_wrong',
  );
  expect(await accountOf(await send({ ...body, code }))).toEqual(existing);
  expect(await accountOf(await send(attempt(name, claims)))).toEqual(existing);
});

const otherKey = generateKeyPairSync('rsa', { modulusLength: 2048 }).privateKey;

test.each([
  ['another key', () => attempt('apple', {}, { key: otherKey })],
  ['another algorithm', () => attempt('apple', {}, { alg: 'PS256' })],
  ['the other provider as issuer', () => attempt('apple', { iss: ISSUERS.google })],
  ["the other provider's audience", () => attempt('google', { aud: CLIENT_IDS.apple })],
  ['an expiry gone by', () => attempt('google', {}, { now: new Date(+server.clock.now - 20 * 60_000) })],
  ['no expiry', () => attempt('google', { exp: undefined })],
  ['no subject', () => attempt('google', { sub: undefined })],
  ['no nonce', () => attempt('google', { nonce: undefined })],
  ["another sign-in's nonce", async () => ({ ...(await attempt('google')), nonce: randomUUID() })],
  ['no structure', async () => ({ ...(await attempt('google')), identityToken: 'hello' })],
])('a token with %s is refused', async (_, body) => {
  expect(await send(body())).toMatchObject({ status: 400, body: { code: 'identity_refused' } });
});

test('a token signs in once, and two first sign-ins at once make one account', async () => {
  const body = await attempt('apple');
  expect((await Promise.all([send(body), send(body)])).map(({ status }) => status).sort()).toEqual([
    200, 400,
  ]);
  const answers = await Promise.all([1, 2].map(() => send(attempt('apple', { sub: 'twice' }))));
  expect(await accountOf(answers[0])).toEqual(await accountOf(answers[1]));
});

test('failures from one network are limited', async () => {
  const network = { 'x-forwarded-for': '10.1.2.3' };
  const bad = { ...(await attempt('apple')), identityToken: 'hello' };
  for (let tries = 0; tries < ALLOWANCES.failedSignInsByNetwork.most; tries++)
    await send(bad, server, network);
  expect((await send(attempt('apple'), server, network)).status).toBe(429);
  expect((await send(attempt('apple'))).status).toBe(200);
});

test('a provider that is not set up is not offered, and one that is down says so', async () => {
  const googleOnly = await startTestServer({ env: { ...provider.env, APPLE_CLIENT_ID: '' } });
  const log = vi.spyOn(console, 'error').mockImplementation(() => {});
  onTestFinished(async () => {
    provider.state.down = false;
    log.mockRestore();
    await googleOnly.close();
  });
  expect(await googleOnly.caller().ok('GET', '/auth/providers')).toMatchObject({
    apple: false,
    google: { clientIds: { web: CLIENT_IDS.web } },
  });
  expect((await send(attempt('apple'), googleOnly)).body.code).toBe('provider_not_set_up');
  provider.state.down = true;
  expect(await send(attempt('google'), googleOnly)).toMatchObject({
    status: 503,
    body: { code: 'provider_unreachable' },
  });
});
