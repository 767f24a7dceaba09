import SignatureIcon from "@hugeicons/core-free-icons/SignatureIcon";
import ViewIcon from "@hugeicons/core-free-icons/ViewIcon";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useOpenMark } from "@/features/files/use-open-mark";
import { DocumentTasks } from "@/features/related-tasks/document-tasks";
import { SignatureSection } from "@/features/signing/signature-section";
import { canSignDocument } from "@/features/signing/signing-job";
import { useSignSheet } from "@/features/signing/use-sign-sheet";
import { PreviewPane, useHasPreviewRoom } from "@/features/viewer/preview-pane";
import { useTranslation } from "@/i18n";
import type { LocalDocument } from "@/sync/views/local-rows";
import { ActionBar } from "@/ui/action-bar";
import { Button } from "@/ui/button";
import { ScreenHeader } from "@/ui/headers";
import { Screen } from "@/ui/screen";
import { ScreenBody } from "@/ui/screen-body";

import { MissingDocument } from "../missing-document";
import { useDocument } from "../use-document";
import { CardActions } from "./card-actions";
import { CardFields } from "./card-fields";
import { CardHeading } from "./card-heading";
import { CardNotices } from "./card-notices";
import { VersionSection } from "./version-section";

type DocumentDetailProps = {
  id: string;
  /** Leaves the card: the back button, and the end of Delete. */
  onClose: () => void;
  /** The detail pane has no back button. */
  isPane?: boolean;
};

export function DocumentDetail({ id, onClose, isPane = false }: DocumentDetailProps): ReactElement {
  const lookup = useDocument(id);
  const isFound = lookup.status === "found";
  return (
    <Screen key={id}>
      <ScreenHeader
        navigation={isPane ? "none" : "back"}
        onNavigate={onClose}
        actions={isFound && <CardActions document={lookup.document} onDeleted={onClose} />}
      />
      {isFound ? <DocumentCard document={lookup.document} /> : <MissingDocument lookup={lookup} />}
    </Screen>
  );
}

function DocumentCard({ document }: { document: LocalDocument }): ReactElement {
  const { t } = useTranslation();
  const { signDocument, signSheet } = useSignSheet({});
  const hasPreviewRoom = useHasPreviewRoom();
  useOpenMark(document);

  function viewVersion(versionId?: string): void {
    router.navigate({ pathname: "/document/[id]/view", params: { id: document.id, versionId } });
  }

  return (
    <>
      <View style={styles.columns}>
        <ScreenBody style={styles.body}>
          <CardHeading document={document} />
          <CardNotices document={document} />
          <CardFields document={document} />
          <VersionSection document={document} onOpen={viewVersion} />
          <SignatureSection document={document} />
          <DocumentTasks documentId={document.id} />
        </ScreenBody>
        {hasPreviewRoom && <PreviewPane documentId={document.id} />}
      </View>
      <ActionBar isFullWidth={hasPreviewRoom}>
        {canSignDocument(document) && (
          <Button
            isExpanded
            variant="tonal"
            icon={SignatureIcon}
            label={t("signing.sign")}
            onPress={() => signDocument(document)}
          />
        )}
        <Button
          isExpanded
          icon={ViewIcon}
          label={t("documents.card.view")}
          onPress={() => viewVersion()}
        />
      </ActionBar>
      {signSheet}
    </>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: "row" },
  body: { flex: 1 },
});
