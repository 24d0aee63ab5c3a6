import type { Friend } from '@timeline/core/people/schemas';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useReachable } from '@/api/reachability';
import { Card } from '@/components/card';
import { confirm } from '@/components/confirm';
import { ListRow } from '@/components/list-row';
import { Section } from '@/components/section';
import { SwitchRow } from '@/components/switch-row';
import { goBack } from '@/navigation/go-back';
import { useIsWaiting } from '@/offline/edits';
import { askAndBlock, setHidden } from './shields';
import { partFrom, useFriendChange } from './use-friend-change';

export function FriendPrivacy({ friend, hidden }: { friend: Friend; hidden: boolean }): ReactElement {
  const { t } = useTranslation();
  const name = friend.displayName;
  const reachable = useReachable();
  const waiting = useIsWaiting({ kind: 'hide', personId: friend.id, name, on: hidden });
  const remove = useFriendChange(partFrom, { onSuccess: goBack });

  async function askAndRemove(): Promise<void> {
    const agreed = await confirm({
      title: t('friends.remove.title', { name }),
      message: t('friends.remove.message'),
      action: t('friends.remove.action'),
      destructive: true,
    });
    if (agreed) remove.mutate(friend.id);
  }

  return (
    <>
      <Section title={t('friends.profile.privacy')}>
        <Card rows>
          <SwitchRow
            icon="eye-off"
            title={t('friends.profile.hide')}
            subtitle={t(waiting && !reachable ? 'offline.onceSynced' : 'friends.profile.hideHint')}
            value={hidden}
            onChange={(on) => void setHidden(friend, on)}
          />
        </Card>
      </Section>
      <Card rows>
        <ListRow
          destructive
          icon="user-minus"
          title={t('friends.remove.action')}
          disabled={remove.isPending}
          onPress={() => void askAndRemove()}
        />
        <ListRow
          destructive
          icon="slash"
          title={t('friends.block.action')}
          onPress={async () => (await askAndBlock(friend)) && goBack()}
        />
      </Card>
    </>
  );
}
