import type { Notifier, Opens } from '@timeline/core/alerts/notifier';
import { type Href, router } from 'expo-router';
import { answer, api } from '@/api/client';
import { useAccount } from '@/auth/session';
import { toast } from '@/components/toast';
import { i18n } from '@/i18n/i18n';
import { prepare, readPermission, show } from './system-notifications';

const THE_LIST: Opens = { path: '/alerts', alertIds: [] };

const isSignedIn = (userId: string): boolean => useAccount.getState()?.id === userId;

export function openAlert({ userId, path, alertIds }: Opens & { userId: string }): void {
  if (!isSignedIn(userId)) return;
  router.navigate(path as Href);
  // If this is lost the alerts merely stay unread.
  api.POST('/notifications/read', { body: { ids: alertIds } }).catch(() => undefined);
}

/** Shows a local notification, or a message inside the app where notifications are not allowed. */
export const notifier: Notifier = {
  register: prepare,
  async send(userId, title, body, opens = THE_LIST) {
    const allowed = (await readPermission()) === 'granted';
    if (!isSignedIn(userId)) return;
    if (allowed) await show({ userId, title, body, ...opens });
    else
      toast.info(title, {
        detail: body,
        action: { label: i18n.t('alerts.open'), onPress: () => openAlert({ userId, ...opens }) },
      });
  },
};

/** Shows what this session has not yet shown, and resolves to whether there was any. The server hands each out once. */
export async function announceNews(userId: string): Promise<boolean> {
  const { announcements } = await answer(api.POST('/notifications/announcements'));
  for (const { title, body, ...opens } of announcements) await notifier.send(userId, title, body, opens);
  return announcements.length > 0;
}
