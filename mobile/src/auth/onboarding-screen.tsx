import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { FREE_COLOUR_PAIR_IDS } from '@timeline/core/people/colour-pairs';
import { type Onboarding, onboardingSchema } from '@timeline/core/people/schemas';
import type { Place } from '@timeline/core/places/schemas';
import { Refusal } from '@timeline/core/refusal';
import { type ReactElement, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { answer, api } from '@/api/client';
import { errorMessage } from '@/api/errors';
import { Button } from '@/components/button';
import { FormInput } from '@/components/form-input';
import { InlineError } from '@/components/inline-error';
import { toast } from '@/components/toast';
import { PhotoChooser } from '@/photos/photo-chooser';
import type { PickedPhoto } from '@/photos/pick-photo';
import { uploadPhoto } from '@/photos/upload-photo';
import { PlaceInput } from '@/places/place-input';
import { currentDay } from '@/utils/use-today';
import { BirthdayInput } from './birthday-input';
import { setAccount } from './session';
import { signOut } from './sign-out';
import { WelcomeFrame } from './welcome-frame';

const isAboutHandle = (error: unknown): boolean => error instanceof Refusal && error.body.field === 'handle';

export function OnboardingScreen(): ReactElement {
  const { t } = useTranslation();
  const [home, setHome] = useState<Place | null>(null);
  const [photo, setPhoto] = useState<PickedPhoto | null>(null);
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(onboardingSchema),
    defaultValues: { displayName: '', handle: '', homePlaceId: '', homeSince: currentDay() },
  });
  const homeId = useController({ control, name: 'homePlaceId' });

  const finish = useMutation({
    async mutationFn(profile: Onboarding) {
      const account = await answer(
        api.POST('/me/onboarding', { body: { ...profile, homeSince: currentDay() } }),
      );
      const withPhoto =
        photo && (await uploadPhoto(photo).catch(() => toast.error(t('auth.onboarding.photoFailed'))));
      await setAccount(withPhoto ?? account);
    },
    onError(error) {
      if (isAboutHandle(error)) setError('handle', { message: error.message }, { shouldFocus: true });
    },
  });
  const failure = finish.error && !isAboutHandle(finish.error) ? errorMessage(finish.error) : null;

  return (
    <WelcomeFrame title={t('auth.onboarding.title')} message={t('auth.onboarding.pitch')}>
      <PhotoChooser
        person={{ displayName: '', colourPairId: FREE_COLOUR_PAIR_IDS[0], photoUrl: photo?.uri ?? null }}
        onChange={setPhoto}
      />
      <FormInput
        control={control}
        name="displayName"
        label={t('auth.onboarding.name')}
        autoComplete="name"
        autoCapitalize="words"
      />
      <FormInput
        control={control}
        name="handle"
        label={t('auth.onboarding.handle')}
        hint={t('auth.onboarding.handleHint')}
        icon="at-sign"
        autoComplete="off"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <PlaceInput
        label={t('auth.onboarding.home')}
        value={home}
        error={homeId.fieldState.error?.message}
        onChange={(place) => {
          setHome(place);
          homeId.field.onChange(place.id);
        }}
      />
      <BirthdayInput control={control} />
      <InlineError message={failure} />
      <Button
        label={t(failure ? 'common.retry' : 'auth.onboarding.finish')}
        busy={finish.isPending}
        onPress={() => void handleSubmit((profile) => finish.mutate(profile))()}
      />
      <Button small kind="text" label={t('auth.onboarding.otherAccount')} onPress={() => void signOut()} />
    </WelcomeFrame>
  );
}
