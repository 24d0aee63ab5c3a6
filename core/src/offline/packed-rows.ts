import { dayFromNumber, dayNumber } from '../days';
import type { Row, Segment } from '../timeline/schemas';

type PackedSegment = [plan: number, kind: number, place: number, state: number, start: number, end: number];

/** A timeline's rows at about a quarter of their size, so that 500 friends fit in a phone's or a browser's storage. */
export interface PackedRows {
  words: string[];
  rows: [Row['user'], PackedSegment[]][];
}

export function packRows(rows: readonly Row[]): PackedRows {
  const words = new Map<string, number>();
  const index = (word: string): number => words.get(word) ?? words.set(word, words.size).size - 1;
  const pack = ({ planId, kind, placeId, state, startDate, endDate }: Segment): PackedSegment => [
    index(planId),
    index(kind),
    index(placeId),
    index(state),
    dayNumber(startDate),
    dayNumber(endDate),
  ];
  return { rows: rows.map(({ user, segments }) => [user, segments.map(pack)]), words: [...words.keys()] };
}

export const unpackRows = ({ words, rows }: PackedRows): Row[] =>
  rows.map(([user, segments]) => ({
    user,
    segments: segments.map(([plan, kind, place, state, start, end]) => ({
      planId: words[plan]!,
      kind: words[kind] as Segment['kind'],
      placeId: words[place]!,
      state: words[state] as Segment['state'],
      startDate: dayFromNumber(start),
      endDate: dayFromNumber(end),
    })),
  }));
