import type { ReactElement } from 'react';
import { View } from 'react-native';
import { themed } from '@/theme/themed';
import { corner } from '@/theme/tokens';
import { Icon } from './icon';

/** The mark at the end of a row that can be chosen. */
export function Tick({ chosen }: { chosen: boolean }): ReactElement {
  const styles = useLook();
  return (
    <View style={[styles.ring, chosen && styles.chosen]}>
      {chosen && <Icon name="check" size={16} tone="accentLabel" />}
    </View>
  );
}

const useLook = themed((colours) => ({
  ring: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colours.inputEdge,
    borderRadius: corner.round,
  },
  chosen: { borderColor: colours.accent, backgroundColor: colours.accent },
}));
