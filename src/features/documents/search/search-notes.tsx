import AlertCircleIcon from "@hugeicons/core-free-icons/AlertCircleIcon";
import WifiOff01Icon from "@hugeicons/core-free-icons/WifiOff01Icon";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { hasErrorCode } from "@/api/gateway-error";
import { getErrorMessage } from "@/features/sync-status/error-message";
import { useTranslation } from "@/i18n";
import { spacing } from "@/theme/tokens";
import { Banner } from "@/ui/banner";
import { Spinner } from "@/ui/progress";
import { Text } from "@/ui/text";
import { useAnnouncement } from "@/ui/use-announcement";

import type { GatewaySearch } from "./use-gateway-search";

type NoteProps = { search: GatewaySearch };

/** Says why the results come from the device alone. */
export function CacheOnlyNote({ search }: NoteProps): ReactElement | null {
  const { t } = useTranslation();
  useAnnouncement(search.status === "offline" ? t("search.offline") : null);
  if (search.status === "offline")
    return <Banner icon={WifiOff01Icon} message={t("search.offline")} style={styles.note} />;
  if (search.status !== "failed") return null;
  const action = hasErrorCode(search.error, "session_expired")
    ? { label: t("sync.signIn"), onPress: () => router.navigate("/sign-in") }
    : { label: t("common.retry"), onPress: search.retry };
  return (
    <Banner
      icon={AlertCircleIcon}
      tone="warning"
      title={`${getErrorMessage(search.error, t)}.`}
      message={t("search.gatewayFailed")}
      action={action}
      style={styles.note}
    />
  );
}

/** The end of the list: the gateway is still searching, or has more than it sent. */
export function GatewayFooter({ search }: NoteProps): ReactElement | null {
  const { t } = useTranslation();
  if (search.status === "searching") {
    return (
      <View style={styles.footer}>
        <Spinner label={t("search.searchingGateway")} />
      </View>
    );
  }
  if (search.status !== "done" || !search.result?.hasMore) return null;
  return (
    <View style={styles.footer}>
      <Text variant="small" color="textSecondary" isCentered>
        {t("search.refine")}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { marginHorizontal: spacing.lg, marginTop: spacing.xs, marginBottom: spacing.sm },
  footer: { alignItems: "center", padding: spacing.lg },
});
