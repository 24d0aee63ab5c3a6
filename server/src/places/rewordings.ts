import anyAscii from 'any-ascii';

/** Words that people put round a name. */
const DESCRIBING_WORDS = new Set(
  'the city town village island islands isle isla ilha ile insel of downtown central centre center greater old metro area region coast beach lake valley mount ski resort national park ko koh'.split(
    ' ',
  ),
);
const INITIALS: Record<string, string[]> = {
  n: ['north', 'new'],
  s: ['south', 'san', 'santa', 'sao', 'saint'],
  e: ['east'],
  w: ['west'],
  pt: ['port', 'point'],
  sto: ['santo'],
};
const KANA = /^[\p{sc=Hiragana}\p{sc=Katakana}ー]+$/u;

/** "W Palm Beach" may be West Palm Beach. */
export const withInitialSpelledOut = ([first = '', ...rest]: string[]): string[] =>
  rest.length > 0 && Object.hasOwn(INITIALS, first)
    ? INITIALS[first]!.map((word) => [word, ...rest].join(' '))
    : [];

/** "Madeira island" is Madeira. */
export const withoutDescription = (words: string[]): string =>
  words.filter((word) => !DESCRIBING_WORDS.has(word)).join(' ');

/** Kana spell out glides and long vowels, and the usual Latin names do not: とうきょう is Tokyo. */
export const inLatinLetters = (text: string): string =>
  KANA.test(text)
    ? anyAscii(text.replace(/[ゃゅょャュョ]/g, '-$&'))
        .replace(/i-/g, '')
        .replace(/ou|oo|uu/g, (vowels) => vowels[0]!)
    : anyAscii(text);
