import { mergeSpans } from '@timeline/core/spans';
import type { CrossingLevel } from '@timeline/core/timeline/schemas';
import type { Lane } from './lanes';
import type { Piece } from './pieces';
import { rightOf, type Scale, type Stretch, stretchOf } from './scale';

export const BADGE_SIZE = 20;
const BADGE_STEP = BADGE_SIZE + 1;

export interface Badge extends Stretch {
  level: CrossingLevel;
  friendIds: Set<string>;
  planIds: Set<string>;
}

/** A line under the days that are shared. */
export interface Underline extends Stretch {
  level: CrossingLevel;
}

const byLeft = (a: Stretch, b: Stretch): number => a.left - b.left;
const LEVELS = ['country', 'city'] as const;

export const underlinesOf = (lane: Lane, scale: Scale): Underline[] =>
  LEVELS.flatMap((level) =>
    mergeSpans(lane.crossings.flatMap((crossing) => (crossing.level === level ? crossing.spans : []))).map(
      (span) => ({
        ...stretchOf(scale, span),
        level,
      }),
    ),
  );

/** A badge at the end of each run of shared days. On the viewer's own trip, one a level counts everyone. */
function looseBadges(lane: Lane, pieces: readonly Piece[], scale: Scale): Badge[] {
  const trips = new Map(pieces.filter(({ solid }) => solid).map((piece) => [piece.segment.planId, piece]));
  return lane.crossings.flatMap(({ level, friendId, myPlanId, friendPlanId, spans }) => {
    const planId = lane.own ? myPlanId : friendPlanId;
    const ownTrip = lane.own ? trips.get(planId) : undefined;
    return spans.map((span) => ({
      left: rightOf(ownTrip ?? stretchOf(scale, span)) - BADGE_SIZE + 7,
      width: BADGE_SIZE,
      level,
      friendIds: new Set([friendId]),
      planIds: new Set([planId]),
    }));
  });
}

/** Badges that would cover each other become one, or stand side by side when their levels differ. */
export function badgesOf(lane: Lane, pieces: readonly Piece[], scale: Scale): Badge[] {
  const badges: Badge[] = [];
  const loose = looseBadges(lane, pieces, scale).sort(
    (a, b) => byLeft(a, b) || a.level.localeCompare(b.level),
  );
  for (const badge of loose) {
    const near = badges.slice(-2).filter(({ left }) => badge.left - left < BADGE_STEP);
    const twin = near.find(({ level }) => level === badge.level);
    if (twin) {
      for (const id of badge.friendIds) twin.friendIds.add(id);
      for (const id of badge.planIds) twin.planIds.add(id);
    } else badges.push(near[0] ? { ...badge, left: near[near.length - 1]!.left + BADGE_STEP } : badge);
  }
  return badges;
}
