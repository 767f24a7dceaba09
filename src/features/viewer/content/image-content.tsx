import { Image } from "expo-image";
import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";

import { useAdapters } from "@/state/app-state-provider";
import { getContentPath } from "@/sync/files/content-path";
import type { LocalVersion } from "@/sync/views/local-rows";

import { ContentProblem, LoadingOverlay } from "../content-states";
import { useLoadedValue } from "../use-loaded-value";
import { PageBackdrop } from "./page-backdrop";
import { ZoomView } from "./zoom-view";

export function ImageContent({ version }: { version: LocalVersion }): ReactElement {
  const { files } = useAdapters();
  const fileUri = useLoadedValue(() => files.getFileUri(getContentPath(version.hashSha256)));
  const [isCorrupt, setIsCorrupt] = useState(false);
  if (isCorrupt || fileUri.status === "failed") {
    return <ContentProblem version={version} problem="corrupt" />;
  }
  if (fileUri.status !== "loaded") return <LoadingOverlay />;
  return (
    <PageBackdrop>
      <ZoomView>
        <Image
          source={{ uri: fileUri.value }}
          accessible
          accessibilityLabel={version.fileName}
          contentFit="contain"
          // Small print must stay sharp when zoomed, and no copy may outlive a sign-out.
          allowDownscaling={false}
          cachePolicy="none"
          onError={() => setIsCorrupt(true)}
          style={StyleSheet.absoluteFill}
        />
      </ZoomView>
    </PageBackdrop>
  );
}
