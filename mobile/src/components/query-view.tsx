import { Refusal } from '@timeline/core/refusal';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { errorMessage, Unreachable } from '@/api/errors';
import { useColours } from '@/theme/themed';
import { space } from '@/theme/tokens';
import { Button } from './button';
import { Notice } from './notice';

interface Props<Data> {
  query: { data: Data | undefined; error: unknown; refetch: () => unknown };
  isEmpty?: (data: Data) => boolean;
  /** Usually a `Notice`. */
  empty?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** A query's loading, error and empty branches. Data outlives a failed refresh, unless the server has withdrawn it. */
export function QueryView<Data>({ query, isEmpty, empty, children }: Props<Data>): ReactNode {
  const { t } = useTranslation();
  const { data, error } = query;
  if (error instanceof Refusal && error.status === 404) return <Notice icon="slash" title={error.message} />;
  if (data !== undefined) return isEmpty?.(data) ? empty : children(data);
  if (!error) return <Spinner />;
  return (
    <Notice
      icon={error instanceof Unreachable ? 'wifi-off' : 'alert-circle'}
      title={t('common.loadFailed')}
      message={errorMessage(error)}
    >
      <Button small kind="outlined" label={t('common.retry')} onPress={() => void query.refetch()} />
    </Notice>
  );
}

export function Spinner(): ReactElement {
  const { t } = useTranslation();
  const colours = useColours();
  return <ActivityIndicator aria-label={t('common.loading')} color={colours.accent} style={styles.spinner} />;
}

const styles = StyleSheet.create({ spinner: { padding: space.xxl } });
