import type { CrossingLevel } from '@timeline/core/timeline/schemas';
import type { ReactElement } from 'react';
import type { Colours } from '@/theme/tokens';
import { BADGE_SIZE } from './marks';
import { Box, Caption, Path, Svg } from './surface';

const DISC = 'M10 .75a9.25 9.25 0 1 0 0 18.5 9.25 9.25 0 0 0 0-18.5Z';
const TILE = 'M5 2h10a3 3 0 0 1 3 3v10a3 3 0 0 1-3 3H5a3 3 0 0 1-3-3V5a3 3 0 0 1 3-3Z';
const PEOPLE =
  'M8.3 6a1.7 1.7 0 1 0 0 3.4 1.7 1.7 0 0 0 0-3.4ZM5.2 13.6c0-3 6.2-3 6.2 0M12 6.2a1.7 1.7 0 0 1 0 3M13.2 11.4c1 .3 1.6 1.1 1.6 2.2';
const FLAG = 'M7 14.2V6m0 .4c2.2-1.3 4 1.2 6.2 0v4.4c-2.2 1.2-4-1.3-6.2 0';

interface Props {
  level: CrossingLevel;
  count: number;
  colours: Colours;
}

/** A filled disc for the same city, an outlined square for the same country, with a count for several friends. */
export function CrossingBadge({ level, count, colours }: Props): ReactElement {
  const city = level === 'city';
  const ink = city ? colours.amberLabel : colours.amberText;
  return (
    <Box testID={`${level}-badge`} style={{ width: BADGE_SIZE, height: BADGE_SIZE }}>
      <Box style={{ width: BADGE_SIZE, height: BADGE_SIZE }}>
        <Svg width={BADGE_SIZE} height={BADGE_SIZE} viewBox="0 0 20 20">
          <Path
            d={city ? DISC : TILE}
            fill={city ? colours.amber : colours.card}
            stroke={city ? colours.card : colours.amber}
            strokeWidth={1.5}
          />
          {count === 1 && (
            <Path
              d={city ? PEOPLE : FLAG}
              fill="none"
              stroke={ink}
              strokeWidth={1.2}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          )}
        </Svg>
      </Box>
      {count > 1 && (
        <Caption
          text={count > 99 ? '99+' : String(count)}
          {...{ left: -2, top: 0, width: BADGE_SIZE + 4, height: BADGE_SIZE }}
          size={count > 99 ? 8 : 11}
          weight="strong"
          colour={ink}
          centred
        />
      )}
    </Box>
  );
}
