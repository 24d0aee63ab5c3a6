import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { AppText } from '@/components/app-text';
import { CardSlice } from '@/components/card';
import { space } from '@/theme/tokens';

export interface Group<Item> {
  title: string;
  /** A quieter line under the title. */
  detail?: string;
  items: readonly Item[];
}

type Line<Item> = { group: Group<Item>; index?: number };

interface Props<Item> {
  groups: readonly Group<Item>[];
  renderItem: (item: Item) => ReactElement;
  header?: ReactElement;
  footer?: ReactElement;
  padding?: ViewStyle;
}

/** Headed cards of rows, of any length. Empty groups are left out. */
export function GroupedList<Item>({
  groups,
  renderItem,
  header,
  footer,
  padding = styles.padding,
}: Props<Item>): ReactElement {
  const lines = groups.flatMap((group): Line<Item>[] =>
    group.items.length > 0 ? [{ group }, ...group.items.map((_, index) => ({ group, index }))] : [],
  );
  return (
    <FlashList
      data={lines}
      getItemType={({ index }) => (index === undefined ? 'heading' : 'row')}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      contentContainerStyle={padding}
      renderItem={({ item: { group, index } }) =>
        index === undefined ? (
          <View style={styles.heading}>
            <AppText weight="strong" heading={2}>
              {group.title}
            </AppText>
            {!!group.detail && (
              <AppText size="secondary" tone="secondary">
                {group.detail}
              </AppText>
            )}
          </View>
        ) : (
          <CardSlice index={index} count={group.items.length}>
            {renderItem(group.items[index]!)}
          </CardSlice>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  padding: { paddingHorizontal: space.gutter, paddingTop: space.xs, paddingBottom: space.xl },
  heading: { paddingTop: space.l, paddingBottom: space.s },
});
