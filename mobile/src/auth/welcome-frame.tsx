import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/app-text';
import { themed } from '@/theme/themed';
import { space } from '@/theme/tokens';

interface Props {
  picture?: ReactNode;
  title: string;
  message: string;
  children: ReactNode;
}

/** The centred column of the screens before the timeline. */
export function WelcomeFrame({ picture, title, message, children }: Props): ReactElement {
  const styles = useLook();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View role="main" style={[styles.page, { paddingTop: top, paddingBottom: bottom }]}>
      <KeyboardAvoidingView behavior="padding" style={styles.page}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.column}>
          {picture}
          <View style={styles.words}>
            <AppText size="page" heading={1}>
              {title}
            </AppText>
            <AppText tone="secondary">{message}</AppText>
          </View>
          {children}
        </ScrollView>
      </KeyboardAvoidingView>
    </View>
  );
}

const useLook = themed((colours) => ({
  page: { flex: 1, backgroundColor: colours.page },
  column: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 440,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: space.l,
    paddingHorizontal: space.gutter,
    paddingVertical: space.xl,
  },
  words: { gap: space.s, marginBottom: space.s },
}));
