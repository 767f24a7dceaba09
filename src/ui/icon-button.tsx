import type { ReactElement } from "react";
import { View } from "react-native";

import type { ColorName } from "@/theme/colors";
import { createThemedStyles } from "@/theme/theme";
import { radii, sizes } from "@/theme/tokens";

import { Icon, type IconSource } from "./icon";
import { Pressable } from "./pressable";

type IconButtonProps = {
  icon: IconSource;
  label: string;
  onPress: () => void;
  /** `tonal` is the round button of an action bar. */
  variant?: "plain" | "tonal";
  color?: ColorName;
  iconSize?: number;
  isFilled?: boolean;
  isDisabled?: boolean;
  /** Draws the unread dot. `label` must say what it means. */
  hasDot?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = "plain",
  color,
  iconSize,
  isFilled,
  isDisabled = false,
  hasDot = false,
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, styles[variant], isDisabled && styles.disabled]}
    >
      <Icon icon={icon} color={color} size={iconSize} isFilled={isFilled} />
      {hasDot && <View style={styles.dot} />}
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: { alignItems: "center", justifyContent: "center", borderRadius: radii.full },
  plain: { width: sizes.touchTarget, height: sizes.touchTarget },
  tonal: { width: sizes.mainAction, height: sizes.mainAction, backgroundColor: colors.surface },
  disabled: { opacity: 0.4 },
  dot: {
    position: "absolute",
    top: 10,
    right: 10,
    width: 10,
    height: 10,
    borderRadius: radii.full,
    backgroundColor: colors.info,
  },
}));
