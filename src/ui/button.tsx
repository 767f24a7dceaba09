import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import type { ColorName } from "@/theme/colors";
import { useColors } from "@/theme/theme";
import { radii, sizes, spacing } from "@/theme/tokens";

import { Icon, type IconSource } from "./icon";
import { Pressable } from "./pressable";
import { Text } from "./text";

type ButtonVariant = "filled" | "tonal" | "text";

type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: "large" | "small";
  icon?: IconSource;
  /** Replaces `label` for screen readers, where several buttons share one label. */
  accessibilityLabel?: string;
  isDestructive?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  /** Takes a share of the free width in a row, and wraps when its label no longer fits. */
  isExpanded?: boolean;
  style?: StyleProp<ViewStyle>;
};

function getButtonColors(
  variant: ButtonVariant,
  isDestructive: boolean,
): { background: ColorName | null; foreground: ColorName } {
  const mainColor = isDestructive ? "danger" : "textPrimary";
  if (variant === "filled") return { background: mainColor, foreground: "background" };
  return { background: variant === "tonal" ? "surface" : null, foreground: mainColor };
}

export function Button({
  label,
  onPress,
  variant = "filled",
  size = "large",
  icon,
  accessibilityLabel,
  isDestructive = false,
  isDisabled = false,
  isLoading = false,
  isExpanded = false,
  style,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { background, foreground } = getButtonColors(variant, isDestructive);
  return (
    <Pressable
      feedback="opacity"
      aria-label={accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[styles.target, isExpanded && styles.expanded, isDisabled && styles.disabled, style]}
    >
      <View
        style={[
          styles.content,
          styles[size],
          background && { backgroundColor: colors[background] },
        ]}
      >
        {isLoading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
        {!isLoading && icon && <Icon icon={icon} size={20} color={foreground} />}
        <Text
          variant={size === "large" ? "body" : "small"}
          weight="medium"
          color={foreground}
          isCentered
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, maxWidth: "100%", justifyContent: "center" },
  expanded: { flexGrow: 1 },
  disabled: { opacity: 0.4 },
  content: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    borderRadius: radii.xl,
  },
  large: { minHeight: sizes.mainAction, paddingHorizontal: spacing.lg },
  small: { minHeight: sizes.compactControl, paddingHorizontal: 14 },
  label: { flexShrink: 1 },
});
