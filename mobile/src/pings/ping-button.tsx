import { useMutation } from '@tanstack/react-query';
import { LIMITS } from '@timeline/core/limits';
import type { Person } from '@timeline/core/people/schemas';
import { type PingPresetId, pingPresetSchema } from '@timeline/core/pings/schemas';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { answer, api } from '@/api/client';
import { Unreachable } from '@/api/errors';
import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Icon, type IconName } from '@/components/icon';
import { ListRow } from '@/components/list-row';
import { RoundButton } from '@/components/round-button';
import { Sheet } from '@/components/sheet';
import { toast } from '@/components/toast';
import { useIsCramped } from '@/theme/breakpoints';

const ICONS: Record<PingPresetId, IconName> = { around: 'calendar', meet: 'coffee', welcome: 'home' };

interface Props {
  friend: Pick<Person, 'id' | 'displayName'>;
}

/** Opens the three presets; a tap on one sends it. */
export function PingButton({ friend }: Props): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const name = friend.displayName;
  const label = t('pings.pingPerson', { name });
  const cramped = useIsCramped();
  const ping = useMutation({
    mutationFn: (presetId: PingPresetId) =>
      answer(api.POST('/pings', { body: { toId: friend.id, presetId } })),
    onSuccess: () => toast.done(t('pings.sent', { name })),
    onError: (error) => toast.error(error instanceof Unreachable ? t('pings.needsConnection') : error),
    onMutate: () => setOpen(false),
  });

  return (
    <>
      {cramped ? (
        <RoundButton icon="send" label={label} disabled={ping.isPending} onPress={() => setOpen(true)} />
      ) : (
        <Button
          small
          kind="outlined"
          label={t('pings.ping')}
          aria-label={label}
          busy={ping.isPending}
          onPress={() => setOpen(true)}
        />
      )}
      <Sheet open={open} onClose={() => setOpen(false)} title={label}>
        <Card rows>
          {pingPresetSchema.options.map((presetId) => (
            <ListRow
              key={presetId}
              icon={ICONS[presetId]}
              title={t(`pings.presets.${presetId}`)}
              aria-label={t(`pings.presets.${presetId}`)}
              mark={<Icon name="send" size={18} tone="accent" />}
              onPress={() => ping.mutate(presetId)}
            />
          ))}
        </Card>
        <AppText size="secondary" tone="secondary">
          {t('pings.limit', { count: LIMITS.pingsPerDay })}
        </AppText>
      </Sheet>
    </>
  );
}
