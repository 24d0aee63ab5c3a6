import type { JoinRequestList } from '@timeline/core/groups/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { answer, api } from '@/api/client';
import { toast } from '@/components/toast';
import { AskerRow } from '@/friends/asker-row';
import { useGroupChange } from './use-groups';

interface Props {
  groupId: string;
  request: JoinRequestList['requests'][number];
}

export function RequestRow({ groupId, request: { id: requestId, user } }: Props): ReactElement {
  const { t } = useTranslation();
  const name = user.displayName;
  const which = { params: { path: { id: groupId, requestId } } };
  const approve = useGroupChange(() => answer(api.POST('/groups/{id}/requests/{requestId}/approve', which)), {
    onDone: () => toast.done(t('groups.page.approved', { name })),
  });
  const decline = useGroupChange(() => answer(api.POST('/groups/{id}/requests/{requestId}/decline', which)));
  return (
    <AskerRow
      person={user}
      yes={{
        label: t('groups.page.approve'),
        spoken: t('groups.page.approveName', { name }),
        busy: approve.isPending,
        onPress: () => approve.mutate(),
      }}
      no={{
        spoken: t('friends.declineName', { name }),
        busy: decline.isPending,
        onPress: () => decline.mutate(),
      }}
    />
  );
}
