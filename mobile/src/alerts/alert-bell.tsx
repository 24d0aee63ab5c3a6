import { skipToken, useQuery } from '@tanstack/react-query';
import type { Unread } from '@timeline/core/alerts/schemas';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { queryKeys } from '@/api/query-keys';
import { RoundButton } from '@/components/round-button';

export function AlertBell(): ReactElement {
  const { t } = useTranslation();
  // The listener keeps this up to date.
  const count = useQuery<Unread>({ queryKey: queryKeys.unreadAlerts, queryFn: skipToken }).data?.count ?? 0;
  return (
    <RoundButton
      icon="bell"
      label={t('alerts.bell', { count })}
      badge={count}
      onPress={() => router.push('/alerts')}
    />
  );
}
