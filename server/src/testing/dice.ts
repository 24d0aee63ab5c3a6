export interface Dice {
  below(count: number): number;
  pick<T>(items: readonly T[]): T;
  some<T>(items: readonly T[], oneIn: number): T[];
  uuid(): string;
}

/** Choices that depend on the seed alone. */
export function dice(seed: number): Dice {
  const below = (count: number): number =>
    Math.floor(((seed = (Math.imul(seed, 1664525) + 1013904223) >>> 0) / 2 ** 32) * count);
  const hex = (digits: number): string =>
    below(16 ** digits)
      .toString(16)
      .padStart(digits, '0');
  return {
    below,
    pick: (items) => items[below(items.length)]!,
    some: (items, oneIn) => items.filter(() => below(oneIn) === 0),
    uuid: () => `${hex(8)}-${hex(4)}-4${hex(3)}-8${hex(3)}-${hex(6)}${hex(6)}`,
  };
}
