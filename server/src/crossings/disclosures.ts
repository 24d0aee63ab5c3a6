import { mergeSpans } from '@timeline/core/spans';
import type { disclosures } from '../db/schema';
import type { Side } from './sides';

export type Disclosure = typeof disclosures.$inferSelect;

export const disclosuresOf = (sides: Side[]): Disclosure[] =>
  sides
    .filter(({ plan }) => plan.audience === 'crossing')
    .map(({ userId, friendId, plan, crossing }) => ({
      ownerId: userId,
      friendId,
      planId: plan.id,
      placeId: plan.placeId,
      spans: crossing.spans,
    }));

/** One for each plan and friend, with the latest place and every day: days are never taken away. */
export function totalled(shown: Disclosure[]): Disclosure[] {
  const totals = new Map<string, Disclosure>();
  for (const disclosure of shown) {
    const key = `${disclosure.planId} ${disclosure.friendId}`;
    const spans = mergeSpans([...(totals.get(key)?.spans ?? []), ...disclosure.spans]);
    totals.set(key, { ...disclosure, spans });
  }
  return [...totals.values()];
}
