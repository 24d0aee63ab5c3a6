import { spanInWords } from '@timeline/core/day-words';
import { LAST_DAY } from '@timeline/core/days';
import type { PlacesById } from '@timeline/core/places/schemas';
import { byStartDate, type Span, withoutSpan } from '@timeline/core/spans';
import type { Segment } from '@timeline/core/timeline/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useProfile } from '@/auth/profile';
import { AppText } from '@/components/app-text';
import { Card } from '@/components/card';
import { themed, usePairShades } from '@/theme/themed';
import { corner, size, space } from '@/theme/tokens';
import { useToday } from '@/utils/use-today';

interface Props {
  segments: Segment[];
  places: PlacesById;
  days: Span;
}

/** The user's row as a list of bands, with its blanks spelt out. */
export function Stretches({ segments, places, days }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useLook();
  const today = useToday();
  const shades = usePairShades(useProfile().colourPairId);
  const blanks = (segments as Span[]).reduce(withoutSpan, [days]);
  const stretches: (Span & Partial<Segment>)[] = [...segments, ...blanks].sort(byStartDate);
  return (
    <Card role="list">
      {stretches.map(({ startDate, endDate, state, kind, placeId }) => {
        const [backgroundColor, color] =
          kind === 'chapter' ? [shades.tint, shades.tintLabel] : [shades.solid, shades.solidLabel];
        const shown = { startDate, endDate: endDate === days.endDate ? LAST_DAY : endDate };
        return (
          <View
            key={startDate}
            role="listitem"
            accessible
            style={[styles.band, state ? { backgroundColor } : styles.blank]}
          >
            <AppText size="secondary" weight="strong" tone="secondary" style={state && { color }}>
              {state
                ? t(`plans.preview.${state}`, { city: places[placeId!]!.name })
                : t('plans.preview.blank')}
            </AppText>
            <AppText size="secondary" tone="secondary" style={state && { color }}>
              {spanInWords(shown, today)}
            </AppText>
          </View>
        );
      })}
    </Card>
  );
}

const useLook = themed((colours) => ({
  band: {
    minHeight: size.tap,
    justifyContent: 'center',
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    borderRadius: corner.input,
  },
  blank: { borderWidth: 1, borderStyle: 'dashed', borderColor: colours.inputEdge },
}));
