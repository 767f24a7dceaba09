import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import type { ReactElement, Ref } from "react";

/** FlashList renders twice this distance beyond the screen, and again on each change of `data`. */
const DRAW_DISTANCE = 125;
const POSITION_OPTIONS = { disabled: true };

type RowListProps<Item> = FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> };

/** The list for rows that a filter, a query or a sync replaces. */
export function RowList<Item>(listProps: RowListProps<Item>): ReactElement {
  return (
    <FlashList
      drawDistance={DRAW_DISTANCE}
      maintainVisibleContentPosition={POSITION_OPTIONS}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      {...listProps}
    />
  );
}
