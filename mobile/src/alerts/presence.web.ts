import { readPermission } from './system-notifications';

/**
 * A visible tab listens. Of the hidden tabs only one does, as a browser allows a site just six connections,
 * and only if it may show notifications.
 */
export function whilePresent(listen: (stopped: AbortSignal) => Promise<void>): () => void {
  let spell: AbortController | undefined;
  async function follow(): Promise<void> {
    spell?.abort();
    const { signal } = (spell = new AbortController());
    if (!document.hidden) await listen(signal);
    else if ((await readPermission()) === 'granted')
      await navigator.locks.request('alerts', { signal }, () => listen(signal)).catch(() => undefined);
  }
  void follow();
  document.addEventListener('visibilitychange', follow);
  return () => {
    document.removeEventListener('visibilitychange', follow);
    spell?.abort();
  };
}
