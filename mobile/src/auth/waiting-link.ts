import AsyncStorage from '@react-native-async-storage/async-storage';

const STORAGE_KEY = 'waiting-link';
const SHARED_LINK = /^\/(invite|join)\/[\w-]+$/;

/** Keeps a friend's or a group's link through sign-in and onboarding, even if the app closes meanwhile. */
export async function keepLink(path: string): Promise<void> {
  if (SHARED_LINK.test(path)) await AsyncStorage.setItem(STORAGE_KEY, path);
}

export async function takeWaitingLink(): Promise<string | null> {
  const path = await AsyncStorage.getItem(STORAGE_KEY);
  await AsyncStorage.removeItem(STORAGE_KEY);
  return path;
}
