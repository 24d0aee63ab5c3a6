import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, ScrollView, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { goBack } from '@/navigation/go-back';
import { OfflineBanner } from '@/offline/offline-banner';
import { themed } from '@/theme/themed';
import { size, space } from '@/theme/tokens';
import { FLOATING_CLEARANCE } from './floating-button';
import { PageHeader } from './page-header';
import { RoundButton } from './round-button';
import { useRefreshing } from './use-refreshing';

interface Props {
  title: string;
  subtitle?: string;
  /** A page opened from another: it gets a back button and a smaller title. */
  back?: boolean;
  actions?: ReactNode;
  /** False when the child scrolls by itself; give a list `useListPadding()`. */
  scroll?: boolean;
  /** Uses the whole width of a desktop, not a column. */
  fullWidth?: boolean;
  floating?: ReactNode;
  onRefresh?: () => Promise<unknown>;
  children?: ReactNode;
}

/** The `contentContainerStyle` for a page's own list: gutters, and room for the home bar and floating button. */
export function useListPadding(): ViewStyle {
  const { bottom } = useSafeAreaInsets();
  return {
    paddingHorizontal: space.gutter,
    paddingTop: space.xs,
    paddingBottom: bottom + FLOATING_CLEARANCE,
  };
}

export function Page({
  title,
  subtitle,
  back,
  actions,
  scroll = true,
  fullWidth,
  floating,
  onRefresh,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useLook();
  const { top, left, right } = useSafeAreaInsets();
  const padding = useListPadding();
  const refresh = useRefreshing(onRefresh);
  const column = !fullWidth && styles.column;
  return (
    <View
      role="main"
      style={[styles.page, { paddingTop: top + space.xs, paddingLeft: left, paddingRight: right }]}
    >
      <View style={column}>
        <PageHeader
          title={title}
          subtitle={subtitle}
          titleSize={back ? 'section' : 'page'}
          leading={back && <RoundButton icon="arrow-left" label={t('common.back')} onPress={goBack} />}
          actions={actions}
        />
        <OfflineBanner />
      </View>
      {scroll ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          automaticallyAdjustKeyboardInsets
          refreshControl={onRefresh && <RefreshControl {...refresh} />}
          contentContainerStyle={[styles.content, column, padding]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.fill, column]}>{children}</View>
      )}
      {floating}
    </View>
  );
}

const useLook = themed((colours) => ({
  page: { flex: 1, backgroundColor: colours.page },
  column: { width: '100%', maxWidth: size.column, alignSelf: 'center' },
  content: { flexGrow: 1, gap: space.l },
  fill: { flex: 1 },
}));
