import { randomUUID } from 'node:crypto';
import { COLOUR_PAIRS } from '@timeline/core/people/colour-pairs';
import { afterAll, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { purchases } from '../db/schema';
import { readSettings } from '../settings';
import { certify, newChain, startStores } from '../testing/app-stores';
import { type Member, startTestServer, type TestServer } from '../testing/server';
import { STORE_ISSUER_MARK, STORE_SIGNER_MARK } from './app-store';
import { openReceiptCheckers } from './checkers';

let server: TestServer;
let stores: Awaited<ReturnType<typeof startStores>>;
beforeAll(async () => {
  stores = await startStores();
  server = await startTestServer({ env: stores.env });
});
afterAll(() => Promise.all([server.close(), stores.close()]));

const submit = (who: Member, store: string, token: string) =>
  who.call('POST', '/purchases', { store, token });
const owns = async (who: Member) => (await who.ok('GET', '/me')).plusOwned;
const passTime = () => (server.clock.now = new Date(+server.clock.now + 1000));

test('the 24 paid pairs are refused until bought, and stay bought on a new device', async () => {
  const ana = await server.member('Ana');
  const usable = async (who) => {
    const answers = await Promise.all(
      COLOUR_PAIRS.map(({ id }) => who.call('PATCH', '/me', { colourPairId: id, plusOwned: true })),
    );
    return answers.filter(({ status }) => status === 200).length;
  };
  expect(await usable(ana)).toBe(4);
  expect((await submit(ana, 'local', randomUUID())).body.plusOwned).toBe(true);
  const newPhone = await server.signIn(ana.email);
  expect((await newPhone.ok('POST', '/purchases/restore')).plusOwned).toBe(true);
  expect(await usable(newPhone)).toBe(28);
});

test('one receipt belongs to one account, even when two send it at once, until that account is deleted', async () => {
  const people = [await server.member('Ana'), await server.member('Ben')];
  const receipt = await stores.appleReceipt();
  const answers = await Promise.all(people.map((person) => submit(person, 'apple', receipt)));
  expect(answers.map(({ body }) => body.code).sort()).toEqual(['receipt_taken', undefined]);
  const [owner, other] = answers[0].status === 200 ? people : people.toReversed();
  expect((await submit(owner, 'apple', receipt)).status).toBe(200);
  expect((await owner.ok('GET', '/me/export')).purchases).toHaveLength(1);
  expect(await owns(other)).toBe(false);

  await owner.ok('DELETE', '/me');
  expect((await submit(other, 'apple', receipt)).body.plusOwned).toBe(true);
});

test('production honours no local receipt, old or new', async () => {
  const live = await startTestServer({ env: { NODE_ENV: 'production' } });
  onTestFinished(() => live.close());
  const ana = await live.member('Ana');
  expect(await ana.ok('GET', '/purchases/stores')).toEqual({ stores: [] });
  expect((await submit(ana, 'local', 'anything')).body.code).toBe('store_not_set_up');
  const old = { store: 'local', transactionId: 'old', productId: '', refunded: false } as const;
  await live.services.db.insert(purchases).values({ ...old, userId: ana.id, verifiedAt: new Date() });
  expect((await ana.ok('POST', '/purchases/restore')).plusOwned).toBe(false);
});

test('a key file that is missing or of the wrong kind stops the start, by name', () => {
  const open = (env) => () => openReceiptCheckers(readSettings({ ...stores.env, ...env }));
  expect(open({ APP_STORE_ROOT_FILE: stores.env.PLAY_ACCOUNT_FILE })).toThrow(
    /^APP_STORE_ROOT_FILE: .* a certificate/,
  );
  expect(open({ PLAY_ACCOUNT_FILE: `${stores.env.PLAY_ACCOUNT_FILE}.gone` })).toThrow(/^PLAY_ACCOUNT_FILE/);
});

describe('App Store', () => {
  const underOurRoot = async (issuerOptions, signerOptions) => {
    const root = stores.chain[2];
    const issuer = await certify('Issuer', root, { ca: true, mark: STORE_ISSUER_MARK, ...issuerOptions });
    return stores.appleReceipt({}, [
      await certify('Signer', issuer, { mark: STORE_SIGNER_MARK, ...signerOptions }),
      issuer,
      root,
    ]);
  };
  const UNSIGNED = 'was not signed by the App Store';

  test('any sound chain under the configured root is accepted', async () => {
    expect((await submit(await server.member('Ana'), 'apple', await underOurRoot({}, {}))).status).toBe(200);
  });

  test.each([
    ['another root', UNSIGNED, async () => stores.appleReceipt({}, await newChain())],
    [
      'our root appended to another chain',
      UNSIGNED,
      async () => stores.appleReceipt({}, [...(await newChain()).slice(0, 2), stores.chain[2]]),
    ],
    [
      'a signer that the issuer did not sign',
      UNSIGNED,
      async () => stores.appleReceipt({}, [(await newChain())[0], ...stores.chain.slice(1)]),
    ],
    ['an unmarked signer', UNSIGNED, () => underOurRoot({}, { mark: '' })],
    ['an unmarked issuer', UNSIGNED, () => underOurRoot({ mark: '' }, {})],
    ['an issuer that is no authority', UNSIGNED, () => underOurRoot({ ca: false }, {})],
    ['an expired signer', UNSIGNED, () => underOurRoot({}, { notAfter: '2021-01-01' })],
    [
      'a changed payload',
      UNSIGNED,
      async () =>
        (await stores.appleReceipt())
          .split('.')
          .with(1, (await stores.appleReceipt()).split('.')[1])
          .join('.'),
    ],
    ['no token at all', UNSIGNED, async () => 'hello'],
    ['another app', 'is for another app', () => stores.appleReceipt({ bundleId: 'com.example.other' })],
    ['another product', 'is for another product', () => stores.appleReceipt({ productId: 'other' })],
    [
      'the sandbox',
      "is from the store's Sandbox environment",
      () => stores.appleReceipt({ environment: 'Sandbox' }),
    ],
  ])('a receipt with %s is refused', async (_, why, receipt) => {
    const ana = await server.member('Ana');
    expect(await submit(ana, 'apple', await receipt())).toMatchObject({
      status: 400,
      body: { message: `That receipt ${why}.` },
    });
    expect(await owns(ana)).toBe(false);
  });

  test('a refund locks again, and only a newer receipt undoes it', async () => {
    const ana = await server.member('Ana');
    const at = (day: string, more = {}) =>
      stores.appleReceipt({ originalTransactionId: '77', signedDate: Date.parse(day), ...more });
    await submit(ana, 'apple', await at('2027-01-01'));
    await ana.ok('PATCH', '/me', { colourPairId: 'cherry' });

    expect((await submit(ana, 'apple', await at('2027-01-02', { revocationDate: 1 }))).body.code).toBe(
      'purchase_refunded',
    );
    expect((await submit(ana, 'apple', await at('2027-01-01'))).body.code).toBe('purchase_refunded');
    expect(await ana.ok('GET', '/me')).toMatchObject({ plusOwned: false, colourPairId: 'navy' });
    expect((await submit(ana, 'apple', await at('2027-01-03'))).body.plusOwned).toBe(true);
  });
});

describe('Google Play', () => {
  test('a pending purchase unlocks nothing until it is paid, and is then acknowledged', async () => {
    const ana = await server.member('Ana');
    const token = stores.playToken(2);
    const purchase = stores.play.purchases.get(token)!;
    expect((await submit(ana, 'google', token)).body.code).toBe('purchase_pending');
    expect([await owns(ana), purchase.acknowledgementState]).toEqual([false, 0]);
    purchase.purchaseState = 0;
    await submit(ana, 'google', token);
    expect([await owns(ana), purchase.acknowledgementState]).toEqual([true, 1]);
  });

  test.each(['unknown', '..', 'a/b?c'])('the token %s is refused', async (token) => {
    expect((await submit(await server.member('Ana'), 'google', token)).body.code).toBe('receipt_invalid');
  });

  test('restore finds a refund that the phone no longer lists, but an outage takes nothing away', async () => {
    const ana = await server.member('Ana');
    const token = stores.playToken();
    await submit(ana, 'google', token);
    stores.play.purchases.get(token)!.purchaseState = 1;
    passTime();

    const log = vi.spyOn(console, 'error').mockImplementation(() => {});
    stores.play.down = true;
    expect((await ana.call('POST', '/purchases/restore')).body.code).toBe('store_unreachable');
    expect(await owns(ana)).toBe(true);
    expect(log.mock.calls.join()).toContain('HTTP 503');
    log.mockRestore();

    stores.play.down = false;
    expect((await ana.ok('POST', '/purchases/restore')).plusOwned).toBe(false);
  });
});
