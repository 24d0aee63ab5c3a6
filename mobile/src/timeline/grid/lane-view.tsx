import type { Day } from '@timeline/core/days';
import { memo, type ReactNode, useMemo } from 'react';
import { i18n } from '@/i18n/i18n';
import { useColours, usePairShades } from '@/theme/themed';
import { laneInWords } from '../words';
import { LaneName } from './lane-name';
import type { Lane } from './lanes';
import { BadgeView, UnderlineView } from './mark-view';
import { marksOf } from './marks';
import { PieceView } from './piece-view';
import { piecesOf } from './pieces';
import { type Scale, type Stretch, touches } from './scale';
import { Strip } from './surface';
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
    // Bands first, so that trips and the labels beside them are drawn on top.
    const inLayers = [...all].sort((a, b) => +a.solid - +b.solid);
    return { pieces: inLayers, ...marksOf(lane, all, scale) };
  }, [lane, scale]);
  const label = useMemo(() => laneInWords(lane, today, pendingIds), [lane, today, pendingIds]);
  const name = lane.own ? i18n.t('common.you') : scale.roomy ? lane.user.displayName : lane.shortName;
  const isDrawn = (stretch: Stretch): boolean => touches(stretch, drawn);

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
          nearNames={touches(piece, { left: drawn.left, width: drawn.width * 0.55 })}
          pending={pendingIds?.has(piece.segment.planId) ?? false}
          faded={lane.foundPlaceIds?.has(piece.segment.placeId) === false}
        />
      ))}
      {underlines.filter(isDrawn).map((mark) => (
        <UnderlineView key={mark.level + mark.left} {...{ mark, scale, colours }} />
      ))}
      {badges
        .filter(({ from, left, width }) => isDrawn({ left: from, width: left + width - from }))
        .map((mark) => (
          <BadgeView key={mark.left} {...{ mark, scale, colours }} />
        ))}
      {children}
    </Strip>
  );
});
