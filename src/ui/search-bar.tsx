import type { ComponentProps, ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/theme/tokens";

import { SearchField } from "./search-field";

/** A `SearchField` with the margins that it needs between a header and a list. */
export function SearchBar(props: ComponentProps<typeof SearchField>): ReactElement {
  return (
    <View style={styles.bar}>
      <SearchField {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
