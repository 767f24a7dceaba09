import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { ViewerScreen } from "@/features/viewer/viewer-screen";

export default function DocumentViewRoute(): ReactElement {
  const { id, versionId } = useLocalSearchParams<{ id: string; versionId?: string }>();
  return <ViewerScreen documentId={id} versionId={versionId} />;
}
