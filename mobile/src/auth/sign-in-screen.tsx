import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { emailSchema } from '@timeline/core/people/schemas';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { answer, api } from '@/api/client';
import { errorMessage } from '@/api/errors';
import { Button } from '@/components/button';
import { FormInput } from '@/components/form-input';
import { PlatformButtons } from '@/platform-sign-in/platform-buttons';
import { type AwaitingCode, callsForSpareCode, CodeStep } from './code-step';
import { CrossingPicture } from './crossing-picture';
import { WelcomeFrame } from './welcome-frame';

const formSchema = z.object({ email: emailSchema });

const sendCode = (email: string): Promise<unknown> => answer(api.POST('/auth/code', { body: { email } }));

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const [awaiting, setAwaiting] = useState<AwaitingCode | null>(null);
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email: '' },
  });
  const awaitCode = (email: string, spareOnly = false): void =>
    setAwaiting({ email, spareOnly, resend: () => sendCode(email) });
  const send = useMutation({
    mutationFn: sendCode,
    onSuccess: (_, email) => awaitCode(email),
    onError: (error, email) =>
      callsForSpareCode(error) ? awaitCode(email, true) : setError('email', { message: errorMessage(error) }),
  });
  const submit = handleSubmit(({ email }) => send.isPending || send.mutate(email));

  if (awaiting) return <CodeStep {...awaiting} onBack={() => setAwaiting(null)} />;
  return (
    <WelcomeFrame picture={<CrossingPicture />} title={t('auth.headline')} message={t('auth.pitch')}>
      <FormInput
        control={control}
        name="email"
        label={t('auth.email')}
        hint={t('auth.emailHint')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={() => void submit()}
      />
      <Button label={t('auth.sendCode')} busy={send.isPending} onPress={() => void submit()} />
      <PlatformButtons onCodeSent={setAwaiting} />
    </WelcomeFrame>
  );
}
