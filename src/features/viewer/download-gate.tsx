import AlertCircleIcon from "@hugeicons/core-free-icons/AlertCircleIcon";
import CloudDownloadIcon from "@hugeicons/core-free-icons/CloudDownloadIcon";
import { type ReactNode, useEffect, useEffectEvent, useState } from "react";

import { useTranslation } from "@/i18n";
import { useAdapters, useAppSelector, useSyncClient } from "@/state/app-state-provider";
import { selectSyncStatus } from "@/sync/engine/sync-status-slice";
import { selectDownloadState } from "@/sync/files/file-selectors";
import type { LocalVersion } from "@/sync/views/local-rows";

import { ContentMessage } from "./content-states";
import { DownloadProgress } from "./download-progress";

type DownloadGateProps = { version: LocalVersion; children: ReactNode };

/** Downloads the version if needed, shows `children` once it is stored, and keeps it stored. */
export function DownloadGate({ version, children }: DownloadGateProps): ReactNode {
  const { t } = useTranslation();
  const { files } = useSyncClient();
  const { crashReporter } = useAdapters();
  const downloadState = useAppSelector((state) => selectDownloadState(state, version));
  const isOffline = useAppSelector((state) => selectSyncStatus(state).connection === "offline");
  const [isCancelled, setIsCancelled] = useState(false);

  function startDownload(): void {
    files
      .downloadVersion(version)
      .then((outcome) => setIsCancelled(outcome === "paused"))
      .catch((error: unknown) => crashReporter.reportError(error));
  }

  const openVersion = useEffectEvent((): (() => void) => {
    const releaseVersion = files.leaseVersion(version);
    startDownload();
    return releaseVersion;
  });
  // The gateway adds the view of a formalised file after the device has uploaded it.
  useEffect(() => openVersion(), [version.hashSha256, version.formalizedView?.hashSha256]);

  if (downloadState === "downloaded") return children;
  const isStarting = downloadState === "notDownloaded" && !isCancelled;
  if (isStarting || downloadState === "downloading") return <DownloadProgress version={version} />;

  const failure = downloadState === "notDownloaded" ? null : downloadState;
  const failureMessage = failure ? t(`files.failure.${failure}`) : undefined;
  const needsUser = failure !== null && failure !== "interrupted";
  return (
    <ContentMessage
      icon={needsUser ? AlertCircleIcon : CloudDownloadIcon}
      tone={needsUser ? "danger" : "warning"}
      title={t("viewer.download.notDownloaded")}
      message={isOffline && !needsUser ? t("viewer.download.offline") : failureMessage}
      action={{ label: t("viewer.download.download"), onPress: startDownload }}
    />
  );
}
