import type { Group } from '@timeline/core/groups/schemas';
import { needsSuccessor } from '@timeline/core/groups/succession';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { answer, api } from '@/api/client';
import { useProfile } from '@/auth/profile';
import { Card } from '@/components/card';
import { confirm } from '@/components/confirm';
import { ListRow } from '@/components/list-row';
import { PeoplePicker } from '@/components/people-picker';
import { toast } from '@/components/toast';
import { aboutGroup, useGroupChange } from './use-groups';

/** Ending the current link, and leaving. */
export function GroupEndings({ group: { id, name, admin, members } }: { group: Group }): ReactElement {
  const { t } = useTranslation();
  const profile = useProfile();
  const [choosing, setChoosing] = useState(false);
  const others = members.filter((member) => member.id !== profile.id);
  const replaceLink = useGroupChange(() => answer(api.POST('/groups/{id}/link', aboutGroup(id))), {
    onDone: () => toast.done(t('groups.link.done')),
  });
  const leave = useGroupChange(async (successorId: string | undefined) => {
    await answer(api.POST('/groups/{id}/leave', { ...aboutGroup(id), body: { successorId } }));
    router.dismissTo('/groups');
  });

  async function askAndReplace(): Promise<void> {
    const question = {
      title: t('groups.link.title'),
      message: t('groups.link.message'),
      action: t('groups.link.action'),
    };
    if (await confirm(question)) replaceLink.mutate();
  }

  async function askAndLeave(successorId?: string): Promise<void> {
    const successor = others.find((member) => member.id === successorId);
    const handOver = successor ? `${t('groups.leave.handOver', { name: successor.displayName })} ` : '';
    const agreed = await confirm({
      title: t('groups.leave.title', { name }),
      message: handOver + t(others.length > 0 ? 'groups.leave.message' : 'groups.leave.last'),
      action: t('groups.leave.action'),
      destructive: true,
    });
    if (agreed) leave.mutate(successorId);
  }

  return (
    <>
      <Card rows>
        {admin && (
          <ListRow
            icon="refresh-cw"
            title={t('groups.link.row')}
            mark={null}
            disabled={replaceLink.isPending}
            onPress={() => void askAndReplace()}
          />
        )}
        <ListRow
          destructive
          icon="log-out"
          title={t('groups.leave.action')}
          disabled={leave.isPending}
          onPress={() => (needsSuccessor(members, profile.id) ? setChoosing(true) : void askAndLeave())}
        />
      </Card>
      <PeoplePicker
        single
        open={choosing}
        onClose={() => setChoosing(false)}
        title={t('groups.leave.successor')}
        people={others}
        chosenIds={[]}
        onChange={([successorId]) => void askAndLeave(successorId)}
      />
    </>
  );
}
