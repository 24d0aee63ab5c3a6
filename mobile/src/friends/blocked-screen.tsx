import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Aside } from '@/components/aside';
import { Button } from '@/components/button';
import { CardSlice } from '@/components/card';
import { ListRow } from '@/components/list-row';
import { Notice } from '@/components/notice';
import { Page, useListPadding } from '@/components/page';
import { QueryView } from '@/components/query-view';
import { space } from '@/theme/tokens';
import { askAndUnblock } from './shields';
import { useFriends } from './use-friends';

export function BlockedScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useFriends();
  const padding = useListPadding();
  return (
    <Page back title={t('friends.block.list')} scroll={false}>
      <QueryView
        query={query}
        isEmpty={({ blocked }) => blocked.length === 0}
        empty={
          <Notice icon="slash" title={t('friends.block.none')} message={t('friends.block.noneMessage')} />
        }
      >
        {({ blocked }) => (
          <FlashList
            data={blocked}
            keyExtractor={({ id }) => id}
            contentContainerStyle={padding}
            ListFooterComponent={<Aside icon="info" text={t('friends.block.effect')} />}
            ListFooterComponentStyle={{ marginTop: space.l }}
            renderItem={({ item: { id, displayName }, index }) => {
              const name = displayName ?? t('friends.block.stranger');
              return (
                <CardSlice index={index} count={blocked.length}>
                  <ListRow
                    icon="slash"
                    title={name}
                    trailing={
                      <Button
                        small
                        kind="text"
                        label={t('friends.block.lift')}
                        aria-label={t('friends.block.liftName', { name })}
                        onPress={() => void askAndUnblock(id, name)}
                      />
                    }
                  />
                </CardSlice>
              );
            }}
          />
        )}
      </QueryView>
    </Page>
  );
}
