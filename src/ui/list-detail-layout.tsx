import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { createThemedStyles } from "@/theme/theme";

import { useIsWide } from "./use-is-wide";

type ListDetailLayoutProps = { list: ReactNode; detail: ReactNode };

/** Shows `detail` beside `list` in a wide window. The list keeps its state when the width changes. */
export function ListDetailLayout({ list, detail }: ListDetailLayoutProps): ReactElement {
  const styles = useStyles();
  const isWide = useIsWide();
  return (
    <View style={styles.layout}>
      <View style={isWide ? styles.listPane : styles.pane}>{list}</View>
      {isWide && <View style={styles.pane}>{detail}</View>}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  layout: { flex: 1, flexDirection: "row", backgroundColor: colors.background },
  pane: { flex: 1 },
  listPane: { width: "44%", maxWidth: 390, borderRightWidth: 1, borderRightColor: colors.border },
}));
