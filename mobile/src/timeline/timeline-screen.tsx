import type { Span } from '@timeline/core/spans';
import { openingRange, yearsBeyond } from '@timeline/core/timeline/ranges';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AlertBell } from '@/alerts/alert-bell';
import { useProfile } from '@/auth/profile';
import { Avatar } from '@/components/avatar';
import { Page } from '@/components/page';
import { QueryView } from '@/components/query-view';
import { RoundButton } from '@/components/round-button';
import { Tappable } from '@/components/tappable';
import { corner, size } from '@/theme/tokens';
import { useToday } from '@/utils/use-today';
import { BeyondNotice } from './beyond-notice';
import { GroupTabs } from './group-tabs';
import { TimelineView } from './timeline-view';
import { useIsShort } from './use-is-short';
import { useTimeline } from './use-timeline';

export function TimelineScreen(): ReactElement {
  const { t } = useTranslation();
  const profile = useProfile();
  const today = useToday();
  const short = useIsShort();
  const groupId = useLocalSearchParams<{ group?: string }>().group || undefined;
  const [days, setDays] = useState<Span>();
  const query = useTimeline({ groupId, days });

  // Scrolling reports often. Only a change in the years to load is worth a render.
  const loaded = openingRange(today);
  const yearsOf = (span: Span | undefined): string => (span ? yearsBeyond(loaded, span).join() : '');
  const asked = yearsOf(days);
  const loadNear = (near: Span): void => void (yearsOf(near) !== asked && setDays(near));

  const actions = (
    <>
      {short && (
        <RoundButton
          icon="users"
          label={t('timeline.crossings.title')}
          onPress={() => router.push('/crossings')}
        />
      )}
      <AlertBell />
      <Tappable
        aria-label={t('timeline.settings')}
        onPress={() => router.push('/settings')}
        style={{ borderRadius: corner.round }}
      >
        <Avatar person={profile} size={size.tap} />
      </Tappable>
    </>
  );
  return (
    <Page fullWidth scroll={false} title={t('timeline.title')} actions={actions}>
      <GroupTabs groupId={groupId} />
      <QueryView query={query}>
        {(timeline) => (
          <TimelineView {...{ timeline, groupId }} pendingIds={query.pendingIds} onDaysNear={loadNear}>
            {query.beyond !== 'loaded' && <BeyondNotice state={query.beyond} />}
          </TimelineView>
        )}
      </QueryView>
    </Page>
  );
}
