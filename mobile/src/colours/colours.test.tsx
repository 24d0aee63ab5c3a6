import { randomUUID } from 'node:crypto';
import { screen, waitFor } from '@testing-library/react-native';
import { COLOURS_PRODUCT_ID as productId } from '@timeline/core/purchases/schemas';
import * as Store from 'expo-iap';
import { Platform } from 'react-native';
import { openApp, press } from '@/testing/app';
import { network } from '@/testing/network';
import { fromStandIn, person } from '@/testing/people';

// Jest's preset poses as Expo Go, which has no billing.
jest.mock('expo/src/environment/ExpoGo', () => ({ isRunningInExpoGo: () => false }));
jest.mock('expo-iap', () => {
  const listening = () => jest.fn(() => ({ remove: () => {} }));
  return {
    ErrorCode: jest.requireActual('expo-iap').ErrorCode,
    initConnection: async () => true,
    restorePurchases: async () => {},
    fetchProducts: async () => [{ displayPrice: '€2.99' }],
    purchaseUpdatedListener: listening(),
    purchaseErrorListener: listening(),
    requestPurchase: jest.fn(),
    getAvailablePurchases: jest.fn(),
    finishTransaction: jest.fn(async () => {}),
  };
});
const store = jest.mocked(Store);

const BUY = 'Unlock all 24 for €2.99';
const locked = () => screen.queryAllByRole('radio', { name: /locked$/ }).length;

/** What the phone's store will list from now on. */
const holds = (...tokens) =>
  store.getAvailablePurchases.mockResolvedValue(
    tokens.map((purchaseToken) => ({ productId, purchaseToken })),
  );

function sells(purchaseToken, meanwhile = () => {}) {
  store.requestPurchase.mockImplementation(async () => {
    holds(purchaseToken);
    meanwhile();
    store.purchaseUpdatedListener.mock.lastCall[0]({ productId, purchaseToken });
    return [];
  });
}
const refuses = (code) =>
  store.requestPurchase.mockImplementation(async () =>
    store.purchaseErrorListener.mock.lastCall[0]({ code }),
  );

async function newPurchase() {
  const originalTransactionId = randomUUID();
  if (Platform.OS === 'ios') {
    const token = await fromStandIn('appleReceipt', { originalTransactionId });
    // The App Store lists a refunded transaction as revoked, and Play drops it.
    return {
      token,
      refund: async () =>
        holds(await fromStandIn('appleReceipt', { originalTransactionId, revocationDate: Date.now() })),
    };
  }
  const token = await fromStandIn('playToken');
  return { token, refund: () => fromStandIn('playToken', 1, token).then(() => holds()) };
}

beforeEach(() => {
  store.requestPurchase.mockReset();
  store.finishTransaction.mockClear();
  holds();
});

test('buying unlocks the 24 pairs and wears the one tried on, and a refund seen on restore locks them again', async () => {
  const [ana, purchase] = await Promise.all([person(), newPurchase()]);
  await openApp(ana, '/settings/colours');
  await press('Cherry, locked', 'radio');
  expect(locked()).toBe(24);
  sells(purchase.token);
  await press(BUY);
  await waitFor(async () =>
    expect(await ana.get('/me')).toMatchObject({ plusOwned: true, colourPairId: 'cherry' }),
  );
  expect([locked(), store.finishTransaction.mock.calls.length]).toEqual([0, 1]);

  await purchase.refund();
  await press('Restore purchase');
  await waitFor(() => expect(locked()).toBe(24));
  expect(await screen.findByRole('radio', { name: 'Navy' })).toBeChecked();
});

test('restore on a new install reads the receipt from the store', async () => {
  const [ana, { token }] = await Promise.all([person(), newPurchase()]);
  await openApp(ana, '/settings/colours');
  await press('Restore purchase');
  await screen.findByText('There is no purchase to restore for this account.');
  holds(token);
  await press('Restore purchase');
  await screen.findByText('All colour pairs are unlocked');
  await waitFor(() => expect(locked()).toBe(0));
});

test('a receipt that another account has used unlocks nothing', async () => {
  const [ana, ben, { token }] = await Promise.all([person(), person(), newPurchase()]);
  await ana.post('/purchases', { store: Platform.OS === 'ios' ? 'apple' : 'google', token });
  holds(token);
  await openApp(ben, '/settings/colours');
  await waitFor(() => expect(locked()).toBe(24));
  await press('Restore purchase');
  await screen.findByText(/^That purchase belongs to another account/);
});

test('offline, refused and deferred purchases leave the colours locked', async () => {
  await openApp(await person(), '/settings/colours');
  await screen.findByRole('button', { name: BUY });
  network.offline = true;
  await press(BUY);
  await screen.findByText(/^Purchases need a connection/);
  expect(store.requestPurchase).not.toHaveBeenCalled();
  network.offline = false;

  for (const [code, words] of [
    [Store.ErrorCode.PurchaseError, /^The store did not complete that/],
    [Store.ErrorCode.DeferredPayment, /^Your purchase is waiting for approval/],
  ]) {
    refuses(code);
    await press(BUY);
    await screen.findByText(words);
  }
  refuses(Store.ErrorCode.UserCancelled);
  await press(BUY);
  await waitFor(() => expect(store.requestPurchase).toHaveBeenCalledTimes(3));
  await waitFor(() => expect(screen.getByRole('button', { name: BUY })).not.toBeBusy());
  expect([locked(), screen.queryByText(/store did not|waiting for approval/)]).toEqual([24, null]);
});

test('a purchase paid just as the connection went is completed at the next start', async () => {
  const [ana, { token }] = await Promise.all([person(), newPurchase()]);
  const app = await openApp(ana, '/settings/colours');
  sells(token, () => (network.offline = true));
  await press(BUY);
  await screen.findByText(/^Purchases need a connection/);
  expect([locked(), store.finishTransaction.mock.calls.length]).toEqual([24, 0]);
  app.unmount();

  network.offline = false;
  await openApp(null);
  await waitFor(() => expect(store.finishTransaction).toHaveBeenCalledTimes(1));
  expect((await ana.get('/me')).plusOwned).toBe(true);
});
