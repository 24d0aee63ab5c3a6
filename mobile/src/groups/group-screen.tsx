import { useQuery } from '@tanstack/react-query';
import type { Group } from '@timeline/core/groups/schemas';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { answer, api } from '@/api/client';
import { errorMessage } from '@/api/errors';
import { queryKeys } from '@/api/query-keys';
import { useProfile } from '@/auth/profile';
import { Card } from '@/components/card';
import { CardList } from '@/components/card-list';
import { ListRow } from '@/components/list-row';
import { Notice } from '@/components/notice';
import { Page } from '@/components/page';
import { QueryView, Spinner } from '@/components/query-view';
import { PersonRow } from '@/friends/person-row';
import { useFriends } from '@/friends/use-friends';
import { dotted } from '@/utils/dotted';
import { shareLink } from '@/utils/share-link';
import { GroupEndings } from './group-endings';
import { MemberSheet } from './member-sheet';
import { OpenGroupsButton } from './open-groups-button';
import { RequestRow } from './request-row';
import { aboutGroup, useGroups } from './use-groups';

export function GroupScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useGroups();
  const group = query.data?.groups.find((own) => own.id === id);
  return (
    <Page
      back
      scroll={false}
      title={group?.name ?? t('groups.page.title')}
      subtitle={group && t('groups.members', { count: group.members.length })}
    >
      <QueryView query={query}>
        {() => {
          if (group) return <GroupDetails group={group} refetch={query.refetch} />;
          if (query.isFetching) return <Spinner />;
          return (
            <Notice icon="slash" title={t('groups.page.gone')}>
              <OpenGroupsButton />
            </Notice>
          );
        }}
      </QueryView>
    </Page>
  );
}

function GroupDetails({ group, refetch }: { group: Group; refetch: () => Promise<unknown> }): ReactElement {
  const { t } = useTranslation();
  const { id, name, members, inviteUrl } = group;
  const profile = useProfile();
  const { data: friendList } = useFriends();
  const [openId, setOpenId] = useState<string>();
  const opened = members.find((member) => member.id === openId);
  const requests = useQuery({
    queryKey: queryKeys.joinRequests(id),
    queryFn: ({ signal }) => answer(api.GET('/groups/{id}/requests', { ...aboutGroup(id), signal })),
    enabled: group.admin,
    staleTime: 0,
  });

  const hiddenIds = new Set(friendList?.hiddenIds);
  const blockedIds = new Set(friendList?.blocked.map((person) => person.id));
  const standingOf = (member: Group['members'][number]): string =>
    dotted(
      member.id === profile.id && t('common.you'),
      member.admin && t('groups.page.admin'),
      blockedIds.has(member.id)
        ? t('groups.page.blocked')
        : hiddenIds.has(member.id) && t('groups.page.hidden'),
    );

  return (
    <>
      <CardList
        onRefresh={() => Promise.all([refetch(), group.admin && requests.refetch()])}
        header={
          <Card rows>
            <ListRow
              icon="align-left"
              title={t('groups.page.timeline')}
              onPress={() => router.dismissTo(`/?group=${id}`)}
            />
            {!!inviteUrl && (
              <ListRow
                icon="link"
                title={t('groups.page.share')}
                subtitle={t('groups.page.shareHint')}
                onPress={() => void shareLink(inviteUrl, t('groups.page.invitation', { name }))}
              />
            )}
          </Card>
        }
        sections={[
          {
            title: t('groups.page.requests'),
            rows: (requests.data?.requests ?? []).map((request) => (
              <RequestRow key={request.id} groupId={id} request={request} />
            )),
            empty: requests.error && group.requestCount > 0 ? errorMessage(requests.error) : undefined,
          },
          {
            title: t('groups.page.members'),
            rows: members.map((member) => (
              <PersonRow
                key={member.id}
                person={member}
                subtitle={standingOf(member)}
                onPress={member.id === profile.id ? undefined : () => setOpenId(member.id)}
              />
            )),
          },
        ]}
        footer={<GroupEndings group={group} />}
      />
      {opened && (
        <MemberSheet
          group={group}
          member={opened}
          hidden={hiddenIds.has(opened.id)}
          blocked={blockedIds.has(opened.id)}
          onClose={() => setOpenId(undefined)}
        />
      )}
    </>
  );
}
