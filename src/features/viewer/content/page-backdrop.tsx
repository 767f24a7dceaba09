import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { createThemedStyles } from "@/theme/theme";

/** The background of pages, dark enough in both themes for white paper to stand out. */
export function PageBackdrop({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return <View style={styles.backdrop}>{children}</View>;
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: {
    flex: 1,
    overflow: "hidden",
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.border,
  },
}));
