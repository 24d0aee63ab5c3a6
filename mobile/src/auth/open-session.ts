import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Account } from '@timeline/core/people/schemas';
import { Platform } from 'react-native';
import { answer, api } from '@/api/client';
import { restoreCredentials, storeToken } from './credentials';
import { ACCOUNT_STORAGE_KEY, sessionNumber, setAccount, useAccount } from './session';

export async function refreshAccount(): Promise<Account> {
  const askedIn = sessionNumber();
  const account = await answer(api.GET('/me'));
  if (askedIn === sessionNumber()) await setAccount(account);
  return account;
}

/** Finishes any kind of sign-in. The token is null on the web, where the server has set a cookie. */
export async function openSession(token: string | null): Promise<void> {
  await storeToken(token);
  await refreshAccount();
}

/** Picks up the last session without waiting for the server, unless this device has no record of one. */
export async function restoreSession(): Promise<void> {
  const [mayHaveSession, remembered] = await Promise.all([
    restoreCredentials(),
    AsyncStorage.getItem(ACCOUNT_STORAGE_KEY),
  ]);
  if (!mayHaveSession) return;
  if (remembered === null) await refreshAccount();
  else useAccount.setState(JSON.parse(remembered) as Account | null, true);
}

// Tabs share one cookie, so a tab must never carry on as an account that another tab has replaced.
if (Platform.OS === 'web')
  window.addEventListener('storage', ({ key, newValue }) => {
    if (key !== ACCOUNT_STORAGE_KEY) return;
    const account = JSON.parse(newValue ?? 'null') as Account | null;
    if (account?.id !== useAccount.getState()?.id) window.location.reload();
  });
