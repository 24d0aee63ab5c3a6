import { foldLatin } from '../fold';

const INVISIBLE = /\p{Default_Ignorable_Code_Point}/gu;
// "Joe´s" leaves a space with an accent on it, and a keycap emoji leaves its frame.
const STRAY_MARK = / [\u0300-\u036f]+|\u20e3/g;
// The apostrophes at U+02B9 to U+02BF are letters to Unicode and punctuation to whoever types them.
const NOT_SPELLING = /[^\p{L}\p{M}\p{N}]|[\u02b9-\u02bf]/gu;

export const withoutInvisibles = (text: string): string => text.replace(INVISIBLE, '');

/** What two names of one place have in common: "Pastéis-de-Belém!" is "pasteisdebelem". An emoji name is its own key. */
export function venueKey(name: string): string {
  const spelling = foldLatin(withoutInvisibles(name)).replace(STRAY_MARK, '').replace(NOT_SPELLING, '');
  return spelling.normalize('NFC') || name.trim();
}
