import { dayInWords, spanInWords } from '@timeline/core/day-words';
import type { Segment } from '@timeline/core/timeline/schemas';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { CardList } from '@/components/card-list';
import { ListRow } from '@/components/list-row';
import { Notice } from '@/components/notice';
import { Sheet } from '@/components/sheet';
import { useFriends } from '@/friends/use-friends';
import { useToday } from '@/utils/use-today';
import { cityOf, type Lane } from './grid/lanes';

const ICONS = { trip: 'send', festival: 'music', chapter: 'home' } as const;

export interface Choice {
  lane: Lane;
  /** The plans under a tap. Without them the whole row is listed. */
  planIds?: string[];
}

interface Props extends Choice {
  pendingIds: ReadonlySet<string>;
  onOpenPlan: (planId: string) => void;
  onClose: () => void;
}

/** One line for each plan, from its first day shown to its last. */
function plansOf({ segments }: Lane): Segment[] {
  const plans = new Map<string, Segment>();
  for (const segment of segments)
    plans.set(segment.planId, { ...(plans.get(segment.planId) ?? segment), endDate: segment.endDate });
  return [...plans.values()];
}

/** Picks among plans too close to tap apart, or among all of one row's, which is how a keyboard reaches them. */
export function PlanChooser({ lane, planIds, pendingIds, onOpenPlan, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const isFriend = useFriends().data?.friends.some(({ id }) => id === lane.user.id);
  const plans = plansOf(lane);

  const row = (plan: Segment): ReactElement => (
    <ListRow
      key={plan.planId}
      icon={ICONS[plan.kind]}
      title={cityOf(lane, plan)}
      // A band is cut to the days that are loaded, so its ends are not the dates of the move.
      subtitle={
        plan.kind === 'chapter'
          ? t(plan.startDate > today ? 'timeline.chooser.homeFrom' : 'timeline.chooser.home', {
              day: dayInWords(plan.startDate, today),
            })
          : spanInWords(plan, today)
      }
      value={pendingIds.has(plan.planId) ? t('timeline.chooser.pending') : undefined}
      onPress={() => onOpenPlan(plan.planId)}
    />
  );

  if (planIds) {
    return (
      <Sheet open title={t('timeline.chooser.title')} onClose={onClose}>
        <Card rows>{plans.filter(({ planId }) => planIds.includes(planId)).map(row)}</Card>
      </Sheet>
    );
  }

  const openProfile = (): void => {
    onClose();
    router.push({ pathname: '/friends/[id]', params: { id: lane.user.id } });
  };
  return (
    <Sheet
      open
      scroll={false}
      title={lane.own ? t('timeline.chooser.own') : lane.user.displayName}
      onClose={onClose}
    >
      <CardList
        sections={[
          {
            title: t('timeline.chooser.coming'),
            rows: plans.filter(({ endDate }) => endDate >= today).map(row),
          },
          {
            title: t('timeline.earlier'),
            rows: plans
              .filter(({ endDate }) => endDate < today)
              .reverse()
              .map(row),
          },
        ]}
        header={
          isFriend ? (
            <Button
              small
              kind="outlined"
              icon="user"
              label={t('timeline.chooser.profile')}
              onPress={openProfile}
            />
          ) : undefined
        }
        footer={
          plans.length === 0 ? <Notice icon="calendar" title={t('timeline.chooser.none')} /> : undefined
        }
      />
    </Sheet>
  );
}
