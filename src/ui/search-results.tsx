import type { FlashListProps, FlashListRef } from "@shopify/flash-list";
import { type ReactElement, useEffect, useRef } from "react";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { RowList } from "./row-list";

type SearchResultsProps<Item> = FlashListProps<Item> & {
  /** The list returns to its top when this changes. */
  queryKey: string;
};

/** A full-screen list under a search field. Its last row scrolls clear of the keyboard. */
export function SearchResults<Item>({
  queryKey,
  ...listProps
}: SearchResultsProps<Item>): ReactElement {
  const list = useRef<FlashListRef<Item>>(null);
  const keyboardHeight = useKeyboardState((state) => state.height);
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, keyboardHeight);
  useEffect(() => list.current?.scrollToTop({ animated: false }), [queryKey]);
  return (
    <RowList ref={list} contentContainerStyle={{ flexGrow: 1, paddingBottom }} {...listProps} />
  );
}
