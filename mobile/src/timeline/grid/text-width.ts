const NARROW = /[ijlrtfI.,'’ \-íìîï]/;
const WIDE = /[mwMW]/;
const CAPITAL = /[A-ZÀ-Þ]/;
const FIRST_FULL_WIDTH = 0x2000;

function letterWidth(letter: string): number {
  if (letter.charCodeAt(0) >= FIRST_FULL_WIDTH) return 12;
  return NARROW.test(letter) ? 4 : WIDE.test(letter) ? 10.8 : CAPITAL.test(letter) ? 8.2 : 7.1;
}

const known = new Map<string, number>();

/** About how wide a city's name is in the grid's type. Measuring would cost a layout pass for every label. */
export function textWidth(text: string): number {
  if (!known.has(text))
    known.set(text, Math.ceil([...text].reduce((sum, letter) => sum + letterWidth(letter), 0)));
  return known.get(text)!;
}
