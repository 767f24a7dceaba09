import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { toneColors, type Tone } from "@/theme/colors";
import { useColors } from "@/theme/theme";
import { radii, spacing } from "@/theme/tokens";

import { Button } from "./button";
import { Icon, type IconSource } from "./icon";
import { Text } from "./text";

type EmptyStateProps = {
  icon: IconSource;
  title: string;
  message?: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void; isLoading?: boolean };
};

/** Also serves "not found" and error states. It centres itself in the free height. */
export function EmptyState({
  icon,
  title,
  message,
  tone = "warning",
  action,
}: EmptyStateProps): ReactElement {
  const colors = useColors();
  const { background, foreground } = toneColors[tone];
  return (
    <View style={styles.container}>
      <View style={[styles.illustration, { backgroundColor: colors[background] }]}>
        <Icon icon={icon} size={40} color={foreground} />
      </View>
      <Text role="heading" variant="heading" isCentered>
        {title}
      </Text>
      {message !== undefined && (
        <Text variant="small" color="textSecondary" isCentered style={styles.message}>
          {message}
        </Text>
      )}
      {action && <Button variant="tonal" size="small" {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.xxl,
    paddingTop: spacing.xxl,
    paddingBottom: 96,
  },
  illustration: {
    width: 88,
    height: 88,
    marginBottom: spacing.md,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.xl,
  },
  message: { maxWidth: 320 },
  action: { marginTop: spacing.sm },
});
