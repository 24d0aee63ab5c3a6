import { useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { errorMessage } from '@/api/errors';
import { goBack } from '@/navigation/go-back';
import { useDiscardGuard } from '@/navigation/leave-form';
import { useIsWide } from '@/theme/breakpoints';
import { themed } from '@/theme/themed';
import { space } from '@/theme/tokens';
import { InlineError } from './inline-error';
import { Dialog } from './overlay';
import { PageHeader } from './page-header';
import { RoundButton } from './round-button';

interface Props {
  title: string;
  actions?: ReactNode;
  /** Asks before closing. After a save, close with `leaveForm`, which does not ask. */
  dirty?: boolean;
  /** A message, or whatever a save threw; shown above the footer. */
  error?: unknown;
  /** The buttons, pinned above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of a route that is a form: a full page on phones and a dialog from 768. */
export function FormPage({
  title,
  actions,
  dirty = false,
  error,
  footer,
  children,
}: Props): ReactElement | null {
  const { t } = useTranslation();
  const styles = useLook();
  const insets = useSafeAreaInsets();
  const wide = useIsWide();
  const focused = useIsFocused();
  useDiscardGuard(dirty);

  const form = (
    <>
      <PageHeader
        title={title}
        titleSize="section"
        leading={<RoundButton icon="x" label={t('common.close')} onPress={goBack} />}
        actions={actions}
      />
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.fields}>
        {children}
      </ScrollView>
      <View style={styles.footer}>
        {!!error && <InlineError message={typeof error === 'string' ? error : errorMessage(error)} />}
        {footer}
      </View>
    </>
  );

  if (wide)
    return focused ? (
      <Dialog label={title} onClose={goBack}>
        {form}
      </Dialog>
    ) : null;
  return (
    <View
      role="main"
      style={[styles.page, { paddingTop: insets.top + space.xs, paddingBottom: insets.bottom }]}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.page}>
        {form}
      </KeyboardAvoidingView>
    </View>
  );
}

const useLook = themed((colours) => ({
  page: { flex: 1, backgroundColor: colours.page },
  fields: { gap: space.l, paddingHorizontal: space.gutter, paddingTop: space.xs, paddingBottom: space.l },
  footer: { gap: space.s, padding: space.gutter, paddingTop: space.m },
}));
