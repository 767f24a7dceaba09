import ArrowRight01Icon from "@hugeicons/core-free-icons/ArrowRight01Icon";
import type { ReactElement } from "react";
import { View } from "react-native";

import { toneColors, type Tone } from "@/theme/colors";
import { createThemedStyles, useColors } from "@/theme/theme";
import { radii, spacing } from "@/theme/tokens";

import { Icon, type IconSource } from "./icon";
import { Pressable } from "./pressable";
import { Text } from "./text";

export type TimelineEntry = {
  id: string;
  icon: IconSource;
  tone?: Tone;
  title: string;
  subtitle?: string;
  onPress?: () => void;
};

export function Timeline({ entries }: { entries: readonly TimelineEntry[] }): ReactElement {
  return (
    <View role="list">
      {entries.map((entry, index) => (
        <TimelineItem key={entry.id} entry={entry} isLast={index === entries.length - 1} />
      ))}
    </View>
  );
}

function TimelineItem({ entry, isLast }: { entry: TimelineEntry; isLast: boolean }): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const { icon, tone = "neutral", title, subtitle, onPress } = entry;
  const content = (
    <>
      <View style={styles.track}>
        <View style={[styles.marker, { backgroundColor: colors[toneColors[tone].background] }]}>
          <Icon icon={icon} size={14} color={toneColors[tone].foreground} />
        </View>
        {!isLast && <View style={styles.line} />}
      </View>
      <View style={[styles.texts, isLast && styles.lastTexts]}>
        <Text variant="small" weight="medium">
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="small" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </View>
    </>
  );
  if (!onPress) {
    return (
      <View accessible role="listitem" style={styles.entry}>
        {content}
      </View>
    );
  }
  return (
    <View role="listitem">
      <Pressable feedback="opacity" onPress={onPress} style={styles.entry}>
        {content}
        <View style={styles.chevron}>
          <Icon icon={ArrowRight01Icon} size={18} color="textSecondary" />
        </View>
      </Pressable>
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
  lastTexts: { paddingBottom: 2 },
  chevron: { paddingTop: 3 },
}));
