import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View, type ViewStyle } from "react-native";

import { useColors } from "@/theme/theme";
import { radii, sizes, spacing } from "@/theme/tokens";

import { Text } from "./text";
import { useAnnouncement } from "./use-announcement";

export type FieldProps = {
  label: string;
  /** Shown under the control while there is no `error`. */
  hint?: ReactNode;
  error?: string | null;
};

/** The label above and the hint or error below any form control. */
export function Field({
  label,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <View style={styles.field}>
      <Text variant="small" weight="medium">
        {label}
      </Text>
      {children}
      {error ? <ErrorText message={error} /> : <FieldHint hint={hint} />}
    </View>
  );
}

export function ErrorText({ message }: { message: string }): ReactElement {
  useAnnouncement(message);
  return (
    <Text role="alert" variant="small" color="danger">
      {message}
    </Text>
  );
}

function FieldHint({ hint }: { hint: ReactNode }): ReactNode {
  if (typeof hint !== "string") return hint;
  return (
    <Text variant="caption" color="textSecondary">
      {hint}
    </Text>
  );
}

export function useFieldBoxStyle(hasError: boolean, isFocused: boolean): ViewStyle[] {
  const colors = useColors();
  const validColor = isFocused ? colors.textPrimary : colors.border;
  return [styles.box, { borderColor: hasError ? colors.danger : validColor }];
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  box: {
    minHeight: sizes.mainAction,
    flexDirection: "row",
    alignItems: "center",
    borderWidth: 1,
    borderRadius: radii.md,
  },
});
