import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useAppSelector } from "@/state/app-state-provider";
import { selectAccount } from "@/sync/session/account-slice";
import { spacing } from "@/theme/tokens";
import { Avatar } from "@/ui/avatar";
import { Text } from "@/ui/text";

import { formatGatewayAddress } from "./gateway-address";

export function AccountSummary(): ReactElement | null {
  const account = useAppSelector(selectAccount);
  if (account === null) return null;
  return (
    <View accessible style={styles.summary}>
      <Avatar name={account.displayName} size="large" />
      <View style={styles.texts}>
        <Text variant="heading">{account.displayName}</Text>
        <Text variant="small" color="textSecondary">
          {[account.department, formatGatewayAddress(account.serverUrl)]
            .filter(Boolean)
            .join(" · ")}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  texts: { flex: 1 },
});
