import { type ReactElement, useState } from "react";

import type { LocalVersion } from "@/sync/views/local-rows";

import { ContentProblem, LoadingOverlay } from "../content-states";
import DocxView from "../dom/docx-view";
import { PageBackdrop } from "./page-backdrop";
import { useRangeReader, WEB_VIEW_PROPS } from "./web-view-bridge";

export function DocxContent({ version }: { version: LocalVersion }): ReactElement {
  const readRange = useRangeReader(version.hashSha256);
  const [status, setStatus] = useState<"loading" | "loaded" | "failed">("loading");
  if (status === "failed") return <ContentProblem version={version} problem="corrupt" />;
  return (
    <PageBackdrop>
      <DocxView
        label={version.fileName}
        sizeBytes={version.sizeBytes}
        readRange={readRange}
        onLoad={() => setStatus("loaded")}
        onError={() => setStatus("failed")}
        dom={WEB_VIEW_PROPS}
      />
      {status === "loading" && <LoadingOverlay />}
    </PageBackdrop>
  );
}
