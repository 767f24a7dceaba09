import type { ReactElement } from "react";
import { View } from "react-native";

import { createThemedStyles } from "@/theme/theme";
import { radii, spacing } from "@/theme/tokens";

import { Icon, type IconSource } from "./icon";
import { Pressable } from "./pressable";
import { Text } from "./text";

type TabBarItemProps = {
  label: string;
  icon: IconSource;
  isSelected: boolean;
  isInRail: boolean;
  onPress: () => void;
};

export function TabBarItem({
  label,
  icon,
  isSelected,
  isInRail,
  onPress,
}: TabBarItemProps): ReactElement {
  const styles = useStyles();
  return (
    <Pressable
      role="tab"
      feedback="opacity"
      aria-label={label}
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      style={[styles.item, !isInRail && styles.barItem]}
    >
      <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
        <Icon icon={icon} size={22} color={isSelected ? "onAccent" : "textSecondary"} />
      </View>
      <Text
        variant="caption"
        weight="medium"
        color={isSelected ? "textPrimary" : "textSecondary"}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.2}
      >
        {label}
      </Text>
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  item: { alignItems: "center", gap: 2, paddingVertical: spacing.sm },
  // An automatic basis gives a long label the width that a short one leaves.
  barItem: { flexGrow: 1, flexShrink: 1, flexBasis: "auto" },
  indicator: {
    width: 56,
    height: 30,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.lg,
    overflow: "hidden",
  },
  selectedIndicator: { backgroundColor: colors.accent },
}));
