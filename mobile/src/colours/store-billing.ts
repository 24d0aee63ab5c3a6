import { COLOURS_PRODUCT_ID, type StoreName } from '@timeline/core/purchases/schemas';
import { isRunningInExpoGo } from 'expo';
import * as Store from 'expo-iap';
import { Platform } from 'react-native';
import type { Billing, HeldReceipt } from './billing';

const store = Platform.OS === 'ios' ? 'apple' : 'google';

const receiptsOf = (purchases: Store.Purchase[]): HeldReceipt[] =>
  purchases
    .filter(({ productId, purchaseToken }) => productId === COLOURS_PRODUCT_ID && purchaseToken)
    .map((purchase) => ({
      store,
      token: purchase.purchaseToken!,
      finish: () => Store.finishTransaction({ purchase, isConsumable: false }),
    }));

async function held(onlyIncludeActiveItemsIOS: boolean): Promise<HeldReceipt[]> {
  await Store.initConnection();
  return receiptsOf(await Store.getAvailablePurchases({ onlyIncludeActiveItemsIOS }));
}

async function price(productId: string): Promise<string | null> {
  await Store.initConnection();
  return (await Store.fetchProducts({ skus: [productId], type: 'in-app' }))?.[0]?.displayPrice ?? null;
}

/** The outcome of a purchase comes as an event, not as the answer to the request. */
function purchase(sku: string): Promise<Store.Purchase> {
  const listeners: { remove(): void }[] = [];
  return new Promise<Store.Purchase>((resolve, reject) => {
    listeners.push(
      Store.purchaseUpdatedListener((bought) => bought.productId === sku && resolve(bought)),
      Store.purchaseErrorListener(reject),
    );
    Store.requestPurchase({ type: 'in-app', request: { apple: { sku }, google: { skus: [sku] } } }).then(
      (answer) => {
        // iOS sends no second event for something that is already owned.
        const [bought] = [answer ?? []].flat();
        if (bought) resolve(bought);
      },
      reject,
    );
  }).finally(() => listeners.forEach((listener) => listener.remove()));
}

const billing: Billing = {
  async buy(productId) {
    // Play sells only what has been looked up.
    await price(productId);
    try {
      return receiptsOf([await purchase(productId)]);
    } catch (error) {
      const { code } = error as { code?: Store.ErrorCode };
      if (code === Store.ErrorCode.UserCancelled) return [];
      if (code === Store.ErrorCode.AlreadyOwned) return held(true);
      if (code === Store.ErrorCode.DeferredPayment || code === Store.ErrorCode.Pending) return 'deferred';
      throw error;
    }
  },
  async restore() {
    await Store.initConnection();
    await Store.restorePurchases();
    // With revoked transactions too, so that the server hears of a refund.
    return held(false);
  },
  owned: () => held(true),
  price,
};

/** This phone's store, if the server takes its receipts. Expo Go has no billing module. */
export const storeBilling = (stores: StoreName[]): Billing | null =>
  stores.includes(store) && !isRunningInExpoGo() ? billing : null;
