import AsyncStorage from '@react-native-async-storage/async-storage';

export const queuePrefix = (accountId: string): string => `queue:${accountId}:`;

export const CACHE_PREFIX = 'cache:';
export const cachePrefix = (accountId: string): string => `${CACHE_PREFIX}${accountId}:`;

export const keysUnder = async (prefix: string): Promise<string[]> =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));

export async function readUnder(prefix: string): Promise<[key: string, text: string][]> {
  const keys = await keysUnder(prefix);
  const entries = keys.length > 0 ? await AsyncStorage.multiGet(keys) : [];
  return entries.flatMap(([key, text]) => (text === null ? [] : [[key, text] as [string, string]]));
}

/** AsyncStorage refuses an empty list on phones. */
export async function removeKeys(keys: string[]): Promise<void> {
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}

export const removeUnder = async (prefix: string): Promise<void> => removeKeys(await keysUnder(prefix));

/** Gives a function that runs its tasks one after another, whether or not they fail. */
export function oneAtATime(): <T>(task: () => Promise<T>) => Promise<T> {
  let last: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = last.then(task);
    last = result.catch(() => undefined);
    return result;
  };
}
