import { BIRTHDAY_DAYS_SHOWN, comingBirthdays } from '@timeline/core/around/birthdays';
import { friendsAround, thisWeekend } from '@timeline/core/around/weekend';
import { dayInWords, spanInWords } from '@timeline/core/day-words';
import type { Day } from '@timeline/core/days';
import type { Friend, Person } from '@timeline/core/people/schemas';
import type { Timeline } from '@timeline/core/timeline/schemas';
import { segmentOn } from '@timeline/core/timeline/whereabouts';
import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { CardList, type CardSection } from '@/components/card-list';
import { Notice } from '@/components/notice';
import { Page } from '@/components/page';
import { QueryView } from '@/components/query-view';
import { PersonRow } from '@/friends/person-row';
import { useFriends } from '@/friends/use-friends';
import { PingButton } from '@/pings/ping-button';
import { useTimeline } from '@/timeline/use-timeline';
import { dotted } from '@/utils/dotted';
import { useRefetchOnReturn } from '@/utils/use-refetch-on-return';
import { useToday } from '@/utils/use-today';

export function AroundScreen(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const timeline = useTimeline();
  const friends = useFriends();
  const refetch = (): Promise<unknown> => Promise.all([timeline.refetch(), friends.refetch()]);
  useRefetchOnReturn(timeline.refetch);
  useRefetchOnReturn(friends.refetch);
  const data = timeline.data && friends.data && { timeline: timeline.data, friends: friends.data.friends };

  return (
    <Page
      title={t('around.title')}
      scroll={false}
      actions={
        <Button
          small
          kind="outlined"
          icon="music"
          label={t('festivals.title')}
          onPress={() => router.push('/festivals')}
        />
      }
    >
      <QueryView
        query={{ data, error: timeline.error ?? friends.error, refetch }}
        isEmpty={({ friends }) => friends.length === 0}
        empty={
          <Notice icon="sun" title={t('around.noFriendsTitle')} message={t('around.noFriends')}>
            <Button label={t('around.addFriends')} onPress={() => router.navigate('/friends')} />
          </Notice>
        }
      >
        {({ timeline, friends }) => (
          <CardList
            onRefresh={refetch}
            sections={[weekendSection(t, timeline, today), birthdaySection(t, friends, today)]}
          />
        )}
      </QueryView>
    </Page>
  );
}

const pingableRow = (friend: Person, subtitle: string): ReactElement => (
  <PersonRow
    key={friend.id}
    person={friend}
    subtitle={subtitle}
    onPress={() => router.push(`/friends/${friend.id}`)}
    trailing={<PingButton friend={friend} />}
  />
);

function weekendSection(t: TFunction, { rows: [own, ...others], places }: Timeline, today: Day): CardSection {
  const weekend = thisWeekend(today);
  const placeId = own && segmentOn(own, today)?.placeId;
  if (!placeId) return { title: t('around.weekend'), rows: [], empty: t('around.noCity') };
  const city = places[placeId]!.name;
  return {
    title: t('around.weekendIn', { city }),
    note: spanInWords(weekend, today),
    rows: friendsAround(others, placeId, weekend).map(({ user, state, days }) =>
      pingableRow(user, dotted(t(`around.state.${state}`), t(`around.days.${days}`))),
    ),
    empty: t('around.nobody', { city }),
  };
}

const birthdaySection = (t: TFunction, friends: Friend[], today: Day): CardSection => ({
  title: t('around.birthdays'),
  rows: comingBirthdays(friends, today).map(({ friend, day, daysAway }) =>
    pingableRow(
      friend,
      daysAway < 2
        ? t(daysAway === 0 ? 'around.today' : 'around.tomorrow')
        : t('around.inDays', { day: dayInWords(day, day), days: daysAway }),
    ),
  ),
  empty: t('around.noBirthdays', { days: BIRTHDAY_DAYS_SHOWN }),
});
