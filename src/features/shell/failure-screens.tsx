import AlertCircleIcon from "@hugeicons/core-free-icons/AlertCircleIcon";
import FileNotFoundIcon from "@hugeicons/core-free-icons/FileNotFoundIcon";
import { router } from "expo-router";
import type { ReactElement } from "react";

import { useTranslation } from "@/i18n";
import { useSyncClient } from "@/state/app-state-provider";

import { MessageScreen } from "./message-screen";

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <MessageScreen
      icon={FileNotFoundIcon}
      title={t("shell.notFound.title")}
      message={t("shell.notFound.message")}
      action={{ label: t("shell.backToInbox"), onPress: () => router.dismissTo("/") }}
    />
  );
}

export function StorageFailureScreen(): ReactElement {
  const { t } = useTranslation();
  const client = useSyncClient();
  return (
    <MessageScreen
      icon={AlertCircleIcon}
      tone="danger"
      title={t("shell.storageFailure.title")}
      message={t("shell.storageFailure.message")}
      action={{ label: t("common.retry"), onPress: () => void client.requestSync("manual") }}
    />
  );
}
