import { foldLatin } from '@timeline/core/fold';

/** The items whose text holds every word typed. */
export function matching<Item>(
  items: readonly Item[],
  typed: string,
  textOf: (item: Item) => string,
): readonly Item[] {
  const words = foldLatin(typed)
    .split(/[\s,]+/)
    .filter(Boolean);
  if (words.length === 0) return items;
  return items.filter((item) => {
    const text = foldLatin(textOf(item));
    return words.every((word) => text.includes(word));
  });
}
