import type { CityTips, Venue } from '@timeline/core/tips/schemas';
import { suggestVenues } from '@timeline/core/tips/suggestions';
import { type ReactElement, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/app-text';
import { Card } from '@/components/card';
import { Faces } from '@/components/faces';
import { ListRow } from '@/components/list-row';
import { AgreementBadge } from './agreement-badge';

const SHOWN = 3;

interface Props {
  city: CityTips;
  typed: string;
  onPick: (venue: Venue) => void;
}

/** Places that friends have tipped and that the name being typed may mean. Picking one is how agreement forms. */
export function NameSuggestions({ city, typed, onPick }: Props): ReactElement | null {
  const { t } = useTranslation();
  const tipped = city.venues.filter((venue) => venue.friendCount > 0);
  const venues = suggestVenues(tipped, useDeferredValue(typed)).slice(0, SHOWN);
  if (venues.length === 0) return null;
  const title = t('tips.form.suggested', { city: city.place.name });
  return (
    <View role="group" aria-label={title} style={styles.suggestions}>
      <AppText size="secondary" tone="secondary">
        {title}
      </AppText>
      <Card rows>
        {venues.map((venue) => {
          const friends = t('tips.friendCount', { count: venue.friendCount });
          const people = city.people.filter(({ id }) => venue.tips.some((tip) => tip.ownerId === id));
          return (
            <ListRow
              key={venue.venueKey}
              title={venue.name}
              aria-label={`${venue.name}, ${friends}`}
              mark={venue.agreed ? <AgreementBadge label={friends} /> : <Faces people={people} size={24} />}
              onPress={() => onPick(venue)}
            />
          );
        })}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({ suggestions: { gap: 6 } });
