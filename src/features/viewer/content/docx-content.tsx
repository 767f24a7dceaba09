import InformationCircleIcon from "@hugeicons/core-free-icons/InformationCircleIcon";
import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";

import { useTranslation } from "@/i18n";
import type { LocalVersion } from "@/sync/views/local-rows";
import { spacing } from "@/theme/tokens";
import { Banner } from "@/ui/banner";

import { ContentProblem, LoadingOverlay } from "../content-states";
import DocxView from "../dom/docx-view";
import { useOpenExternally } from "../use-open-externally";
import { PageBackdrop } from "./page-backdrop";
import { useRangeReader, WEB_VIEW_PROPS } from "./web-view-bridge";

export function DocxContent({ version }: { version: LocalVersion }): ReactElement {
  const { t } = useTranslation();
  const readRange = useRangeReader(version.hashSha256);
  const openExternally = useOpenExternally(version);
  const [status, setStatus] = useState<"loading" | "complete" | "partial" | "failed">("loading");
  if (status === "failed") return <ContentProblem version={version} problem="corrupt" />;
  return (
    <>
      {status === "partial" && (
        <Banner
          icon={InformationCircleIcon}
          tone="warning"
          message={t("viewer.omittedContent")}
          action={{ label: t("viewer.openOriginal"), onPress: openExternally }}
          style={styles.banner}
        />
      )}
      <PageBackdrop>
        <DocxView
          label={version.fileName}
          sizeBytes={version.sizeBytes}
          readRange={readRange}
          onLoad={(isContentOmitted) => setStatus(isContentOmitted ? "partial" : "complete")}
          onError={() => setStatus("failed")}
          dom={WEB_VIEW_PROPS}
        />
        {status === "loading" && <LoadingOverlay />}
      </PageBackdrop>
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
});
