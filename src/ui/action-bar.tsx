import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createThemedStyles } from "@/theme/theme";
import { sizes, spacing } from "@/theme/tokens";

/** Height of a one-line bar above the bottom inset. */
export const ACTION_BAR_HEIGHT = sizes.mainAction + 2 * spacing.md;

type ActionBarProps = {
  children: ReactNode;
  hasDivider?: boolean;
  /** For a screen with two columns. Otherwise the buttons are as wide as the body's column. */
  isFullWidth?: boolean;
};

/** The last child of a `Screen`. It stays above the home indicator and rises with the keyboard. */
export function ActionBar({
  children,
  hasDivider = true,
  isFullWidth = false,
}: ActionBarProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }}>
      <View
        style={[
          styles.bar,
          hasDivider && styles.divider,
          { paddingBottom: insets.bottom + spacing.md },
        ]}
      >
        <View style={[styles.content, !isFullWidth && styles.column]}>{children}</View>
      </View>
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { paddingTop: spacing.md, backgroundColor: colors.background },
  content: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  column: { width: "100%", maxWidth: sizes.maxContentWidth, alignSelf: "center" },
  divider: { borderTopWidth: 1, borderTopColor: colors.border },
}));
