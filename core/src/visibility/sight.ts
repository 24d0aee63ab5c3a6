import { addDays } from '../days';
import { isChapter } from '../plans/chapters';
import { sharedSpan, type Span } from '../spans';
import type { Crossing, CrossingLevel, Segment } from '../timeline/schemas';
import type { PlanFacts, Stay } from './stays';

/** How a viewer and the owner of some plans stand to each other. */
export interface Bond {
  viewerId: string;
  ownerId: string;
  friends: boolean;
  /** By either of them. */
  blocked: boolean;
  /** "Hide my trips from this person", set by the owner and by the viewer. */
  ownerHides: boolean;
  viewerHides: boolean;
  sharedGroupIds: readonly string[];
}

export interface Sight {
  segments: Segment[];
  crossings: Crossing[];
}

export const reversed = (bond: Bond): Bond => ({
  ...bond,
  viewerId: bond.ownerId,
  ownerId: bond.viewerId,
  ownerHides: bond.viewerHides,
  viewerHides: bond.ownerHides,
});

/** Whether a plan's audience takes the viewer in. A crossing-only plan that does is still seen only where they cross. */
export function isOpenTo(
  plan: Omit<PlanFacts, 'id' | 'kind' | 'placeId' | 'countryCode' | 'startDate' | 'endDate'>,
  bond: Bond,
): boolean {
  const { viewerId, sharedGroupIds } = bond;
  if (bond.blocked || plan.hiddenFrom.includes(viewerId)) return false;
  if (bond.ownerHides && !plan.shownTo.includes(viewerId)) return false;
  if (!bond.friends) return plan.audience === 'all' && sharedGroupIds.length > 0;
  if (plan.audience !== 'selected') return true;
  return plan.selectedIds.includes(viewerId) || plan.groupIds.some((id) => sharedGroupIds.includes(id));
}

const belongsOnTab = (plan: PlanFacts, groupId: string | undefined): boolean =>
  groupId === undefined ||
  plan.audience === 'all' ||
  (plan.audience === 'selected' && plan.groupIds.includes(groupId));

/** The same for both friends, and for as long as the two plans meet at that level. */
const crossingId = (planId: string, otherPlanId: string, level: CrossingLevel): string =>
  planId < otherPlanId ? `${planId}_${otherPlanId}_${level}` : `${otherPlanId}_${planId}_${level}`;

/**
 * What a viewer sees of an owner's days, and where the two cross. Every response, count and alert about someone
 * else's plans comes from here. Any other day has no segment, whatever the reason. `groupId` narrows it to that group's tab.
 */
export function sightOf(
  viewerStays: readonly Stay[],
  ownerStays: readonly Stay[],
  bond: Bond,
  groupId?: string,
): Sight {
  const segments: Segment[] = [];
  const crossings = new Map<string, Crossing>();
  const back = reversed(bond);
  const isOpen = (plan: PlanFacts, to: Bond): boolean => isOpenTo(plan, to) && belongsOnTab(plan, groupId);
  let firstMine = 0;

  for (const stay of ownerStays) {
    const { plan, home } = stay;
    if (!isOpen(plan, bond)) continue;
    const atHome =
      plan === home || (home?.placeId === plan.placeId && home.audience !== 'crossing' && isOpen(home, bond));
    if (plan.audience !== 'crossing') addSegment(segments, plan, atHome, stay);
    if (!bond.friends) continue;

    while (firstMine < viewerStays.length && viewerStays[firstMine]!.endDate < stay.startDate) firstMine++;
    for (let at = firstMine; at < viewerStays.length && viewerStays[at]!.startDate <= stay.endDate; at++) {
      const mine = viewerStays[at]!;
      if (mine.plan.countryCode !== plan.countryCode || !isOpen(mine.plan, back)) continue;
      const span = sharedSpan(mine, stay)!;
      addCrossing(crossings, bond.ownerId, mine.plan, plan, span);
      if (plan.audience === 'crossing') addSegment(segments, plan, atHome, span);
    }
  }
  return { segments, crossings: [...crossings.values()] };
}

/** A person's own row. */
export function ownSegments(stays: readonly Stay[], groupId?: string): Segment[] {
  const segments: Segment[] = [];
  for (const stay of stays) {
    if (belongsOnTab(stay.plan, groupId))
      addSegment(segments, stay.plan, stay.home?.placeId === stay.plan.placeId, stay);
  }
  return segments;
}

const follows = (span: Span, last: Span): boolean => addDays(last.endDate, 1) === span.startDate;

// Joining neighbours also keeps a seam from marking where an unseen plan begins.
function addSegment(segments: Segment[], plan: PlanFacts, atHome: boolean, span: Span): void {
  const state = atHome ? 'home' : 'away';
  const last = segments[segments.length - 1];
  if (last?.planId === plan.id && last.state === state && follows(span, last)) last.endDate = span.endDate;
  else {
    const { startDate, endDate } = span;
    segments.push({ planId: plan.id, kind: plan.kind, placeId: plan.placeId, state, startDate, endDate });
  }
}

function addCrossing(
  crossings: Map<string, Crossing>,
  friendId: string,
  mine: PlanFacts,
  theirs: PlanFacts,
  span: Span,
): void {
  const level = mine.placeId === theirs.placeId ? 'city' : 'country';
  const id = crossingId(mine.id, theirs.id, level);
  const spans = crossings.get(id)?.spans;
  const last = spans?.[spans.length - 1];
  if (!spans || !last) {
    const bothHome = isChapter(mine) && isChapter(theirs);
    crossings.set(id, {
      id,
      friendId,
      level,
      bothHome,
      myPlanId: mine.id,
      friendPlanId: theirs.id,
      spans: [span],
    });
  } else if (follows(span, last)) last.endDate = span.endDate;
  else spans.push(span);
}
