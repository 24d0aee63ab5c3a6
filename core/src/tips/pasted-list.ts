import { LIMITS } from '../limits';
import { badInput } from '../refusal';
import { categoryOfHeading, categoryOfName } from './category-words';
import type { TipCategory } from './schemas';
import { venueKey, withoutInvisibles } from './venue-key';

export interface PastedPlace {
  venueName: string;
  note: string;
  /** From the heading above it or from its name, if either tells. */
  category?: TipCategory;
  /** A title or heading. It is kept for the review, unticked, in case it is a place after all. */
  heading: boolean;
}

const LONGEST_LINE = 2_000;
const LINE_BREAK = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/;
// "100 Maneiras", "7-Eleven" and "1.5 Degrees" keep their numbers.
const NUMBERING = /\(?\p{Nd}{1,3}(?:[.)．）、](?!\p{Nd})|\s+[-–—]\s|:\s|\t)|\d\ufe0f?\u20e3|[①-⑳]/u;
const BULLET = /[-–—>•◦▪▫■□●○‣⁃∙·・→☐☑☒✓✔✅📍]\ufe0f?|\*|\+\s|\[[ xX]?\]/u;
const MARKERS = new RegExp(`^(?:(?:${BULLET.source}|${NUMBERING.source})\\s*)+(?=\\S)`, 'u');
const NOTE_SEPARATOR = /\s[-–—|]+(?:\s|$)|[-–]\s|—|:\s|：|\t/;
const BRACKETED_NOTE = /^([^(]+)\s\(([^()]+)\)$/;
const MARKED_HEADING = /^#+\s|[:：]$/;
const RULE = /^[-–—_=*•·\s]*$/;
const LINK = /^https?:\/\/\S+$/;

const tidy = (text: string): string => text.replace(/\s+/g, ' ').trim();
export const joinNotes = (first: string, second: string): string =>
  first.includes(second) ? first : `${first}\n${second}`.trim();

const isHeading = (text: string): boolean =>
  MARKED_HEADING.test(text) || categoryOfHeading(text) !== undefined;

function nameAndNote(text: string): [name: string, note: string] {
  const separator = NOTE_SEPARATOR.exec(text);
  const bracketed = BRACKETED_NOTE.exec(text);
  if (bracketed && (!separator || separator.index > bracketed[1]!.length))
    return [bracketed[1]!, bracketed[2]!];
  if (!separator?.index) return [text, ''];
  return [text.slice(0, separator.index), text.slice(separator.index + separator[0].length)];
}

function linesOf(pasted: string): { indent: number; marked: boolean; text: string }[] {
  const all = pasted.split(LINE_BREAK);
  const tooLong = all.findIndex((line) => line.length > LONGEST_LINE);
  if (tooLong >= 0)
    throw badInput(
      'line_too_long',
      `Line ${tooLong + 1} is too long for one place. Put each place on its own line.`,
    );
  const lines = all.filter((line) => !RULE.test(withoutInvisibles(line)));
  if (lines.length > LIMITS.pastedLines)
    throw badInput(
      'list_too_long',
      `That list has ${lines.length} lines. Paste at most ${LIMITS.pastedLines} at a time.`,
    );
  return lines.map((line) => {
    const text = line.replace(/^[\s\u200b-\u200f]+|\*\*/g, '').trim();
    const indent = /^[ \t\u00a0]*/.exec(line)![0].replace(/\t/g, '    ').length;
    return { indent, marked: MARKERS.test(text), text: text.replace(MARKERS, '') };
  });
}

/** The places in a list from a notes app, one a line. A place named twice comes once, with both notes. */
export function readPastedList(pasted: string): PastedPlace[] {
  const lines = linesOf(pasted);
  const places = new Map<string, PastedPlace>();
  let section: TipCategory | undefined;
  let above: { place: PastedPlace; indent: number; marked: boolean } | undefined;

  lines.forEach(({ indent, marked, text }, index) => {
    // A stray space is not an indent, and an indented bullet under a plain line is a list under its title.
    if (above && (LINK.test(text) || (indent > above.indent + 1 && (above.marked || !marked)))) {
      above.place.note = joinNotes(above.place.note, tidy(text));
      return;
    }
    const [name, note] = nameAndNote(text.replace(MARKED_HEADING, ''));
    const next = lines[index + 1];
    const opensList = !note && next !== undefined && (next.marked || (index === 0 && isHeading(next.text)));
    const heading = !marked && (opensList || isHeading(text));
    if (heading) section = categoryOfHeading(name);

    const venueName = tidy(name);
    const key = `${heading} ${venueKey(venueName)}`;
    const category = section ?? categoryOfName(venueName);
    const place = places.get(key) ?? { venueName, note: '', category, heading };
    place.note = joinNotes(place.note, tidy(note));
    places.set(key, place);
    above = heading ? undefined : { place, indent, marked };
  });
  return [...places.values()];
}
