import * as SecureStore from 'expo-secure-store';

const STORAGE_KEY = 'session-token';

let token: string | null = null;

/** Resolves to whether there may be a session. */
export async function restoreCredentials(): Promise<boolean> {
  token = await SecureStore.getItemAsync(STORAGE_KEY);
  return token !== null;
}

export async function storeToken(next: string | null): Promise<void> {
  token = next;
  if (next === null) await SecureStore.deleteItemAsync(STORAGE_KEY);
  // Readable while the phone is locked, for the background check for alerts.
  else
    await SecureStore.setItemAsync(STORAGE_KEY, next, { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK });
}

export const destroyCredentials = (): Promise<void> => storeToken(null);

export const credentialHeaders = (): Record<string, string> =>
  token ? { Authorization: `Bearer ${token}` } : {};
