import AsyncStorage from '@react-native-async-storage/async-storage';
import { useQuery } from '@tanstack/react-query';
import { queryClient } from '@/api/query-client';
import { queryKeys } from '@/api/query-keys';
import { notifier } from './notifier';
import { askPermission, type Permission, readPermission } from './system-notifications';

const ASKED_STORAGE_KEY = 'asked-to-notify';

/** Read again whenever the app returns to the front, as it does from the system's settings. */
export const usePermission = (): Permission | undefined =>
  useQuery({ queryKey: queryKeys.notificationPermission, queryFn: readPermission, staleTime: 0 }).data;

export async function turnOnNotifications(): Promise<void> {
  // Android asks only once a channel exists.
  await notifier.register();
  queryClient.setQueryData(queryKeys.notificationPermission, await askPermission());
}

/** The app asks by itself once on a device. After that it is up to the button on the list of alerts. */
export async function askOnce(): Promise<void> {
  if ((await readPermission()) !== 'askable' || (await AsyncStorage.getItem(ASKED_STORAGE_KEY))) return;
  await AsyncStorage.setItem(ASKED_STORAGE_KEY, 'yes');
  await turnOnNotifications();
}
