import anyAscii from 'any-ascii';
import { type Area, isCountry, isCounty } from './areas';
import type { Atlas } from './atlas';
import { kmBetween } from './distance';
import { keyOf, keysOfWords, NameKind, withDigraphs, withoutCitySuffix, wordsOf } from './name-keys';
import { bestFirst, type Hit, raisedBy } from './names';
import { inLatinLetters, withInitialSpelledOut, withoutDescription } from './rewordings';
import type { Settlement } from './settlements';

const LONGEST_NAME_WORDS = 8;
const LONGEST_QUALIFIER_WORDS = 6;
const UNFINISHED_COUNT = 30;
const NAMESAKE_COUNT = 120;
const NEIGHBOUR_KM = 35;
/** A name that scores this much comes before any correction of it. */
const CONVINCING_SCORE = 6;
/** One that scores this much is not corrected at all. */
const CERTAIN_SCORE = 8;
/** Guesses this far below the best are noise. */
const WIDEST_GAP = 3.5;

/** The longer a name, the less likely that it is only the start of another. */
const wholeNameBonus = (key: string): number => [0, 0, 0.5, 0.9, 1.9][anyAscii(key).length] ?? 2.5;

const wholeNames = ({ names }: Atlas, keys: string[]): Hit[] =>
  keys.flatMap((key) => raisedBy(wholeNameBonus(key), names.exactly(key)));

function mistypedNames({ names }: Atlas, typed: string): Hit[] {
  const hits = names.nearSpellings(typed).flatMap(({ key, cost }) => {
    const furthestKind = cost > 1 ? NameKind.head : NameKind.alternate;
    const firstLetterSlip = key[0] === typed[0] ? 0 : 0.8;
    return raisedBy(
      1 - 2 * cost - firstLetterSlip,
      names.exactly(key).filter(({ kind }) => kind <= furthestKind),
    );
  });
  return bestFirst(hits).slice(0, UNFINISHED_COUNT);
}

const mistypedStarts = ({ names }: Atlas, typed: string): Hit[] =>
  names
    .nearStarts(typed)
    .flatMap(({ key, cost }) => (cost <= 1 ? raisedBy(-1 - 2 * cost, names.startingWith(key, 1)) : []));

/** "Tuscany" or "Portugal" offers its main cities. */
function mainCities({ areas, settlements }: Atlas, key: string): Hit[] {
  if (anyAscii(key).length <= 3) return [];
  return areas.named(key).flatMap((area) => {
    const points = isCountry(area) ? 1.5 : isCounty(area) ? 0 : 0.5;
    return area.mainRows.map((row, rank) => ({
      row,
      kind: NameKind.tail,
      score: settlements.weights[row]! + points - (rank > 0 ? 1 : 0),
      covers: area.name,
    }));
  });
}

/** Reads all of the text as one name, whole or still being typed. */
function asOneName(atlas: Atlas, text: string): Hit[] {
  const key = keyOf(text);
  const keys = [
    ...new Set([...keysOfWords(wordsOf(text)), keyOf(withDigraphs(text)), withoutCitySuffix(key)]),
  ];
  // "Eze" is the village before it is the airport EZE, and "san di" is more likely unfinished than Sandi.
  const doubt = ({ kind }: Hit): number =>
    (kind > NameKind.airport && text !== text.toUpperCase()) || /\S \w{1,2}$/.test(text) ? 1.2 : 0;
  return [
    ...wholeNames(atlas, keys).map((hit) => ({ ...hit, score: hit.score - doubt(hit) })),
    ...keys.flatMap((start) => atlas.names.startingWith(start, UNFINISHED_COUNT)),
    ...mainCities(atlas, key),
  ];
}

const isCalled = ({ keys }: Area, key: string, unfinished: boolean): boolean =>
  unfinished ? keys.some((own) => own.startsWith(key)) : keys.includes(key);

/** Whether the words name, in any order, the place's country, region, county or a city beside it. */
function locator(atlas: Atlas, words: string[]): (place: Settlement) => boolean {
  const phrases = words.map((_, start) =>
    words.slice(start).map((_, index) => {
      const key = words.slice(start, start + index + 1).join('');
      const cities = bestFirst(atlas.names.exactly(key)).slice(0, 2);
      return { key, end: start + index + 1, cities: cities.map(({ row }) => atlas.settlements.at(row)) };
    }),
  );

  return (place) => {
    const areas = atlas.areas.around(place);
    const fitsFrom = (start: number): boolean =>
      phrases[start]?.some(
        ({ key, end, cities }) =>
          (areas.some((area) => area && isCalled(area, key, end === words.length)) ||
            cities.some((city) => kmBetween(place, city) < NEIGHBOUR_KM)) &&
          fitsFrom(end),
      ) ?? true;
    return fitsFrom(0);
  };
}

/** Reads the words as a name followed by where it is: "Paris, Texas" or "london canada". */
function asLocatedName(
  atlas: Atlas,
  words: string[],
  lookUp: (name: string[], qualifier: string[]) => Hit[],
): Hit[] {
  const hits: Hit[] = [];
  for (
    let split = Math.max(1, words.length - LONGEST_QUALIFIER_WORDS);
    split < Math.min(words.length, LONGEST_NAME_WORDS);
    split++
  ) {
    const [name, qualifier] = [words.slice(0, split), words.slice(split)];
    if (/^[a-z]$/.test(name.join(''))) continue;
    const namesakes = bestFirst(lookUp(name, qualifier)).slice(0, NAMESAKE_COUNT);
    if (namesakes.length === 0) continue;
    const liesThere = locator(atlas, qualifier);
    const key = qualifier.join('');
    const isWhole = atlas.areas.named(key).some((area) => !isCounty(area));
    for (const hit of namesakes) {
      const place = atlas.settlements.at(hit.row);
      if (!liesThere(place)) continue;
      // "Portland, ME" is in Maine before it is in some county that starts with "Me".
      const isExact = !isWhole || atlas.areas.around(place).some((area) => area?.keys.includes(key));
      hits.push({ ...hit, score: hit.score + (isExact ? 0 : -2.5) + (key.length > 2 ? 1 : 0) });
    }
  }
  return hits;
}

const topScore = (hits: Hit[]): number => hits.reduce((top, { score }) => Math.max(top, score), 0);

/** What the text may be a slip for, given the best score that it has as typed. */
function corrections(atlas: Atlas, typed: string, best: number): Hit[] {
  if (best >= CERTAIN_SCORE) return [];
  const isSomeonesName = atlas.names.exactly(typed).some(({ kind }) => kind === NameKind.own);
  const most = best >= CONVINCING_SCORE ? best - 0.1 : Infinity;
  return [...new Set([typed, keyOf(anyAscii(typed))])]
    .flatMap((key) => [...mistypedNames(atlas, key), ...mistypedStarts(atlas, key)])
    .map((hit) => ({ ...hit, score: Math.min(most, hit.score - (isSomeonesName ? 0.8 : 0)) }));
}

/** What a query may mean, best first. One place may come up more than once. */
export function searchHits(atlas: Atlas, query: string): Hit[] {
  // A postcode or a district's number says nothing that the name does not.
  const words = wordsOf(query).filter((word) => !/^\d+$/.test(word));
  if (words.length === 0 || words.length > LONGEST_NAME_WORDS + LONGEST_QUALIFIER_WORDS) return [];

  const wholly = (name: string[]): Hit[] => wholeNames(atlas, keysOfWords(name));
  const hits = [
    ...[query, ...withInitialSpelledOut(words)].flatMap((text) => asOneName(atlas, text)),
    ...asLocatedName(atlas, words, wholly),
  ];
  if (hits.length === 0) {
    const reworded = [inLatinLetters(words.join(' ')), withoutDescription(words)];
    hits.push(
      ...reworded.flatMap((text) =>
        keyOf(text) && keyOf(text) !== keyOf(query) ? asOneName(atlas, text) : [],
      ),
      ...asLocatedName(atlas, words, (name, qualifier) =>
        atlas.areas.named(qualifier.join('')).length > 0 ? mistypedNames(atlas, name.join('')) : [],
      ),
    );
  }
  // "Bali Ubud"
  if (words.length > 1 && words[0]!.length > 3 && atlas.areas.named(words[0]!).length > 0)
    hits.push(...raisedBy(-1, asLocatedName(atlas, [...words.slice(1), words[0]!], wholly)));
  hits.push(...corrections(atlas, words.join(''), topScore(hits)));

  const least = topScore(hits) - WIDEST_GAP;
  return bestFirst(
    hits.filter(({ kind, score }) => score >= least || (kind === NameKind.own && score >= least - 1.5)),
  );
}
