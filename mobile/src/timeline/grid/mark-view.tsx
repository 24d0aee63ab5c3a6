import { memo } from 'react';
import type { Colours } from '@/theme/tokens';
import { CrossingBadge } from './crossing-badge';
import { type Badge, BADGE_SIZE, type Mark } from './marks';
import { barFrame } from './piece-view';
import type { Scale } from './scale';
import { Box, HeldAtRight } from './surface';

/** A badge with less room to slide than this is left where it is. */
const WORTH_HOLDING = 2 * BADGE_SIZE;

interface Props<Kind> {
  mark: Kind;
  scale: Scale;
  colours: Colours;
}

export const UnderlineView = memo(function UnderlineView({ mark, scale, colours }: Props<Mark>) {
  const { top, height } = barFrame(scale, mark.solid);
  const style = {
    left: mark.left + 2,
    width: Math.max(mark.width - 4, 2),
    top: top + height + 1,
    height: 2,
    borderRadius: 1,
    backgroundColor: mark.level === 'city' ? colours.amber : `${colours.amber}73`,
  };
  return <Box style={style} />;
});

export const BadgeView = memo(function BadgeView({ mark, scale, colours }: Props<Badge>) {
  const { left, from, level, friendIds } = mark;
  const frame = {
    left,
    top: barFrame(scale, mark.solid).top - (mark.solid ? 13 : 14),
    width: BADGE_SIZE,
    height: BADGE_SIZE,
  };
  const badge = <CrossingBadge level={level} count={friendIds.size} colours={colours} />;
  return left - from > WORTH_HOLDING ? (
    <HeldAtRight {...frame} from={from}>
      {badge}
    </HeldAtRight>
  ) : (
    <Box style={frame}>{badge}</Box>
  );
});
