import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { FormalizedField, FormalizedLine } from "@/api/generated/types.gen";
import { spacing } from "@/theme/tokens";
import { Divider } from "@/ui/divider";
import { KeyValueRow } from "@/ui/key-value-row";
import { Text } from "@/ui/text";

import { useTextTools } from "./use-text-tools";
import { formatLineAmount, formatLineDetails, joinParts } from "./view-text";

/** Deeper fields share the last indent, so that their text keeps some width. */
const MAX_INDENT_DEPTH = 6;

export function LineRow({ line }: { line: FormalizedLine }): ReactElement {
  const tools = useTextTools();
  const { t } = tools;
  const { before, priceBaseQuantity } = line;
  const previousValues =
    before &&
    joinParts([
      formatLineDetails(before, priceBaseQuantity, tools),
      formatLineAmount(before, tools),
    ]);
  const details = [
    formatLineDetails(line, priceBaseQuantity, tools),
    previousValues && t("formalized.before", { value: previousValues }),
    line.description,
  ];
  return (
    <>
      <View accessible style={styles.line}>
        <View style={styles.lineTitle}>
          <Text style={styles.lineName}>{line.name ?? t("formalized.unnamedLine")}</Text>
          <Text variant="small" weight="medium" isTabular>
            {formatLineAmount(line, tools)}
          </Text>
        </View>
        <Text variant="caption" color="textSecondary">
          {joinParts(details, "\n")}
        </Text>
      </View>
      <Divider inset="margin" />
    </>
  );
}

export function FieldRow({ field }: { field: FormalizedField }): ReactElement {
  const paddingLeft = spacing.lg + Math.min(field.depth, MAX_INDENT_DEPTH) * spacing.md;
  return (
    <View style={[styles.field, { paddingLeft }]}>
      {field.value === null ? (
        <Text variant="small" weight="medium" style={styles.groupName}>
          {field.name}
        </Text>
      ) : (
        <KeyValueRow label={field.name} value={field.value} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  lineTitle: { flexDirection: "row", alignItems: "baseline", gap: spacing.md },
  lineName: { flex: 1 },
  field: { paddingRight: spacing.lg },
  groupName: { paddingTop: spacing.sm, paddingBottom: 2 },
});
