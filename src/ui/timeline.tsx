import type { ReactElement } from "react";
import { View } from "react-native";

import { toneColors, type Tone } from "@/theme/colors";
import { createThemedStyles, useColors } from "@/theme/theme";
import { radii, spacing } from "@/theme/tokens";

import { Icon, type IconSource } from "./icon";
import { Text } from "./text";

export type TimelineEntry = {
  id: string;
  icon: IconSource;
  tone?: Tone;
  title: string;
  subtitle?: string;
};

export function Timeline({ entries }: { entries: readonly TimelineEntry[] }): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View role="list">
      {entries.map(({ id, icon, tone = "neutral", title, subtitle }, index) => (
        <View key={id} accessible role="listitem" style={styles.entry}>
          <View style={styles.track}>
            <View style={[styles.marker, { backgroundColor: colors[toneColors[tone].background] }]}>
              <Icon icon={icon} size={14} color={toneColors[tone].foreground} />
            </View>
            {index < entries.length - 1 && <View style={styles.line} />}
          </View>
          <View style={styles.texts}>
            <Text variant="small" weight="medium">
              {title}
            </Text>
            {subtitle !== undefined && (
              <Text variant="small" color="textSecondary">
                {subtitle}
              </Text>
            )}
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  entry: { flexDirection: "row", gap: spacing.md },
  track: { alignItems: "center" },
  marker: {
    width: 24,
    height: 24,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.full,
  },
  line: { flex: 1, width: 2, marginVertical: spacing.xs, backgroundColor: colors.border },
  texts: { flex: 1, paddingTop: 2, paddingBottom: 14 },
}));
