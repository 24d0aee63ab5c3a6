import type { Person } from '@timeline/core/people/schemas';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { ListRow } from '@/components/list-row';
import { Sheet } from '@/components/sheet';
import { toast } from '@/components/toast';
import { AskerRow } from './asker-row';
import { PersonRow } from './person-row';
import { askAndBlock } from './shields';
import { acceptRequest, partFrom, useFriendChange, withdrawRequest } from './use-friend-change';

type Named = Person & { handle: string };

export function FriendRow({ friend }: { friend: Named }): ReactElement {
  return <PersonRow person={friend} onPress={() => router.push(`/friends/${friend.id}`)} />;
}

export function IncomingRow({ asker }: { asker: Named }): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const name = asker.displayName;
  const accept = useFriendChange(acceptRequest, {
    onSuccess: () => toast.done(t('friends.nowFriends', { name })),
  });
  const decline = useFriendChange(partFrom);
  const accepting = {
    label: t('friends.accept'),
    busy: accept.isPending,
    onPress: () => accept.mutate(asker.id),
  };
  const declining = { busy: decline.isPending, onPress: () => decline.mutate(asker.id) };
  return (
    <>
      <AskerRow
        person={asker}
        onPress={() => setOpen(true)}
        yes={{ ...accepting, spoken: t('friends.acceptName', { name }) }}
        no={{ ...declining, spoken: t('friends.declineName', { name }) }}
      />
      <Sheet open={open} onClose={() => setOpen(false)} title={name} subtitle={`@${asker.handle}`}>
        <AppText tone="secondary">{t('friends.askerSees')}</AppText>
        <Button {...accepting} />
        <Button kind="outlined" label={t('friends.decline')} {...declining} />
        <Button
          kind="text"
          destructive
          label={t('friends.block.action')}
          onPress={() => void askAndBlock(asker)}
        />
      </Sheet>
    </>
  );
}

export function OutgoingRow({ handle }: { handle: string }): ReactElement {
  const { t } = useTranslation();
  const withdraw = useFriendChange(withdrawRequest);
  return (
    <ListRow
      icon="clock"
      title={`@${handle}`}
      trailing={
        <Button
          small
          kind="text"
          label={t('common.cancel')}
          aria-label={t('friends.withdrawName', { handle })}
          busy={withdraw.isPending}
          onPress={() => withdraw.mutate(handle)}
        />
      }
    />
  );
}
