import { useQuery } from '@tanstack/react-query';
import { inviteCodeSchema } from '@timeline/core/people/schemas';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { answer, api } from '@/api/client';
import { queryKeys } from '@/api/query-keys';
import { useProfile } from '@/auth/profile';
import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { Page } from '@/components/page';
import { QueryView } from '@/components/query-view';
import { announceRequest } from './announce-request';
import { useFriendChange } from './use-friend-change';
import { useFriends } from './use-friends';

export function InviteScreen(): ReactElement {
  const { t } = useTranslation();
  const { code } = useLocalSearchParams<{ code: string }>();
  const incomplete = inviteCodeSchema.safeParse(code).error?.issues[0];
  const invite = useQuery({
    queryKey: queryKeys.invite(code),
    queryFn: ({ signal }) => answer(api.GET('/invites/{code}', { params: { path: { code } }, signal })),
    enabled: !incomplete,
  });
  return (
    <Page back title={t('friends.invite.title')}>
      {incomplete ? (
        <Notice icon="link" title={incomplete.message} />
      ) : (
        <QueryView query={invite}>{({ handle }) => <Invitation code={code} handle={handle} />}</QueryView>
      )}
    </Page>
  );
}

const openFriends = (): void => router.dismissTo('/friends');

/** Opening a link sends nothing: the request, with the user's name and photo, goes only on their tap. */
function Invitation({ code, handle }: { code: string; handle: string }): ReactElement {
  const { t } = useTranslation();
  const profile = useProfile();
  const { data: list } = useFriends();
  const ask = useFriendChange(() => answer(api.POST('/invites/{code}', { params: { path: { code } } })), {
    onSuccess({ status }) {
      announceRequest(status, handle);
      openFriends();
    },
  });

  const isThem = (person: { handle: string }): boolean => person.handle === handle;
  const onward = <Button kind="outlined" label={t('friends.invite.toFriends')} onPress={openFriends} />;
  if (isThem(profile))
    return (
      <Notice icon="link" title={t('friends.invite.own')} message={t('friends.invite.ownMessage')}>
        {onward}
      </Notice>
    );
  if (list?.friends.some(isThem))
    return (
      <Notice icon="users" title={t('friends.invite.already', { handle })}>
        {onward}
      </Notice>
    );
  if (list?.outgoing.some(isThem))
    return (
      <Notice icon="clock" title={t('friends.invite.waiting', { handle })}>
        {onward}
      </Notice>
    );

  const hasAsked = list?.incoming.some(isThem);
  return (
    <Notice
      icon="user-plus"
      title={t('friends.invite.from', { handle })}
      message={t(hasAsked ? 'friends.askerSees' : 'friends.invite.message')}
    >
      <Button
        label={t(hasAsked ? 'friends.accept' : 'friends.invite.send')}
        busy={ask.isPending}
        onPress={() => ask.mutate(undefined)}
      />
    </Notice>
  );
}
