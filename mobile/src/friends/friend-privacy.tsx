import type { Friend } from '@timeline/core/people/schemas';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/card';
import { confirm } from '@/components/confirm';
import { ListRow } from '@/components/list-row';
import { Section } from '@/components/section';
import { goBack } from '@/navigation/go-back';
import { SeeAsFriend } from '@/plans/see-as-friend';
import { HideSwitch } from './hide-switch';
import { askAndBlock } from './shields';
import { partFrom, useFriendChange } from './use-friend-change';

export function FriendPrivacy({ friend, hidden }: { friend: Friend; hidden: boolean }): ReactElement {
  const { t } = useTranslation();
  const name = friend.displayName;
  const [previewing, setPreviewing] = useState(false);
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
          <HideSwitch person={friend} hidden={hidden} />
          <ListRow icon="eye" title={t('plans.preview.openFor')} onPress={() => setPreviewing(true)} />
        </Card>
        <SeeAsFriend friend={friend} open={previewing} onClose={() => setPreviewing(false)} />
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
