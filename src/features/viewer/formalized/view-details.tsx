import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { FormalizedView } from "@/api/generated/types.gen";
import { spacing } from "@/theme/tokens";
import { KeyValueRow } from "@/ui/key-value-row";
import { Section } from "@/ui/section";
import { Text } from "@/ui/text";

import { useTextTools } from "./use-text-tools";
import {
  formatMoney,
  formatNumberAndDate,
  getPayableLabel,
  joinParts,
  type TextTools,
} from "./view-text";

type Entry = readonly [label: string, value: string | null | undefined];

const TOTAL_KEYS = [
  "allowanceTotal",
  "chargeTotal",
  "netTotal",
  "taxTotal",
  "grossTotal",
  "prepaidTotal",
  "roundingAmount",
] as const;

function listTotals(view: FormalizedView, tools: TextTools): Entry[] {
  const { t } = tools;
  const amountsByLabel = new Map<string, string | null | undefined>([
    ...TOTAL_KEYS.map((key): Entry => [t(`formalized.total.${key}`), view[key]]),
    [t("formalized.total.increase"), view.increase?.grossTotal],
    [t("formalized.total.decrease"), view.decrease?.grossTotal],
    [getPayableLabel(view, tools), view.payableTotal],
  ]);
  return [...amountsByLabel].map(([label, amount]) => [
    label,
    amount && formatMoney(amount, view, tools),
  ]);
}

function listDetails(view: FormalizedView, tools: TextTools): Entry[] {
  const { t, formatDate } = tools;
  return [
    [t("formalized.documentKind"), t(`formalized.kind.${view.kind}`)],
    [t("formalized.revision"), view.revision && formatNumberAndDate(view.revision, tools)],
    [t("formalized.dueDate"), view.dueDate && formatDate(view.dueDate)],
    ...view.references.map((reference): Entry => [
      t(`formalized.reference.${reference.kind}`),
      joinParts([reference.name, formatNumberAndDate(reference, tools)]),
    ]),
    [t("formalized.format"), view.format],
  ];
}

function EntrySection({
  title,
  entries,
}: {
  title: string;
  entries: Entry[];
}): ReactElement | null {
  if (entries.every(([, value]) => !value)) return null;
  return (
    <Section title={title}>
      <View>
        {entries.map(([label, value], index) =>
          value ? <KeyValueRow key={index} label={label} value={value} /> : null,
        )}
      </View>
    </Section>
  );
}

export function ViewDetails({ view }: { view: FormalizedView }): ReactElement {
  const tools = useTextTools();
  return (
    <View style={styles.details}>
      <EntrySection title={tools.t("formalized.totals")} entries={listTotals(view, tools)} />
      <EntrySection title={tools.t("formalized.details")} entries={listDetails(view, tools)} />
      {view.notes.length > 0 && (
        <Text variant="small" color="textSecondary" selectable>
          {view.notes.join("\n")}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
});
