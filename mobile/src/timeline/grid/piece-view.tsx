import type { PairShades } from '@timeline/core/people/colour-pairs';
import { spanInWords } from '@timeline/core/day-words';
import { memo } from 'react';
import { type Colours, typeScale } from '@/theme/tokens';
import type { Piece } from './pieces';
import type { Scale } from './scale';
import { Bar, Box, Caption } from './surface';

const FADED = 0.3;
/** A label with less room to slide than this is left where it is. */
const WORTH_HOLDING = 12;

/** Where a trip's bar, or a home band, lies in its row. */
export function barFrame({ rowHeight, textScale }: Scale, solid: boolean): { top: number; height: number } {
  const height = Math.round((solid ? 14 : 8) + 16 * textScale);
  return { top: Math.round((rowHeight - height) / 2) + 2, height };
}

interface Props {
  piece: Piece;
  scale: Scale;
  shades: PairShades;
  colours: Colours;
  selected: boolean;
  pending: boolean;
  faded: boolean;
  /** It may meet the names before the next render, so its label must slide. */
  nearNames: boolean;
}

export const PieceView = memo(function PieceView({
  piece,
  scale,
  shades,
  colours,
  selected,
  pending,
  faded,
  nearNames,
}: Props) {
  const { left, width, solid, label, segment } = piece;
  const frame = barFrame(scale, solid);
  const filled = solid && !pending;
  const opacity = faded ? FADED : undefined;
  return (
    <>
      <Bar
        solid={solid}
        planId={segment.planId}
        hint={solid ? `${piece.text}, ${spanInWords(segment)}` : piece.text}
        dashed={pending ? shades.solid : undefined}
        style={{
          ...frame,
          left,
          width,
          opacity,
          borderRadius: Math.min(solid ? 8 : 6, width / 2),
          backgroundColor: filled ? shades.solid : shades.tint,
          boxShadow: selected ? `0 0 0 1.5px ${colours.card}, 0 0 0 3px ${shades.solid}` : undefined,
        }}
      />
      {piece.moved && (
        <Box
          testID="move"
          style={{ ...frame, left, width: 3, opacity, borderRadius: 2, backgroundColor: shades.solid }}
        />
      )}
      {/* A faded label could not be read. */}
      {label && !faded && (
        <Caption
          {...frame}
          text={piece.text}
          left={label.left}
          width={label.width}
          size={typeScale.grid.fontSize * scale.textScale}
          weight={solid || piece.moved ? 'strong' : 'medium'}
          colour={label.beside ? colours.text : filled ? shades.solidLabel : shades.tintLabel}
          heldWidth={nearNames && label.width - piece.textWidth > WORTH_HOLDING ? piece.textWidth : undefined}
        />
      )}
    </>
  );
});
