import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { ColorName } from "@/theme/colors";
import { spacing } from "@/theme/tokens";

import { Text } from "./text";

type SectionTitleProps = { title: string; count?: number; color?: ColorName; action?: ReactNode };

function SectionTitle({ title, count, color, action }: SectionTitleProps): ReactElement {
  return (
    <View style={styles.titleRow}>
      <View accessible role="heading" style={styles.title}>
        <Text variant="small" weight="medium" color={color} style={styles.titleText}>
          {title}
        </Text>
        {count !== undefined && (
          <Text variant="small" weight="medium" color="textSecondary">
            {count}
          </Text>
        )}
      </View>
      {action}
    </View>
  );
}

/** A group's title in a full-width list. */
export function SectionHeader(props: SectionTitleProps): ReactElement {
  return (
    <View style={styles.header}>
      <SectionTitle {...props} />
    </View>
  );
}

/** A titled block inside a `ScreenBody`. */
export function Section({
  children,
  ...titleProps
}: SectionTitleProps & { children: ReactNode }): ReactElement {
  return (
    <View style={styles.section}>
      <SectionTitle {...titleProps} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  title: { flex: 1, flexDirection: "row", gap: 6 },
  titleText: { flexShrink: 1 },
  header: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg, paddingBottom: spacing.xs },
  section: { gap: spacing.sm },
});
