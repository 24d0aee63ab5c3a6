import { nextToSend, type Queue, withAnswers } from '@timeline/core/offline/queue';
import { Refusal } from '@timeline/core/refusal';
import { addNetworkStateListener } from 'expo-network';
import { AppState, Platform } from 'react-native';
import { Unreachable } from '@/api/errors';
import { queryClient } from '@/api/query-client';
import { setReachable, useReachable } from '@/api/reachability';
import { refreshAccount } from '@/auth/open-session';
import { useAccount } from '@/auth/session';
import { saveCache } from './cache';
import { kindOf } from './kinds';
import { updateQueue } from './queue-store';
import { sendEdits } from './send';
import { oneAtATime, queuePrefix } from './storage';

const FIRST_RETRY_MS = 1_000;
const LONGEST_RETRY_MS = 30_000;

const isSignedIn = (accountId: string): boolean => useAccount.getState()?.id === accountId;

/** Fetches what these edits changed. Throws if the answers did not come. */
async function refreshAfter(edits: Queue): Promise<void> {
  const keys = new Set(edits.flatMap(({ change }) => kindOf(change).refreshes));
  await Promise.all(
    [...keys].map(async (queryKey) => {
      // An answer already on its way may be older than the edit.
      await queryClient.cancelQueries({ queryKey });
      await queryClient.invalidateQueries({ queryKey }, { throwOnError: true }).catch((error: unknown) => {
        if (error instanceof Unreachable || (error instanceof Refusal && error.status >= 429)) throw error;
      });
    }),
  );
}

async function sendWaiting(accountId: string): Promise<Queue> {
  let queue = await updateQueue(accountId);
  // Tests the connection, and proves that a browser's cookie is still this account's.
  if (nextToSend(queue).length > 0 || !useReachable.getState()) await refreshAccount();
  const answered = [];
  for (;;) {
    queue = await updateQueue(accountId);
    const edits = nextToSend(queue);
    if (edits.length === 0 || !isSignedIn(accountId)) break;
    const answers = await sendEdits(edits);
    await updateQueue(accountId, (current) => withAnswers(current, answers));
    answered.push(...edits);
  }
  return [...answered, ...queue.filter(({ state }) => state === 'sent')];
}

let refreshes = 0;

async function settle(accountId: string, edits: Queue): Promise<void> {
  if (edits.length === 0 || !isSignedIn(accountId)) return;
  const refresh = ++refreshes;
  await refreshAfter(edits);
  // A later refresh cancels this one, which then resolves with old data. That one settles these edits too.
  if (refresh !== refreshes) return;
  await saveCache();
  const shown = new Set(edits.map(({ id }) => id));
  await updateQueue(accountId, (queue) =>
    queue.filter(({ id, state }) => state !== 'sent' || !shown.has(id)),
  );
}

const inTurn = oneAtATime();
let retry: ReturnType<typeof setTimeout> | undefined;
let retryMs = FIRST_RETRY_MS;
let syncingFor: string | undefined;

function tryAgainLater(error?: unknown): void {
  if (retry !== undefined || !syncingFor) return;
  const askedMs = error instanceof Refusal ? (error.retryAfterSeconds ?? 0) * 1_000 : 0;
  retry = setTimeout(() => void syncNow(), Math.max(retryMs, askedMs));
  retryMs = Math.min(retryMs * 2, LONGEST_RETRY_MS);
}

/** Sends whatever is waiting. It never throws and never gives up: a failure is tried again later. */
export async function syncNow(): Promise<void> {
  const accountId = syncingFor;
  if (!accountId) return;
  clearTimeout(retry);
  retry = undefined;
  const send = (): Promise<Queue> => sendWaiting(accountId);
  try {
    // Web Locks keep two tabs from sending at once. Without them both send, which is harmless.
    const answered = await inTurn(async () =>
      Platform.OS === 'web' && navigator.locks
        ? navigator.locks.request(queuePrefix(accountId), send)
        : send(),
    );
    await settle(accountId, answered);
    retryMs = FIRST_RETRY_MS;
  } catch (error) {
    tryAgainLater(error);
  }
}

/** Keeps an account's queue moving until the returned function is called. */
export function keepSyncing(accountId: string): () => void {
  syncingFor = accountId;
  const network = addNetworkStateListener(({ isConnected }) =>
    isConnected === false ? setReachable(false) : void syncNow(),
  );
  const appState = AppState.addEventListener('change', (state) => state === 'active' && void syncNow());
  const stopWatching = useReachable.subscribe((reachable) => {
    if (!reachable) return tryAgainLater();
    void queryClient.refetchQueries({ type: 'active', stale: true }, { cancelRefetch: false });
    void syncNow();
  });
  const onOtherTab = ({ key, newValue }: StorageEvent): void => {
    if (!key?.startsWith(queuePrefix(accountId))) return;
    if (newValue === null) void queryClient.invalidateQueries({}, { cancelRefetch: false });
    void updateQueue(accountId);
    tryAgainLater();
  };
  if (Platform.OS === 'web') window.addEventListener('storage', onOtherTab);
  void syncNow();

  return () => {
    syncingFor = undefined;
    clearTimeout(retry);
    retry = undefined;
    network.remove();
    appState.remove();
    stopWatching();
    if (Platform.OS === 'web') window.removeEventListener('storage', onOtherTab);
  };
}
