import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { toneColors, type Tone } from "@/theme/colors";
import { useColors } from "@/theme/theme";
import { radii, spacing } from "@/theme/tokens";

import { Icon, type IconSource } from "./icon";
import { Text } from "./text";

type BadgeProps = { label: string; tone?: Tone; icon?: IconSource };

export function Badge({ label, tone = "neutral", icon }: BadgeProps): ReactElement {
  const colors = useColors();
  const { background, foreground } = toneColors[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      {icon && <Icon icon={icon} size={14} color={foreground} />}
      <Text variant="caption" weight="medium" color={foreground} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radii.sm,
  },
  label: { flexShrink: 1 },
});
