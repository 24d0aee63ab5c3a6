import type { Suggestion } from '@timeline/core/calendar/suggestions';
import { spanInWords } from '@timeline/core/day-words';
import type { Place } from '@timeline/core/places/schemas';
import type { Plan } from '@timeline/core/plans/schemas';
import { overlaps, spanOf } from '@timeline/core/spans';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { whereabouts } from '@/places/place-words';
import { space } from '@/theme/tokens';
import { useToday } from '@/utils/use-today';
import { useCityIn } from './use-city-in';

interface Props {
  suggestion: Suggestion;
  plans: Plan[];
  onYes: (city: Place | null) => void;
  onNo: () => void;
}

export function SuggestionCard({ suggestion, plans, onYes, onNo }: Props): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { data: city = null, isPending } = useCityIn(suggestion.location);
  const title = suggestion.title || t('calendar.untitled');
  const days = spanInWords(suggestion, today);
  const event = `${title}, ${days}`;
  const isPlanned = plans.some((plan) => plan.placeId === city?.id && overlaps(spanOf(plan), suggestion));

  return (
    <Card style={styles.card}>
      <View>
        <AppText weight="strong" numberOfLines={2}>
          {title}
        </AppText>
        <AppText size="secondary">{days}</AppText>
        <AppText size="secondary" tone="secondary" numberOfLines={2}>
          {suggestion.location.replace(/\s*\n\s*/g, ', ')}
        </AppText>
      </View>
      <View style={styles.line}>
        <Icon name="map-pin" size={16} tone={city ? 'accent' : 'secondary'} />
        <AppText size="secondary" weight="medium" tone={city ? 'accent' : 'secondary'} style={styles.fill}>
          {city
            ? `${city.name}, ${whereabouts(city)}`
            : t(isPending ? 'calendar.findingCity' : 'calendar.noCity')}
        </AppText>
      </View>
      {isPlanned && (
        <AppText size="secondary" tone="secondary">
          {t('calendar.alreadyPlanned')}
        </AppText>
      )}
      <View style={[styles.line, styles.buttons]}>
        <Button
          small
          kind="outlined"
          label={t('calendar.no')}
          aria-label={t('calendar.noTo', { event })}
          onPress={onNo}
          style={styles.button}
        />
        <Button
          small
          busy={isPending}
          label={t('calendar.yes')}
          aria-label={t('calendar.yesTo', { event })}
          onPress={() => onYes(city)}
          style={styles.button}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: space.m },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.s },
  fill: { flex: 1 },
  buttons: { justifyContent: 'flex-end', marginTop: space.xs },
  button: { flex: 1, maxWidth: 160 },
});
