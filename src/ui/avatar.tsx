import type { ReactElement } from "react";
import { View } from "react-native";

import { getInitials } from "@/i18n/names";
import { createThemedStyles } from "@/theme/theme";
import { radii, sizes } from "@/theme/tokens";

import { Text } from "./text";

type AvatarProps = {
  name: string;
  size?: "medium" | "large";
  /** Draws the unread dot. The row's label must say what it means. */
  hasDot?: boolean;
  /** For a highlighted row, whose background is the avatar's usual colour. */
  isOnSurface?: boolean;
};

export function Avatar({
  name,
  size = "medium",
  hasDot = false,
  isOnSurface = false,
}: AvatarProps): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.avatar, styles[size], isOnSurface && styles.onSurface]}>
      <Text variant={size === "large" ? "body" : "small"} weight="medium" allowFontScaling={false}>
        {getInitials(name)}
      </Text>
      {hasDot && <View style={styles.dot} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  avatar: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.full,
    backgroundColor: colors.surface,
  },
  medium: { width: sizes.rowLeading, height: sizes.rowLeading },
  large: { width: 56, height: 56 },
  onSurface: { backgroundColor: colors.background },
  dot: {
    position: "absolute",
    top: 0,
    left: 0,
    width: 10,
    height: 10,
    borderRadius: radii.full,
    backgroundColor: colors.info,
  },
}));
