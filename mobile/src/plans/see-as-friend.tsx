import { useQuery } from '@tanstack/react-query';
import { seenStays } from '@timeline/core/offline/timeline-overlay';
import type { Person } from '@timeline/core/people/schemas';
import type { OwnPlanList } from '@timeline/core/plans/schemas';
import type { Span } from '@timeline/core/spans';
import { openingRange } from '@timeline/core/timeline/ranges';
import { sightOf } from '@timeline/core/visibility/sight';
import { staysOf } from '@timeline/core/visibility/stays';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { answer, api } from '@/api/client';
import { queryKeys } from '@/api/query-keys';
import { useReachable } from '@/api/reachability';
import { QueryView } from '@/components/query-view';
import { Sheet } from '@/components/sheet';
import { useQueuedChanges } from '@/offline/queue-store';
import { useTimeline } from '@/timeline/use-timeline';
import { Aside } from '@/components/aside';
import { useToday } from '@/utils/use-today';
import { Stretches } from './stretches';
import { useAcquaintances } from './use-acquaintances';
import { useOwnPlans } from './use-own-plans';

interface Props {
  friend: Person;
  /** The user's plans with an unsaved one among them, and the days around it. */
  draft?: { own: OwnPlanList; days: Span };
}

/** The user's row as one friend gets it. */
export function SeeAsFriend({
  open,
  onClose,
  ...view
}: Props & { open: boolean; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet open={open} onClose={onClose} title={t('plans.preview.title', { name: view.friend.displayName })}>
      <FriendsView {...view} />
    </Sheet>
  );
}

function FriendsView({ friend, draft }: Props): ReactElement {
  const today = useToday();
  const own = useOwnPlans().data;
  const reachable = useReachable();
  const unsynced = useQueuedChanges().length > 0;
  const days = { ...openingRange(today), startDate: today };
  if (draft) return <WorkedOut friend={friend} {...draft} unsynced />;
  if (own && (unsynced || !reachable)) return <WorkedOut {...{ friend, own, days, unsynced }} />;
  return <FromServer friend={friend} days={days} />;
}

function FromServer({ friend, days }: { friend: Person; days: Span }): ReactElement {
  const params = { path: { userId: friend.id }, query: { from: days.startDate, to: days.endDate } };
  const query = useQuery({
    queryKey: queryKeys.viewOfMe(friend.id),
    queryFn: ({ signal }) => answer(api.GET('/friends/{userId}/view-of-me', { params, signal })),
    staleTime: 0,
    gcTime: 0,
  });
  return (
    <QueryView query={query}>
      {({ rows, places }) => <Stretches segments={rows[0]!.segments} places={places} days={days} />}
    </QueryView>
  );
}

/** For what the server does not have yet: the same rule, run on the friend's days that the user can see. */
function WorkedOut(props: { friend: Person; own: OwnPlanList; days: Span; unsynced: boolean }): ReactElement {
  const { friend, own, days, unsynced } = props;
  const { t } = useTranslation();
  const { bondOf } = useAcquaintances();
  const timeline = useTimeline({ days }).data;
  const row = timeline?.rows.find(({ user }) => user.id === friend.id);
  const stays = staysOf(own.plans, days);
  const { segments } = sightOf(
    row && timeline ? seenStays(row, timeline.places) : [],
    stays,
    bondOf(friend.id),
  );
  return (
    <>
      <Stretches segments={segments} places={own.places} days={days} />
      {unsynced && <Aside icon="clock" text={t('plans.preview.onceSaved')} />}
      {stays.some(({ plan }) => plan.audience === 'crossing') && (
        <Aside icon="shuffle" text={t('plans.preview.crossingOnly')} />
      )}
    </>
  );
}
