import { type Area, isCountry, isCounty } from './areas';
import type { Atlas } from './atlas';
import { followsPostcode, hasDigit, type LocationText, overlap, type Phrase } from './location-lines';
import * as WORDS from './location-words';
import { keysOfWords, NameKind, withoutCitySuffix } from './name-keys';
import { bestFirst, type Hit } from './names';
import type { Settlement } from './settlements';

/** One way to read a location: this phrase is that place. */
export interface Reading {
  phrase: Phrase;
  hit: Hit;
  /** The other phrases that name its country, region or county. */
  locatedBy: Phrase[];
  /** Its line holds nothing else of substance. */
  standsAlone: boolean;
  score: number;
}

export const KNOWN_CITY_WEIGHT = 5.7;
const SMALLEST_CITY_NAMED_LIKE_A_REGION = 100_000;
/** Shared among the phrases, so that a long text costs no more than a short one. */
const NAMESAKES_READ = 240;

const isShortLatin = (key: string, length: number): boolean => key.length <= length && /^\w+$/.test(key);

/** What the words on either side say: a postcode speaks for a city, and a street or café for a borrowed name. */
function neighbourPoints(phrase: Phrase): number {
  const { before, after } = phrase;
  const [previous = '', next = ''] = [before.at(-1), after[0]];
  if (WORDS.STREET_CLOSERS.has(next) || WORDS.REGION_SUFFIXES.has(next)) return -4;
  if (WORDS.TOWARDS_WORDS.has(previous)) return 1.5;
  // Looks past "de la". In "12 Baker Place London" the street has already ended.
  const opener = before.findLastIndex(
    (word) => word.length > 3 || WORDS.STREET_OPENERS.has(word) || hasDigit(word),
  );
  if (WORDS.STREET_OPENERS.has(before[opener] ?? '') && (opener <= 1 || opener < before.length - 1))
    return -4;
  if (WORDS.BUSINESS_OPENERS.has(previous) || WORDS.BUSINESS_CLOSERS.has(next)) return -2.8;
  if (WORDS.CITY_SUFFIXES.has(next)) return 2.5;
  if (followsPostcode(phrase)) return 1.5;
  return next === 'to' ? -1.5 : 0;
}

/** Airports' names and codes count only where they are written as such. */
function kindPoints({ kind, isCurated }: Hit, { key }: Phrase, text: LocationText): number {
  if (kind === NameKind.tail) return -1;
  if (kind < NameKind.airport)
    return isShortLatin(key, 2) && !(isCurated && text.phrases.length === 1) ? -Infinity : 0;
  if (kind === NameKind.airport) return text.namesAirport ? 3 : -1;
  if (!text.codes.has(key) || WORDS.NOT_AIRPORT_CODES.has(key)) return -Infinity;
  return text.namesAirport ? 3 : kind === NameKind.majorAirportCode ? 0 : -0.7;
}

const isFiller = (word: string): boolean =>
  hasDigit(word) || isShortLatin(word, 2) || WORDS.FILLER_WORDS.has(word) || WORDS.AIRPORT_WORDS.has(word);

/** "Georgia" and "Texas" are not the towns that share their names, but "Singapore" and "Berlin" are. */
function meansAnArea(
  areas: Area[],
  { kind, score }: Hit,
  place: Settlement,
  ownCountry: Area | undefined,
): boolean {
  // Tunis is also the country's name in some language.
  if (kind === NameKind.own && score >= KNOWN_CITY_WEIGHT) return false;
  if (areas.some(isCountry)) return place.name !== ownCountry?.name;
  const regions = areas.filter((area) => !isCounty(area));
  return (
    (kind > NameKind.head || place.population < SMALLEST_CITY_NAMED_LIKE_A_REGION) &&
    regions.some(({ mainRows }) => !mainRows.includes(place.row))
  );
}

/** Every place that the text may name, scored by how well known it is and by what stands around it. */
export function readingsOf(atlas: Atlas, text: LocationText): Reading[] {
  // Codes such as "IN" and "DE" are words too, so they count only near a line's end or before a postcode.
  const qualifiers = text.phrases
    .filter(({ key, after }) => !isShortLatin(key, 3) || hasDigit(after[0]) || after.join('').length <= 3)
    .filter(({ key }) => atlas.areas.named(key).length > 0);
  const lastLine = text.phrases.findLast(
    ({ key, before, after }) => !hasDigit(key) && [...before, ...after].every(hasDigit),
  );
  const country =
    lastLine && !isShortLatin(lastLine.key, 2) && atlas.areas.named(lastLine.key).some(isCountry)
      ? lastLine
      : undefined;

  function read(phrase: Phrase, hit: Hit, wordPoints: number): Reading {
    const place = atlas.settlements.at(hit.row);
    const around = atlas.areas.around(place);
    const [byCountry = [], ...byParts] = around.map((area) =>
      qualifiers.filter((other) => !overlap(other, phrase) && area?.keys.includes(other.key)),
    );
    const byRegion = byParts.flat().filter((other) => !byCountry.includes(other));
    const locatedBy = [...byCountry, ...byRegion];
    const standsAlone = [...phrase.before, ...phrase.after].every(
      (word) =>
        isFiller(word) || locatedBy.some(({ key, words }) => key !== phrase.key && words.includes(word)),
    );
    const isOrdinary = phrase.words.every(
      (word) => WORDS.ORDINARY_WORDS.has(word) || WORDS.FILLER_WORDS.has(word) || hasDigit(word),
    );
    const isAreaName =
      !hit.isCurated &&
      byRegion.length === 0 &&
      !isShortLatin(phrase.key, 3) &&
      meansAnArea(atlas.areas.named(phrase.key), hit, place, around[0]);

    const evidence: [applies: unknown, points: number][] = [
      [standsAlone, 2],
      [byCountry.length, 1.5],
      [byRegion.some(({ key }) => key !== phrase.key), 2.6],
      [locatedBy.some(({ key, start }) => start === phrase.end && key !== phrase.key), 1.2],
      [country && !overlap(country, phrase) && !locatedBy.includes(country), -4],
      [isAreaName, -7],
      [
        isOrdinary && !(hit.isCurated && phrase.words.length > 1),
        standsAlone && locatedBy.length > 0 ? -1 : -5,
      ],
    ];
    const score = evidence.reduce(
      (sum, [applies, points]) => sum + (applies ? points : 0),
      hit.score + wordPoints,
    );
    return { phrase, hit, locatedBy, standsAlone, score };
  }

  const named = text.phrases
    .map((phrase) => {
      const keys = new Set([...keysOfWords(phrase.words), withoutCitySuffix(phrase.key)]);
      return { phrase, hits: bestFirst([...keys].flatMap((key) => atlas.names.exactly(key))) };
    })
    .filter(({ hits }) => hits.length > 0);

  return named.flatMap(({ phrase, hits }) => {
    // Addresses name the city towards their end, and a longer name is less likely an accident.
    const points =
      neighbourPoints(phrase) +
      0.04 * Math.min(phrase.start, 15) +
      0.4 * (Math.min(phrase.words.length, 3) - 1);
    return hits
      .slice(0, Math.ceil(NAMESAKES_READ / named.length))
      .map((hit) => read(phrase, hit, points + kindPoints(hit, phrase, text)));
  });
}
