import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { ErrorText } from "@/ui/field";

/** A line of its own in an `ActionBar`, above the buttons. */
export function BarError({ message }: { message: string | null }): ReactElement | null {
  if (message === null) return null;
  return (
    <View style={styles.line}>
      <ErrorText message={message} />
    </View>
  );
}

const styles = StyleSheet.create({ line: { width: "100%" } });
