import type { Person } from '@timeline/core/people/schemas';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListRow } from '@/components/list-row';
import { ViewableAvatar } from '@/photos/photo-viewer';
import { size, space } from '@/theme/tokens';

interface Props {
  person: Person & { handle?: string };
  /** In place of their name and their handle. */
  title?: string;
  subtitle?: string;
  onPress?: () => void;
  trailing?: ReactNode;
}

export function PersonRow({ person, ...row }: Props): ReactElement {
  return (
    <View style={styles.row}>
      <ViewableAvatar person={person} />
      <View style={styles.rest}>
        <ListRow title={person.displayName} subtitle={person.handle && `@${person.handle}`} {...row} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: size.tap + space.xl, flexDirection: 'row', alignItems: 'center', paddingLeft: space.l },
  rest: { flex: 1, marginLeft: -space.xs },
});
