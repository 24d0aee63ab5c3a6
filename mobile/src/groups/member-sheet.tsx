import type { Group } from '@timeline/core/groups/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { answer, api } from '@/api/client';
import { Card } from '@/components/card';
import { confirm } from '@/components/confirm';
import { ListRow } from '@/components/list-row';
import { Sheet } from '@/components/sheet';
import { HideSwitch } from '@/friends/hide-switch';
import { askAndBlock } from '@/friends/shields';
import { useGroupChange } from './use-groups';

interface Props {
  group: Group;
  member: Group['members'][number];
  hidden: boolean;
  blocked: boolean;
  onClose: () => void;
}

const ADMIN_ACTS = {
  promote: (path: { id: string; userId: string }) =>
    api.PUT('/groups/{id}/admins/{userId}', { params: { path } }),
  remove: (path: { id: string; userId: string }) =>
    api.DELETE('/groups/{id}/members/{userId}', { params: { path } }),
};
type AdminAct = keyof typeof ADMIN_ACTS;

export function MemberSheet({ group, member, hidden, blocked, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const name = member.displayName;
  const change = useGroupChange(
    (act: AdminAct) => answer(ADMIN_ACTS[act]({ id: group.id, userId: member.id })),
    { onDone: onClose },
  );

  function adminRow(act: AdminAct, icon: 'shield' | 'user-minus'): ReactElement {
    const action = t(`groups.${act}.action`);
    const destructive = act === 'remove';
    const question = {
      title: t(`groups.${act}.title`, { name }),
      message: t(`groups.${act}.message`),
      action,
      destructive,
    };
    return (
      <ListRow
        icon={icon}
        title={action}
        destructive={destructive}
        disabled={change.isPending}
        onPress={async () => (await confirm(question)) && change.mutate(act)}
      />
    );
  }

  return (
    <Sheet open onClose={onClose} title={name}>
      <Card rows>
        <HideSwitch person={member} hidden={hidden} />
        {group.admin && !member.admin && adminRow('promote', 'shield')}
        {group.admin && adminRow('remove', 'user-minus')}
        {!blocked && (
          <ListRow
            destructive
            icon="slash"
            title={t('friends.block.action')}
            onPress={async () => (await askAndBlock(member)) && onClose()}
          />
        )}
      </Card>
    </Sheet>
  );
}
