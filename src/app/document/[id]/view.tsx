import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { SignBar } from "@/features/signing/sign-bar";
import { ViewerScreen } from "@/features/viewer/viewer-screen";

export default function DocumentViewRoute(): ReactElement {
  const { id, versionId } = useLocalSearchParams<{ id: string; versionId?: string }>();
  return (
    <ViewerScreen
      documentId={id}
      versionId={versionId}
      renderFooter={(document, version) => <SignBar document={document} versionId={version.id} />}
    />
  );
}
