import { addDays, type Day } from '@timeline/core/days';
import type { Span } from '@timeline/core/spans';
import { memo } from 'react';
import { useScheme } from '@/theme/appearance';
import { useColours } from '@/theme/themed';
import { eachDay, monthsIn, oneDay } from './calendar';
import { daysIn, type Scale, type Stretch, stretchOf } from './scale';
import { Box } from './surface';

const SATURDAY = 6;
const NARROWEST_WEEKEND_DAY = 1.5;
const WEEKEND = { light: 'rgba(70, 84, 110, 0.05)', dark: 'rgba(0, 0, 0, 0.22)' };
const FULL_HEIGHT = { top: 0, bottom: 0 };

/** Days tinted through every row: in amber when they hold a crossing. */
export interface Tint extends Span {
  crossing: boolean;
}

interface Props {
  scale: Scale;
  drawn: Stretch;
  today: Day;
  tint?: Tint;
}

/** What lies behind the rows: weekends, month lines, the tinted days and today's line. */
export const Backdrop = memo(function Backdrop({ scale, drawn, today, tint }: Props) {
  const colours = useColours();
  const shade = WEEKEND[useScheme()];
  const days = daysIn(scale, drawn);
  const now = stretchOf(scale, oneDay(today));
  return (
    <>
      {tint && (
        <Box
          testID="tinted-days"
          style={{
            ...FULL_HEIGHT,
            ...stretchOf(scale, tint),
            backgroundColor: tint.crossing ? colours.amberTint : colours.accentTint,
          }}
        />
      )}
      {scale.dayWidth >= NARROWEST_WEEKEND_DAY &&
        eachDay(days, SATURDAY).map((startDate) => (
          <Box
            key={startDate}
            style={{
              ...FULL_HEIGHT,
              ...stretchOf(scale, { startDate, endDate: addDays(startDate, 1) }),
              backgroundColor: shade,
            }}
          />
        ))}
      {monthsIn(days).map((month) => (
        <Box
          key={month.startDate}
          style={{
            ...FULL_HEIGHT,
            left: stretchOf(scale, month).left,
            width: 1,
            backgroundColor: colours.line,
          }}
        />
      ))}
      <Box
        testID="today-line"
        style={{
          ...FULL_HEIGHT,
          left: now.left + now.width / 2 - 0.75,
          width: 1.5,

          backgroundColor: `${colours.red}BF`,
        }}
      />
    </>
  );
});
