import groupBy from 'lodash/groupBy.js';
import { keysOf, NameKind } from './name-keys';
import type { Settlements } from './settlements';
import { TextTable } from './text-table';
import { typoFinder, type TypoFinder } from './typos';

/** A place that goes by some name, and how likely it is to be the one meant. */
export interface Hit {
  row: number;
  kind: NameKind;
  score: number;
  /** The island or district that was named, where the place only stands for it. */
  covers?: string;
  /** The name is one of the curated ones. */
  isCurated?: boolean;
}

export interface Names {
  exactly(key: string): Hit[];
  /** The best few among the names that start so. */
  startingWith(prefix: string, count: number): Hit[];
  nearSpellings: TypoFinder;
  /** The starts of great cities' names that a mistyped start may stand for. */
  nearStarts: TypoFinder;
}

const KIND_PENALTIES: Record<NameKind, number> = {
  [NameKind.own]: 0,
  [NameKind.head]: 0.3,
  [NameKind.alternate]: 0.8,
  [NameKind.tail]: 1.6,
  [NameKind.unlisted]: 1.8,
  [NameKind.airport]: 2.2,
  [NameKind.majorAirportCode]: 1,
  [NameKind.airportCode]: 1.5,
};
// Nearly any three letters start some city's name in some language.
const UNFINISHED_ALTERNATE_PENALTY = 0.9;
// A street corner of a great city is no better known than a small town.
const BEST_UNLISTED_SCORE = 3.7;
const SIZEABLE_TOWN_WEIGHT = 5;
const LEAST_WEIGHT_FOR_TYPOS = 4;
const LEAST_WEIGHT_FOR_TYPOS_IN_STARTS = 5.8;
const SHORTEST_FORGIVEN_START = 5;
const LEAST_WEIGHT_FOR_TYPOS_IN_ALTERNATES = 5.6;

export const raisedBy = (points: number, hits: Hit[]): Hit[] =>
  hits.map((hit) => ({ ...hit, score: hit.score + points }));

export const bestFirst = <Scored extends { score: number }>(items: Scored[]): Scored[] =>
  items.sort((a, b) => b.score - a.score);

/** The score that about `count` of these reach. A short prefix has too many to sort, so they are counted by tenths. */
function leastOfBest(scores: Float32Array, count: number): number {
  const tenths = new Uint32Array(100);
  for (let at = 0; at < scores.length; at++) tenths[Math.floor(scores[at]! * 10)]!++;
  let tenth = tenths.length;
  for (let seen = 0; tenth > 1 && seen < count;) seen += tenths[--tenth]!;
  return tenth / 10;
}

/** Austin was once called Waterloo, but a sizeable town that bears the name today comes first. */
function behindTheNamesake(hits: Hit[]): Hit[] {
  const namesake = hits.find(({ kind, score }) => kind === NameKind.own && score >= SIZEABLE_TOWN_WEIGHT);
  if (!namesake) return hits;
  return hits.map((hit) =>
    hit.kind > NameKind.head ? { ...hit, score: Math.min(hit.score, namesake.score - 0.1) } : hit,
  );
}

export function readNames({ weights, corrections }: Settlements): Names {
  const table = new TextTable('names');
  const rows = table.wholeNumbers(1);
  const kinds = Uint8Array.from(table.wholeNumbers(2));

  const scoreOf = (row: number, kind: NameKind): number =>
    Math.min(
      weights[row]! - KIND_PENALTIES[kind],
      kind === NameKind.unlisted ? BEST_UNLISTED_SCORE : Infinity,
    );
  const hit = (row: number, kind: NameKind): Hit => ({ row, kind, score: scoreOf(row, kind) });
  function hitAt(line: number): Hit {
    const found = hit(rows[line]!, kinds[line] as NameKind);
    return found.kind === NameKind.unlisted ? { ...found, covers: table.cells(line)[3] } : found;
  }

  const curated = new Map<string, Hit[]>();
  const file = (name: string, found: Hit): void =>
    keysOf(name).forEach((key) =>
      curated.set(key, [...(curated.get(key) ?? []), { ...found, isCurated: true }]),
    );
  for (const [row, { name, aliases, covers }] of corrections) {
    file(name, hit(row, NameKind.own));
    for (const alias of aliases) file(alias, hit(row, NameKind.head));
    // Palermo is in Sicily before it is in Buenos Aires, so little of a city's weight passes to its parts.
    const score = Math.min(scoreOf(row, NameKind.alternate), 4.6 + weights[row]! / 10);
    for (const part of covers) file(part, { row, kind: NameKind.alternate, score, covers: part });
  }
  const curatedKeys = groupBy([...curated.keys()], (key) => key[0]);

  const unfinishedScores = new Float32Array(table.rowCount);
  const forgivingKeys = [...curated.keys()];
  const forgivingStarts: string[] = [];
  for (let line = 0; line < table.rowCount; line++) {
    const row = rows[line]!;
    const kind = kinds[line] as NameKind;
    if (kind > NameKind.airport) continue;
    const isOwn = kind <= NameKind.head;
    unfinishedScores[line] = scoreOf(row, kind) - (isOwn ? 0 : UNFINISHED_ALTERNATE_PENALTY);
    if (kind > NameKind.alternate) continue;
    if (weights[row]! >= (isOwn ? LEAST_WEIGHT_FOR_TYPOS : LEAST_WEIGHT_FOR_TYPOS_IN_ALTERNATES)) {
      const key = table.cells(line)[0]!;
      forgivingKeys.push(key);
      if (kind === NameKind.own && weights[row]! >= LEAST_WEIGHT_FOR_TYPOS_IN_STARTS)
        for (let end = SHORTEST_FORGIVEN_START; end < key.length; end++)
          forgivingStarts.push(key.slice(0, end));
    }
  }

  return {
    exactly(key) {
      const { from, to } = table.rowsStartingWith(`${key}\t`);
      const hits = Array.from({ length: to - from }, (_, index) => hitAt(from + index));
      return [...(curated.get(key) ?? []), ...behindTheNamesake(hits)];
    },

    startingWith(prefix, count) {
      const { from, to } = table.rowsStartingWith(prefix);
      const least = leastOfBest(unfinishedScores.subarray(from, to), count);
      const hits = (curatedKeys[prefix.charAt(0)] ?? [])
        .filter((key) => key.startsWith(prefix))
        .flatMap((key) => curated.get(key) ?? [])
        .map((found) => ({
          ...found,
          score: found.score - (found.kind === NameKind.own ? 0 : UNFINISHED_ALTERNATE_PENALTY),
        }));
      for (let line = from; line < to; line++) {
        if (unfinishedScores[line]! >= least) hits.push({ ...hitAt(line), score: unfinishedScores[line]! });
      }
      return hits;
    },

    nearSpellings: typoFinder(forgivingKeys),
    nearStarts: typoFinder(forgivingStarts),
  };
}
