import type { FriendList } from '../people/schemas';
import type { PlacesById } from '../places/schemas';
import type { OwnPlanList } from '../plans/schemas';
import { FOR_ALL_FRIENDS } from '../plans/sharing';
import type { Span } from '../spans';
import type { Row, Timeline } from '../timeline/schemas';
import { type Bond, ownSegments, sightOf } from '../visibility/sight';
import { type PlanFacts, type Stay, staysOf } from '../visibility/stays';

/** The days of a friend's that the user already sees, in the form that `sightOf` takes. */
export const seenStays = ({ segments }: Row, places: PlacesById): Stay[] =>
  segments.map(({ planId, kind, placeId, startDate, endDate }) => ({
    plan: {
      id: planId,
      kind,
      placeId,
      countryCode: places[placeId]!.countryCode,
      startDate,
      endDate,
      ...FOR_ALL_FRIENDS,
    },
    home: undefined,
    startDate,
    endDate,
  }));

export interface Unsynced {
  /** Both with the queue laid over them. */
  own: OwnPlanList;
  people: FriendList;
  pendingIds: ReadonlySet<string>;
  groupId?: string;
}

/** A synced timeline with the user's row redrawn, and crossed again with whatever they already see of their friends. */
export function timelineWithChanges<T extends Timeline & { range: Span }>(
  timeline: T,
  { own, people, pendingIds, groupId }: Unsynced,
): T {
  const me = timeline.rows[0]!.user;
  const blocked = new Set(people.blocked.map(({ id }) => id));
  const friends = new Set(people.friends.map(({ id }) => id));
  const hidden = new Set(people.hiddenIds);
  const others = timeline.rows.slice(1).filter(({ user }) => !blocked.has(user.id));

  // Who is in a chosen group is not known here, but a synced crossing proves that its friend is.
  const plans = own.plans.map((plan): PlanFacts => {
    if (plan.groupIds.length === 0 || pendingIds.has(plan.id)) return plan;
    const crossed = timeline.crossings.filter(({ myPlanId }) => myPlanId === plan.id);
    return { ...plan, selectedIds: [...plan.selectedIds, ...crossed.map(({ friendId }) => friendId)] };
  });
  const stays = staysOf(plans, timeline.range);

  const crossings = others.flatMap((row) => {
    const bond: Bond = {
      viewerId: me.id,
      ownerId: row.user.id,
      friends: friends.has(row.user.id),
      blocked: false,
      ownerHides: false,
      viewerHides: hidden.has(row.user.id),
      sharedGroupIds: groupId ? [groupId] : [],
    };
    return sightOf(stays, seenStays(row, timeline.places), bond, groupId).crossings;
  });
  const rows = [{ user: me, segments: ownSegments(stays, groupId) }, ...others];
  return { ...timeline, rows, crossings, places: { ...timeline.places, ...own.places } };
}
