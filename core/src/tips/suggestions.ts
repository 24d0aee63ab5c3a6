import { distance } from 'fastest-levenshtein';
import { foldLatin } from '../fold';
import { venueKey } from './venue-key';

const SAME = 0;
const BEGUN = 1;
const INSIDE = 2;
const MISSPELT = 3;
const REWORDED = 4;
const SHORTEST_TELLING_KEY = 5;

/** A slip for every four or five characters, and three at most. */
const slipsAllowed = (typed: string): number => Math.min(3, Math.floor((typed.length + 1) / 5));

function beginsRoughly(text: string, typed: string): boolean {
  const allowed = slipsAllowed(typed);
  for (let length = typed.length - allowed; length <= typed.length + allowed; length++)
    if (distance(typed, text.slice(0, length)) <= allowed) return true;
  return false;
}

const wordsOf = (name: string): string[] => foldLatin(name).match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];

/** The venues that someone typing `text` may mean, likeliest first and otherwise in the order given. */
export function suggestVenues<Named extends { venueKey: string; name: string }>(
  venues: readonly Named[],
  text: string,
): Named[] {
  const typed = venueKey(text);
  const typedWords = wordsOf(text);

  function likeness({ venueKey: key, name }: Named): number | undefined {
    if (key === typed) return SAME;
    if (key.startsWith(typed)) return BEGUN;
    if (key.includes(typed) || (key.length >= SHORTEST_TELLING_KEY && typed.includes(key))) return INSIDE;
    if (beginsRoughly(key, typed)) return MISSPELT;
    const words = wordsOf(name);
    const hasWord = (typedWord: string): boolean => words.some((word) => beginsRoughly(word, typedWord));
    return typedWords.length > 0 && typedWords.every(hasWord) ? REWORDED : undefined;
  }

  const ranks: Named[][] = [[], [], [], [], []];
  for (const venue of venues) {
    const rank = likeness(venue);
    if (rank !== undefined) ranks[rank]!.push(venue);
  }
  return ranks.flat();
}
