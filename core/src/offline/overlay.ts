import type { FriendList } from '../people/schemas';
import { withEditsApplied } from '../plans/batch';
import { withOwnPlanSaved } from '../plans/outlook';
import type { OwnPlanList } from '../plans/schemas';
import { type Change, isPlanChange, isShield } from './changes';

/** The user's plans as they will be once these changes are synced. Untouched plans keep their identity. */
export function plansWithChanges(
  synced: OwnPlanList,
  changes: readonly Change[],
  ownerId: string,
): OwnPlanList {
  const edits = changes.filter(isPlanChange).map((change) => ({ input: null, ...change }));
  if (edits.length === 0) return synced;
  const places = { ...synced.places, ...Object.fromEntries(edits.map(({ place }) => [place.id, place])) };
  const { plans } = withEditsApplied(
    synced.plans,
    edits,
    (current, input, edit) =>
      withOwnPlanSaved({ plans: [...current], places }, { ...edit, input }, ownerId).plans,
    new Date().toISOString(),
  );
  return { plans, places };
}

export const friendsWithChanges = (synced: FriendList, changes: readonly Change[]): FriendList =>
  changes.filter(isShield).reduce((list, { kind, personId, name, on }): FriendList => {
    if (kind === 'hide')
      return {
        ...list,
        hiddenIds: list.hiddenIds.filter((id) => id !== personId).concat(on ? personId : []),
      };
    const isOther = ({ id }: { id: string }): boolean => id !== personId;
    const blocked = list.blocked.filter(isOther);
    if (!on) return { ...list, blocked };
    return {
      ...list,
      friends: list.friends.filter(isOther),
      incoming: list.incoming.filter(isOther),
      blocked: [...blocked, { id: personId, displayName: name }],
    };
  }, synced);
