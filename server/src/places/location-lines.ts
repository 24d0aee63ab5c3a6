import { AIRPORT_WORDS, CALL_WORDS, ROOM_WORDS } from './location-words';
import { wordsOf } from './name-keys';

/** A run of words within one line of a location, where commas and brackets also end a line. */
export interface Phrase {
  key: string;
  words: string[];
  /** The rest of its line. */
  before: string[];
  after: string[];
  /** Its place among all of the location's words. `end` is not included. */
  start: number;
  end: number;
}

export interface LocationText {
  phrases: Phrase[];
  lineCount: number;
  /** Words written as three capitals, folded. */
  codes: Set<string>;
  namesAirport: boolean;
  namesRoom: boolean;
}

const LINK = /(?:https?:\/\/|www\.)\S+|[\w.+-]{1,64}@[\w-]+\.\S+|\b[\w-]{1,63}\.(?:com|us|org|net|io)\b\S*/gi;
const ARROW = /[→✈➔➡>]|(?<=\b[A-Z]{3}) ?[-–] ?(?=[A-Z]{3}\b)/g;
const LINE_BREAK = /[|\t()[\]/·•@:，、،]|\s[-–—]\s/;
/** How calendars list a bookable room: "HQ-2-Tokyo (8)". */
const BOOKED_ROOM = /\(\d{1,2}(?: ?\p{L}+)?\)|^\s*\w+-\d{1,2}\w{0,2}-\p{L}|会議室|会议室|회의실/u;
const LONGEST_NAME_WORDS = 5;
/** Whatever follows is directions and door codes. */
const LONGEST_ADDRESS_WORDS = 48;

/** Chinese and Japanese addresses have no spaces, so each character counts as a word. */
const splitIdeographs = (word: string): string[] => word.match(/\p{Script=Han}|\P{Script=Han}+/gu) ?? [];

function phrasesIn(lines: string[][]): Phrase[] {
  const phrases: Phrase[] = [];
  let start = 0;
  for (const line of lines) {
    for (let from = 0; from < line.length && start < LONGEST_ADDRESS_WORDS; from++, start++) {
      for (let to = from + 1; to <= Math.min(line.length, from + LONGEST_NAME_WORDS); to++) {
        const words = line.slice(from, to);
        const [before, after] = [line.slice(0, from), line.slice(to)];
        phrases.push({ key: words.join(''), words, before, after, start, end: start + words.length });
      }
    }
  }
  return phrases;
}

export function readLocation(text: string): LocationText {
  const plain = text.replace(LINK, ',').replace(ARROW, ' to ');
  const lines = plain
    .split(/[,;\n\r]/)
    .filter((part) => !BOOKED_ROOM.test(part))
    .flatMap((part) => part.split(LINE_BREAK))
    .map((line) => wordsOf(line).flatMap(splitIdeographs).slice(0, LONGEST_ADDRESS_WORDS))
    .filter((words) => words.length > 0 && !words.some((word) => CALL_WORDS.has(word)));
  const words = lines.flat();
  return {
    phrases: phrasesIn(lines),
    lineCount: lines.length,
    codes: new Set(wordsOf(plain.match(/\b[A-Z]{3}\b/g)?.join(' ') ?? '')),
    namesAirport: words.some((word) => AIRPORT_WORDS.has(word)),
    namesRoom: words.some((word) => ROOM_WORDS.has(word)),
  };
}

export const overlap = (a: Phrase, b: Phrase): boolean => a.start < b.end && b.start < a.end;
export const hasDigit = (word = ''): boolean => /\d/.test(word);

/** "10117 Berlin", "1012 LG Amsterdam", "110 00 Praha", but not "2027 Lisbon". */
export function followsPostcode({ before }: Phrase): boolean {
  const lastTwo = before.slice(-2);
  return (
    lastTwo.some((word) => /^(?!20[23]\d$)\d{4,6}$/.test(word)) ||
    (lastTwo.length === 2 && lastTwo.every(hasDigit))
  );
}
