import { MONTH_NAMES } from '@timeline/core/day-words';
import { type Day } from '@timeline/core/days';
import type { Span } from '@timeline/core/spans';
import { yearRange } from '@timeline/core/timeline/ranges';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useColours } from '@/theme/themed';
import { typeScale } from '@/theme/tokens';
import { eachDay, monthsIn, oneDay } from './calendar';
import { dayAt, daysIn, type Scale, type Stretch, stretchOf } from './scale';
import { Box, Caption, Strip } from './surface';
import { textWidth } from './text-width';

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

interface Props {
  scale: Scale;
  drawn: Stretch;
  today: Day;
  /** With no day when it was pressed by keyboard or screen reader. */
  onDay: (day?: Day) => void;
}

/** The months and dates above the rows. */
export const Ruler = memo(function Ruler({ scale, drawn, today, onDay }: Props) {
  const { t } = useTranslation();
  const colours = useColours();
  const { textScale, rulerHeight } = scale;
  const days = daysIn(scale, drawn);
  const line = 18 * textScale;
  const around = (span: Span, width: number): Stretch & { top: number; height: number } => {
    const stretch = stretchOf(scale, span);
    return {
      left: stretch.left + (stretch.width - width) / 2,
      width,
      top: rulerHeight - line - 4,
      height: line,
    };
  };
  const size = typeScale.grid.fontSize * textScale;
  const dated = scale.zoom !== 'year';
  const pill = around(oneDay(today), NUMBER_WIDTH * textScale);

  return (
    <Strip
      testID="ruler"
      height={rulerHeight}
      label={t('timeline.day.open')}
      tabStop
      onTap={(x) => onDay(dated && x >= pill.left && x <= pill.left + pill.width ? today : dayAt(scale, x))}
      onOpen={() => onDay()}
      pinned={{ width: scale.nameWidth, colour: colours.card, edge: colours.line }}
    >
      {headings(scale, days, today).map(({ text, days: span }) => {
        const { left, width } = stretchOf(scale, span);
        const fontSize = typeScale.secondary.fontSize * textScale;
        return (
          <Caption
            key={span.startDate}
            {...{ text, left: left + 6, width: width - 10, top: 6, height: line, size: fontSize }}
            weight="strong"
            colour={colours.text}
            heldWidth={(textWidth(text) * fontSize) / typeScale.grid.fontSize}
          />
        );
      })}
      {ticks(scale, days).map(({ text, days: span }) => {
        const room = around(span, 30 * textScale);
        const underPill =
          dated && Math.abs(room.left + room.width / 2 - pill.left - pill.width / 2) < pill.width - 1;
        return (
          !underPill && (
            <Caption
              key={span.startDate}
              {...{ ...room, text, size }}
              weight="regular"
              colour={colours.secondary}
              centred
            />
          )
        );
      })}
      {dated && (
        <Box testID="today-mark" style={{ ...pill, borderRadius: line / 2, backgroundColor: colours.red }}>
          <Caption
            {...{ ...pill, left: 0, top: 0, size }}
            text={String(+today.slice(8))}
            weight="strong"
            colour={colours.redLabel}
            centred
          />
        </Box>
      )}
    </Strip>
  );
});
