import { countGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';

/** Characters as a reader counts them: a family emoji is one. Hermes has no Intl.Segmenter. */
export const characterCount = (text: string): number => countGraphemes(text);

// The longest emoji takes 15 UTF-16 units; past this a "character" is a pile of combining marks.
const UNITS_PER_CHARACTER = 16;

// PostgreSQL cannot store NUL or half a surrogate pair, and the other controls have no place in typed text.
// eslint-disable-next-line no-control-regex
const UNSTORABLE = /[\u0000-\u0008\u000e-\u001f\u007f\ud800-\udfff]/u;

function typedText(label: string, max: number, tidy: (text: string) => string): z.ZodString {
  const tooLong = `${label} can be at most ${max} characters.`;
  return z
    .string({ error: `${label} is needed.` })
    .max(max * UNITS_PER_CHARACTER, { error: tooLong, abort: true })
    .refine((text) => !UNSTORABLE.test(text), `${label} holds a character that cannot be saved.`)
    .overwrite(tidy)
    .refine((text) => text.length <= max || characterCount(text) <= max, tooLong);
}

/** A name or title: one line, not empty, with stray spaces tidied. */
export const lineOfText = (label: string, max: number): z.ZodString =>
  typedText(label, max, (text) => text.replace(/\s+/g, ' ').trim()).min(1, `${label} is needed.`);

/** A note: may be empty and may hold line breaks. */
export const freeText = (label: string, max: number): z.ZodString =>
  typedText(label, max, (text) => text.replace(/\r\n?/g, '\n').trim());

/** A person's, plan's, tip's or group's id. */
export const idSchema = z.guid({ error: 'That is not a valid id.' }).toLowerCase();
