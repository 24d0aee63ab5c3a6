/** Gets a notification to a person. The server's wakes their apps; the app's shows it on the device. */
export interface Notifier {
  /** Gets ready to deliver. Safe to call again. */
  register(): Promise<void>;
  /** Rejects if it could not be delivered. `path` is the app route that a tap opens. */
  send(userId: string, title: string, body: string, path?: string): Promise<void>;
}
