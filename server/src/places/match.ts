import type { Atlas } from './atlas';
import { followsPostcode, type LocationText, overlap, readLocation } from './location-lines';
import { ORDINARY_WORDS } from './location-words';
import { NameKind } from './name-keys';
import { bestFirst, type Hit } from './names';
import { KNOWN_CITY_WEIGHT, type Reading, readingsOf } from './readings';

/** A well-known city passes on its name alone; a village needs its country, region or postcode beside it. */
const LEAST_SCORE = 5.3;
const SURE_SCORE = 7.3;
const GREAT_CITY_WEIGHT = 6.4;
const SHORTEST_MISTYPED_NAME = 7;

const isTownName = ({ hit, standsAlone }: Reading): boolean => standsAlone && hit.kind <= NameKind.alternate;

/** Whether another phrase's best reading explains this one away. */
function isExplainedBy(reading: Reading, other: Reading): boolean {
  const { phrase } = reading;
  // "York" in "New York".
  if (overlap(phrase, other.phrase))
    return isTownName(other) && other.phrase.words.length > phrase.words.length;
  // In "Ithaca, New York" and "Sitges, Barcelona" the better-known name only says where the town is.
  if (other.phrase.start < phrase.start) {
    const isSameName = other.phrase.key === phrase.key;
    return (
      isTownName(other) &&
      other.score >= SURE_SCORE &&
      other.locatedBy.includes(phrase) &&
      !isSameName &&
      !followsPostcode(phrase)
    );
  }
  // "Paris Las Vegas" is a hotel in the second.
  const runsOn =
    phrase.after.length > 0 && other.phrase.start === phrase.end && reading.locatedBy.length === 0;
  return runsOn && other.hit.kind === NameKind.own && other.hit.score >= GREAT_CITY_WEIGHT;
}

const isInAddress = ({ phrase, locatedBy, standsAlone }: Reading, text: LocationText): boolean =>
  locatedBy.length > 0 || followsPostcode(phrase) || (standsAlone && phrase.start > 0 && text.lineCount > 2);

/** A location that is nothing but a known city's name with one slip in it. */
function mistypedCity({ names }: Atlas, { phrases, lineCount }: LocationText): Hit | undefined {
  const whole = phrases.find(({ before, after }) => before.length + after.length === 0);
  if (!whole || lineCount > 1 || whole.key.length < SHORTEST_MISTYPED_NAME) return undefined;
  if (whole.words.some((word) => ORDINARY_WORDS.has(word))) return undefined;
  const hits = names
    .nearSpellings(whole.key)
    .flatMap(({ key, cost }) => (cost <= 1 ? names.exactly(key) : []));
  return bestFirst(hits).find(({ kind, score }) => kind === NameKind.own && score >= KNOWN_CITY_WEIGHT);
}

/** The place that a calendar location names, or nothing for a call, a meeting room or a whole country. */
export function matchLocation(atlas: Atlas, location: string): Hit | undefined {
  const text = readLocation(location);
  const all = bestFirst(readingsOf(atlas, text));
  if (all.length === 0)
    return atlas.areas.named(text.phrases[0]?.key ?? '').length > 0 ? undefined : mistypedCity(atlas, text);

  const likely = all.filter(({ score }) => score >= LEAST_SCORE);
  const readings = likely.filter(
    (reading) => likely.find(({ phrase }) => phrase === reading.phrase) === reading,
  );
  return readings.find(
    (reading) =>
      (!text.namesRoom || isInAddress(reading, text)) &&
      !readings.some((other) => other !== reading && isExplainedBy(reading, other)),
  )?.hit;
}
