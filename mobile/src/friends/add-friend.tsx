import { zodResolver } from '@hookform/resolvers/zod';
import { handleSchema } from '@timeline/core/people/schemas';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { answer, api } from '@/api/client';
import { errorMessage } from '@/api/errors';
import { useProfile } from '@/auth/profile';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { FormInput } from '@/components/form-input';
import { ListRow } from '@/components/list-row';
import { space } from '@/theme/tokens';
import { shareLink } from '@/utils/share-link';
import { announceRequest } from './announce-request';
import { useFriendChange } from './use-friend-change';

const formSchema = z.object({ handle: handleSchema });

/** The two ways to add someone: their exact handle, or your link. */
export function AddFriend(): ReactElement {
  const { t } = useTranslation();
  const profile = useProfile();
  const { control, handleSubmit, setError, setValue } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { handle: '' },
    reValidateMode: 'onSubmit',
  });
  const ask = useFriendChange(
    (handle: string) => answer(api.POST('/friends/requests', { body: { handle } })),
    {
      onSuccess({ status }, handle) {
        setValue('handle', '');
        announceRequest(status, handle);
      },
      onError: (error) => setError('handle', { message: errorMessage(error) }),
    },
  );
  const submit = (): void => void handleSubmit(({ handle }) => ask.mutate(handle))();

  return (
    <View style={styles.ways}>
      <View style={styles.line}>
        <FormInput
          control={control}
          name="handle"
          hideLabel
          icon="at-sign"
          label={t('friends.handle')}
          placeholder={t('friends.handle')}
          autoCapitalize="none"
          autoCorrect={false}
          autoComplete="off"
          returnKeyType="send"
          onSubmitEditing={submit}
          style={styles.input}
        />
        <Button label={t('friends.add')} busy={ask.isPending} onPress={submit} />
      </View>
      <Card rows>
        <ListRow
          icon="link"
          title={t('friends.shareLink')}
          subtitle={t('friends.yourHandle', { handle: profile.handle })}
          onPress={() => void shareLink(profile.inviteUrl, t('friends.invitation'))}
        />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  ways: { gap: space.m },
  line: { flexDirection: 'row', alignItems: 'flex-start', gap: space.s },
  input: { flex: 1 },
});
