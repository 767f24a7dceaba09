import { useScrollToTop } from "expo-router";
import { useRef, type ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { AccountSummary } from "@/features/connect/account-summary";
import { SyncBanner } from "@/features/sync-status/sync-banner";
import { useTranslation } from "@/i18n";
import { useAdapters, useAppSelector } from "@/state/app-state-provider";
import { selectAccount } from "@/sync/session/account-slice";
import { sizes, spacing } from "@/theme/tokens";
import { TabHeader } from "@/ui/headers";
import { Screen } from "@/ui/screen";
import { Text } from "@/ui/text";

import { QueueCard } from "./queue-card";
import { SettingsList } from "./settings-list";

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const { appVersion } = useAdapters().deviceInfo;
  const backendVersion = useAppSelector((state) => selectAccount(state)?.backendVersion ?? "");
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);

  return (
    <Screen>
      <ScrollView ref={scrollRef} contentContainerStyle={styles.content}>
        <TabHeader title={t("profile.title")} />
        <View style={styles.block}>
          <AccountSummary />
        </View>
        <SyncBanner hiddenKinds={["pending", "failed"]} />
        <View style={styles.block}>
          <QueueCard />
        </View>
        <SettingsList />
        <Text variant="caption" color="textSecondary" style={styles.versions}>
          {t("profile.versions", { appVersion, backendVersion })}
        </Text>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { width: "100%", maxWidth: sizes.maxContentWidth, alignSelf: "center" },
  block: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  versions: { padding: spacing.lg },
});
