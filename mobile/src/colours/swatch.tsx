import type { ColourPair } from '@timeline/core/people/colour-pairs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { Tappable } from '@/components/tappable';
import { themed, usePairShades } from '@/theme/themed';
import { corner, size, space } from '@/theme/tokens';

interface Props {
  pair: ColourPair;
  chosen: boolean;
  locked: boolean;
  /** A locked pair that the preview shows. */
  triedOn: boolean;
  onPress: () => void;
}

export function Swatch({ pair: { id, name }, chosen, locked, triedOn, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useLook();
  const { solid, tint } = usePairShades(id);
  return (
    <Tappable
      role="radio"
      aria-checked={chosen}
      aria-label={locked ? t('colours.locked', { name }) : name}
      onPress={onPress}
      style={styles.swatch}
    >
      <View style={[styles.ring, (chosen || triedOn) && { borderColor: solid }]}>
        <View style={[styles.band, { backgroundColor: tint }]}>
          <View style={[styles.trip, { backgroundColor: solid }]}>
            {(chosen || locked) && <Icon name={locked ? 'lock' : 'check'} size={14} tone="accentLabel" />}
          </View>
        </View>
      </View>
      <AppText
        size="grid"
        weight={chosen ? 'strong' : 'regular'}
        tone={chosen ? 'text' : 'secondary'}
        centred
      >
        {name}
      </AppText>
    </Tappable>
  );
}

const useLook = themed(() => ({
  swatch: { width: '25%', minHeight: size.tap, gap: 2, padding: space.xs },
  ring: { padding: 2, borderWidth: 2, borderColor: 'transparent', borderRadius: corner.input + 4 },
  band: { height: 36, borderRadius: corner.input },
  trip: { flex: 1, width: '56%', alignItems: 'center', justifyContent: 'center', borderRadius: corner.input },
}));
