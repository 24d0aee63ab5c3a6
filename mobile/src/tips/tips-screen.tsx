import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { queryClient } from '@/api/query-client';
import { queryKeys } from '@/api/query-keys';
import { Button } from '@/components/button';
import { CardList } from '@/components/card-list';
import { FloatingButton } from '@/components/floating-button';
import { SearchInput } from '@/components/input';
import { Notice } from '@/components/notice';
import { Page } from '@/components/page';
import { QueryView } from '@/components/query-view';
import { RoundButton } from '@/components/round-button';
import { Segmented } from '@/components/segmented';
import { PlacePicker } from '@/places/place-input';
import { space } from '@/theme/tokens';
import { AfterTripPrompt } from './after-trip-prompt';
import { ComingTrips } from './coming-trips';
import { citySections, ownSections } from './tab-sections';
import { useOwnTips, useTippedCities } from './use-tips';

const SEARCH_FROM = 12;

export function TipsScreen(): ReactElement {
  const { t } = useTranslation();
  const own = useOwnTips();
  const tipped = useTippedCities();
  const [whose, setWhose] = useState<'yours' | 'friends'>('yours');
  const [typed, setTyped] = useState('');
  const [finding, setFinding] = useState(false);
  const yours = whose === 'yours';
  const total = (yours ? own.data?.tips.length : tipped.data?.cities.length) ?? 0;
  const sections =
    (yours
      ? own.data && ownSections(own.data, typed, t)
      : tipped.data && citySections(tipped.data, typed, t)) ?? [];
  const add = (): void => router.push('/tips/new');
  const paste = (): void => router.push('/tips/paste');

  const header = (
    <View style={styles.header}>
      <AfterTripPrompt />
      <ComingTrips />
      <Segmented
        label={t('tips.tab.whose')}
        options={(['yours', 'friends'] as const).map((value) => ({ value, label: t(`tips.tab.${value}`) }))}
        value={whose}
        onChange={(value) => {
          setWhose(value);
          setTyped('');
        }}
      />
      {(total >= SEARCH_FROM || typed !== '') && (
        <SearchInput
          label={t(yours ? 'tips.tab.search' : 'tips.tab.searchCities')}
          value={typed}
          onChangeText={setTyped}
        />
      )}
    </View>
  );

  const empty = typed ? (
    <Notice icon="search" title={t('tips.tab.noMatch')} message={t('tips.tab.checkSpelling')} />
  ) : yours ? (
    <Notice icon="star" title={t('tips.tab.emptyTitle')} message={t('tips.tab.emptyMessage')}>
      <Button small kind="outlined" icon="clipboard" label={t('tips.tab.pasteNotes')} onPress={paste} />
    </Notice>
  ) : (
    <Notice icon="users" title={t('tips.noneYet')} message={t('tips.tab.noFriendsTips')} />
  );

  return (
    <Page
      scroll={false}
      title={t('tips.title')}
      actions={
        <>
          <RoundButton icon="clipboard" label={t('tips.tab.paste')} onPress={paste} />
          <RoundButton icon="search" label={t('tips.tab.findCity')} onPress={() => setFinding(true)} />
        </>
      }
      floating={<FloatingButton label={t('tips.add')} onPress={add} />}
    >
      <CardList
        sections={sections}
        header={header}
        footer={
          sections.length > 0 ? null : (
            <QueryView<unknown> query={yours ? own : tipped}>{() => empty}</QueryView>
          )
        }
        onRefresh={() => queryClient.invalidateQueries({ queryKey: queryKeys.tips })}
      />
      <PlacePicker
        open={finding}
        title={t('tips.tab.findCity')}
        onClose={() => setFinding(false)}
        onPick={(place) => router.push(`/cities/${place.id}`)}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.l },
});
