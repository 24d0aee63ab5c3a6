import type { Day } from '@timeline/core/days';
import type { Row, Timeline } from '@timeline/core/timeline/schemas';

/** About how many letters show before a line of the name column is cut. */
const LETTERS = { firstName: 7, fullName: 14, clue: 9 };

export const firstName = (displayName: string): string => displayName.split(' ')[0]!;

const asShown = (text: string, letters: number): string => text.slice(0, letters).toLowerCase();

function alike(rows: readonly Row[], keyOf: (row: Row) => string): Map<string, Row[]> {
  const groups = new Map<string, Row[]>();
  for (const row of rows) groups.set(keyOf(row), [...(groups.get(keyOf(row)) ?? []), row]);
  return groups;
}

/** Gives each the first clue that no other has, and numbers any who are alike in everything. */
function tellApart(namesakes: Row[], clues: ((row: Row) => string)[]): [string, string][] {
  const told = new Map<string, [string, string]>();
  let rest = namesakes;
  for (const clueOf of clues) {
    const groups = alike(rest, (row) => asShown(clueOf(row), LETTERS.clue));
    rest = [];
    for (const [shown, [row, ...others]] of groups) {
      if (others.length > 0 || told.has(shown)) rest.push(row!, ...others);
      else told.set(shown, [row!.user.id, clueOf(row!)]);
    }
  }
  const ids = rest.map(({ user }) => user.id).sort();
  return [...told.values(), ...ids.map((id, at): [string, string] => [id, `#${at + 1}`])];
}

/** By friend id, a second line for names that would look the same: the surname, or its last part, or the home city. */
export function namesakeClues(
  { rows, places }: Timeline,
  today: Day,
): Record<'narrow' | 'roomy', Map<string, string>> {
  const surname = ({ user }: Row): string => user.displayName.split(' ').slice(1).join(' ');
  const lastPart = (row: Row): string => surname(row).replace(/.*[ -]/, '');
  const home = ({ segments }: Row): string => {
    const chapter = segments.find(({ kind, endDate }) => kind === 'chapter' && endDate >= today);
    return (chapter && places[chapter.placeId]?.name) ?? '';
  };
  const cluesBy = (shown: (displayName: string) => string): Map<string, string> =>
    new Map(
      [...alike(rows.slice(1), ({ user }) => shown(user.displayName)).values()]
        .filter((namesakes) => namesakes.length > 1)
        .flatMap((namesakes) => tellApart(namesakes, [surname, lastPart, home])),
    );
  return {
    narrow: cluesBy((name) => asShown(firstName(name), LETTERS.firstName)),
    roomy: cluesBy((name) => asShown(name, LETTERS.fullName)),
  };
}
