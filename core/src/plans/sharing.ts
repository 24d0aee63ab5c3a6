import type { Bond } from '../visibility/sight';
import type { Exclusions, Plan } from './schemas';

/** Who may see a plan. */
export type Sharing = Pick<Plan, 'audience' | 'selectedIds' | 'groupIds' | 'hiddenFrom' | 'shownTo'>;

export const FOR_ALL_FRIENDS: Sharing = {
  audience: 'all',
  selectedIds: [],
  groupIds: [],
  hiddenFrom: [],
  shownTo: [],
};

export const sharingOf = (plan: { [K in keyof Sharing]?: Sharing[K] | null }): Sharing => ({
  audience: plan.audience ?? 'all',
  selectedIds: plan.selectedIds ?? [],
  groupIds: plan.groupIds ?? [],
  hiddenFrom: plan.hiddenFrom ?? [],
  shownTo: plan.shownTo ?? [],
});

export function without(ids: readonly string[], removed: readonly string[]): string[] {
  const gone = new Set(removed);
  return ids.filter((id) => !gone.has(id));
}

export const union = (...lists: (readonly string[])[]): string[] => [...new Set(lists.flat())];

/** Everyone a plan is hidden from: by its own list, or by a hide switch that it does not lift. */
export const hiddenPeople = ({ hiddenFrom, shownTo }: Sharing, switchedIds: readonly string[]): string[] =>
  union(hiddenFrom, without(switchedIds, shownTo));

/** The sharing whose `hiddenPeople` are exactly `ids`. */
export function withHiddenPeople(sharing: Sharing, ids: string[], switchedIds: readonly string[]): Sharing {
  const before = hiddenPeople(sharing, switchedIds);
  const [added, lifted] = [without(ids, before), without(before, ids)];
  return {
    ...sharing,
    hiddenFrom: union(without(sharing.hiddenFrom, lifted), without(added, switchedIds)),
    shownTo: union(without(sharing.shownTo, added), without(switchedIds, ids)),
  };
}

/** Whom `next` hides a plan from that one of its earlier versions did not; undefined for nobody. */
export function newExclusions(earlier: readonly Sharing[], next: Sharing): Exclusions | undefined {
  const hiddenFrom = union(...earlier.map((version) => without(next.hiddenFrom, version.hiddenFrom)));
  const noLongerShownTo = union(...earlier.map((version) => without(version.shownTo, next.shownTo)));
  return hiddenFrom.length + noLongerShownTo.length > 0 ? { hiddenFrom, noLongerShownTo } : undefined;
}

/** What a device knows of the people around its user. */
export interface Acquaintances {
  userId: string;
  friends: readonly { id: string }[];
  hiddenIds: readonly string[];
  groups: readonly { id: string; members: readonly { id: string }[] }[];
}

/** Gives each person's bond as a viewer of the user's plans. */
export function bondsToUser({
  userId,
  friends,
  hiddenIds,
  groups,
}: Acquaintances): (viewerId: string) => Bond {
  const [friendIds, hidden] = [new Set(friends.map(({ id }) => id)), new Set(hiddenIds)];
  const members = groups.map((group) => new Set(group.members.map(({ id }) => id)));
  return (viewerId) => ({
    viewerId,
    ownerId: userId,
    friends: friendIds.has(viewerId),
    blocked: false,
    ownerHides: hidden.has(viewerId),
    viewerHides: false,
    sharedGroupIds: groups.filter((_, at) => members[at]!.has(viewerId)).map(({ id }) => id),
  });
}
