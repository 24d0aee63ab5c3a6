import type { Announcement } from './schemas';

/** What a tap on a notification opens and marks as read. */
export type Opens = Pick<Announcement, 'path' | 'alertIds'>;

/** Gets a notification to a person. The server's wakes their apps; the app's shows it on the device. */
export interface Notifier {
  /** Gets ready to deliver. Safe to call again. */
  register(): Promise<void>;
  /** Rejects if it could not be delivered. */
  send(userId: string, title: string, body: string, opens?: Opens): Promise<void>;
}
