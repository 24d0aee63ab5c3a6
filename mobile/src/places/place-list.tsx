import type { Place, PlaceResult } from '@timeline/core/places/schemas';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { errorMessage, Unreachable } from '@/api/errors';
import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { ListRow } from '@/components/list-row';
import { LongList } from '@/components/long-list';
import { Spinner } from '@/components/query-view';
import { space } from '@/theme/tokens';
import { matching } from '@/utils/matching';
import { recentPlaces, timelinePlaces } from './known-places';
import { whereabouts } from './place-words';
import type { PlaceSearchState } from './use-place-search';

interface Props extends PlaceSearchState {
  onPick: (place: PlaceResult) => void;
}

/** What the search found or, until it answers, the matching cities that this device knows. */
export function PlaceList({ text, active, behind, results, error, retry, onPick }: Props): ReactElement {
  const { t } = useTranslation();
  const [onTimeline] = useState(timelinePlaces);
  const [recent, setRecent] = useState<Place[]>([]);
  useEffect(() => void recentPlaces().then(setRecent), []);

  const isRecent = (place: Place): boolean => recent.some(({ id }) => id === place.id);
  const known = [...recent, ...onTimeline.filter((place) => !isRecent(place))];
  const found = active ? results : undefined;
  const shown: readonly PlaceResult[] =
    found ?? matching(known, text, (place) => `${place.name} ${whereabouts(place)}`);

  const failure = active && !!error && (
    <View role="alert" style={styles.note}>
      <AppText size="secondary" tone="secondary" centred>
        {error instanceof Unreachable ? t('places.offline') : errorMessage(error)}
      </AppText>
      <Button small kind="text" label={t('common.retry')} onPress={retry} />
    </View>
  );
  const nothing = (
    <AppText tone="secondary" centred style={styles.note}>
      {t(active ? 'places.noMatch' : 'places.prompt')}
    </AppText>
  );

  return (
    <LongList
      data={shown}
      keyExtractor={(place) => place.id}
      contentContainerStyle={styles.list}
      ListHeaderComponent={failure || null}
      ListEmptyComponent={failure ? null : active && behind ? <Spinner /> : nothing}
      renderItem={({ item: place }) => (
        <PlaceRow place={place} recent={!found && isRecent(place)} onPick={onPick} />
      )}
    />
  );
}

function PlaceRow({
  place,
  recent,
  onPick,
}: Pick<Props, 'onPick'> & { place: PlaceResult; recent: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <ListRow
      icon={recent ? 'clock' : 'map-pin'}
      title={place.matched ? t('places.district', { district: place.matched, city: place.name }) : place.name}
      subtitle={whereabouts(place)}
      mark={null}
      onPress={() => onPick(place)}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.xs, paddingVertical: space.s },
  note: { paddingHorizontal: space.gutter, paddingVertical: space.l },
});
