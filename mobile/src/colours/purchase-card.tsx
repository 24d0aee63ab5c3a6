import { useMutation, useQuery } from '@tanstack/react-query';
import { COLOURS_PRODUCT_ID } from '@timeline/core/purchases/schemas';
import { Refusal } from '@timeline/core/refusal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Unreachable } from '@/api/errors';
import { queryKeys } from '@/api/query-keys';
import { useProfile } from '@/auth/profile';
import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { InlineError } from '@/components/inline-error';
import { toast } from '@/components/toast';
import { buyColours, findShop, restoreColours } from './purchasing';

interface Props {
  count: number;
  onUnlocked: () => void;
}

export function PurchaseCard({ count, onUnlocked }: Props): ReactElement {
  const { t } = useTranslation();
  const { id, plusOwned } = useProfile();
  const { data: offer } = useQuery({
    queryKey: queryKeys.colourOffer,
    enabled: !plusOwned,
    async queryFn() {
      const { billing, local } = await findShop(id);
      return { onSale: !!billing, local, price: await billing?.price(COLOURS_PRODUCT_ID) };
    },
  });
  const action = useMutation({
    mutationFn: (kind: 'buy' | 'restore') =>
      kind === 'buy' ? buyColours(id) : restoreColours(id).then(() => true),
    onSuccess(unlocked) {
      if (!unlocked) return;
      toast.done(t('colours.unlocked'));
      onUnlocked();
    },
  });
  const { error } = action;
  const problem =
    error instanceof Refusal
      ? error.message
      : error && t(error instanceof Unreachable ? 'colours.needsConnection' : 'colours.storeFailed');
  const acting = (kind: 'buy' | 'restore'): { busy: boolean; onPress: () => void } => ({
    busy: action.isPending && action.variables === kind,
    onPress: () => action.isPending || action.mutate(kind),
  });
  const forSale = !plusOwned && offer?.onSale !== false;

  return (
    <Card>
      <AppText size="secondary" tone="secondary">
        {plusOwned ? t('colours.owned') : !forSale ? t('colours.noStore') : t('colours.pitch')}
        {forSale && offer?.local && ` ${t('colours.local')}`}
      </AppText>
      <InlineError message={problem} />
      {forSale && (
        <Button
          icon="unlock"
          label={
            offer?.price ? t('colours.buyFor', { count, price: offer.price }) : t('colours.buy', { count })
          }
          {...acting('buy')}
        />
      )}
      <Button small kind="text" label={t('colours.restore')} {...acting('restore')} />
    </Card>
  );
}
