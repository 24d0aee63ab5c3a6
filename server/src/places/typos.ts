/** A swap, a doubled letter or one vowel for another. Any other edit costs 1. */
const COMMON_SLIP = 0.7;
const VOWELS = 'aeiouy';

/** One bit for each letter in the key. An edit adds one and drops one at most, which rules out most keys at a glance. */
function letterBits(key: string): number {
  let bits = 0;
  for (let at = 0; at < key.length; at++) bits |= 1 << (key.charCodeAt(at) % 32);
  return bits;
}

function hasAtMostBits(bits: number, count: number): boolean {
  for (let cleared = 0; cleared < count; cleared++) bits &= bits - 1;
  return bits === 0;
}

/** The cost of turning `a` from `i` on into `b` from `j` on, added to `spent`. Infinity once it passes the budget. */
function editCost(a: string, b: string, budget: number, spent = 0, i = 0, j = 0): number {
  const surplus = Math.abs(a.length - i - (b.length - j));
  if (i > a.length || j > b.length || spent + surplus * COMMON_SLIP > budget) return Infinity;
  for (; i < a.length && a[i] === b[j]; i++) j++;
  if (i === a.length && j === b.length) return spent;
  if (spent + COMMON_SLIP > budget) return Infinity;
  const bothVowels = VOWELS.includes(a.charAt(i)) && VOWELS.includes(b.charAt(j));
  const swapped = a.charAt(i) === b.charAt(j + 1) && a.charAt(i + 1) === b.charAt(j);
  return Math.min(
    editCost(a, b, budget, spent + (bothVowels ? COMMON_SLIP : 1), i + 1, j + 1),
    editCost(a, b, budget, spent + (a.charAt(i) === a.charAt(i - 1) ? COMMON_SLIP : 1), i + 1, j),
    editCost(a, b, budget, spent + (b.charAt(j) === b.charAt(j - 1) ? COMMON_SLIP : 1), i, j + 1),
    swapped ? editCost(a, b, budget, spent + COMMON_SLIP, i + 2, j + 2) : Infinity,
  );
}

const budgetFor = (length: number): number => (length < 4 ? 0 : length < 6 ? 1 : length < 10 ? 2 : 2.75);

export type TypoFinder = (typed: string) => { key: string; cost: number }[];

/** Returns the function that finds the keys that a mistyped one may stand for. */
export function typoFinder(keys: Iterable<string>): TypoFinder {
  const byLength: { keys: string[]; bits: number[]; initials: number[] }[] = [];
  for (const key of new Set(keys)) {
    const shelf = (byLength[key.length] ??= { keys: [], bits: [], initials: [] });
    shelf.keys.push(key);
    shelf.bits.push(letterBits(key));
    shelf.initials.push(key.charCodeAt(0));
  }

  return (typed) => {
    const found: ReturnType<TypoFinder> = [];
    const fullBudget = budgetFor(typed.length);
    if (fullBudget === 0) return found;
    const typedBits = letterBits(typed);
    const initial = typed.charCodeAt(0);
    for (const { keys, bits, initials } of byLength
      .slice(typed.length - 2, typed.length + 3)
      .filter(Boolean)) {
      for (let at = 0; at < bits.length; at++) {
        // Several slips are forgiven only where the first letter is right.
        const budget = initials[at] === initial ? fullBudget : 1;
        const edits = Math.floor(budget);
        if (!hasAtMostBits(bits[at]! & ~typedBits, edits) || !hasAtMostBits(typedBits & ~bits[at]!, edits))
          continue;
        const cost = editCost(typed, keys[at]!, budget);
        if (cost > 0 && cost < Infinity) found.push({ key: keys[at]!, cost });
      }
    }
    return found;
  };
}
