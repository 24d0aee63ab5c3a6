import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Change } from '@timeline/core/offline/changes';
import { changesInForce, type Queue, QUEUE_FORMAT, type QueuedEdit } from '@timeline/core/offline/queue';
import { create } from 'zustand';
import { useAccount } from '@/auth/session';
import { CACHE_PREFIX, oneAtATime, queuePrefix, readUnder, removeKeys, removeUnder } from './storage';

interface QueueState {
  edits: Queue;
  changes: readonly Change[];
}

const EMPTY: QueueState = { edits: [], changes: [] };

/** A copy of the signed-in account's stored queue. */
export const useQueue = create<QueueState>(() => EMPTY);

/** What to lay over synced data, oldest first. */
export const useQueuedChanges = (): readonly Change[] => useQueue(({ changes }) => changes);

useAccount.subscribe((account, previous) => {
  if (account?.id !== previous?.id) useQueue.setState(EMPTY);
});

async function read(accountId: string): Promise<QueuedEdit[]> {
  const entries = await readUnder(queuePrefix(accountId));
  // An edit in another release's format is left where it is.
  return entries
    .map(([, text]) => JSON.parse(text) as QueuedEdit)
    .filter(({ format }) => format === QUEUE_FORMAT)
    .sort((a, b) => a.queuedAt - b.queuedAt);
}

async function write(entries: [string, string][]): Promise<void> {
  if (entries.length === 0) return;
  try {
    await AsyncStorage.multiSet(entries);
  } catch {
    // Storage is full. The cache can be fetched again, and an edit cannot.
    await removeUnder(CACHE_PREFIX);
    await AsyncStorage.multiSet(entries);
  }
}

const fingerprint = (queue: Queue): string => queue.map(({ id, state }) => id + state).join();
const inTurn = oneAtATime();

/**
 * Reads an account's queue afresh and stores what `update` changes. Each edit has its own entry, so two browser tabs
 * cannot overwrite each other's.
 */
export const updateQueue = (accountId: string, update = (queue: Queue): Queue => queue): Promise<Queue> =>
  inTurn(async () => {
    const keyOf = ({ id }: QueuedEdit): string => queuePrefix(accountId) + id;
    const before = await read(accountId);
    const edits = update(before);
    const [stored, kept] = [new Set(before), new Set(edits.map(keyOf))];
    await write(edits.filter((edit) => !stored.has(edit)).map((edit) => [keyOf(edit), JSON.stringify(edit)]));
    await removeKeys(before.map(keyOf).filter((key) => !kept.has(key)));
    if (
      useAccount.getState()?.id === accountId &&
      fingerprint(edits) !== fingerprint(useQueue.getState().edits)
    )
      useQueue.setState({ edits, changes: changesInForce(edits) });
    return edits;
  });
