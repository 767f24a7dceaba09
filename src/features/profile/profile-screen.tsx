import { useScrollToTop } from "expo-router";
import { useRef, type ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { AccountSummary } from "@/features/connect/account-summary";
import { SyncBanner } from "@/features/sync-status/sync-banner";
import { useTranslation } from "@/i18n";
import { useAdapters, useAppSelector } from "@/state/app-state-provider";
import { selectAccount } from "@/sync/session/account-slice";
import { spacing } from "@/theme/tokens";
import { TabHeader } from "@/ui/headers";
import { Screen } from "@/ui/screen";
import { Text } from "@/ui/text";
import { useIsWide } from "@/ui/use-is-wide";

import { QueueCard } from "./queue-card";
import { SettingsList } from "./settings-list";

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const { appVersion } = useAdapters().deviceInfo;
  const backendVersion = useAppSelector((state) => selectAccount(state)?.backendVersion ?? "");
  const isWide = useIsWide();
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);

  return (
    <Screen>
      <ScrollView ref={scrollRef}>
        <TabHeader title={t("profile.title")} />
        <View style={isWide && styles.columns}>
          <View style={isWide && styles.column}>
            <View style={styles.block}>
              <AccountSummary />
            </View>
            <SyncBanner hiddenKinds={["pending", "failed"]} />
            <View style={styles.block}>
              <QueueCard />
            </View>
          </View>
          <View style={isWide && styles.column}>
            <SettingsList />
            <Text variant="caption" color="textSecondary" style={styles.versions}>
              {t("profile.versions", { appVersion, backendVersion })}
            </Text>
          </View>
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: "row", gap: spacing.sm },
  column: { flex: 1 },
  block: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  versions: { padding: spacing.lg },
});
