import AsyncStorage from '@react-native-async-storage/async-storage';
import { COLOURS_PRODUCT_ID } from '@timeline/core/purchases/schemas';
import { conflict, Refusal } from '@timeline/core/refusal';
import { answer, api } from '@/api/client';
import { useAccount } from '@/auth/session';
import { i18n } from '@/i18n/i18n';
import { showEditedAccount } from '@/settings/use-profile-edit';
import { type Billing, type HeldReceipt, localBilling } from './billing';
import { storeBilling } from './store-billing';

const underWayKey = (accountId: string): string => `purchase-under-way/${accountId}`;

/** Asks the server first, so that nobody pays while it cannot be told. */
export async function findShop(accountId: string): Promise<{ billing: Billing | null; local: boolean }> {
  const { stores } = await answer(api.GET('/purchases/stores'));
  const store = storeBilling(stores);
  const local = !store && stores.includes('local');
  return { billing: local ? localBilling(accountId) : store, local };
}

async function submit(accountId: string, { finish, ...receipt }: HeldReceipt): Promise<void> {
  // The store's dialog can outlast a session, and a receipt goes to whoever sends it.
  if (useAccount.getState()?.id !== accountId) return;
  await showEditedAccount(await answer(api.POST('/purchases', { body: receipt })));
  await AsyncStorage.removeItem(underWayKey(accountId));
  // The colours are unlocked by now, and the next restore finishes it if this cannot.
  await finish?.().catch(() => undefined);
}

/** Resolves to whether the colours were bought. */
export async function buyColours(accountId: string): Promise<boolean> {
  const { billing } = await findShop(accountId);
  if (!billing) throw conflict('no_store', i18n.t('colours.noStore'));
  await AsyncStorage.setItem(underWayKey(accountId), 'yes');
  const receipts = await billing.buy(COLOURS_PRODUCT_ID);
  if (receipts === 'deferred') throw conflict('purchase_pending', i18n.t('colours.awaitingApproval'));
  if (receipts.length === 0) await AsyncStorage.removeItem(underWayKey(accountId));
  for (const receipt of receipts) await submit(accountId, receipt);
  return receipts.length > 0;
}

/** Resolves when the colours are unlocked, and otherwise refuses with the reason. */
export async function restoreColours(accountId: string): Promise<void> {
  const { billing } = await findShop(accountId);
  let reason = conflict('nothing_to_restore', i18n.t('colours.nothingToRestore'));
  for (const receipt of (await billing?.restore()) ?? []) {
    await submit(accountId, receipt).catch((error: unknown) => {
      if (!(error instanceof Refusal) || error.status >= 429) throw error;
      reason = error;
    });
  }
  const account = await answer(api.POST('/purchases/restore'));
  await showEditedAccount(account);
  if (!account.onboarded || !account.plusOwned) throw reason;
}

/** Completes a purchase that this account began here and that was pending, or paid while the server was out of reach. */
export async function completePurchase(accountId: string): Promise<null> {
  if (!(await AsyncStorage.getItem(underWayKey(accountId)))) return null;
  const { billing } = await findShop(accountId);
  for (const receipt of (await billing?.owned()) ?? []) await submit(accountId, receipt);
  return null;
}
