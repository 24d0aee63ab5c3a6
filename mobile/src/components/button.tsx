import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { themed, useColours } from '@/theme/themed';
import { corner, size, space } from '@/theme/tokens';
import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Tappable, type TappableProps } from './tappable';

interface Props extends Omit<TappableProps, 'children'> {
  label: string;
  kind?: 'filled' | 'outlined' | 'text';
  destructive?: boolean;
  /** 44 high, for rows and headers. */
  small?: boolean;
  icon?: IconName;
  busy?: boolean;
}

export function Button({
  label,
  kind = 'filled',
  destructive,
  small,
  icon,
  busy,
  onPress,
  style,
  ...props
}: Props): ReactElement {
  const styles = useLook();
  const colours = useColours();
  const hue = destructive ? 'red' : 'accent';
  const tone = kind === 'filled' ? (`${hue}Label` as const) : hue;
  return (
    <Tappable
      aria-label={label}
      aria-busy={busy}
      {...props}
      onPress={busy ? undefined : onPress}
      style={[
        styles.button,
        small && styles.small,
        kind === 'filled' && { backgroundColor: colours[hue] },
        kind === 'outlined' && { borderWidth: 1.5, borderColor: colours[hue] },
        kind === 'text' && styles.text,
        style,
      ]}
    >
      <View style={[styles.content, busy && styles.unseen]}>
        {icon && <Icon name={icon} size={small ? 16 : 18} tone={tone} />}
        <AppText size={small ? 'secondary' : 'body'} weight="strong" tone={tone} centred style={styles.label}>
          {label}
        </AppText>
      </View>
      {busy && <ActivityIndicator aria-hidden color={colours[tone]} style={StyleSheet.absoluteFill} />}
    </Tappable>
  );
}

const useLook = themed(() => ({
  button: {
    minHeight: size.control,
    minWidth: size.tap,
    justifyContent: 'center',
    paddingHorizontal: space.gutter,
    paddingVertical: space.xs,
    borderRadius: corner.button,
  },
  small: { minHeight: size.tap, paddingHorizontal: space.l },
  text: { minHeight: size.tap, paddingHorizontal: space.s },
  content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.s },
  label: { flexShrink: 1 },
  unseen: { opacity: 0 },
}));
