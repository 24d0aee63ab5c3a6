import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/button';
import { CardSlice } from '@/components/card';
import { Notice } from '@/components/notice';
import { Page, useListPadding } from '@/components/page';
import { QueryView } from '@/components/query-view';
import { RoundButton } from '@/components/round-button';
import { toast } from '@/components/toast';
import { useRefreshing } from '@/components/use-refreshing';
import { useFriends } from '@/friends/use-friends';
import { space } from '@/theme/tokens';
import { useToday } from '@/utils/use-today';
import { AlertRow } from './alert-row';
import { PermissionCard } from './permission-card';
import { useAlerts, useReading } from './use-alerts';

export function AlertsScreen(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const padding = useListPadding();
  const query = useAlerts();
  const refresh = useRefreshing(query.refetch);
  const newIds = useReading(query.data ?? []);
  const { friends = [], incoming = [] } = useFriends().data ?? {};
  const people = new Map([...friends, ...incoming].map((person) => [person.id, person]));

  return (
    <Page
      back
      scroll={false}
      title={t('alerts.title')}
      actions={
        <RoundButton
          icon="sliders"
          label={t('alerts.choose')}
          onPress={() => router.push('/settings/notifications')}
        />
      }
    >
      <QueryView query={query}>
        {(alerts) => (
          <FlashList
            {...refresh}
            data={alerts}
            keyExtractor={({ id }) => id}
            contentContainerStyle={padding}
            maintainVisibleContentPosition={{ disabled: true }}
            renderItem={({ item, index }) => (
              <CardSlice index={index} count={alerts.length}>
                <AlertRow
                  alert={item}
                  person={people.get(item.friendId)}
                  isNew={newIds.has(item.id)}
                  today={today}
                />
              </CardSlice>
            )}
            ListHeaderComponent={<PermissionCard style={styles.permission} />}
            ListEmptyComponent={
              <Notice icon="bell" title={t('alerts.empty.title')} message={t('alerts.empty.message')} />
            }
            ListFooterComponent={
              query.hasNextPage ? (
                <Button
                  kind="text"
                  label={t('alerts.older')}
                  busy={query.isFetchingNextPage}
                  onPress={() => void query.fetchNextPage({ throwOnError: true }).catch(toast.error)}
                  style={styles.older}
                />
              ) : null
            }
          />
        )}
      </QueryView>
    </Page>
  );
}

const styles = StyleSheet.create({ permission: { marginBottom: space.l }, older: { marginTop: space.m } });
