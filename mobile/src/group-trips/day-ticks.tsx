import { dayInWords, monthInWords, WEEKDAY_NAMES } from '@timeline/core/day-words';
import { type Day, weekday } from '@timeline/core/days';
import groupBy from 'lodash/groupBy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/app-text';
import { Tappable } from '@/components/tappable';
import { haptics } from '@/theme/motion';
import { themed } from '@/theme/themed';
import { corner, size, space } from '@/theme/tokens';

interface Props {
  days: Day[];
  ticked: readonly Day[];
  onToggle: (day: Day) => void;
}

const FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];

/** A run of days as a calendar, each of which can be struck out. */
export function DayTicks({ days, ticked, onToggle }: Props): ReactElement[] {
  const { t } = useTranslation();
  const styles = useLook();
  return Object.entries(groupBy(days, monthInWords)).map(([month, inMonth]) => (
    <View key={month} role="group" aria-label={month} style={styles.month}>
      <AppText size="secondary" weight="strong" style={styles.name}>
        {month}
      </AppText>
      <View aria-hidden style={styles.weeks}>
        {FROM_MONDAY.map((number) => (
          <AppText key={number} size="grid" tone="secondary" centred numberOfLines={1} style={styles.column}>
            {WEEKDAY_NAMES[number]!.slice(0, 3)}
          </AppText>
        ))}
      </View>
      <View style={styles.weeks}>
        {FROM_MONDAY.slice(0, FROM_MONDAY.indexOf(weekday(inMonth[0]!))).map((number) => (
          <View key={number} style={styles.column} />
        ))}
        {inMonth.map((day) => {
          const struck = ticked.includes(day);
          return (
            <Tappable
              key={day}
              role="checkbox"
              aria-checked={struck}
              aria-label={t('groupTrips.cannot.day', { day: dayInWords(day, day) })}
              onPress={() => {
                haptics.choice();
                onToggle(day);
              }}
              style={[styles.column, styles.target]}
            >
              <View style={[styles.day, struck && styles.struck]}>
                <AppText weight="medium" tone={struck ? 'accentLabel' : 'text'} maxFontSizeMultiplier={1.5}>
                  {Number(day.slice(8))}
                </AppText>
                {struck && <View style={styles.line} />}
              </View>
            </Tappable>
          );
        })}
      </View>
    </View>
  ));
}

const useLook = themed((colours) => ({
  month: { gap: space.xs, marginHorizontal: -space.xs },
  name: { marginHorizontal: space.xs },
  weeks: { flexDirection: 'row', flexWrap: 'wrap' },
  // A shade under a seventh, so that rounding never pushes Sunday onto the next line.
  column: { width: '14.28%' },
  target: { minHeight: size.tap, padding: 2 },
  day: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.input,
    backgroundColor: colours.quiet,
  },
  // Grey and crossed out: in the accent colour it would read as a day that suits.
  struck: { backgroundColor: colours.secondary },
  line: {
    position: 'absolute',
    width: 32,
    height: 1.5,
    backgroundColor: colours.accentLabel,
    transform: [{ rotate: '-35deg' }],
  },
}));
