import { MONTH_NAMES } from '@timeline/core/day-words';
import type { Friend } from '@timeline/core/people/schemas';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/app-text';
import { Notice } from '@/components/notice';
import { Page } from '@/components/page';
import { QueryView } from '@/components/query-view';
import { ViewableAvatar } from '@/photos/photo-viewer';
import { PingButton } from '@/pings/ping-button';
import { space } from '@/theme/tokens';
import { FriendTips } from '@/tips/friend-tips';
import { FriendPlans } from './friend-plans';
import { FriendPrivacy } from './friend-privacy';
import { useFriends } from './use-friends';

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useFriends();
  const friend = query.data?.friends.find((candidate) => candidate.id === id);
  return (
    <Page back title={friend?.displayName ?? t('friends.profile.title')}>
      <QueryView query={query}>
        {({ hiddenIds }) =>
          friend ? (
            <>
              <Introduction friend={friend} />
              <FriendPlans friendId={id} />
              <FriendTips person={friend} />
              <FriendPrivacy friend={friend} hidden={hiddenIds.includes(id)} />
            </>
          ) : (
            <Notice icon="user-x" title={t('friends.profile.gone')} />
          )
        }
      </QueryView>
    </Page>
  );
}

function Introduction({ friend }: { friend: Friend }): ReactElement {
  const { t } = useTranslation();
  const { handle, birthdayDay: day, birthdayMonth: month } = friend;
  return (
    <View style={styles.introduction}>
      <ViewableAvatar person={friend} size={72} />
      <View style={styles.words}>
        <AppText weight="medium">{`@${handle}`}</AppText>
        {!!day && !!month && (
          <AppText size="secondary" tone="secondary">
            {t('friends.profile.birthday', { day, month: MONTH_NAMES[month - 1]! })}
          </AppText>
        )}
      </View>
      <PingButton friend={friend} />
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: { flexDirection: 'row', alignItems: 'center', gap: space.l },
  words: { flex: 1 },
});
