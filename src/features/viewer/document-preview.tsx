import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { LocalDocument, LocalVersion } from "@/sync/views/local-rows";

import { getContentKind, MAX_TEXT_BYTES } from "./content-kind";
import { ContentProblem } from "./content-states";
import { DocxContent } from "./content/docx-content";
import { ImageContent } from "./content/image-content";
import { PdfContent } from "./content/pdf-content";
import { TextContent } from "./content/text-content";
import { DownloadGate } from "./download-gate";
import { FormalizedContent } from "./formalized/formalized-content";
import { DocumentNotFound } from "./missing-document";

function StoredContent({ version }: { version: LocalVersion }): ReactElement {
  const kind = getContentKind(version);
  if (version.formalizedView) {
    return <FormalizedContent version={version} viewFile={version.formalizedView} />;
  }
  if (version.sizeBytes === 0) return <ContentProblem version={version} problem="empty" />;
  if (kind === "other") return <ContentProblem version={version} problem="unsupported" />;
  if (kind === "pdf") return <PdfContent version={version} />;
  if (kind === "docx") return <DocxContent version={version} />;
  if (kind === "image") return <ImageContent version={version} />;
  if (version.sizeBytes > MAX_TEXT_BYTES) {
    return <ContentProblem version={version} problem="tooLarge" />;
  }
  return <TextContent version={version} />;
}

type DocumentPreviewProps = {
  document: LocalDocument;
  /** Defaults to the latest version. */
  versionId?: string;
};

/** Fills its parent with one version's content, on a screen of its own or in a tablet pane. */
export function DocumentPreview({ document, versionId }: DocumentPreviewProps): ReactElement {
  const { versions } = document;
  const version = versionId ? versions.find(({ id }) => id === versionId) : versions.at(-1);
  if (!version) return <DocumentNotFound />;
  return (
    <View key={version.id} style={styles.preview}>
      <DownloadGate version={version}>
        <StoredContent version={version} />
      </DownloadGate>
    </View>
  );
}

const styles = StyleSheet.create({ preview: { flex: 1, overflow: "hidden" } });
