import { foldLatin } from '@timeline/core/fold';

/** How a name belongs to its place. The numbers are stored in the bundled names table. */
export const NameKind = {
  own: 0,
  /** The start of the own name, as people shorten it: "Frankfurt" for Frankfurt am Main. */
  head: 1,
  /** In another language, or of another time. */
  alternate: 2,
  /** The end of the own name: "Vegas". */
  tail: 3,
  /** A district or village next to the place, with no row of its own. */
  unlisted: 4,
  /** An airport's name without its city: "Heathrow". */
  airport: 5,
  majorAirportCode: 6,
  airportCode: 7,
} as const;
export type NameKind = (typeof NameKind)[keyof typeof NameKind];

const LONG_FORMS = new Map(
  Object.entries({
    st: 'saint',
    sankt: 'saint',
    sint: 'saint',
    ste: 'sainte',
    ft: 'fort',
    mt: 'mount',
    sta: 'santa',
    pto: 'puerto',
    cd: 'ciudad',
    koh: 'ko',
  }),
);
const DIGRAPHS: Record<string, string> = { ä: 'ae', ö: 'oe', ü: 'ue', ø: 'oe', å: 'aa' };
const LOOKALIKES: Record<string, string> = { ё: 'е', أ: 'ا', إ: 'ا', آ: 'ا', ة: 'ه', ى: 'ي', ی: 'ي', ک: 'ك' };
const LOOKALIKE = new RegExp(`[${Object.keys(LOOKALIKES).join('')}]`, 'g');
const APOSTROPHE = /['’‘`´ʻʼʾʿ]/g;
// Stress marks, Hebrew and Arabic vowel points and invisible characters, all of which people leave out.
const OPTIONAL_MARK =
  /[\u0300-\u036f\u0591-\u05bd\u05c1\u05c2\u064b-\u065f\u0640\p{Default_Ignorable_Code_Point}]/gu;
const WORD = /[\p{L}\p{N}][\p{L}\p{N}\p{M}]*/gu;

export function wordsOf(text: string): string[] {
  const folded = foldLatin(text.replace(APOSTROPHE, ''))
    .replace(OPTIONAL_MARK, '')
    .replace(LOOKALIKE, (letter) => LOOKALIKES[letter] ?? letter);
  return folded.match(WORD) ?? [];
}

/** A key has no spaces, so that "Danang" and "Da Nang" are one name. */
export const keyOf = (text: string): string => wordsOf(text).join('');

/** The words as written and with short forms spelled out: "St Ives" is also "Saint Ives". */
export function keysOfWords(words: string[]): string[] {
  const written = words.join('');
  const spelledOut = words.length > 1 ? words.map((word) => LONG_FORMS.get(word) ?? word).join('') : written;
  return spelledOut === written ? [written] : [written, spelledOut];
}

/** 京都市 is 京都, and 서울특별시 is 서울. */
export const withoutCitySuffix = (name: string): string =>
  name.replace(/(?<=..)(?:特別市|특별시|광역시|[市区區町村시군구])$/, '');

export const withDigraphs = (text: string): string =>
  text
    .normalize('NFC')
    .toLowerCase()
    .replace(/[äöüøå]/g, (letter) => DIGRAPHS[letter] ?? letter);

/** Every key that a name is filed under: Köln is "koln" and "koeln". */
export const keysOf = (name: string): string[] =>
  [...new Set([name, withDigraphs(name)].flatMap((spelling) => keysOfWords(wordsOf(spelling))))].filter(
    Boolean,
  );
