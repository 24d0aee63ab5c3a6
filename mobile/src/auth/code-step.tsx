import { useMutation } from '@tanstack/react-query';
import { SIGN_IN_CODE_LENGTH, signInCodeSchema, USE_SPARE_CODE } from '@timeline/core/people/schemas';
import { badInput, Refusal } from '@timeline/core/refusal';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { CodeField } from 'react-native-confirmation-code-field';
import { answer, api } from '@/api/client';
import { errorMessage } from '@/api/errors';
import { AppMark } from '@/components/app-mark';
import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { InlineError } from '@/components/inline-error';
import { toast } from '@/components/toast';
import { themed } from '@/theme/themed';
import { corner, space } from '@/theme/tokens';
import { openSession } from './open-session';
import { SpareCodeForm } from './spare-code-form';
import { WelcomeFrame } from './welcome-frame';

/** A sign-in that waits for the code mailed to `email`. */
export interface AwaitingCode {
  email: string;
  resend: () => Promise<unknown>;
  /** Signs in with the code in another way than by the address alone. */
  redeem?: (code: string) => Promise<unknown>;
  /** No new e-mail could be sent, so it starts by asking for the spare code of an earlier one. */
  spareOnly?: boolean;
}

export const callsForSpareCode = (error: unknown): boolean =>
  error instanceof Refusal && error.body.code === USE_SPARE_CODE;

export function CodeStep({
  email,
  resend,
  redeem,
  spareOnly = false,
  onBack,
}: AwaitingCode & { onBack: () => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useLook();
  const [code, setCode] = useState('');
  const [spare, setSpare] = useState(spareOnly);

  async function signIn(typed: string): Promise<void> {
    const { error } = signInCodeSchema.safeParse(typed);
    if (error) throw badInput('invalid_input', error.issues[0]!.message);
    if (redeem) return void (await redeem(typed));
    const { token } = await answer(api.POST('/auth/verify', { body: { email, code: typed } }));
    await openSession(token);
  }
  const verify = useMutation({
    mutationFn: signIn,
    onError(error, typed) {
      if (callsForSpareCode(error)) setSpare(true);
      if (error instanceof Refusal && typed.length === SIGN_IN_CODE_LENGTH) setCode('');
    },
  });
  const sendAgain = useMutation({
    mutationFn: resend,
    onSuccess: () => toast.done(t('auth.resent')),
    onError: (error) => (callsForSpareCode(error) && !spare ? setSpare(true) : toast.error(error)),
  });

  const type = (text: string): void => {
    if (verify.isPending) return;
    const digits = text.normalize('NFKC').replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
    setCode(digits);
    if (digits.length === SIGN_IN_CODE_LENGTH) verify.mutate(digits);
    else verify.reset();
  };

  return (
    <WelcomeFrame
      picture={<AppMark size={56} />}
      title={t('auth.checkMail')}
      message={t(spare ? 'auth.useSpare' : 'auth.sentTo', { email })}
    >
      {spare ? (
        <SpareCodeForm signIn={signIn} />
      ) : (
        <>
          <CodeField
            autoFocus
            aria-label={t('auth.code')}
            value={code}
            onChangeText={type}
            cellCount={SIGN_IN_CODE_LENGTH}
            // Room for a code pasted with spaces.
            maxLength={40}
            keyboardType="number-pad"
            textContentType="oneTimeCode"
            autoComplete={Platform.OS === 'android' ? 'sms-otp' : 'one-time-code'}
            rootStyle={styles.cells}
            // The real input lies over the cells. Only phones need it faintly drawn to take a touch.
            textInputStyle={Platform.OS === 'web' && styles.unseen}
            renderCell={({ index, symbol, isFocused }) => (
              <View
                aria-hidden
                key={index}
                style={[styles.cell, isFocused && styles.focused, verify.isError && styles.refused]}
              >
                <AppText size="lead" maxFontSizeMultiplier={1.3}>
                  {symbol}
                </AppText>
              </View>
            )}
          />
          <InlineError message={verify.error && errorMessage(verify.error)} />
          <Button label={t('auth.signIn')} busy={verify.isPending} onPress={() => verify.mutate(code)} />
        </>
      )}
      <View style={styles.others}>
        <Button
          small
          kind="text"
          label={t('auth.resend')}
          busy={sendAgain.isPending}
          onPress={() => sendAgain.mutate()}
        />
        <Button small kind="text" label={t('auth.otherAddress')} onPress={onBack} />
      </View>
    </WelcomeFrame>
  );
}

const useLook = themed((colours) => ({
  cells: { gap: space.s },
  unseen: { opacity: 0 },
  cell: {
    flex: 1,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colours.inputEdge,
    borderRadius: corner.input,
    backgroundColor: colours.card,
  },
  focused: { borderWidth: 2, borderColor: colours.accent },
  refused: { borderColor: colours.red },
  others: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
}));
