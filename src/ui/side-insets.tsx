import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { createThemedStyles } from "@/theme/theme";

/** Fills a window and keeps its content clear of a camera cutout in landscape. */
export function SideInsets({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { left, right } = useSafeAreaInsets();
  return (
    <View style={[styles.window, { paddingLeft: left, paddingRight: right }]}>{children}</View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  window: { flex: 1, backgroundColor: colors.background, pointerEvents: "auto" },
}));
