import type { JoinRequestList } from '@timeline/core/groups/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { answer, api } from '@/api/client';
import { Button } from '@/components/button';
import { RoundButton } from '@/components/round-button';
import { toast } from '@/components/toast';
import { PersonRow } from '@/friends/person-row';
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
    <PersonRow
      person={user}
      trailing={
        <>
          <Button
            small
            label={t('groups.page.approve')}
            aria-label={t('groups.page.approveName', { name })}
            busy={approve.isPending}
            onPress={() => approve.mutate()}
          />
          <RoundButton
            icon="x"
            label={t('groups.page.declineName', { name })}
            disabled={decline.isPending}
            onPress={() => decline.mutate()}
          />
        </>
      }
    />
  );
}
