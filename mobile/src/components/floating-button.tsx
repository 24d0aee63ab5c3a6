import { GlassView, isLiquidGlassAvailable } from 'expo-glass-effect';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themed, useColours } from '@/theme/themed';
import { corner, size, space } from '@/theme/tokens';
import { Icon, type IconName } from './icon';
import { Tappable } from './tappable';

/** The room that a list leaves at its end, so that its last row clears the floating button. */
export const FLOATING_CLEARANCE = size.floating + space.xxl;

interface Props {
  label: string;
  icon?: IconName;
  onPress: () => void;
}

export function FloatingButton({ label, icon = 'plus', onPress }: Props): ReactElement {
  const styles = useLook();
  const colours = useColours();
  const insets = useSafeAreaInsets();
  // Only iOS lays a tab's content under its bar.
  const bottom = space.gutter + (Platform.OS === 'ios' ? insets.bottom : 0);
  const glass = isLiquidGlassAvailable();
  return (
    <Tappable
      aria-label={label}
      onPress={onPress}
      style={[styles.button, !glass && styles.solid, { bottom }]}
    >
      {glass && <GlassView tintColor={colours.accent} style={styles.glass} />}
      <Icon name={icon} size={26} tone="accentLabel" />
    </Tappable>
  );
}

const useLook = themed((colours) => ({
  button: {
    position: 'absolute',
    right: space.gutter,
    zIndex: 10,
    width: size.floating,
    height: size.floating,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.round,
  },
  solid: { backgroundColor: colours.accent, boxShadow: colours.float },
  glass: { position: 'absolute', inset: 0, borderRadius: size.floating / 2 },
}));
