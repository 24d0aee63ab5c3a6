const COMMON_SLIP = 0.7;
const VOWELS = 'aeiouy';

/** One bit for each letter in the key. An edit flips at most two, which rules out most keys at a glance. */
function letterBits(key: string): number {
  let bits = 0;
  for (let at = 0; at < key.length; at++) bits |= 1 << (key.charCodeAt(at) % 32);
  return bits;
}

function hasAtMostBits(bits: number, count: number): boolean {
  for (let cleared = 0; cleared < count; cleared++) bits &= bits - 1;
  return bits === 0;
}

/** The cost of turning a[i..] into b[j..], or Infinity past the budget. Swaps, doubled letters and vowels cost less. */
function editCost(a: string, b: string, budget: number, i = 0, j = 0): number {
  if (budget < 0) return Infinity;
  for (; i < a.length && a[i] === b[j]; i++) j++;
  if (i === a.length && j === b.length) return 0;
  if (budget < COMMON_SLIP) return Infinity;
  const edit = (cost: number, fromA: number, fromB: number): number =>
    i + fromA > a.length || j + fromB > b.length
      ? Infinity
      : cost + editCost(a, b, budget - cost, i + fromA, j + fromB);
  return Math.min(
    edit(VOWELS.includes(a.charAt(i)) && VOWELS.includes(b.charAt(j)) ? COMMON_SLIP : 1, 1, 1),
    edit(a[i] === a[i - 1] ? COMMON_SLIP : 1, 1, 0),
    edit(b[j] === b[j - 1] ? COMMON_SLIP : 1, 0, 1),
    a[i] === b[j + 1] && a[i + 1] === b[j] ? edit(COMMON_SLIP, 2, 2) : Infinity,
  );
}

const editsAllowed = (length: number): number => (length < 4 ? 0 : length < 6 ? 1 : 2);

export type TypoFinder = (typed: string) => { key: string; cost: number }[];

/** Returns the function that finds the keys that a mistyped one may stand for. */
export function typoFinder(keys: Iterable<string>): TypoFinder {
  const byLength: { keys: string[]; bits: number[] }[] = [];
  for (const key of new Set(keys)) {
    const shelf = (byLength[key.length] ??= { keys: [], bits: [] });
    shelf.keys.push(key);
    shelf.bits.push(letterBits(key));
  }

  return (typed) => {
    const edits = editsAllowed(typed.length);
    const typedBits = letterBits(typed);
    const found: ReturnType<TypoFinder> = [];
    for (let length = typed.length - edits; edits > 0 && length <= typed.length + edits; length++) {
      const { keys, bits } = byLength[length] ?? { keys: [], bits: [] };
      for (let at = 0; at < bits.length; at++) {
        if (!hasAtMostBits(bits[at]! & ~typedBits, edits) || !hasAtMostBits(typedBits & ~bits[at]!, edits))
          continue;
        const key = keys[at]!;
        // Two slips are forgiven only where the first letter is right.
        const cost = editCost(typed, key, key[0] === typed[0] ? edits : 1);
        if (cost > 0 && cost < Infinity) found.push({ key, cost });
      }
    }
    return found;
  };
}
