import { FlashList } from '@shopify/flash-list';
import { LIMITS } from '@timeline/core/limits';
import type { Place, PlaceResult } from '@timeline/core/places/schemas';
import { type ReactElement, useDeferredValue, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { errorMessage, Unreachable } from '@/api/errors';
import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { SearchInput } from '@/components/input';
import { ListRow } from '@/components/list-row';
import { Spinner } from '@/components/query-view';
import { space } from '@/theme/tokens';
import { matching } from '@/utils/matching';
import { recentPlaces, timelinePlaces } from './known-places';
import { whereabouts } from './place-words';
import { usePlaceSearch } from './use-place-search';

interface Props {
  onPick: (place: PlaceResult) => void;
}

export function PlaceSearch({ onPick }: Props): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  // The list follows in a later render, so that it never holds up a keystroke.
  const settled = useDeferredValue(typed);
  return (
    <>
      <SearchInput
        autoFocus
        label={t('places.search')}
        maxLength={LIMITS.placeQuery}
        value={typed}
        onChangeText={setTyped}
        style={styles.search}
      />
      <PlaceList typed={settled} onPick={onPick} />
    </>
  );
}

function PlaceList({ typed, onPick }: Props & { typed: string }): ReactElement {
  const { t } = useTranslation();
  const { active, behind, results, error, retry } = usePlaceSearch(typed);
  const [onTimeline] = useState(timelinePlaces);
  const [recent, setRecent] = useState<Place[]>([]);
  useEffect(() => void recentPlaces().then(setRecent), []);

  const isRecent = (place: Place): boolean => recent.some(({ id }) => id === place.id);
  const known = [...recent, ...onTimeline.filter((place) => !isRecent(place))];
  const found = active ? results : undefined;
  const shown: readonly PlaceResult[] =
    found ?? matching(known, typed, (place) => `${place.name} ${whereabouts(place)}`);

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
    <FlashList
      data={shown}
      keyExtractor={(place) => place.id}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.list}
      ListHeaderComponent={failure || null}
      ListEmptyComponent={failure ? null : active && behind ? <Spinner /> : nothing}
      renderItem={({ item: place }) => (
        <ListRow
          icon={!found && isRecent(place) ? 'clock' : 'map-pin'}
          title={
            place.matched ? t('places.district', { district: place.matched, city: place.name }) : place.name
          }
          subtitle={whereabouts(place)}
          mark={null}
          onPress={() => onPick(place)}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: space.gutter, marginTop: space.xs },
  list: { paddingHorizontal: space.xs, paddingVertical: space.s },
  note: { paddingHorizontal: space.gutter, paddingVertical: space.l },
});
