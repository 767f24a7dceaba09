import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/theme/tokens";

import { Pressable } from "./pressable";
import { Text } from "./text";

type KeyValueRowProps = { label: string; value: string; onPress?: () => void };

/** A card field. A long value moves under its label; with `onPress` it is a link. */
export function KeyValueRow({ label, value, onPress }: KeyValueRowProps): ReactElement {
  const content = (
    <>
      <Text variant="small" color="textSecondary" style={styles.text}>
        {label}
      </Text>
      <Text
        variant="small"
        color={onPress ? "info" : "textPrimary"}
        selectable={!onPress}
        style={styles.text}
      >
        {value}
      </Text>
    </>
  );
  if (!onPress)
    return (
      <View accessible style={styles.row}>
        {content}
      </View>
    );
  return (
    <Pressable
      role="link"
      feedback="opacity"
      aria-label={`${label}, ${value}`}
      hitSlop={spacing.sm}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: spacing.lg,
    paddingVertical: 6,
  },
  text: { flexShrink: 1 },
});
