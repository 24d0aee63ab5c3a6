import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Account } from '@timeline/core/people/schemas';
import { create } from 'zustand';
import { queryClient } from '@/api/query-client';
import { forgetRecentPlaces } from '@/places/known-places';
import { storeToken } from './credentials';

export const ACCOUNT_STORAGE_KEY = 'account';

/** The signed-in account, or null. It is remembered on the device, so that the app opens offline. */
export const useAccount = create<Account | null>(() => null);

let changesOfAccount = 0;

/** Changes with the account, so that a late answer to an earlier session can be ignored. */
export const sessionNumber = (): number => changesOfAccount;

export async function setAccount(account: Account | null): Promise<void> {
  if (account?.id !== useAccount.getState()?.id) {
    changesOfAccount++;
    queryClient.clear();
  }
  useAccount.setState(account, true);
  await AsyncStorage.setItem(ACCOUNT_STORAGE_KEY, JSON.stringify(account));
}

/** Ends the session on this device alone, as after a 401. Unsent edits stay for when that account returns. */
export async function forgetSession(): Promise<void> {
  await Promise.all([storeToken(null), setAccount(null), forgetRecentPlaces()]);
}
