import AsyncStorage from '@react-native-async-storage/async-storage';
import { hashKey, type Query } from '@tanstack/react-query';
import { Refusal } from '@timeline/core/refusal';
import throttle from 'lodash/throttle';
import { create } from 'zustand';
import { queryClient } from '@/api/query-client';
import { queryKeys } from '@/api/query-keys';
import { useAccount } from '@/auth/session';
import { readFiles, toText, writeFile } from './cache-files';
import { cachePrefix, oneAtATime, removeUnder } from './storage';

/** The key prefixes whose answers are kept on the device. They must be plain JSON. */
const KEPT = [
  queryKeys.timelines,
  queryKeys.plans,
  queryKeys.friends,
  queryKeys.tips,
  queryKeys.groups,
  queryKeys.proposals,
  queryKeys.festivals,
];

/** Never dropped to make room. */
const ESSENTIAL = [queryKeys.timeline(), queryKeys.plans, queryKeys.friends].map(hashKey);

/** In characters. Android's store holds 6 MB and a browser's 5, and the queue needs room too. */
const BUDGET = 3_500_000;

for (const prefix of KEPT) queryClient.setQueryDefaults(prefix, { gcTime: Infinity });

/** When the server last sent the timeline, in milliseconds since 1970. */
export const useLastSynced = create<number | null>(() => null);

interface OpenCache {
  accountId: string;
  /** By name, the least recently fetched first. */
  files: Map<string, { length: number; data: unknown }>;
  changed: Set<Query>;
}

let open: OpenCache | undefined;
const inTurn = oneAtATime();

const isWithdrawn = ({ state: { error } }: Query): boolean =>
  error instanceof Refusal && error.status === 404;

async function keep({ accountId, files }: OpenCache, query: Query): Promise<void> {
  const prefix = cachePrefix(accountId);
  const { queryKey, queryHash, state } = query;
  const name = prefix + queryHash;
  const data = isWithdrawn(query) ? undefined : state.data;
  const old = files.get(name);
  files.delete(name);
  if (old && old.data === data) files.set(name, old);
  else {
    const text = data === undefined ? '' : toText({ queryKey, data, updatedAt: state.dataUpdatedAt });
    let total = [...files.values()].reduce((sum, { length }) => sum + length, text.length);
    for (const [other, { length }] of files) {
      if (total <= BUDGET || ESSENTIAL.includes(other.slice(prefix.length))) continue;
      await writeFile(other, '');
      files.delete(other);
      total -= length;
    }
    await writeFile(name, text);
    if (text) files.set(name, { length: text.length, data });
  }
  if (queryHash === ESSENTIAL[0]) await AsyncStorage.setItem(`${prefix}synced`, String(state.dataUpdatedAt));
}

/** Writes every answer that has changed. A full store costs only the offline copy, so failures are dropped. */
export const saveCache = (): Promise<void> =>
  inTurn(async () => {
    const cache = open;
    for (const query of cache?.changed ?? []) {
      if (useAccount.getState()?.id !== cache?.accountId) return;
      cache!.changed.delete(query);
      await keep(cache!, query).catch(() => undefined);
    }
  });

/** Puts an account's stored answers into the query cache, marked stale. */
export const restoreCache = (accountId: string): Promise<void> =>
  inTurn(async () => {
    const prefix = cachePrefix(accountId);
    const [found, synced] = await Promise.all([readFiles(prefix), AsyncStorage.getItem(`${prefix}synced`)]);
    if (useAccount.getState()?.id !== accountId) return;
    useLastSynced.setState(synced ? Number(synced) : null, true);
    found.sort((a, b) => (a.query?.updatedAt ?? 0) - (b.query?.updatedAt ?? 0));
    for (const { name, length, query } of found) {
      open?.files.set(name, { length, data: query?.data });
      if (query) queryClient.setQueryData(query.queryKey, query.data, { updatedAt: query.updatedAt });
    }
    await queryClient.invalidateQueries({ refetchType: 'none' });
  });

/** Stores an account's answers as they arrive, until the returned function is called. */
export function keepCaching(accountId: string): () => void {
  const cache: OpenCache = { accountId, files: new Map(), changed: new Set() };
  open = cache;
  const saveSoon = throttle(saveCache, 300, { leading: false });
  const unsubscribe = queryClient.getQueryCache().subscribe((event) => {
    const query = event.query as Query;
    if (event.type !== 'updated' || !KEPT.some(([root]) => root === query.queryKey[0])) return;
    const fetched = event.action.type === 'success' && !event.action.manual;
    if (!fetched && !(event.action.type === 'error' && isWithdrawn(query))) return;
    if (query.queryHash === ESSENTIAL[0]) useLastSynced.setState(query.state.dataUpdatedAt, true);
    cache.changed.add(query);
    void saveSoon();
  });
  return () => {
    unsubscribe();
    saveSoon.cancel();
    open = undefined;
  };
}

// However a session ends, friends' plans leave the device with it.
useAccount.subscribe((account, previous) => {
  if (previous && account?.id !== previous.id) void inTurn(() => removeUnder(cachePrefix(previous.id)));
});
