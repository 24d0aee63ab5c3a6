import { foldLatin } from '../fold';
import { TIP_CATEGORIES, type TipCategory, type Venue, type VenueTip } from './schemas';

export const FRIENDS_TO_AGREE = 2;

export type KeyedTip = VenueTip & { venueKey: string };

const compareText = (a: string, b: string): number => (a < b ? -1 : a > b ? 1 : 0);

/** Sorted as names are read: without regard to case or accents. */
export function inNameOrder<Item>(items: readonly Item[], nameOf: (item: Item) => string): Item[] {
  return items
    .map((item) => ({ item, folded: foldLatin(nameOf(item)) }))
    .sort((a, b) => compareText(a.folded, b.folded) || compareText(nameOf(a.item), nameOf(b.item)))
    .map(({ item }) => item);
}

function commonest<Value>(values: Value[], breakTie: (a: Value, b: Value) => number): Value {
  if (values.length === 1) return values[0]!;
  const counts = new Map<Value, number>();
  for (const value of values) counts.set(value, (counts.get(value) ?? 0) + 1);
  return [...counts.keys()].reduce((best, value) =>
    (counts.get(best)! - counts.get(value)! || breakTie(value, best)) < 0 ? value : best,
  );
}

const countOf = (text: string, pattern: RegExp): number => text.match(pattern)?.length ?? 0;

/** How carefully a name was typed: in mixed case above all, then with its accents, then without extra signs. */
function care(name: string): number {
  const mixedCase = name !== name.toLowerCase() && name !== name.toUpperCase();
  const accents = countOf(name.normalize('NFD'), /\p{M}/gu);
  const oddities = countOf(name, /[^\p{L}\p{M}\p{N} '’]/gu) + (name === name.normalize('NFKC') ? 0 : 1);
  return (mixedCase ? 10_000 : 0) + accents * 100 - oddities;
}

const bySpelling = (a: string, b: string): number => care(b) - care(a) || compareText(a, b);
const byCategory = (a: TipCategory, b: TipCategory): number =>
  TIP_CATEGORIES.indexOf(a) - TIP_CATEGORIES.indexOf(b);

function venueOf(venueKey: string, tips: VenueTip[], viewerId: string): Venue {
  const friends = new Set(tips.map((tip) => tip.ownerId));
  friends.delete(viewerId);
  const names = tips.map((tip) => tip.venueName);
  const categories = tips.map((tip) => tip.category);
  return {
    venueKey,
    name: commonest(names, bySpelling),
    category: commonest(categories, byCategory),
    friendCount: friends.size,
    agreed: friends.size >= FRIENDS_TO_AGREE,
    tips: tips.sort((a, b) => compareText(a.ownerId, b.ownerId)),
  };
}

/**
 * One city's tips by the viewer and their friends as venues: most friends first, then by name.
 * Nothing in the result depends on the order of `tips`, so it cannot tell which is newest.
 */
export function groupVenues(tips: Iterable<KeyedTip>, viewerId: string): Venue[] {
  const groups = new Map<string, VenueTip[]>();
  for (const tip of tips) {
    const group = groups.get(tip.venueKey);
    if (group) group.push(tip);
    else groups.set(tip.venueKey, [tip]);
  }
  const venues = [...groups].map(([key, group]) => venueOf(key, group, viewerId));
  return inNameOrder(venues, (venue) => venue.name).sort((a, b) => b.friendCount - a.friendCount);
}
