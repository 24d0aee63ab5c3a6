import { addDays } from '@timeline/core/days';
import type { Span } from '@timeline/core/spans';
import { COLOURS } from '@/theme/tokens';
import { eachDay, monthsIn, oneDay } from './calendar';
import { daysIn, type Stretch, stretchOf } from './scale';
import type { Look, Stripe } from './shapes';

const SATURDAY = 6;
const NARROWEST_WEEKEND_DAY = 1.5;
const WEEKEND = { light: 'rgba(70, 84, 110, 0.05)', dark: 'rgba(0, 0, 0, 0.22)' };
const TODAY_LINE = 1.5;
/** The stripes begin this far up the ruler, to meet today's date. */
export const BACKDROP_RISE = 4;

/** Days tinted through every row: in amber when they hold a crossing. */
export interface Tint extends Span {
  crossing: boolean;
}

/** What lies behind the rows: the tinted days, weekends, month lines and today's line. */
export function backdropOf({ scale, scheme, today }: Look, stretch: Stretch, tint?: Tint): Stripe[] {
  const colours = COLOURS[scheme];
  const days = daysIn(scale, stretch);
  const now = stretchOf(scale, oneDay(today));
  // From the day before, as the stretch may begin on a Sunday.
  const saturdays = eachDay({ ...days, startDate: addDays(days.startDate, -1) }, SATURDAY);
  const tinted = tint && {
    ...stretchOf(scale, tint),
    colour: tint.crossing ? colours.amberTint : colours.accentTint,
    testID: 'tinted-days',
  };
  return [
    ...(tinted ? [tinted] : []),
    ...(scale.dayWidth < NARROWEST_WEEKEND_DAY ? [] : saturdays).map((startDate) => ({
      ...stretchOf(scale, { startDate, endDate: addDays(startDate, 1) }),
      colour: WEEKEND[scheme],
    })),
    ...monthsIn(days).map((month) => ({ ...stretchOf(scale, month), width: 1, colour: colours.line })),
    {
      left: now.left + (now.width - TODAY_LINE) / 2,
      width: TODAY_LINE,
      colour: `${colours.red}BF`,
      testID: 'today-line',
    },
  ];
}
