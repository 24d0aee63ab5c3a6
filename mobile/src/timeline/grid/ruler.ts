import { MONTH_NAMES } from '@timeline/core/day-words';
import type { Day } from '@timeline/core/days';
import type { Span } from '@timeline/core/spans';
import { yearRange } from '@timeline/core/timeline/ranges';
import { i18n } from '@/i18n/i18n';
import { COLOURS, typeScale } from '@/theme/tokens';
import { eachDay, monthsIn, oneDay } from './calendar';
import { dayAt, daysIn, rightOf, type Scale, type Stretch, stretchOf } from './scale';
import { type Caption, type Frame, heldAtLeft, type Look, type Shape, type Strip } from './shapes';

const MONDAY = 1;
const NUMBER_WIDTH = 20;

interface Label {
  text: string;
  days: Span;
}

const monthName = (day: Day): string => MONTH_NAMES[+day.slice(5, 7) - 1]!;

function headings(scale: Scale, days: Span, today: Day): Label[] {
  const months = monthsIn(days);
  if (scale.zoom === 'year')
    return [...new Set(months.map(({ startDate }) => startDate.slice(0, 4)))].map((text) => ({
      text,
      days: yearRange(+text),
    }));
  const cramped = scale.dayWidth * 28 < 125 * scale.textScale;
  return months.map((month) => {
    const [name, year] = [monthName(month.startDate), month.startDate.slice(0, 4)];
    const thisYear = year === today.slice(0, 4);
    const shortened = cramped && (!thisYear || scale.textScale > 1) ? name.slice(0, 3) : name;
    return { text: thisYear ? shortened : `${shortened} ${year}`, days: month };
  });
}

/** Every day where there is room, else Mondays, else months. */
function ticks({ zoom, dayWidth, textScale }: Scale, days: Span): Label[] {
  const room = dayWidth / textScale;
  if (zoom === 'year')
    return monthsIn(days).map((month) => ({
      text: monthName(month.startDate).slice(0, room > 1.1 ? 3 : 1),
      days: month,
    }));
  return eachDay(days, room < NUMBER_WIDTH ? MONDAY : undefined)
    .filter((day) => room * 7 >= NUMBER_WIDTH - 2 || Math.ceil(+day.slice(8) / 7) % 2 === 1)
    .map((day) => ({
      text: String(+day.slice(8)),
      days: oneDay(day),
    }));
}

/** The months and dates above the rows. `onDay` gets no day from a keyboard or screen reader. */
export function rulerStrip({ scale, scheme, today }: Look, onDay: (day?: Day) => void): Strip {
  const colours = COLOURS[scheme];
  const { textScale, rulerHeight } = scale;
  const line = 18 * textScale;
  const around = (span: Span, width: number): Frame => {
    const stretch = stretchOf(scale, span);
    return {
      left: stretch.left + (stretch.width - width) / 2,
      width,
      top: rulerHeight - line - 4,
      height: line,
    };
  };
  const date = { kind: 'caption', size: typeScale.grid.fontSize * textScale, centred: true } as const;
  const dated = scale.zoom !== 'year';
  const pill = around(oneDay(today), NUMBER_WIDTH * textScale);
  const todayMark: Shape[] = [
    { kind: 'box', ...pill, radius: line / 2, colour: colours.red },
    { ...date, ...pill, text: String(+today.slice(8)), weight: 'strong', colour: colours.redLabel },
  ];

  const heading = ({ text, days }: Label): Caption => {
    const { left, width } = stretchOf(scale, days);
    const room = { left: left + 6, width: width - 10, top: 6, height: line };
    const size = typeScale.secondary.fontSize * textScale;
    const hold = heldAtLeft(scale, room);
    return { kind: 'caption', ...room, text, size, hold, weight: 'strong', colour: colours.text };
  };
  const tick = ({ text, days }: Label): Caption => ({
    ...date,
    ...around(days, 30 * textScale),
    text,
    weight: 'regular',
    colour: colours.secondary,
  });
  const clearOfPill = ({ left, width }: Stretch): boolean =>
    !dated || Math.abs(left + width / 2 - pill.left - pill.width / 2) >= pill.width - 1;

  return {
    testID: 'ruler',
    height: rulerHeight,
    name: [],
    days(stretch) {
      const days = daysIn(scale, stretch);
      return [
        ...headings(scale, days, today).map(heading),
        ...ticks(scale, days).map(tick).filter(clearOfPill),
        ...(dated ? todayMark : []),
      ];
    },
    inWords: () => i18n.t('timeline.day.open'),
    onTap: (x) => onDay(dated && x >= pill.left && x <= rightOf(pill) ? today : dayAt(scale, x)),
    onOpen: () => onDay(),
  };
}
