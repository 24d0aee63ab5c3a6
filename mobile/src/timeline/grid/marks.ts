import type { CrossingLevel } from '@timeline/core/timeline/schemas';
import type { Lane } from './lanes';
import type { Piece } from './pieces';
import { rightOf, type Scale, type Stretch, stretchOf } from './scale';

export const BADGE_SIZE = 20;
const BADGE_STEP = BADGE_SIZE + 1;
const OVERHANG = 7;

/** Something drawn on a piece to show a crossing. */
export interface Mark extends Stretch {
  level: CrossingLevel;
  /** It sits on a trip's bar, which is taller than a band. */
  solid: boolean;
}

export interface Badge extends Mark {
  /** How far left it may slide, to show while the end of the shared days is still off the screen. */
  from: number;
  friendIds: Set<string>;
  planIds: Set<string>;
}

interface Shared extends Mark {
  friendId: string;
  piece: Piece;
}

/** Each run of shared days, on the piece that holds its last day. */
function sharedDays({ own, crossings }: Lane, pieces: readonly Piece[], scale: Scale): Shared[] {
  return crossings.flatMap(({ level, friendId, myPlanId, friendPlanId, spans }) =>
    spans.flatMap((span) => {
      const planId = own ? myPlanId : friendPlanId;
      const piece = pieces.find(
        ({ segment }) => segment.planId === planId && segment.endDate >= span.endDate,
      );
      return piece ? { ...stretchOf(scale, span), level, solid: piece.solid, friendId, piece } : [];
    }),
  );
}

/** One line under the days that are shared with anyone, for each level. */
function underlinesOf(shared: readonly Shared[]): Mark[] {
  const lines: Mark[] = [];
  // Country first, so that city is drawn over it.
  for (const { left, width, level, solid } of [...shared].sort(
    (a, b) => b.level.localeCompare(a.level) || a.left - b.left,
  )) {
    const last = lines[lines.length - 1];
    if (last?.level === level && last.solid === solid && left <= rightOf(last))
      last.width = Math.max(last.width, left + width - last.left);
    else lines.push({ left, width, level, solid });
  }
  return lines;
}

/**
 * A badge at the end of each run of shared days; on the viewer's own trip, at the end of the trip. Badges that would
 * cover each other become one that counts the friends, or stand side by side when their levels differ.
 */
function badgesOf(shared: readonly Shared[], own: boolean): Badge[] {
  const badges: Badge[] = [];
  const placed = shared
    .map((days) => ({ days, left: rightOf(own && days.solid ? days.piece : days) - BADGE_SIZE + OVERHANG }))
    .sort((a, b) => a.left - b.left || a.days.level.localeCompare(b.days.level));
  for (const { days, left } of placed) {
    const { level, solid, friendId, piece } = days;
    let badge = badges.slice(-2).find((other) => other.level === level && left - other.left < BADGE_STEP);
    if (!badge) {
      const free = (badges[badges.length - 1]?.left ?? -Infinity) + BADGE_STEP;
      const at = Math.max(left, free);
      const from = Math.min(at, Math.max(days.left, free));
      badges.push(
        (badge = {
          left: at,
          from,
          width: BADGE_SIZE,
          level,
          solid,
          friendIds: new Set(),
          planIds: new Set(),
        }),
      );
    }
    badge.friendIds.add(friendId);
    badge.planIds.add(piece.segment.planId);
  }
  return badges;
}

export function marksOf(
  lane: Lane,
  pieces: readonly Piece[],
  scale: Scale,
): { badges: Badge[]; underlines: Mark[] } {
  const shared = sharedDays(lane, pieces, scale);
  return { badges: badgesOf(shared, lane.own), underlines: underlinesOf(shared) };
}
