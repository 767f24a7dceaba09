import type { ReactElement } from "react";
import { View } from "react-native";

import { createThemedStyles } from "@/theme/theme";
import { radii, sizes, spacing } from "@/theme/tokens";

import { Pressable } from "./pressable";
import { Text } from "./text";

type SegmentedControlProps<Value> = {
  label: string;
  options: readonly { value: Value; label: string; accessibilityLabel?: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

/** Segments wrap in pairs when their labels do not fit on one line, so that none is left alone. */
export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const segments = options.map((option) => {
    const isSelected = option.value === value;
    return (
      <Pressable
        key={option.value}
        feedback="opacity"
        role="radio"
        aria-checked={isSelected}
        aria-label={option.accessibilityLabel ?? option.label}
        onPress={() => onChange(option.value)}
        style={styles.target}
      >
        <View style={[styles.segment, isSelected && styles.selected]}>
          <Text
            variant="small"
            weight="medium"
            color={isSelected ? "textPrimary" : "textSecondary"}
            isCentered
          >
            {option.label}
          </Text>
        </View>
      </Pressable>
    );
  });
  const pairs = Array.from({ length: Math.ceil(segments.length / 2) }, (_, index) =>
    segments.slice(index * 2, index * 2 + 2),
  );
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {pairs.map((pair, index) => (
        <View key={index} style={[styles.pair, { flexGrow: pair.length }]}>
          {pair}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: "row",
    flexWrap: "wrap",
    paddingHorizontal: spacing.xs,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
  pair: { flexDirection: "row", flexWrap: "wrap", maxWidth: "100%" },
  target: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
  },
  segment: {
    flexGrow: 1,
    justifyContent: "center",
    paddingHorizontal: 6,
    borderRadius: radii.md - spacing.xs,
  },
  selected: { backgroundColor: colors.background },
}));
