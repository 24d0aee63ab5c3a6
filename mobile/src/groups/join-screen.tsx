import { useQuery } from '@tanstack/react-query';
import type { GroupLink } from '@timeline/core/groups/schemas';
import { inviteCodeSchema } from '@timeline/core/people/schemas';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { answer, api } from '@/api/client';
import { queryKeys } from '@/api/query-keys';
import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Notice } from '@/components/notice';
import { Page } from '@/components/page';
import { QueryView } from '@/components/query-view';
import { OpenGroupsButton } from './open-groups-button';
import { SharingNote } from './sharing-note';
import { useGroupChange } from './use-groups';

export function JoinScreen(): ReactElement {
  const { t } = useTranslation();
  const { code } = useLocalSearchParams<{ code: string }>();
  const cutShort = inviteCodeSchema.safeParse(code).error?.issues[0]?.message;
  const link = useQuery({
    queryKey: queryKeys.groupLink(code),
    queryFn: ({ signal }) => answer(api.GET('/groups/{code}/join', { params: { path: { code } }, signal })),
    enabled: !cutShort,
  });
  return (
    <Page back title={t('groups.join.title')} onRefresh={cutShort ? undefined : link.refetch}>
      {cutShort ? (
        <Notice icon="link" title={cutShort} />
      ) : (
        <QueryView query={link}>{(group) => <Standing code={code} group={group} />}</QueryView>
      )}
    </Page>
  );
}

/** Opening a link sends nothing. The request goes on a tap, once the user has read what members will see. */
function Standing({ code, group: { id, name, status } }: { code: string; group: GroupLink }): ReactElement {
  const { t } = useTranslation();
  const ask = useGroupChange(() => answer(api.POST('/groups/{code}/join', { params: { path: { code } } })));

  if (status === 'member')
    return (
      <Notice icon="check" title={t('groups.join.member', { name })}>
        <Button label={t('groups.page.timeline')} onPress={() => router.dismissTo(`/?group=${id}`)} />
      </Notice>
    );
  if (status === 'pending')
    return (
      <Notice
        icon="clock"
        title={t('groups.join.pending', { name })}
        message={t('groups.join.pendingMessage')}
      >
        <OpenGroupsButton />
      </Notice>
    );
  return (
    <>
      <Card>
        <AppText size="lead" heading={2}>
          {name}
        </AppText>
        <AppText tone="secondary">{t(`groups.join.${status}`)}</AppText>
      </Card>
      <SharingNote />
      <Button label={t('groups.join.ask')} busy={ask.isPending} onPress={() => ask.mutate()} />
    </>
  );
}
