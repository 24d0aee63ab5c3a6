import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';

/** As on phones. The web's default is twice this, and every mounted row is measured at each step of a scroll. */
const DRAW_AHEAD = 250;

/** FlashList for results under a search box. Give it a box to fill, and rows that hold no state of their own. */
export function LongList<Item>(props: FlashListProps<Item>): ReactElement {
  return (
    <FlashList
      drawDistance={DRAW_AHEAD}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      {...props}
    />
  );
}
