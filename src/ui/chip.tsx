import type { ReactElement } from "react";
import { View } from "react-native";

import { createThemedStyles } from "@/theme/theme";
import { radii, sizes, spacing } from "@/theme/tokens";

import { Icon, type IconSource } from "./icon";
import { Pressable } from "./pressable";
import { Text } from "./text";

type ChipProps = {
  label: string;
  onPress: () => void;
  /** When given, the chip is one choice of a set; otherwise it is a button. */
  isSelected?: boolean;
  /** Hidden when zero. */
  count?: number;
  icon?: IconSource;
  trailingIcon?: IconSource;
  isLabelHidden?: boolean;
  accessibilityLabel?: string;
};

export function Chip({
  label,
  onPress,
  isSelected,
  count = 0,
  icon,
  trailingIcon,
  isLabelHidden = false,
  accessibilityLabel,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? "background" : "textPrimary";
  return (
    <Pressable
      feedback="opacity"
      role={isSelected === undefined ? "button" : "radio"}
      aria-checked={isSelected}
      aria-label={accessibilityLabel ?? (count > 0 ? `${label}, ${count}` : label)}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon icon={icon} size={18} color={color} />}
        {!isLabelHidden && (
          <Text
            variant="small"
            weight="medium"
            color={color}
            numberOfLines={1}
            style={styles.label}
          >
            {label}
          </Text>
        )}
        {count > 0 && (
          <Text
            variant="small"
            weight="medium"
            color={isSelected ? "textSecondaryInverse" : "textSecondary"}
          >
            {count}
          </Text>
        )}
        {trailingIcon && <Icon icon={trailingIcon} size={16} color={color} />}
      </View>
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: { minHeight: sizes.touchTarget, maxWidth: "100%", justifyContent: "center" },
  chip: {
    minHeight: sizes.compactControl,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.full,
  },
  selected: { backgroundColor: colors.textPrimary, borderColor: colors.textPrimary },
  label: { flexShrink: 1 },
}));
