import SquareLock02Icon from "@hugeicons/core-free-icons/SquareLock02Icon";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { FormalizedParty, FormalizedView } from "@/api/generated/types.gen";
import { spacing } from "@/theme/tokens";
import { Banner } from "@/ui/banner";
import { Card, CardSection } from "@/ui/card";
import { Section } from "@/ui/section";
import { Text } from "@/ui/text";

import { useTextTools } from "./use-text-tools";
import {
  formatMoney,
  formatNumberAndDate,
  formatPartyIds,
  getPayableLabel,
  joinParts,
} from "./view-text";

function Party({ party, view }: { party: FormalizedParty; view: FormalizedView }): ReactElement {
  const tools = useTextTools();
  const { t } = tools;
  const account = party.bankAccount && t("formalized.bankAccount", { value: party.bankAccount });
  const details = joinParts([formatPartyIds(party, view, tools), party.address, account], "\n");
  return (
    <CardSection>
      <Text variant="caption" color="textSecondary">
        {t(`formalized.role.${party.role}`)}
      </Text>
      {party.name !== null && <Text selectable>{party.name}</Text>}
      {details !== "" && (
        <Text variant="caption" color="textSecondary" selectable>
          {details}
        </Text>
      )}
    </CardSection>
  );
}

/** What a signatory checks first: the amount and who pays whom. */
export function ViewSummary({ view }: { view: FormalizedView }): ReactElement {
  const tools = useTextTools();
  const { t } = tools;
  const parties = [view.seller, view.buyer, ...view.otherParties].filter((party) => party !== null);
  const kindName = t(`formalized.kind.${view.kind}`);
  const vat =
    view.taxTotal && t("formalized.vat", { value: formatMoney(view.taxTotal, view, tools) });
  const caption = joinParts([vat, formatNumberAndDate(view, tools)]);
  return (
    <View style={styles.summary}>
      <Banner icon={SquareLock02Icon} message={t("formalized.readOnly")} />
      <View accessible>
        {view.payableTotal === null ? (
          <Text variant="heading">{view.title ?? kindName}</Text>
        ) : (
          <>
            <Text variant="small" color="textSecondary">
              {getPayableLabel(view, tools)}
            </Text>
            <Text variant="title">{formatMoney(view.payableTotal, view, tools)}</Text>
          </>
        )}
        {caption !== "" && (
          <Text variant="caption" color="textSecondary">
            {caption}
          </Text>
        )}
      </View>
      {parties.length > 0 && (
        <Section title={t("formalized.parties")}>
          <Card>
            {parties.map((party, index) => (
              <Party key={index} party={party} view={view} />
            ))}
          </Card>
        </Section>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
