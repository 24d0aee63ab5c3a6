import { COLOUR_PAIRS, type ColourPair } from '@timeline/core/people/colour-pairs';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useProfile } from '@/auth/profile';
import { AppText } from '@/components/app-text';
import { Card } from '@/components/card';
import { Page } from '@/components/page';
import { Section } from '@/components/section';
import { toast } from '@/components/toast';
import { useProfileEdit } from '@/settings/use-profile-edit';
import { haptics } from '@/theme/motion';
import { space } from '@/theme/tokens';
import { PurchaseCard } from './purchase-card';
import { RowPreview } from './row-preview';
import { Swatch } from './swatch';

const FREE = COLOUR_PAIRS.filter(({ free }) => free);
const PAID = COLOUR_PAIRS.filter(({ free }) => !free);

export function ColoursScreen(): ReactElement {
  const { t } = useTranslation();
  const { colourPairId, plusOwned } = useProfile();
  const save = useProfileEdit(toast.error);
  const [triedOn, setTriedOn] = useState<ColourPair>();
  const chosenId = (save.isPending && save.variables.colourPairId) || colourPairId;
  const isLocked = ({ free }: ColourPair): boolean => !free && !plusOwned;

  function wear({ id }: ColourPair): void {
    setTriedOn(undefined);
    save.mutate({ colourPairId: id });
  }
  function choose(pair: ColourPair): void {
    haptics.choice();
    if (isLocked(pair)) setTriedOn(pair);
    else wear(pair);
  }
  const swatches = (pairs: ColourPair[], label: string): ReactElement => (
    <Card role="radiogroup" aria-label={label} style={styles.grid}>
      {pairs.map((pair) => (
        <Swatch
          key={pair.id}
          pair={pair}
          chosen={pair.id === chosenId}
          locked={isLocked(pair)}
          triedOn={pair === triedOn}
          onPress={() => choose(pair)}
        />
      ))}
    </Card>
  );
  const paidTitle = t('colours.paid', { count: PAID.length });

  return (
    <Page back title={t('colours.title')}>
      <Card>
        <RowPreview colourPairId={triedOn?.id ?? chosenId} />
        <AppText size="secondary" tone="secondary">
          {t('colours.intro')}
        </AppText>
      </Card>
      <Section title={t('colours.free')}>{swatches(FREE, t('colours.free'))}</Section>
      <Section title={paidTitle}>
        <PurchaseCard count={PAID.length} onUnlocked={() => triedOn && wear(triedOn)} />
        {swatches(PAID, paidTitle)}
      </Section>
    </Page>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 0, padding: space.s },
});
