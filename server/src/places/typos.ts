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

function addTo<Value>(lists: Map<string, Value[]>, name: string, value: Value): void {
  if (!lists.get(name)?.push(value)) lists.set(name, [value]);
}

/** Returns the function that finds the keys that a mistyped one may stand for. */
export function typoFinder(keys: Iterable<string>): TypoFinder {
  const known = new Set(keys);
  const byInitialAndLength = new Map<string, { key: string; bits: number }[]>();
  const byRest = new Map<string, string[]>();
  for (const key of known) {
    addTo(byInitialAndLength, key[0]! + key.length, { key, bits: letterBits(key) });
    addTo(byRest, key.slice(1), key);
  }

  return (typed) => {
    const found: ReturnType<TypoFinder> = [];
    const budget = budgetFor(typed.length);
    if (budget === 0) return found;
    function weigh(key: string, most: number): void {
      const cost = editCost(typed, key, most);
      if (cost > 0 && cost < Infinity) found.push({ key, cost });
    }

    const typedBits = letterBits(typed);
    const edits = Math.floor(budget);
    for (let length = typed.length - edits; length <= typed.length + edits; length++)
      for (const { key, bits } of byInitialAndLength.get(typed[0]! + length) ?? [])
        if (hasAtMostBits(bits & ~typedBits, edits) && hasAtMostBits(typedBits & ~bits, edits))
          weigh(key, budget);

    // A first letter that is wrong, missing, extra or swapped must be the only slip.
    const rest = typed.slice(1);
    const others = [
      ...(byRest.get(rest) ?? []),
      ...(byRest.get(typed) ?? []),
      ...[rest, typed[1]! + typed[0]! + typed.slice(2)].filter((key) => known.has(key)),
    ];
    for (const key of others) if (key[0] !== typed[0]) weigh(key, 1);
    return found;
  };
}
