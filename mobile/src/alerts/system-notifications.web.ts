import type { Permission, Shown } from './system-notifications';

const PERMISSIONS = { granted: 'granted', default: 'askable', denied: 'refused' } as const;

const showing = new Set<Notification>();
let open: ((shown: Shown) => void) | undefined;

export const prepare = async (): Promise<void> => {};

// Browsers on Android offer the permission, but show notifications only through a service worker.
export const readPermission = async (): Promise<Permission> =>
  window.isSecureContext && 'Notification' in window && !navigator.userAgent.includes('Android')
    ? PERMISSIONS[Notification.permission]
    : 'unavailable';

export const askPermission = async (): Promise<Permission> =>
  PERMISSIONS[await Notification.requestPermission()];

export async function show(shown: Shown): Promise<void> {
  const notification = new Notification(shown.title, { body: shown.body });
  showing.add(notification);
  notification.onclose = () => showing.delete(notification);
  notification.onclick = () => {
    window.focus();
    notification.close();
    open?.(shown);
  };
}

export function onTap(listener: (shown: Shown) => void): () => void {
  open = listener;
  return () => (open = undefined);
}

export const dismissAll = async (): Promise<void> => showing.forEach((notification) => notification.close());
