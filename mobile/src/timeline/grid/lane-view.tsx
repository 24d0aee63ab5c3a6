import type { Day } from '@timeline/core/days';
import { memo, type ReactNode, useMemo } from 'react';
import { i18n } from '@/i18n/i18n';
import { useColours, usePairShades } from '@/theme/themed';
import { laneInWords } from '../words';
import { CrossingBadge } from './crossing-badge';
import { LaneName } from './lane-name';
import type { Lane } from './lanes';
import { badgesOf, underlinesOf } from './marks';
import { barFrame, PieceView } from './piece-view';
import { piecesOf } from './pieces';
import { type Scale, type Stretch, touches } from './scale';
import { Box, Strip } from './surface';
import { plansAt } from './taps';

export interface LaneProps {
  lane: Lane;
  scale: Scale;
  /** Only what touches this is mounted. */
  drawn: Stretch;
  today: Day;
  selectedPlanId?: string;
  pendingIds?: ReadonlySet<string>;
  /** With the plans that a tap may mean, or with none when the name was pressed. */
  onChoose: (lane: Lane, planIds?: string[]) => void;
  children?: ReactNode;
}

/** One person's row, the same on phones and on the web. */
export const LaneView = memo(function LaneView({
  lane,
  scale,
  drawn,
  today,
  selectedPlanId,
  pendingIds,
  onChoose,
  children,
}: LaneProps) {
  const colours = useColours();
  const shades = usePairShades(lane.user.colourPairId);
  const { pieces, badges, underlines } = useMemo(() => {
    const all = piecesOf(lane, scale);
    return { pieces: all, badges: badgesOf(lane, all, scale), underlines: underlinesOf(lane, scale) };
  }, [lane, scale]);
  const label = useMemo(() => laneInWords(lane, today, pendingIds), [lane, today, pendingIds]);
  const name = lane.own ? i18n.t('common.you') : scale.roomy ? lane.user.displayName : lane.shortName;
  const isDrawn = (stretch: Stretch): boolean => touches(stretch, drawn);
  const bar = barFrame(scale, true);

  const tap = (x: number): void => {
    const planIds = plansAt(pieces, badges, x);
    if (planIds.length > 0) onChoose(lane, planIds);
  };

  return (
    <Strip
      testID={lane.own ? 'own-row' : 'row'}
      height={scale.rowHeight}
      label={label}
      tabStop={lane.own}
      onTap={tap}
      onOpen={() => onChoose(lane)}
      pinned={{
        width: scale.nameWidth,
        colour: colours.card,
        edge: colours.line,
        children: <LaneName {...{ lane, name, scale, today, colours }} />,
      }}
    >
      {pieces.filter(isDrawn).map((piece) => (
        <PieceView
          key={piece.segment.startDate}
          {...{ piece, scale, shades, colours }}
          selected={piece.segment.planId === selectedPlanId}
          pending={pendingIds?.has(piece.segment.planId) ?? false}
          faded={lane.foundPlaceIds?.has(piece.segment.placeId) === false}
        />
      ))}
      {underlines.filter(isDrawn).map(({ level, left, width }) => (
        <Box
          key={level + left}
          style={{
            left: left + 1,
            width: Math.max(width - 2, 3),
            top: bar.top + bar.height + 2,
            height: 2,
            borderRadius: 1,
            backgroundColor: colours.amber,
            opacity: level === 'city' ? 1 : 0.45,
          }}
        />
      ))}
      {badges.filter(isDrawn).map(({ level, left, friendIds }) => (
        <CrossingBadge key={left} {...{ level, left, colours }} count={friendIds.size} top={bar.top - 13} />
      ))}
      {children}
    </Strip>
  );
});
