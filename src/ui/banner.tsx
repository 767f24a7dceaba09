import type { ReactElement } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";

import { toneColors, type Tone } from "@/theme/colors";
import { useColors } from "@/theme/theme";
import { radii, spacing } from "@/theme/tokens";

import { Button } from "./button";
import { Icon, type IconSource } from "./icon";
import { Text } from "./text";

type BannerProps = {
  icon: IconSource;
  /** Set in medium weight, on the same line as `message`. */
  title?: string;
  message: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
};

export function Banner({
  icon,
  title,
  message,
  tone = "neutral",
  action,
  style,
}: BannerProps): ReactElement {
  const colors = useColors();
  const { background, foreground } = toneColors[tone];
  return (
    <View style={[styles.banner, { backgroundColor: colors[background] }, style]}>
      <View style={styles.content}>
        <Icon icon={icon} size={18} color={foreground} />
        <Text variant="small" color={foreground} style={styles.message}>
          {title !== undefined && (
            <Text variant="small" weight="medium" color={foreground}>
              {title}{" "}
            </Text>
          )}
          {message}
        </Text>
      </View>
      {action && <Button variant="text" size="small" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    borderRadius: radii.md,
  },
  content: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 180,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
  },
  message: { flex: 1 },
});
