import type { Group, GroupList } from '@timeline/core/groups/schemas';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { answer, api } from '@/api/client';
import { Button } from '@/components/button';
import { CardList } from '@/components/card-list';
import { Faces } from '@/components/faces';
import { ListRow } from '@/components/list-row';
import { Page } from '@/components/page';
import { QueryView } from '@/components/query-view';
import { proposalSections } from '@/group-trips/proposal-sections';
import { useProposals } from '@/group-trips/use-proposals';
import { dotted } from '@/utils/dotted';
import { useRefetchOnReturn } from '@/utils/use-refetch-on-return';
import { useToday } from '@/utils/use-today';
import { aboutGroup, useGroupChange, useGroups } from './use-groups';

export function GroupsScreen(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const groups = useGroups();
  const proposals = useProposals();
  const refetch = (): Promise<unknown> => Promise.all([groups.refetch(), proposals.refetch()]);
  useRefetchOnReturn(groups.refetch);
  useRefetchOnReturn(proposals.refetch);
  const data = groups.data && proposals.data && { ...groups.data, ...proposals.data };

  return (
    <Page title={t('groups.title')} scroll={false}>
      <QueryView query={{ data, error: groups.error ?? proposals.error, refetch }}>
        {({ groups, waiting, proposals }) => (
          <CardList
            onRefresh={refetch}
            sections={[
              {
                title: t('groups.yours'),
                action: (
                  <Button
                    small
                    kind="text"
                    icon="plus"
                    label={t('groups.new')}
                    onPress={() => router.push('/groups/new')}
                  />
                ),
                rows: [
                  ...groups.map((group) => <GroupRow key={group.id} group={group} />),
                  ...waiting.map((group) => <WaitingRow key={group.id} group={group} />),
                ],
                empty: t('groups.none'),
              },
              ...proposalSections(t, proposals, today),
            ]}
          />
        )}
      </QueryView>
    </Page>
  );
}

function GroupRow({ group: { id, name, members, requestCount } }: { group: Group }): ReactElement {
  const { t } = useTranslation();
  const requests = requestCount > 0 && t('groups.requestCount', { count: requestCount });
  return (
    <ListRow
      title={name}
      subtitle={dotted(t('groups.members', { count: members.length }), requests)}
      mark={<Faces people={members} />}
      onPress={() => router.push(`/groups/${id}`)}
    />
  );
}

function WaitingRow({ group: { id, name } }: { group: GroupList['waiting'][number] }): ReactElement {
  const { t } = useTranslation();
  const withdraw = useGroupChange(() => answer(api.DELETE('/groups/{id}/requests/mine', aboutGroup(id))));
  return (
    <ListRow
      title={name}
      subtitle={t('groups.waiting')}
      trailing={
        <Button
          small
          kind="text"
          label={t('groups.withdraw')}
          aria-label={t('groups.withdrawName', { name })}
          busy={withdraw.isPending}
          onPress={() => withdraw.mutate()}
        />
      }
    />
  );
}
