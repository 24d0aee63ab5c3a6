import { foldLatin } from '../fold';
import { TIP_CATEGORIES, type TipCategory } from './schemas';

const listed = (words: string): Set<string> => new Set(words.split(' '));

const HEADING_WORDS: Record<TipCategory, Set<string>> = {
  eat: listed('eat eats eating food restaurants breakfast brunch lunch dinner bakeries snacks'),
  do: listed('do see sights sightseeing activities visit museums walks views shops shopping'),
  coffee: listed('coffee cafes tea'),
  drink: listed('drink drinks bars pubs wine beer cocktails nightlife'),
  stay: listed('stay sleep hotels hostels accommodation'),
  other: listed('other others misc'),
};
const HEADING_FILLERS = listed('to and where what things places spots best good favourite for the my');

const NAME_WORDS: Record<TipCategory, Set<string>> = {
  eat: listed(
    'restaurant restaurante ristorante trattoria osteria pizzeria pizza bakery taberna bistro ramen sushi',
  ),
  do: listed('museum museu museo musee gallery park garden gardens castle temple beach cathedral miradouro'),
  coffee: listed('coffee cafe caffe kaffe kaffee espresso roasters roastery'),
  drink: listed('bar pub brewery wine cocktail cocktails taproom'),
  stay: listed('hotel hostel guesthouse ryokan'),
  other: new Set(),
};

const wordsOf = (text: string): string[] => foldLatin(text).match(/[\p{L}\p{N}]+/gu) ?? [];

const categoryAmong = (table: typeof NAME_WORDS, word: string): TipCategory | undefined =>
  TIP_CATEGORIES.find((category) => table[category].has(word));

/** The category of a line that says nothing else, such as "Where to eat" or "Bars & pubs". */
export function categoryOfHeading(line: string): TipCategory | undefined {
  const categories = wordsOf(line)
    .filter((word) => !HEADING_FILLERS.has(word))
    .map((word) => categoryAmong(HEADING_WORDS, word));
  return categories.every(Boolean) ? categories[0] : undefined;
}

/** The category that a name gives away, as "Fábrica Coffee Roasters" does. */
export const categoryOfName = (name: string): TipCategory | undefined =>
  wordsOf(name)
    .map((word) => categoryAmong(NAME_WORDS, word))
    .find(Boolean);
