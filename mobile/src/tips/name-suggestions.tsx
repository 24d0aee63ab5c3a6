import type { CityTips, Venue } from '@timeline/core/tips/schemas';
import { suggestVenues } from '@timeline/core/tips/suggestions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/app-text';
import { Card } from '@/components/card';
import { Faces } from '@/components/faces';
import { ListRow } from '@/components/list-row';
import { AgreementBadge } from './agreement';

const SHOWN = 3;

interface Props {
  city: CityTips;
  typed: string;
  onPick: (name: string) => void;
}

/** Places that friends have tipped and that the name being typed may mean. Picking one is how agreement forms. */
export function NameSuggestions({ city, typed, onPick }: Props): ReactElement | null {
  const { t } = useTranslation();
  const tipped = city.venues.filter((venue) => venue.friendCount > 0);
  const venues = suggestVenues(tipped, typed).slice(0, SHOWN);
  if (venues.length === 0) return null;
  const title = t('tips.form.suggested', { city: city.place.name });
  return (
    <View role="group" aria-label={title} style={styles.suggestions}>
      <AppText size="secondary" tone="secondary">
        {title}
      </AppText>
      <Card rows>
        {venues.map((venue, index) => (
          // By position, so that a keystroke rewrites the rows and does not build new ones.
          <Suggestion key={index} city={city} venue={venue} onPick={onPick} />
        ))}
      </Card>
    </View>
  );
}

function Suggestion({ city, venue, onPick }: Omit<Props, 'typed'> & { venue: Venue }): ReactElement {
  const { t } = useTranslation();
  const people = city.people.filter(({ id }) => venue.tips.some((tip) => tip.ownerId === id));
  return (
    <ListRow
      title={venue.name}
      aria-label={`${venue.name}, ${t('tips.friendCount', { count: venue.friendCount })}`}
      mark={venue.agreed ? <AgreementBadge count={venue.friendCount} /> : <Faces people={people} size={24} />}
      onPress={() => onPick(venue.name)}
    />
  );
}

const styles = StyleSheet.create({ suggestions: { gap: 6 } });
