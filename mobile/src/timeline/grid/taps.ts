import { size } from '@/theme/tokens';
import type { Badge } from './marks';
import type { Piece } from './pieces';
import { rightOf, type Stretch } from './scale';

const holds = (stretch: Stretch | undefined, x: number): boolean =>
  !!stretch && stretch.left - 1 <= x && x <= rightOf(stretch) + 1;

const grown = ({ left, width }: Stretch): Stretch =>
  width >= size.tap ? { left, width } : { left: left - (size.tap - width) / 2, width: size.tap };

/** The plans that a tap may mean. Trips are at least a thumb wide, and home answers only where no trip does. */
export function plansAt(pieces: readonly Piece[], badges: readonly Badge[], x: number): string[] {
  const badged = new Set(badges.flatMap((badge) => (holds(badge, x) ? [...badge.planIds] : [])));
  const trips = pieces.filter(
    (piece) =>
      piece.solid && (holds(grown(piece), x) || holds(piece.label, x) || badged.has(piece.segment.planId)),
  );
  const hit = trips.length > 0 ? trips : pieces.filter((piece) => holds(piece, x)).slice(0, 1);
  return [...new Set(hit.map(({ segment }) => segment.planId))];
}
