import type { ReactElement } from 'react';
import { View } from 'react-native';
import { themed } from '@/theme/themed';
import { corner, size, space } from '@/theme/tokens';
import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Tappable, type TappableProps } from './tappable';

interface Props extends Omit<TappableProps, 'children'> {
  icon: IconName;
  label: string;
  /** A count in the corner; put it in the label too. */
  badge?: number;
}

export function RoundButton({ icon, label, badge = 0, style, ...props }: Props): ReactElement {
  const styles = useLook();
  return (
    <Tappable aria-label={label} {...props} style={[styles.button, style]}>
      <Icon name={icon} />
      <CountBadge count={badge} />
    </Tappable>
  );
}

/** Sits on the top right corner of its parent, and hides at zero. */
export function CountBadge({ count }: { count: number }): ReactElement | null {
  const styles = useLook();
  if (count === 0) return null;
  return (
    <View aria-hidden style={styles.badge}>
      <AppText size="grid" weight="strong" tone="redLabel" maxFontSizeMultiplier={1.2}>
        {count > 99 ? '99+' : count}
      </AppText>
    </View>
  );
}

const useLook = themed((colours) => ({
  button: {
    width: size.tap,
    height: size.tap,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.round,
    backgroundColor: colours.quiet,
  },
  badge: {
    position: 'absolute',
    top: -2,
    right: -2,
    minWidth: 18,
    minHeight: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: corner.round,
    backgroundColor: colours.red,
  },
}));
