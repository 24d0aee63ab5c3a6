import AsyncStorage from '@react-native-async-storage/async-storage';
import type { QueryKey } from '@tanstack/react-query';
import { type PackedRows, packRows, unpackRows } from '@timeline/core/offline/packed-rows';
import type { Row } from '@timeline/core/timeline/schemas';
import { keysUnder, readUnder, removeKeys } from './storage';

/** Raise it when a cached answer changes shape: older copies are then ignored. */
const CACHE_FORMAT = 1;

/** Android reads at most 2 MB from one entry, and a character can take three bytes. */
const PART_LENGTH = 500_000;

export interface CachedQuery {
  queryKey: QueryKey;
  data: unknown;
  updatedAt: number;
}

type Stored = CachedQuery & { format: number; rows?: PackedRows };

const hasRows = (data: unknown): data is { rows: Row[] } =>
  typeof data === 'object' && data !== null && 'rows' in data && 'crossings' in data;

export function toText(query: CachedQuery): string {
  const { data } = query;
  const packed = hasRows(data) && { data: { ...data, rows: [] }, rows: packRows(data.rows) };
  return JSON.stringify({ format: CACHE_FORMAT, ...query, ...packed });
}

function fromText(text: string): CachedQuery | undefined {
  try {
    const { format, rows, ...query } = JSON.parse(text) as Stored;
    if (format !== CACHE_FORMAT) return undefined;
    return rows ? { ...query, data: { ...(query.data as object), rows: unpackRows(rows) } } : query;
  } catch {
    // Half-written; it will be fetched again.
    return undefined;
  }
}

/** Stores text as `name#0`, `name#1` and so on. Empty text removes the file. */
export async function writeFile(name: string, text: string): Promise<void> {
  const parts = new Map<string, string>();
  for (let start = 0; start < text.length;) {
    let end = start + PART_LENGTH;
    if (/[\udc00-\udfff]/.test(text.charAt(end))) end++;
    parts.set(`${name}#${parts.size}`, text.slice(start, end));
    start = end;
  }
  await removeKeys((await keysUnder(`${name}#`)).filter((key) => !parts.has(key)));
  if (parts.size > 0) await AsyncStorage.multiSet([...parts]);
}

export async function readFiles(
  prefix: string,
): Promise<{ name: string; length: number; query?: CachedQuery }[]> {
  const files = new Map<string, string[]>();
  for (const [key, text] of await readUnder(prefix)) {
    const mark = key.lastIndexOf('#');
    if (mark < 0) continue;
    const parts = files.get(key.slice(0, mark)) ?? [];
    parts[Number(key.slice(mark + 1))] = text;
    files.set(key.slice(0, mark), parts);
  }
  return [...files].map(([name, parts]) => {
    const text = parts.join('');
    return { name, length: text.length, query: fromText(text) };
  });
}
