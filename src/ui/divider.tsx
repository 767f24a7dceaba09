import type { ReactElement } from "react";
import { View } from "react-native";

import { useColors } from "@/theme/theme";
import { sizes, spacing } from "@/theme/tokens";

/** `text` starts the line under the text of a row that has an avatar or a tile. */
export type DividerInset = "none" | "margin" | "text";

const INSETS: Record<DividerInset, number> = {
  none: 0,
  margin: spacing.lg,
  text: spacing.lg + sizes.rowLeading + spacing.md,
};

export function Divider({ inset = "none" }: { inset?: DividerInset }): ReactElement {
  const colors = useColors();
  return <View style={{ height: 1, marginLeft: INSETS[inset], backgroundColor: colors.border }} />;
}
