import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { themed } from '@/theme/themed';
import { corner, size, space } from '@/theme/tokens';
import { AppText } from './app-text';
import { Icon, type IconName } from './icon';

interface Props {
  icon: IconName;
  title: string;
  /** Says what to do next. */
  message?: string;
  /** The button that does it. */
  children?: ReactNode;
}

/** Stands where content would be: nothing yet, nothing found, or a failure. */
export function Notice({ icon, title, message, children }: Props): ReactElement {
  const styles = useLook();
  return (
    <View style={styles.notice}>
      <View style={styles.disc}>
        <Icon name={icon} size={24} tone="accent" />
      </View>
      <AppText size="section" centred>
        {title}
      </AppText>
      {!!message && (
        <AppText tone="secondary" centred>
          {message}
        </AppText>
      )}
      {!!children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const useLook = themed((colours) => ({
  notice: {
    width: '100%',
    maxWidth: 400,
    alignSelf: 'center',
    alignItems: 'center',
    gap: space.s,
    paddingHorizontal: space.gutter,
    paddingVertical: space.xxl,
  },
  disc: {
    width: size.floating,
    height: size.floating,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: space.s,
    borderRadius: corner.round,
    backgroundColor: colours.accentTint,
  },
  actions: { gap: space.s, marginTop: space.m },
}));
