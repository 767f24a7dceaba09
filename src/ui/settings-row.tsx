import ArrowRight01Icon from "@hugeicons/core-free-icons/ArrowRight01Icon";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { sizes, spacing } from "@/theme/tokens";

import { useRowPadding } from "./card";
import { Divider } from "./divider";
import { Icon, type IconSource } from "./icon";
import { Pressable } from "./pressable";
import { Text } from "./text";

type SettingsRowProps = {
  icon: IconSource;
  label: string;
  value?: string;
  onPress: () => void;
  isDestructive?: boolean;
};

export function SettingsRow({
  icon,
  label,
  value,
  onPress,
  isDestructive = false,
}: SettingsRowProps): ReactElement {
  const paddingHorizontal = useRowPadding();
  const color = isDestructive ? "danger" : "textPrimary";
  return (
    <View>
      <Pressable
        aria-label={value === undefined ? label : `${label}, ${value}`}
        onPress={onPress}
        style={[styles.row, { paddingHorizontal }]}
      >
        <Icon icon={icon} size={22} color={color} />
        <View style={styles.texts}>
          <Text color={color} style={styles.text}>
            {label}
          </Text>
          {value !== undefined && (
            <Text variant="small" color="textSecondary" style={styles.text}>
              {value}
            </Text>
          )}
        </View>
        {!isDestructive && <Icon icon={ArrowRight01Icon} size={18} color="textSecondary" />}
      </Pressable>
      <Divider inset="margin" />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  texts: {
    flex: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.md,
  },
  text: { flexShrink: 1 },
});
