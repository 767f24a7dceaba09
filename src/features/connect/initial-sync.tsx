import type { ReactElement } from "react";

import { useShowError } from "@/features/sync-status/use-show-error";
import { useTranslation } from "@/i18n";
import { useAppSelector, useSyncClient } from "@/state/app-state-provider";
import { selectSyncStatus } from "@/sync/engine/sync-status-slice";
import { Button } from "@/ui/button";
import { ProgressBar } from "@/ui/progress";
import { Text } from "@/ui/text";

import { ConnectLayout } from "./connect-layout";
import { FailureMessage } from "./failure-message";

const PROBLEM_CODES = {
  offline: "gateway_unreachable",
  sessionExpired: "session_expired",
  unsupportedVersion: "unsupported_version",
  gatewayFailure: "internal_error",
  deviceFailure: null,
} as const;

/** The first download. Nothing can be unsent yet, so Cancel signs out without a question. */
export function InitialSync(): ReactElement {
  const { t } = useTranslation();
  const client = useSyncClient();
  const showError = useShowError();
  const { isSyncing, connection, problem, downloadProgress } = useAppSelector(selectSyncStatus);
  const isInterrupted = !isSyncing && (problem !== null || connection === "offline");
  const code = PROBLEM_CODES[problem ?? "offline"];
  const fraction = downloadProgress ?? 0;

  return (
    <ConnectLayout
      title={t(isInterrupted ? "connect.initialSync.interrupted" : "connect.initialSync.title")}
      message={t("connect.initialSync.message")}
      buttons={
        <>
          {isInterrupted && problem !== "sessionExpired" && (
            <Button label={t("common.retry")} onPress={() => void client.requestSync("manual")} />
          )}
          <Button
            variant="text"
            label={t("common.cancel")}
            onPress={() => void client.signOut().catch(showError)}
          />
        </>
      }
    >
      {isInterrupted ? (
        <FailureMessage
          failure={{ code, message: code === null ? t("common.saveFailed") : t(`errors.${code}`) }}
        />
      ) : (
        <>
          <ProgressBar label={t("connect.initialSync.title")} fraction={fraction} />
          <Text variant="small" color="textSecondary" isTabular>
            {`${Math.round(fraction * 100)}%`}
          </Text>
        </>
      )}
    </ConnectLayout>
  );
}
