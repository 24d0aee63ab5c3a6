import { CALL_WORDS, ROOM_WORDS } from './location-words';
import { wordsOf } from './name-keys';

/** A calendar location, cut into the parts between its commas, brackets and line breaks. */
export interface LocationText {
  lines: string[][];
  /** Words written as three capitals, folded. */
  codes: Set<string>;
  namesRoom: boolean;
}

const LINK = /(?:https?:\/\/|www\.)\S+|[\w.+-]{1,64}@[\w-]+\.\S+|\b[\w-]{1,63}\.(?:com|us|org|net|io)\b\S*/gi;
const ARROW = /→|->|✈|➔|➡|>/g;
const LINE_BREAK = /[,;|\n\r\t()[\]/·•@:，、،]|\s[-–—]\s/;
// How calendars list a bookable room: "HQ-2-Tokyo (8)".
const ROOM_RESOURCE =
  /(?<=^|[,;\n])(?:[^,;\n]*(?:\(\d{1,2}(?: ?\p{L}+)?\)|会議室|会议室|회의실)|\s*\w+-\d{1,2}\w{0,2}-\p{L})[^,;\n]*/gu;
const LONGEST_TEXT_WORDS = 60;

/** Chinese and Japanese addresses have no spaces, so each character counts as a word. */
const splitIdeographs = (word: string): string[] => word.match(/\p{Script=Han}|\P{Script=Han}+/gu) ?? [];

export function readLocation(text: string): LocationText {
  const plain = text.replace(LINK, ',').replace(ROOM_RESOURCE, ',').replace(ARROW, ' to ');
  const lines = plain
    .split(LINE_BREAK)
    .map((line) => wordsOf(line).flatMap(splitIdeographs))
    .filter((words) => words.length > 0 && !words.some((word) => CALL_WORDS.has(word)));
  let room = LONGEST_TEXT_WORDS;
  return {
    lines: lines
      .map((words) => words.slice(0, Math.max(0, (room -= words.length) + words.length)))
      .filter((words) => words.length > 0),
    codes: new Set(wordsOf(plain.match(/\b[A-Z]{3}\b/g)?.join(' ') ?? '')),
    namesRoom: lines.flat().some((word) => ROOM_WORDS.has(word)),
  };
}
