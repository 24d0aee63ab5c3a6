import { AppState } from 'react-native';

/** Runs `listen` whenever the app is in front, aborting it in between. Returns the way to stop. */
export function whilePresent(listen: (stopped: AbortSignal) => Promise<void>): () => void {
  let spell: AbortController | undefined;
  function follow(state: string | null): void {
    if (state === 'background') {
      spell?.abort();
      spell = undefined;
    } else if (!spell) void listen((spell = new AbortController()).signal);
  }
  follow(AppState.currentState);
  const subscription = AppState.addEventListener('change', follow);
  return () => {
    subscription.remove();
    spell?.abort();
  };
}
