import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { sessions, signInCodes, spareCodes } from '../db/schema';
import { ALLOWANCES } from '../limits/allowances';
import { freePort } from '../testing/free-port';
import { startMailServer } from '../testing/mail-server';
import { CITY, startTestServer } from '../testing/server';

let server, email, visitor;
let networks = 0;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.close());
beforeEach(() => {
  email = `${randomUUID()}@example.test`;
  visitor = server.caller({ 'x-forwarded-for': `192.0.2.${++networks}` });
});

const askCode = async () => (await visitor.ok('POST', '/auth/code', { email }), server.codes.get(email));
const verify = (code, caller = visitor) => caller.call('POST', '/auth/verify', { email, code });
const wrong = (code) => String((Number(code) + 1) % 1e6).padStart(6, '0');
const pass = (minutes) => (server.clock.now = new Date(server.clock.now.getTime() + minutes * 60_000));

test('a code works once, however the address and code are typed, and neither it nor the token is stored', async () => {
  const asked = await visitor.call('POST', '/auth/code', { email: `  ${email.toUpperCase()} ` });
  const code = server.codes.get(email);
  expect(asked.text + JSON.stringify(await server.services.db.select().from(signInCodes))).not.toContain(
    code,
  );
  const answers = await Promise.all([verify(`${code.slice(0, 3)} ${code.slice(3)}`), verify(code)]);
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 400]);
  const { token, onboarded } = answers.find(({ status }) => status === 200).body;
  expect(onboarded).toBe(false);
  expect(JSON.stringify(await server.services.db.select().from(sessions))).not.toContain(token);
});

test('a code lasts ten minutes and five tries, even tries sent at once', async () => {
  const late = await askCode();
  pass(10);
  expect((await verify(late)).body.code).toBe('code_expired');
  const code = await askCode();
  const guesses = await Promise.all(Array.from({ length: 7 }, () => verify(wrong(code))));
  expect(guesses.filter(({ body }) => body.code === 'code_wrong')).toHaveLength(5);
  expect((await verify(code)).body.code).toBe('code_expired');
});

test('a new code does not reset an address’s failures', async () => {
  for (let guess = 0; guess < ALLOWANCES.wrongCodesByAddress.most; guess++) {
    expect((await verify(wrong(guess % 5 ? server.codes.get(email) : await askCode()))).status).toBe(400);
  }
  const refused = await verify(await askCode());
  expect([refused.status, refused.headers.get('retry-after')]).toEqual([429, '3600']);
  pass(60);
  expect((await verify(await askCode())).status).toBe(200);
});

describe('a spare code', () => {
  const askSpare = async () => (await askCode(), server.spareCodes.get(email));

  test('lets the owner in after a stranger has used up every guess and every e-mail', async () => {
    const stranger = server.caller({ 'x-forwarded-for': '198.51.100.7' });
    const oldest = await askSpare();
    for (let tries = 0; tries < 40; tries++) {
      await stranger.call('POST', '/auth/code', { email });
      await verify(wrong(server.codes.get(email)), stranger);
    }
    pass(59);
    const useSpare = { status: 429, body: { code: 'use_spare_code' } };
    expect(await visitor.call('POST', '/auth/code', { email })).toMatchObject(useSpare);
    expect(await verify(server.codes.get(email))).toMatchObject(useSpare);
    expect((await verify(` ${oldest.toLowerCase()} `)).status).toBe(200);

    // A second device gets in too, and the stranger has gained no guesses.
    const next = await askSpare();
    expect(await verify(server.codes.get(email))).toMatchObject(useSpare);
    expect((await verify(next)).status).toBe(200);
  });

  test('works once, for an hour, for its own address, and until any sign-in', async () => {
    const statuses = async (...codes) =>
      (await Promise.all(codes.map((code) => verify(code)))).map(({ status }) => status).sort();
    const late = await askSpare();
    pass(60);
    expect(await statuses(late)).toEqual([400]);

    const spare = await askSpare();
    expect(JSON.stringify(await server.services.db.select().from(spareCodes))).not.toContain(
      spare.replaceAll('-', ''),
    );
    expect((await visitor.call('POST', '/auth/verify', { email: `2${email}`, code: spare })).status).toBe(
      400,
    );
    expect(await statuses(spare, spare)).toEqual([200, 400]);
    expect(await statuses(server.codes.get(email))).toEqual([400]);

    const unused = await askSpare();
    expect(await statuses(server.codes.get(email))).toEqual([200]);
    expect(await statuses(unused)).toEqual([400]);
  });
});

test('unused codes are limited by address and by network, and used ones are not', async () => {
  const { unusedCodesByAddress, unusedCodesByNetwork } = ALLOWANCES;
  for (let use = 0; use <= unusedCodesByAddress.most; use++)
    expect((await verify(await askCode())).status).toBe(200);
  for (let ask = 0; ask < unusedCodesByAddress.most; ask++) await askCode();
  expect((await visitor.call('POST', '/auth/code', { email })).status).toBe(429);

  const from = (host) =>
    server
      .caller({ 'x-forwarded-for': `2001:db8::${host}` })
      .call('POST', '/auth/code', { email: `${host}@example.test` });
  for (let host = 1; host <= unusedCodesByNetwork.most; host++) expect((await from(host)).status).toBe(200);
  expect((await from(9999)).status).toBe(429);
});

test('signing out ends that session only', async () => {
  const [phone, laptop] = [await server.signIn(email), await server.signIn(email)];
  await phone.ok('POST', '/auth/sign-out');
  expect([(await phone.call('GET', '/me')).status, (await laptop.call('GET', '/me')).status]).toEqual([
    401, 200,
  ]);
});

test('the web’s cookie is out of scripts’ reach and works only with a header that other sites cannot send', async () => {
  const answer = await verify(await askCode(), server.caller({ 'x-session-cookie': '1' }));
  expect(answer.body.token).toBeNull();
  const [hidden, removable] = answer.headers.getSetCookie();
  expect(hidden).toMatch(/HttpOnly; SameSite=Strict/);
  expect(removable).not.toMatch(/HttpOnly/);
  const halves = [hidden, removable].map((header) => header.split(';')[0]);
  const cookie = halves.join('; ');
  const statusWith = async (sent) =>
    (await server.caller({ cookie: sent, 'x-session-cookie': '1' }).call('GET', '/me')).status;
  expect(await Promise.all([cookie, ...halves].map(statusWith))).toEqual([200, 401, 401]);
  expect((await server.caller({ cookie }).call('GET', '/me')).status).toBe(401);
  const preflight = await server
    .caller({ origin: 'https://elsewhere.test', 'access-control-request-method': 'GET' })
    .call('OPTIONS', '/me');
  expect(preflight.headers.get('access-control-allow-origin')).toBeNull();
});

test('codes go out over SMTP, and a mail server that is down gives a clear error until it is back', async () => {
  const port = await freePort();
  const mailing = await startTestServer({
    env: { SMTP_URL: `smtp://127.0.0.1:${port}`, MAIL_FROM: 'codes@example.test' },
  });
  onTestFinished(mailing.close);

  expect(await mailing.caller().call('POST', '/auth/code', { email })).toMatchObject({
    status: 503,
    body: { code: 'mail_failed' },
  });
  const { inbox } = await startMailServer({ port });
  await mailing.caller().ok('POST', '/auth/code', { email });
  expect((await verify(/code is (\d{6})/.exec(inbox[0].text)[1], mailing.caller())).status).toBe(200);
});

describe('onboarding', () => {
  const form = (more) => ({
    displayName: ' Ada  L ',
    handle: `@Ada${networks}`,
    homePlaceId: CITY.koeln,
    homeSince: '2027-01-04',
    ...more,
  });

  test('opens the rest of the API, makes the first chapter, and may be sent twice', async () => {
    const session = await server.signIn(email);
    expect((await session.call('GET', '/friends')).body.code).toBe('onboarding_needed');
    expect((await session.ok('GET', '/places?q=Koeln'))[0].name).toBe('Köln');
    const user = await session.ok('POST', '/me/onboarding', form({ birthdayDay: 29, birthdayMonth: 2 }));
    expect(user).toMatchObject({ displayName: 'Ada L', handle: `ada${networks}`, birthdayDay: 29 });
    expect(await session.ok('POST', '/me/onboarding', form())).toEqual(user);
    expect((await session.ok('GET', '/plans')).plans).toMatchObject([
      { kind: 'chapter', audience: 'all', startDate: '2027-01-04', endDate: null },
    ]);
  });

  test('gives a handle to one of two people who want it at once', async () => {
    const rivals = [await server.signIn(email), await server.signIn(`2${email}`)];
    const answers = await Promise.all(rivals.map((rival) => rival.call('POST', '/me/onboarding', form())));
    expect(answers.map(({ body }) => body.code).sort()).toEqual(['handle_taken', undefined]);
  });

  test.each([
    [{ handle: 'ab' }, 'handle'],
    [{ displayName: '  ' }, 'displayName'],
    [{ birthdayDay: 31, birthdayMonth: 4 }, 'birthdayDay'],
    [{ birthdayDay: 3 }, 'birthdayMonth'],
    [{ homePlaceId: '0' }, 'homePlaceId'],
  ])('refuses %j and names the field', async (more, field) => {
    const session = await server.signIn(email);
    expect(await session.call('POST', '/me/onboarding', form(more))).toMatchObject({
      status: 400,
      body: { field },
    });
  });
});
