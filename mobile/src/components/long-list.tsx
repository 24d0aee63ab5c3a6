import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface LongListProps<Item> {
  items: readonly Item[];
  keyOf: (item: Item) => string;
  /** A row's view is reused for other items, so it must hold no state of its own. */
  renderItem: (item: Item) => ReactElement;
  /** Stands in for rows that have yet to be drawn. */
  usualHeight: number;
  header?: ReactElement | null;
  footer?: ReactElement | null;
  contentContainerStyle?: StyleProp<ViewStyle>;
  testID?: string;
}

/** Scrolls any number of rows and draws only those near the view. Give it a box to fill. */
export function LongList<Item>({
  items,
  keyOf,
  renderItem,
  header,
  footer,
  contentContainerStyle,
  testID,
}: LongListProps<Item>): ReactElement {
  return (
    <FlashList
      testID={testID}
      data={items}
      keyExtractor={keyOf}
      renderItem={({ item }) => renderItem(item)}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={contentContainerStyle}
    />
  );
}
