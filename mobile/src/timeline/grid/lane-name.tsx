import type { Day } from '@timeline/core/days';
import type { ReactElement } from 'react';
import { Avatar } from '@/components/avatar';
import { type Colours, space, typeScale } from '@/theme/tokens';
import { noteOn } from '../words';
import type { Lane } from './lanes';
import type { Scale } from './scale';
import { Box, Caption } from './surface';

const NOTE_SIZE = 10.5;

interface Props {
  lane: Lane;
  name: string;
  scale: Scale;
  today: Day;
  colours: Colours;
}

export function LaneName({ lane, name, scale, today, colours }: Props): ReactElement {
  const { roomy, nameWidth, rowHeight, textScale } = scale;
  const [faceLeft, face] = roomy ? [space.l, 30] : [space.s, 24];
  const left = faceLeft + face + (roomy ? 10 : 6);
  const room = { left, width: nameWidth - left - 2 };
  const note = noteOn(lane, today);
  const [nameHeight, noteHeight] = [18 * textScale, note ? 14 * textScale : 0];
  const top = (rowHeight - nameHeight - noteHeight) / 2 + 2;
  return (
    <>
      <Box style={{ left: faceLeft, top: (rowHeight - face) / 2 + 2, width: face }}>
        <Avatar person={lane.user} size={face} />
      </Box>
      <Caption
        {...room}
        text={name}
        top={top}
        height={nameHeight}
        size={typeScale.secondary.fontSize * textScale}
        weight={lane.own ? 'strong' : 'medium'}
        colour={colours.text}
      />
      {!!note && (
        <Caption
          {...room}
          text={note}
          top={top + nameHeight}
          height={noteHeight}
          size={(roomy ? typeScale.grid.fontSize : NOTE_SIZE) * textScale}
          weight="regular"
          colour={colours.secondary}
        />
      )}
    </>
  );
}
