import AlertCircleIcon from "@hugeicons/core-free-icons/AlertCircleIcon";
import FileNotFoundIcon from "@hugeicons/core-free-icons/FileNotFoundIcon";
import { router, type ErrorBoundaryProps } from "expo-router";
import { useEffect, type ComponentProps, type ReactElement } from "react";

import { useTranslation } from "@/i18n";
import { useAdapters, useSyncClient } from "@/state/app-state-provider";
import { EmptyState } from "@/ui/empty-state";
import { Screen } from "@/ui/screen";
import { ScreenBody } from "@/ui/screen-body";

import { PreferencesProvider } from "./preferences-provider";

function MessageScreen(props: ComponentProps<typeof EmptyState>): ReactElement {
  return (
    <Screen>
      <ScreenBody>
        <EmptyState {...props} />
      </ScreenBody>
    </Screen>
  );
}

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

/** Replaces the root layout, so it provides the theme itself. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  const { crashReporter } = useAdapters();
  useEffect(() => crashReporter.reportError(error), [crashReporter, error]);
  return (
    <PreferencesProvider>
      <MessageScreen
        icon={AlertCircleIcon}
        tone="danger"
        title={t("shell.crash.title")}
        message={t("shell.crash.message")}
        action={{ label: t("shell.backToInbox"), onPress: () => void retry() }}
      />
    </PreferencesProvider>
  );
}
