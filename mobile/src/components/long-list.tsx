import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

/** As on phones. The web's default is twice this, and every mounted row is measured at each step of a scroll. */
const DRAW_AHEAD = 250;

interface Props<Item> {
  items: readonly Item[];
  keyOf: (item: Item) => string;
  /** A row's view is reused for other items, so it must hold no state of its own. */
  renderItem: (item: Item) => ReactElement;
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
}: Props<Item>): ReactElement {
  return (
    <FlashList
      testID={testID}
      data={items}
      drawDistance={DRAW_AHEAD}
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
