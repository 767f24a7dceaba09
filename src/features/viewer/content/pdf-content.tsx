import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useTranslation } from "@/i18n";
import type { LocalVersion } from "@/sync/views/local-rows";
import { colorsByScheme } from "@/theme/colors";
import { floatingShadow, radii, spacing } from "@/theme/tokens";
import { Text } from "@/ui/text";

import { ContentProblem, LoadingOverlay } from "../content-states";
import PdfView from "../dom/pdf-view";
import { PageBackdrop } from "./page-backdrop";
import { PdfPasswordForm } from "./pdf-password-form";
import { useRangeReader, WEB_VIEW_PROPS } from "./web-view-bridge";

type PagePosition = { pageNumber: number; pageCount: number };

function PageIndicator(position: PagePosition): ReactElement {
  const { t } = useTranslation();
  const bottom = useSafeAreaInsets().bottom + spacing.md;
  return (
    <View style={[styles.indicator, { bottom }]}>
      <Text
        variant="caption"
        weight="medium"
        style={styles.indicatorText}
        isTabular
        aria-label={t("viewer.pageLabel", position)}
      >
        {t("viewer.pageNumber", position)}
      </Text>
    </View>
  );
}

export function PdfContent({ version }: { version: LocalVersion }): ReactElement {
  const readRange = useRangeReader(version.hashSha256);
  const [status, setStatus] = useState<"open" | "locked" | "failed">("open");
  const [password, setPassword] = useState<string | null>(null);
  const [position, setPosition] = useState<PagePosition | null>(null);

  function submitPassword(typedPassword: string): void {
    setPassword(typedPassword);
    setStatus("open");
  }

  if (status === "failed") return <ContentProblem version={version} problem="corrupt" />;
  if (status === "locked") {
    return <PdfPasswordForm wasRejected={password !== null} onSubmit={submitPassword} />;
  }
  return (
    <PageBackdrop>
      <PdfView
        label={version.fileName}
        sizeBytes={version.sizeBytes}
        password={password}
        readRange={readRange}
        onPageChange={(pageNumber, pageCount) => setPosition({ pageNumber, pageCount })}
        onPasswordRequired={() => setStatus("locked")}
        onError={() => setStatus("failed")}
        dom={WEB_VIEW_PROPS}
      />
      {position ? <PageIndicator {...position} /> : <LoadingOverlay />}
    </PageBackdrop>
  );
}

// The indicator lies on white paper in both themes.
const styles = StyleSheet.create({
  indicator: {
    position: "absolute",
    alignSelf: "center",
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.full,
    backgroundColor: colorsByScheme.light.textPrimary,
    boxShadow: floatingShadow,
    pointerEvents: "none",
  },
  indicatorText: { color: colorsByScheme.light.background },
});
