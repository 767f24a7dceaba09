import type { ReactElement, Ref } from "react";
import { ScrollView, StyleSheet, type ScrollViewProps } from "react-native";
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { sizes, spacing } from "@/theme/tokens";

import { ACTION_BAR_HEIGHT } from "./action-bar";

/** The scrolling content of a screen, with side margins and a gap between its children. */
export function ScreenBody({
  contentContainerStyle,
  ...scrollProps
}: ScrollViewProps): ReactElement {
  const paddingBottom = useSafeAreaInsets().bottom + spacing.lg;
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }, contentContainerStyle]}
      {...scrollProps}
    />
  );
}

/** A `ScreenBody` that keeps the focused field and its error above the keyboard and action bar. */
export function FormBody({
  contentContainerStyle,
  ...scrollProps
}: ScrollViewProps & { ref?: Ref<KeyboardAwareScrollViewRef> }): ReactElement {
  const paddingBottom = useSafeAreaInsets().bottom + spacing.lg;
  return (
    <KeyboardAwareScrollView
      keyboardDismissMode="interactive"
      bottomOffset={ACTION_BAR_HEIGHT + sizes.touchTarget}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }, contentContainerStyle]}
      {...scrollProps}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    width: "100%",
    maxWidth: sizes.maxContentWidth,
    alignSelf: "center",
  },
});
