import { useSyncExternalStore } from 'react';

const USUAL_SIZE = 16;

let fontScale: number | undefined;

// Reading a style makes the browser work them all out, so it is done on a resize and not on every render.
const read = (): number => parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_SIZE;

function subscribe(changed: () => void): () => void {
  const update = (): void => {
    fontScale = read();
    changed();
  };
  addEventListener('resize', update);
  return () => removeEventListener('resize', update);
}

/** Follows the browser's font size setting. Page zoom needs no help. */
export const useFontScale = (): number => useSyncExternalStore(subscribe, () => (fontScale ??= read()));
