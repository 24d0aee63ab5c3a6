import { keysOf, keysOfWords, NameKind, withoutCitySuffix, wordsOf } from '../../src/places/name-keys';
import type { SourcePlace } from './sources';

export interface Name {
  key: string;
  row: number;
  kind: NameKind;
  label?: string;
}

const AFTER_HEAD =
  /\s*[(/,].*|[ -](?:de|del|della|di|da|do|dos|das|du|des|am|an|im|in|ob|bei|auf|aan|op|sur|en|les|la|le|on|upon|by|nad|na|pod|sul|a)[ -].*|[ -]d['’].*|[ -](?:City|Town|Village|Beach|si|shi|gun|ku|gu|dong|cho|machi)$/;
// GeoNames adds a lower-case machine transliteration of each name in another script, and airport codes.
const NOT_A_NAME = /^[a-z][ -~]*$|^[A-Z]{3}$/;
const SHORTEST_TAIL = 4;
const SMALLEST_PLACE_WITH_TAILS = 3_000;

export function namesOf(place: SourcePlace, row: number): Name[] {
  const words = wordsOf(place.name);
  const tails =
    place.population < SMALLEST_PLACE_WITH_TAILS
      ? []
      : words.slice(1).map((_, index) => words.slice(index + 1));
  const alternates = place.alternates
    .filter((name) => !NOT_A_NAME.test(name))
    .flatMap((name) => [name, withoutCitySuffix(name)]);
  const filed = (kind: NameKind, keys: string[]): Name[] => keys.map((key) => ({ key, row, kind }));

  return [
    ...filed(NameKind.own, [place.name, place.asciiName].flatMap(keysOf)),
    ...filed(
      NameKind.head,
      keysOf(place.name.replace(AFTER_HEAD, '')).filter((key) => key.length > 2),
    ),
    ...filed(NameKind.alternate, alternates.flatMap(keysOf)),
    ...filed(
      NameKind.tail,
      tails.filter(([first = '']) => first.length >= SHORTEST_TAIL).flatMap(keysOfWords),
    ),
  ];
}

/** Rows of key, place row, kind and any label, in byte order, keeping the closest kind of each key and place. */
export function nameRows(names: Name[]): (string | number)[][] {
  return names
    .map((name) => ({ ...name, bytes: Buffer.from(name.key) }))
    .sort((a, b) => Buffer.compare(a.bytes, b.bytes) || a.row - b.row || a.kind - b.kind)
    .filter(({ key, row }, index, sorted) => key !== sorted[index - 1]?.key || row !== sorted[index - 1]?.row)
    .map(({ key, row, kind, label }) => (label ? [key, row, kind, label] : [key, row, kind]));
}
