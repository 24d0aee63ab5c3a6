import type { Announcement } from '@timeline/core/alerts/schemas';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { i18n } from '@/i18n/i18n';

export type Permission = 'granted' | 'askable' | 'refused' | 'unavailable';
export type Shown = Announcement & { userId: string };

const CHANNEL_ID = 'alerts';

const asPermission = ({ granted, canAskAgain }: Notifications.NotificationPermissionsStatus): Permission =>
  granted ? 'granted' : canAskAgain ? 'askable' : 'refused';

export async function prepare(): Promise<void> {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      // Android shows no banner for a notification that may not sound.
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  if (Platform.OS === 'android')
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: i18n.t('alerts.channel'),
      importance: Notifications.AndroidImportance.HIGH,
    });
}

export const readPermission = async (): Promise<Permission> =>
  asPermission(await Notifications.getPermissionsAsync());

export const askPermission = async (): Promise<Permission> =>
  asPermission(await Notifications.requestPermissionsAsync());

export async function show(shown: Shown): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    content: { title: shown.title, body: shown.body, data: { ...shown }, sound: true },
    trigger: Platform.OS === 'android' ? { channelId: CHANNEL_ID } : null,
  });
}

/** Hears each tap once, also the one that started the app. Returns the way to stop. */
export function onTap(open: (shown: Shown) => void): () => void {
  function handle(response: Notifications.NotificationResponse | null): void {
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    open(response.notification.request.content.data as Shown);
  }
  handle(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(handle);
  return () => subscription.remove();
}

export const dismissAll = (): Promise<void> => Notifications.dismissAllNotificationsAsync();
