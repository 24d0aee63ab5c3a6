import { dayInWords, spansInWords } from '@timeline/core/day-words';
import type { Day } from '@timeline/core/days';
import { covers } from '@timeline/core/spans';
import type { Segment, Timeline } from '@timeline/core/timeline/schemas';
import { router } from 'expo-router';
import groupBy from 'lodash/groupBy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/app-text';
import { Card } from '@/components/card';
import { ListRow } from '@/components/list-row';
import { QueryView } from '@/components/query-view';
import { Section } from '@/components/section';
import { useTimeline } from '@/timeline/use-timeline';
import { useToday } from '@/utils/use-today';

const ICONS = { chapter: 'home', trip: 'navigation', festival: 'music' } as const;

/** The segments of each plan that is not over, in date order. A home is split by the trips made from it. */
function comingPlans({ rows }: Timeline, friendId: string, today: Day): Segment[][] {
  const segments = rows.find((row) => row.user.id === friendId)?.segments ?? [];
  return Object.values(groupBy(segments, 'planId')).filter((parts) =>
    parts.some(({ endDate }) => endDate >= today),
  );
}

/** Read from the timeline, so it shows exactly the days that the viewer may see. */
export function FriendPlans({ friendId }: { friendId: string }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const query = useTimeline();

  const datesOf = (parts: Segment[]): string => {
    const { kind, startDate } = parts[0]!;
    if (kind !== 'chapter') return spansInWords(parts, today);
    return startDate > today
      ? t('friends.profile.homeFrom', { day: dayInWords(startDate, today) })
      : t('friends.profile.home');
  };

  return (
    <Section title={t('friends.profile.plans')}>
      <QueryView
        query={query}
        isEmpty={(timeline) => comingPlans(timeline, friendId, today).length === 0}
        empty={<AppText tone="secondary">{t('friends.profile.noPlans')}</AppText>}
      >
        {(timeline) => (
          <Card rows>
            {comingPlans(timeline, friendId, today).map((parts) => {
              const { planId, kind, placeId } = parts[0]!;
              return (
                <ListRow
                  key={planId}
                  icon={ICONS[kind]}
                  title={timeline.places[placeId]?.name ?? ''}
                  subtitle={datesOf(parts)}
                  value={parts.some((part) => covers(part, today)) ? t('friends.profile.now') : undefined}
                  onPress={() => router.push({ pathname: '/', params: { plan: planId } })}
                />
              );
            })}
          </Card>
        )}
      </QueryView>
    </Section>
  );
}
