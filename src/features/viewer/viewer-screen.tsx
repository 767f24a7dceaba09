import Clock01Icon from "@hugeicons/core-free-icons/Clock01Icon";
import LinkSquare02Icon from "@hugeicons/core-free-icons/LinkSquare02Icon";
import PencilEdit02Icon from "@hugeicons/core-free-icons/PencilEdit02Icon";
import { type ReactElement, type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";

import { useOpenMark } from "@/features/files/use-open-mark";
import { useTranslation } from "@/i18n";
import { useAppSelector } from "@/state/app-state-provider";
import { selectIsFileStored } from "@/sync/files/files-slice";
import type { LocalDocument, LocalVersion } from "@/sync/views/local-rows";
import { spacing } from "@/theme/tokens";
import { Banner } from "@/ui/banner";
import { ScreenHeader } from "@/ui/headers";
import { IconButton } from "@/ui/icon-button";
import { Screen } from "@/ui/screen";

import { DocumentPreview } from "./document-preview";
import { MissingDocumentScreen } from "./missing-document";
import { useEditContent } from "./use-edit-content";
import { useOpenExternally } from "./use-open-externally";
import { useStoredDocument } from "./use-stored-document";

type ViewerOptions = {
  versionId?: string;
  /** Returns an `ActionBar` for the version on the screen. */
  renderFooter?: (document: LocalDocument, version: LocalVersion) => ReactNode;
};

type ViewerProps = ViewerOptions & { document: LocalDocument; latestVersion: LocalVersion };

function Viewer({ document, latestVersion, versionId, renderFooter }: ViewerProps): ReactElement {
  const { t } = useTranslation();
  // A synced version never replaces the displayed one; a version saved on this device does.
  const [shownId, setShownId] = useState(versionId ?? latestVersion.id);
  const [knownLatestId, setKnownLatestId] = useState(latestVersion.id);
  if (knownLatestId !== latestVersion.id) {
    setKnownLatestId(latestVersion.id);
    if (latestVersion.storageKey === null) setShownId(latestVersion.id);
  }
  const version = document.versions.find(({ id }) => id === shownId) ?? latestVersion;
  const isLatest = version.id === latestVersion.id;
  const isStored = useAppSelector((state) => selectIsFileStored(state, version.hashSha256));
  const openExternally = useOpenExternally(version);
  const { isAvailable: isEditable, startEditing } = useEditContent(document);
  useOpenMark(document);

  const actions = (
    <>
      {isEditable && isLatest && (
        <IconButton
          icon={PencilEdit02Icon}
          label={t("viewer.editContent")}
          onPress={startEditing}
        />
      )}
      {isStored && (
        <IconButton
          icon={LinkSquare02Icon}
          label={t("viewer.openExternally")}
          onPress={openExternally}
        />
      )}
    </>
  );
  return (
    <Screen>
      <ScreenHeader title={document.name} actions={actions} />
      {!isLatest && (
        <Banner
          icon={Clock01Icon}
          tone="warning"
          message={t("viewer.olderVersion", { number: version.number })}
          action={{ label: t("viewer.showLatest"), onPress: () => setShownId(latestVersion.id) }}
          style={styles.banner}
        />
      )}
      <DocumentPreview document={document} versionId={version.id} />
      {renderFooter?.(document, version)}
    </Screen>
  );
}

export function ViewerScreen({
  documentId,
  ...options
}: ViewerOptions & { documentId: string }): ReactElement {
  const document = useStoredDocument(documentId);
  const latestVersion = document?.versions.at(-1);
  if (!document || !latestVersion) return <MissingDocumentScreen />;
  return <Viewer document={document} latestVersion={latestVersion} {...options} />;
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
});
