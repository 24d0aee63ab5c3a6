import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/app-text';
import { CardSlice } from '@/components/card';
import { SearchInput } from '@/components/input';
import { Notice } from '@/components/notice';
import { Page, useListPadding } from '@/components/page';
import { QueryView } from '@/components/query-view';
import { RoundButton } from '@/components/round-button';
import { useRefreshing } from '@/components/use-refreshing';
import { space } from '@/theme/tokens';
import { useRefetchOnReturn } from '@/utils/use-refetch-on-return';
import { AddFriend } from './add-friend';
import { type FriendLine, friendLines } from './friend-lines';
import { FriendRow, IncomingRow, OutgoingRow } from './friend-rows';
import { FriendsFooter } from './friends-footer';
import { useFriends } from './use-friends';

export function FriendsScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useFriends();
  const padding = useListPadding();
  const refresh = useRefreshing(query.refetch);
  useRefetchOnReturn(query.refetch);
  /** Null while the search box is closed. */
  const [typed, setTyped] = useState<string | null>(null);
  const settled = useDeferredValue(typed ?? '');
  const searching = typed !== null;

  const searchButton = searching ? (
    <RoundButton icon="x" label={t('friends.stopFiltering')} onPress={() => setTyped(null)} />
  ) : (
    !!query.data?.friends.length && (
      <RoundButton icon="search" label={t('friends.filter')} onPress={() => setTyped('')} />
    )
  );
  const nobody = searching ? (
    <Notice icon="search" title={t('common.people.noMatch')} />
  ) : (
    <Notice icon="users" title={t('friends.none.title')} message={t('friends.none.message')} />
  );

  return (
    <Page title={t('friends.title')} scroll={false} actions={searchButton}>
      {searching && (
        <SearchInput
          autoFocus
          label={t('friends.filter')}
          value={typed}
          onChangeText={setTyped}
          style={styles.search}
        />
      )}
      <QueryView query={query}>
        {(list) => (
          <FlashList
            {...refresh}
            data={friendLines(list, settled)}
            keyExtractor={(line) => line.key}
            getItemType={(line) => line.kind}
            renderItem={({ item }) => <Line line={item} />}
            ListHeaderComponent={searching ? null : <AddFriend />}
            ListEmptyComponent={nobody}
            ListFooterComponent={searching ? null : <FriendsFooter blockedCount={list.blocked.length} />}
            keyboardShouldPersistTaps="handled"
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={padding}
          />
        )}
      </QueryView>
    </Page>
  );
}

function Line({ line }: { line: FriendLine }): ReactElement {
  const { t } = useTranslation();
  if (line.kind === 'heading')
    return (
      <View style={styles.heading}>
        <AppText weight="strong" heading={2}>
          {line.section === 'friends'
            ? t('friends.count', { count: line.count })
            : t(`friends.${line.section}`)}
        </AppText>
      </View>
    );
  // Requests are keyed, so that a recycled row does not inherit another person's open sheet or spinner.
  return (
    <CardSlice index={line.index} count={line.count}>
      {line.kind === 'friends' && <FriendRow friend={line.person} />}
      {line.kind === 'incoming' && <IncomingRow key={line.key} asker={line.person} />}
      {line.kind === 'outgoing' && <OutgoingRow key={line.key} handle={line.person.handle} />}
    </CardSlice>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: space.gutter, marginTop: space.xs },
  heading: { paddingTop: space.gutter, paddingBottom: space.s },
});
