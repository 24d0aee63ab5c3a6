// Latin letters that Unicode does not split into a base letter and a mark.
const PLAIN_SPELLINGS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
  ħ: 'h',
  ŧ: 't',
  ŋ: 'n',
  ə: 'e',
  ǝ: 'e',
  ɛ: 'e',
  ɔ: 'o',
  ɓ: 'b',
  ɗ: 'd',
  ɖ: 'd',
  ƙ: 'k',
  ƴ: 'y',
  ɲ: 'n',
  ƒ: 'f',
  ĸ: 'k',
};
const UNSPLIT_LETTER = new RegExp(`[${Object.keys(PLAIN_SPELLINGS).join('')}]`, 'g');
const ACCENTED_LATIN_OR_GREEK = /([a-zα-ω])[\u0300-\u036f]+/g;
const PRINTABLE_ASCII = /^[ -~]*$/;

/**
 * Text as it is compared: lower case, compatibility forms undone, Latin letters in ASCII ("Łódź" is "lodz")
 * and Greek without accents. Other scripts keep their marks, so パ and ハ differ. Spaces and punctuation stay.
 */
export function foldLatin(text: string): string {
  if (PRINTABLE_ASCII.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(UNSPLIT_LETTER, (letter) => PLAIN_SPELLINGS[letter] ?? letter)
    .replace(ACCENTED_LATIN_OR_GREEK, '$1')
    .replace(/ς/g, 'σ')
    .normalize('NFC');
}
