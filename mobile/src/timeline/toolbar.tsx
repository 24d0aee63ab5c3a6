import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/button';
import { SearchInput } from '@/components/input';
import { RoundButton } from '@/components/round-button';
import { Segmented } from '@/components/segmented';
import { useIsWide } from '@/theme/breakpoints';
import { space } from '@/theme/tokens';
import { type Zoom, ZOOMS } from './grid/scale';

interface Props {
  zoom: Zoom;
  onZoom: (zoom: Zoom) => void;
  /** Undefined while the box is closed. */
  search: string | undefined;
  onSearch: (text: string | undefined) => void;
  onToday: () => void;
  onTurn: (screenfuls: number) => void;
}

export function Toolbar({ zoom, onZoom, search, onSearch, onToday, onTurn }: Props): ReactElement {
  const { t } = useTranslation();
  const wide = useIsWide();
  const searching = search !== undefined;
  const zooms = ZOOMS.map((value) => ({ value, label: t(`timeline.zoom.${value}`) }));
  return (
    <View style={styles.toolbar}>
      <View style={styles.line}>
        <Segmented
          label={t('timeline.zoom.label')}
          options={zooms}
          value={zoom}
          onChange={onZoom}
          style={styles.zooms}
        />
        <RoundButton
          icon={searching ? 'x' : 'search'}
          label={t(searching ? 'timeline.search.close' : 'timeline.search.open')}
          onPress={() => onSearch(searching ? undefined : '')}
        />
        <View style={styles.travel}>
          {wide && (
            <RoundButton icon="chevron-left" label={t('timeline.earlier')} onPress={() => onTurn(-0.8)} />
          )}
          <Button small kind="text" label={t('timeline.today')} onPress={onToday} />
          {wide && (
            <RoundButton icon="chevron-right" label={t('timeline.later')} onPress={() => onTurn(0.8)} />
          )}
        </View>
      </View>
      {searching && (
        <SearchInput
          autoFocus
          label={t('timeline.search.label')}
          value={search}
          onChangeText={onSearch}
          onKeyPress={({ nativeEvent }) => nativeEvent.key === 'Escape' && onSearch(undefined)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { gap: space.s },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.s },
  zooms: { flexGrow: 1, flexBasis: 164, maxWidth: 300 },
  travel: { flexDirection: 'row', alignItems: 'center', marginLeft: 'auto', marginRight: -space.xs },
});
