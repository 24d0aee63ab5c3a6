import { spanInWords } from '@timeline/core/day-words';
import type { Span } from '@timeline/core/spans';
import { type ReactElement, useState } from 'react';
import { haptics } from '@/theme/motion';
import { useColours } from '@/theme/themed';
import { typeScale } from '@/theme/tokens';
import { DragArea } from './drag-area';
import { type LaneProps, LaneView } from './lane-view';
import { barFrame } from './piece-view';
import { daysIn, stretchOf } from './scale';
import { Box, Caption } from './surface';
import { textWidth } from './text-width';

/** The viewer's row. Dragging across it picks the days of a new trip. */
export function OwnLane({
  onDragTrip,
  ...props
}: LaneProps & { onDragTrip?: (days: Span) => void }): ReactElement {
  const colours = useColours();
  const [days, setDays] = useState<Span>();
  const { scale, today } = props;
  if (!onDragTrip) return <LaneView {...props} />;

  const between = (from: number, to: number): Span =>
    daysIn(scale, { left: Math.min(from, to), width: Math.abs(to - from) });
  const drag = (from: number, to: number): void => {
    const next = between(from, to);
    if (next.startDate === days?.startDate && next.endDate === days.endDate) return;
    haptics.choice();
    setDays(next);
  };
  const drop = (from: number, to: number): void => {
    setDays(undefined);
    if (from !== to) onDragTrip(between(from, to));
  };

  const stretch = days && stretchOf(scale, days);
  const text = days ? spanInWords(days, today) : '';
  const tag = { width: (textWidth(text) + 16) * scale.textScale, height: 22 * scale.textScale };
  return (
    <DragArea onDrag={drag} onDrop={drop} onCancel={() => setDays(undefined)}>
      <LaneView {...props}>
        {stretch && (
          <>
            <Box
              testID="dragged-days"
              style={{
                ...stretch,
                ...barFrame(scale, true),
                borderRadius: 8,
                opacity: 0.6,
                backgroundColor: colours.accent,
              }}
            />
            <Box
              style={{
                ...tag,
                left: stretch.left + (stretch.width - tag.width) / 2,
                top: 4 - tag.height,
                borderRadius: 6,
                backgroundColor: colours.text,
              }}
            >
              <Caption
                {...tag}
                text={text}
                left={0}
                top={0}
                size={typeScale.grid.fontSize * scale.textScale}
                weight="strong"
                colour={colours.page}
                centred
              />
            </Box>
          </>
        )}
      </LaneView>
    </DragArea>
  );
}
