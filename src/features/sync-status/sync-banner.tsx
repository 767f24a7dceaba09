import { router, useIsFocused } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { useTranslation } from "@/i18n";
import { useSyncClient } from "@/state/app-state-provider";
import { syncNoticeValue } from "@/sync/session/session-values";
import { spacing } from "@/theme/tokens";
import { Banner } from "@/ui/banner";
import { useAnnouncement } from "@/ui/use-announcement";

import { getBannerContent } from "./banner-content";
import type { BannerState } from "./banner-state";
import { openTab } from "./open-tab";
import { useBannerStates } from "./use-banner-states";
import { useShowError } from "./use-show-error";

type BannerKind = BannerState["kind"];

/** `hiddenKinds` are the states that the screen shows in its own way. */
export function SyncBanner({
  hiddenKinds = [],
}: {
  hiddenKinds?: readonly BannerKind[];
}): ReactElement {
  const states = useBannerStates().filter(({ kind }) => !hiddenKinds.includes(kind));
  return (
    <>
      {states.map((state) => (
        <StateBanner key={state.kind} state={state} />
      ))}
    </>
  );
}

function StateBanner({ state }: { state: BannerState }): ReactElement {
  const { t } = useTranslation();
  const client = useSyncClient();
  const showError = useShowError();
  const content = getBannerContent(state, t);
  // Each visited tab keeps its banner mounted, and only the visible one may speak.
  useAnnouncement(useIsFocused() ? `${content.title ?? ""} ${content.message}` : null);

  const retryAction = {
    label: t("common.retry"),
    onPress: () => void client.requestSync("manual"),
  };
  const actions: Partial<Record<BannerKind, { label: string; onPress: () => void }>> = {
    failed: { label: t("sync.show"), onPress: () => openTab("/profile") },
    sessionExpired: { label: t("sync.signIn"), onPress: () => router.navigate("/sign-in") },
    serverRestored: {
      label: t("sync.banner.acknowledge"),
      onPress: () => void client.storedValues.setValue(syncNoticeValue, null).catch(showError),
    },
    gatewayFailure: retryAction,
    deviceFailure: retryAction,
  };
  return <Banner {...content} action={actions[state.kind]} style={styles.banner} />;
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.lg, marginTop: 6, marginBottom: 2 },
});
