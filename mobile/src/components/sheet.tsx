import { useIsFocused } from 'expo-router';
import { type ReactElement, type ReactNode, Suspense } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsWide } from '@/theme/breakpoints';
import { space } from '@/theme/tokens';
import { BottomPanel } from './bottom-panel-loader';
import { DialogPanel } from './dialog-panel';
import { PageHeader } from './page-header';
import { RoundButton } from './round-button';

interface Props {
  open: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
  actions?: ReactNode;
  /** False gives the children a tall, unpadded box, for a list or search that scrolls by itself. */
  scroll?: boolean;
  children: ReactNode;
}

/** A bottom sheet, or a dialog from 768. It steps aside while another screen is opened over its own. */
export function Sheet({
  open,
  onClose,
  title,
  subtitle,
  actions,
  scroll = true,
  children,
}: Props): ReactElement | null {
  const { t } = useTranslation();
  const wide = useIsWide();
  const focused = useIsFocused();
  if (!open || !focused) return null;

  const header = (
    <PageHeader
      title={title}
      subtitle={subtitle}
      titleSize={subtitle ? 'lead' : 'section'}
      actions={
        <>
          {actions}
          <RoundButton icon="x" label={t('common.close')} onPress={onClose} />
        </>
      }
    />
  );
  const Panel = wide ? DialogPanel : BottomPanel;

  return (
    <Suspense>
      <Panel label={title} onClose={onClose} scroll={scroll} header={header}>
        <View style={scroll ? styles.padded : styles.fill}>{children}</View>
      </Panel>
    </Suspense>
  );
}

const styles = StyleSheet.create({
  padded: { gap: space.l, paddingHorizontal: space.gutter, paddingTop: space.xs, paddingBottom: space.xl },
  fill: { flex: 1 },
});
