import AlertCircleIcon from "@hugeicons/core-free-icons/AlertCircleIcon";
import CheckmarkCircle02Icon from "@hugeicons/core-free-icons/CheckmarkCircle02Icon";
import CloudDownloadIcon from "@hugeicons/core-free-icons/CloudDownloadIcon";
import CloudUploadIcon from "@hugeicons/core-free-icons/CloudUploadIcon";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useTranslation } from "@/i18n";
import { useAppSelector } from "@/state/app-state-provider";
import { selectDownloadFraction, selectDownloadState } from "@/sync/files/file-selectors";
import { selectSyncState } from "@/sync/outbox/outbox-selectors";
import type { LocalDocument, LocalVersion } from "@/sync/views/local-rows";
import { sizes } from "@/theme/tokens";
import { Icon } from "@/ui/icon";
import { IconButton } from "@/ui/icon-button";
import { Pressable } from "@/ui/pressable";
import { ProgressRing } from "@/ui/progress";

import { useDownloadForOffline } from "./use-download-for-offline";

const ICON_SIZE = 22;

const STATUS_ICONS = {
  failed: { icon: AlertCircleIcon, color: "danger", labelKey: "files.uploadFailed" },
  pending: { icon: CloudUploadIcon, color: "textSecondary", labelKey: "files.notUploaded" },
  synced: { icon: CheckmarkCircle02Icon, color: "success", labelKey: "files.downloaded" },
} as const;

type FileStateButtonProps = { document: LocalDocument; version: LocalVersion };

/** A row's `action`: shows where the file is, and starts or cancels its download. */
export function FileStateButton({ document, version }: FileStateButtonProps): ReactElement {
  const { t } = useTranslation();
  const { downloadForOffline, cancelDownload } = useDownloadForOffline();
  const syncState = useAppSelector((state) =>
    selectSyncState(state, "documentVersion", version.id),
  );
  const downloadState = useAppSelector((state) => selectDownloadState(state, version));
  const fraction = useAppSelector((state) => selectDownloadFraction(state, version));

  if (syncState !== "synced" || downloadState === "downloaded") {
    const { icon, color, labelKey } = STATUS_ICONS[syncState];
    return (
      <View style={styles.slot}>
        <Icon icon={icon} size={ICON_SIZE} color={color} label={t(labelKey)} />
      </View>
    );
  }
  if (downloadState === "downloading") {
    return (
      <Pressable
        feedback="opacity"
        aria-label={t("files.cancelNamed", { name: document.name })}
        onPress={() => cancelDownload(version)}
        style={styles.slot}
      >
        <ProgressRing label={t("files.downloading")} fraction={fraction} />
      </Pressable>
    );
  }
  const hasFailed = downloadState !== "notDownloaded" && downloadState !== "interrupted";
  return (
    <IconButton
      icon={hasFailed ? AlertCircleIcon : CloudDownloadIcon}
      iconSize={ICON_SIZE}
      color={hasFailed ? "danger" : "textSecondary"}
      label={t("files.downloadNamed", { name: document.name })}
      onPress={() => downloadForOffline(document, version)}
    />
  );
}

const styles = StyleSheet.create({
  slot: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
  },
});
