import { LIMITS } from '@timeline/core/limits';
import type { PlaceResult } from '@timeline/core/places/schemas';
import { type ReactElement, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SearchInput } from '@/components/input';
import { space } from '@/theme/tokens';
import { PlaceList } from './place-list';
import { usePlaceSearch } from './use-place-search';

export function PlaceSearch({ onPick }: { onPick: (place: PlaceResult) => void }): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  // The list follows in a later render, so that neither text nor an answer holds up a keystroke.
  const search = useDeferredValue(usePlaceSearch(typed));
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
      <PlaceList {...search} onPick={onPick} />
    </>
  );
}

const styles = StyleSheet.create({ search: { marginHorizontal: space.gutter, marginTop: space.xs } });
