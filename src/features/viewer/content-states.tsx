import File02Icon from "@hugeicons/core-free-icons/File02Icon";
import FileCorruptIcon from "@hugeicons/core-free-icons/FileCorruptIcon";
import type { ComponentProps, ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useTranslation } from "@/i18n";
import type { LocalVersion } from "@/sync/views/local-rows";
import { useColors } from "@/theme/theme";
import { EmptyState } from "@/ui/empty-state";
import { ScreenBody } from "@/ui/screen-body";
import { PageSkeleton } from "@/ui/skeleton";

import { useOpenExternally } from "./use-open-externally";

/** Covers its parent instead of replacing it, because a WebView draws only while it is laid out. */
export function LoadingOverlay(): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.overlay, { backgroundColor: colors.background }]}>
      <PageSkeleton />
    </View>
  );
}

/** Scrolls, so that its action stays reachable on a small phone with large text. */
export function ContentMessage(props: ComponentProps<typeof EmptyState>): ReactElement {
  return (
    <ScreenBody contentContainerStyle={styles.message}>
      <EmptyState {...props} />
    </ScreenBody>
  );
}

type ContentProblemProps = {
  version: LocalVersion;
  problem: "empty" | "corrupt" | "unsupported" | "tooLarge";
};

export function ContentProblem({ version, problem }: ContentProblemProps): ReactElement {
  const { t } = useTranslation();
  const openExternally = useOpenExternally(version);
  return (
    <ContentMessage
      icon={problem === "corrupt" ? FileCorruptIcon : File02Icon}
      tone={problem === "corrupt" ? "danger" : "neutral"}
      title={t(`viewer.problem.${problem}.title`)}
      message={t(`viewer.problem.${problem}.message`)}
      action={{ label: t("viewer.openExternally"), onPress: openExternally }}
    />
  );
}

const styles = StyleSheet.create({
  overlay: { ...StyleSheet.absoluteFill, pointerEvents: "none" },
  message: { paddingHorizontal: 0 },
});
