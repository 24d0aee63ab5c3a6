import { zodResolver } from '@hookform/resolvers/zod';
import { spareCodeSchema } from '@timeline/core/people/schemas';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { errorMessage } from '@/api/errors';
import { Button } from '@/components/button';
import { FormInput } from '@/components/form-input';

const formSchema = z.object({ code: spareCodeSchema });

/** Stands in for the six digits while the server refuses them for this address. */
export function SpareCodeForm({ signIn }: { signIn: (code: string) => Promise<void> }): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { code: '' },
  });
  const submit = handleSubmit(({ code }) =>
    signIn(code).catch((error: unknown) => setError('code', { message: errorMessage(error) })),
  );

  return (
    <>
      <FormInput
        autoFocus
        control={control}
        name="code"
        label={t('auth.spareCode')}
        autoComplete="off"
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={() => void submit()}
      />
      <Button label={t('auth.signIn')} busy={formState.isSubmitting} onPress={() => void submit()} />
    </>
  );
}
