import { useQuery } from '@tanstack/react-query';
import { spanInWords } from '@timeline/core/day-words';
import { LAST_DAY } from '@timeline/core/days';
import { seenStays } from '@timeline/core/offline/timeline-overlay';
import type { Person } from '@timeline/core/people/schemas';
import type { PlacesById } from '@timeline/core/places/schemas';
import type { OwnPlanList } from '@timeline/core/plans/schemas';
import { byStartDate, type Span, withoutSpan } from '@timeline/core/spans';
import { openingRange } from '@timeline/core/timeline/ranges';
import type { Segment } from '@timeline/core/timeline/schemas';
import { sightOf } from '@timeline/core/visibility/sight';
import { staysOf } from '@timeline/core/visibility/stays';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { answer, api } from '@/api/client';
import { queryKeys } from '@/api/query-keys';
import { useReachable } from '@/api/reachability';
import { useProfile } from '@/auth/profile';
import { AppText } from '@/components/app-text';
import { Card } from '@/components/card';
import { QueryView } from '@/components/query-view';
import { Sheet } from '@/components/sheet';
import { useQueuedChanges } from '@/offline/queue-store';
import { themed, usePairShades } from '@/theme/themed';
import { corner, size, space } from '@/theme/tokens';
import { useTimeline } from '@/timeline/use-timeline';
import { Aside } from '@/components/aside';
import { useToday } from '@/utils/use-today';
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

function Stretches({
  segments,
  places,
  days,
}: {
  segments: Segment[];
  places: PlacesById;
  days: Span;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useLook();
  const today = useToday();
  const shades = usePairShades(useProfile().colourPairId);
  const blanks = (segments as Span[]).reduce(withoutSpan, [days]);
  const stretches: (Span & Partial<Segment>)[] = [...segments, ...blanks].sort(byStartDate);
  return (
    <Card role="list">
      {stretches.map(({ startDate, endDate, state, kind, placeId }) => {
        const [backgroundColor, color] =
          kind === 'chapter' ? [shades.tint, shades.tintLabel] : [shades.solid, shades.solidLabel];
        const shown = { startDate, endDate: endDate === days.endDate ? LAST_DAY : endDate };
        return (
          <View
            key={startDate}
            role="listitem"
            accessible
            style={[styles.band, state ? { backgroundColor } : styles.blank]}
          >
            <AppText size="secondary" weight="strong" tone="secondary" style={state && { color }}>
              {state
                ? t(`plans.preview.${state}`, { city: places[placeId!]!.name })
                : t('plans.preview.blank')}
            </AppText>
            <AppText size="secondary" tone="secondary" style={state && { color }}>
              {spanInWords(shown, today)}
            </AppText>
          </View>
        );
      })}
    </Card>
  );
}

const useLook = themed((colours) => ({
  band: {
    minHeight: size.tap,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: space.m,
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    borderRadius: corner.input,
  },
  blank: { borderWidth: 1, borderStyle: 'dashed', borderColor: colours.inputEdge },
}));
