import { isCountry } from './areas';
import type { Atlas } from './atlas';
import { kmBetween } from './distance';
import { type LocationText, readLocation } from './location-lines';
import * as WORDS from './location-words';
import { keysOfWords, NameKind, withoutCitySuffix } from './name-keys';
import { bestFirst, type Hit } from './names';
import type { Settlement } from './settlements';

const LONGEST_NAME_WORDS = 5;
const NAMESAKE_COUNT = 40;
/** A well-known city passes on its name alone; a village needs its country, region or postcode beside it. */
const LEAST_SCORE = 5.3;
const SAME_TOWN_KM = 25;

/** A run of words within one line. */
interface Phrase {
  key: string;
  words: string[];
  /** The rest of its line. */
  before: string[];
  after: string[];
  /** Its first word's position in the whole text. */
  start: number;
  end: number;
}

/** One way to read the text: this phrase is that place. */
interface Reading {
  phrase: Phrase;
  hit: Hit;
  place: Settlement;
  /** The other phrases that name its country, region or county. */
  locatedBy: Phrase[];
  standsAlone: boolean;
  score: number;
}

const hasDigit = (word = ''): boolean => /\d/.test(word);
const isPostcode = (word = ''): boolean => /^\d{4,6}$/.test(word) && !/^20[23]\d$/.test(word);
const overlap = (a: Phrase, b: Phrase): boolean => a.start < b.end && b.start < a.end;

function phrasesOf({ lines }: LocationText): Phrase[] {
  let position = 0;
  return lines.flatMap((line) =>
    line.flatMap((_, from) => {
      const start = position++;
      return line.slice(from, from + LONGEST_NAME_WORDS).map((_, extra) => {
        const words = line.slice(from, from + extra + 1);
        const [before, after] = [line.slice(0, from), line.slice(from + words.length)];
        return { key: words.join(''), words, before, after, start, end: start + words.length };
      });
    }),
  );
}

/** What the words on either side say: a postcode speaks for a city, and a street or café for a borrowed name. */
function neighbourPoints({ before, after }: Phrase): number {
  const [previous = '', next = ''] = [before.at(-1), after[0]];
  const opener = before.findLast(
    (word) => word.length > 3 || WORDS.STREET_OPENERS.has(word) || hasDigit(word),
  );
  if (WORDS.STREET_CLOSERS.has(next) || WORDS.REGION_SUFFIXES.has(next)) return -4;
  if (WORDS.STREET_OPENERS.has(opener ?? '') && !hasDigit(before[0])) return -4;
  if (WORDS.STREET_OPENERS.has(opener ?? '') && after.length === 0 && previous !== opener) return -4;
  if (WORDS.BUSINESS_OPENERS.has(previous) || WORDS.BUSINESS_CLOSERS.has(next)) return -2.8;
  if (WORDS.CITY_SUFFIXES.has(next)) return 2.5;
  if (before.slice(-2).some(isPostcode) || (hasDigit(previous) && hasDigit(before.at(-2)))) return 1.5;
  return WORDS.TOWARDS_WORDS.has(previous) ? 1.5 : next === 'to' ? -1 : 0;
}

/** Airports' names and codes count only where they are written as such. */
function kindPoints({ kind }: Hit, phrase: Phrase, text: LocationText): number {
  if (kind === NameKind.tail) return -1;
  if (kind < NameKind.airport)
    return phrase.key.length > 2 || /\P{ASCII}/u.test(phrase.key) || text.lines.flat().length === 1
      ? 0
      : -Infinity;
  const isAirport = text.lines.flat().some((word) => WORDS.AIRPORT_WORDS.has(word));
  if (kind === NameKind.airport) return isAirport ? 3 : -1;
  if (!text.codes.has(phrase.key) || WORDS.NOT_AIRPORT_CODES.has(phrase.key)) return -Infinity;
  return isAirport ? 3 : kind === NameKind.majorAirportCode ? 0 : -0.7;
}

function readingsOf(atlas: Atlas, text: LocationText): Reading[] {
  const phrases = phrasesOf(text);
  // Short codes such as "IN" and "DE" are words too, so they count only where a line ends or a postcode follows.
  const qualifiers = phrases.filter(
    ({ key, after }) =>
      key.length > 3 ||
      /\P{ASCII}/u.test(key) ||
      after.length === 0 ||
      hasDigit(after[0]) ||
      after.join('').length <= 3,
  );
  const closing = phrases.filter(({ before, after }) => [...before, ...after].every(hasDigit)).at(-1);
  const closingAreas = closing && closing.key.length > 2 ? atlas.areas.named(closing.key) : [];

  return phrases.flatMap((phrase) => {
    const keys = new Set([...keysOfWords(phrase.words), withoutCitySuffix(phrase.key)]);
    const hits = bestFirst([...keys].flatMap((key) => atlas.names.exactly(key))).slice(0, NAMESAKE_COUNT);
    if (hits.length === 0) return [];
    const areas = atlas.areas.named(phrase.key);
    const isOrdinary = phrase.words.every(
      (word) => WORDS.ORDINARY_WORDS.has(word) || WORDS.FILLER_WORDS.has(word) || hasDigit(word),
    );

    return hits.map((hit) => {
      const place = atlas.settlements.at(hit.row);
      const around = atlas.areas.around(place);
      const named = around.map((area) =>
        qualifiers.filter((other) => !overlap(other, phrase) && area?.keys.includes(other.key)),
      );
      const locatedBy = named.flat();
      const standsAlone = [...phrase.before, ...phrase.after].every(
        (word) =>
          hasDigit(word) ||
          word.length <= 2 ||
          WORDS.FILLER_WORDS.has(word) ||
          WORDS.AIRPORT_WORDS.has(word) ||
          locatedBy.some(({ words }) => words.includes(word)),
      );
      const [inCountry, inRegion, inCounty] = named.map((found) => found.length > 0);
      const isElsewhere =
        closing && !overlap(closing, phrase) && closingAreas.some(isCountry) && !locatedBy.includes(closing);
      // "Georgia" and "Tuscany" are not the villages that share their names.
      const isAreaName =
        areas.length > 0 &&
        phrase.key.length > 3 &&
        !hit.isCurated &&
        locatedBy.length === 0 &&
        (areas.some(isCountry)
          ? place.name !== around[0]?.name
          : !areas.some(({ mainRows }) => mainRows.includes(hit.row)) && place.population < 50_000);

      const score =
        hit.score +
        kindPoints(hit, phrase, text) +
        neighbourPoints(phrase) +
        (standsAlone ? 2 : 0) +
        (inCountry ? 1.5 : 0) +
        (inRegion || inCounty ? 2.6 : 0) +
        (locatedBy.some(({ start }) => start === phrase.end) ? 1.2 : 0) +
        (isElsewhere ? -4 : 0) +
        (isAreaName ? -6 : 0) +
        (isOrdinary && !(hit.isCurated && phrase.words.length > 1)
          ? standsAlone && locatedBy.length > 0
            ? -1
            : -5
          : 0) +
        // Addresses narrow down towards their end, and a longer name is less likely an accident.
        0.04 * Math.min(phrase.start, 15) +
        0.4 * (Math.min(phrase.words.length, 3) - 1);
      return { phrase, hit, place, locatedBy, standsAlone, score };
    });
  });
}

/** The place that a calendar location names, or nothing for a call, a meeting room or a whole country. */
export function matchLocation(atlas: Atlas, location: string): Hit | undefined {
  const text = readLocation(location);
  const readings = bestFirst(readingsOf(atlas, text).filter(({ score }) => score >= LEAST_SCORE)).slice(
    0,
    NAMESAKE_COUNT,
  );

  // In "Ithaca, New York" and "Sitges, Barcelona" the better-known name only says where the town is.
  const locatesAnother = (reading: Reading): boolean =>
    readings.some(
      (other) =>
        other.standsAlone &&
        other.hit.kind <= NameKind.alternate &&
        other.score >= LEAST_SCORE + 2 &&
        other.phrase.end <= reading.phrase.start &&
        other.phrase.key !== reading.phrase.key &&
        other.locatedBy.includes(reading.phrase) &&
        readings.find(({ phrase }) => phrase === other.phrase) === other &&
        (neighbourPoints(reading.phrase) <= 0 || kmBetween(other.place, reading.place) < SAME_TOWN_KM),
    );
  // "York" in "New York", and "Paris" in "Paris Hill".
  const isPartOfLonger = ({ phrase }: Reading): boolean =>
    readings.some(
      (other) =>
        other.hit.kind <= NameKind.alternate &&
        other.standsAlone &&
        other.phrase.words.length > phrase.words.length &&
        overlap(other.phrase, phrase),
    );
  const isAddress = ({ phrase, locatedBy, standsAlone }: Reading): boolean =>
    locatedBy.length > 0 ||
    isPostcode(phrase.before.at(-1)) ||
    (standsAlone && phrase.start > 0 && text.lines.length > 2);

  return readings.find(
    (reading) =>
      !locatesAnother(reading) && !isPartOfLonger(reading) && (!text.namesRoom || isAddress(reading)),
  )?.hit;
}
