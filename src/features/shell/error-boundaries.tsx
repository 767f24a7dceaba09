import AlertCircleIcon from "@hugeicons/core-free-icons/AlertCircleIcon";
import { router, useSegments, type ErrorBoundaryProps } from "expo-router";
import { useEffect, type ReactElement } from "react";

import { useTranslation } from "@/i18n";
import { useAdapters } from "@/state/app-state-provider";

import { type MessageProps, MessageScreen } from "./message-screen";
import { PreferencesProvider } from "./preferences-provider";

function CrashMessage({
  error,
  action,
}: { error: Error } & Pick<MessageProps, "action">): ReactElement {
  const { t } = useTranslation();
  const { crashReporter } = useAdapters();
  useEffect(() => crashReporter.reportError(error), [crashReporter, error]);
  return (
    <MessageScreen
      icon={AlertCircleIcon}
      tone="danger"
      title={t("shell.crash.title")}
      message={t("shell.crash.message")}
      action={action}
    />
  );
}

/** Replaces only the screen that threw, so the tabs and the screens under it keep working. */
export function ScreenErrorBoundary({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  const [firstSegment] = useSegments();
  const isTopLevel = firstSegment === "(tabs)" || firstSegment === "connect";
  const action = isTopLevel
    ? { label: t("common.retry"), onPress: () => void retry() }
    : { label: t("shell.backToInbox"), onPress: () => router.dismissTo("/") };
  return <CrashMessage error={error} action={action} />;
}

/** Replaces the root layout, so it provides the theme itself. */
export function RootErrorBoundary({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();
  return (
    <PreferencesProvider>
      <CrashMessage
        error={error}
        action={{ label: t("common.retry"), onPress: () => void retry() }}
      />
    </PreferencesProvider>
  );
}
