import { useMutation, useQuery } from '@tanstack/react-query';
import type { PlatformSignIn, Provider } from '@timeline/core/platform-sign-in/schemas';
import { badInput } from '@timeline/core/refusal';
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { answer, api } from '@/api/client';
import { errorMessage } from '@/api/errors';
import { queryKeys } from '@/api/query-keys';
import type { AwaitingCode } from '@/auth/code-step';
import { openSession } from '@/auth/open-session';
import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { InlineError } from '@/components/inline-error';
import { newId } from '@/utils/new-id';
import { AppleButton, askApple } from './apple';
import { askGoogle, googleClientId } from './google';

/** Signs in, or resolves to the address that must be proven first. */
async function present(body: PlatformSignIn): Promise<string | null> {
  const outcome = await answer(api.POST('/auth/platform', { body }));
  if ('codeSentTo' in outcome) return outcome.codeSentTo;
  await openSession(outcome.token);
  return null;
}

/** A button for each provider that the server is set up for and that works on this platform. */
export function PlatformButtons({
  onCodeSent,
}: {
  onCodeSent: (awaiting: AwaitingCode) => void;
}): ReactElement | null {
  const { t } = useTranslation();
  const { data: providers } = useQuery({
    queryKey: queryKeys.signInProviders,
    queryFn: ({ signal }) => answer(api.GET('/auth/providers', { signal })),
  });

  async function ask(provider: Provider, nonce: string): Promise<string | null> {
    const hashed = await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce);
    return provider === 'apple' ? askApple(hashed) : askGoogle(providers!, hashed);
  }
  const signIn = useMutation({
    async mutationFn(provider: Provider) {
      const nonce = newId();
      const identityToken = await ask(provider, nonce).catch(() => {
        throw badInput('provider_failed', t('platformSignIn.failed'));
      });
      if (identityToken === null) return;
      const attempt = { provider, identityToken, nonce };
      const email = await present(attempt);
      if (email)
        onCodeSent({
          email,
          resend: () => present(attempt),
          redeem: (code) => present({ ...attempt, code }),
        });
    },
  });
  const start = (provider: Provider): void => void (signIn.isPending || signIn.mutate(provider));

  const apple = Platform.OS === 'ios' && !!providers?.apple;
  const google = !!providers && !!googleClientId(providers);
  if (!apple && !google) return null;
  return (
    <>
      <AppText size="secondary" tone="secondary" centred>
        {t('platformSignIn.or')}
      </AppText>
      {apple && <AppleButton onPress={() => start('apple')} />}
      {google && (
        <Button
          kind="outlined"
          label={t('platformSignIn.google')}
          busy={signIn.isPending}
          onPress={() => start('google')}
        />
      )}
      <InlineError message={signIn.error && errorMessage(signIn.error)} />
    </>
  );
}
