import { utf8toString } from "@exodus/bytes/utf8.js";
import { FlashList } from "@shopify/flash-list";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type {
  FormalizedField,
  FormalizedLine,
  FormalizedView,
  StoredFile,
} from "@/api/generated/types.gen";
import { zFormalizedView } from "@/api/generated/zod.gen";
import { useTranslation } from "@/i18n";
import { useAdapters } from "@/state/app-state-provider";
import { getContentPath } from "@/sync/files/content-path";
import type { LocalVersion } from "@/sync/views/local-rows";
import { sizes, spacing } from "@/theme/tokens";
import { Button } from "@/ui/button";
import { SectionHeader } from "@/ui/section";
import { DetailSkeleton } from "@/ui/skeleton";

import { ContentProblem } from "../content-states";
import { useLoadedValue } from "../use-loaded-value";
import { ViewDetails } from "./view-details";
import { FieldRow, LineRow } from "./view-rows";
import { ViewSummary } from "./view-summary";

type Row =
  | "summary"
  | "linesHeader"
  | "details"
  | "fieldsHeader"
  | FormalizedLine
  | FormalizedField;

function getRowType(row: Row): string {
  if (typeof row === "string") return row;
  return "depth" in row ? "field" : "line";
}

function FormalizedList({ view }: { view: FormalizedView }): ReactElement {
  const { t } = useTranslation();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.lg;
  const [areFieldsShown, setAreFieldsShown] = useState(view.kind === "fieldTree");
  const lineRows: Row[] = view.lines.length > 0 ? ["linesHeader", ...view.lines] : [];
  const fieldRows = areFieldsShown ? view.fields : [];
  const rows: Row[] = ["summary", ...lineRows, "details", "fieldsHeader", ...fieldRows];

  function renderRow(row: Row): ReactElement {
    if (typeof row !== "string")
      return "depth" in row ? <FieldRow field={row} /> : <LineRow line={row} />;
    if (row === "summary") return <ViewSummary view={view} />;
    if (row === "details") return <ViewDetails view={view} />;
    if (row === "linesHeader") {
      return <SectionHeader title={t("formalized.lines")} count={view.lines.length} />;
    }
    const toggle = (
      <Button
        variant="tonal"
        size="small"
        label={t(areFieldsShown ? "formalized.hideFields" : "formalized.showFields")}
        onPress={() => setAreFieldsShown(!areFieldsShown)}
      />
    );
    return <SectionHeader title={t("formalized.fields")} action={toggle} />;
  }

  return (
    <FlashList
      data={rows}
      getItemType={getRowType}
      renderItem={({ item }) => <View style={styles.row}>{renderRow(item)}</View>}
      contentContainerStyle={{ paddingBottom }}
    />
  );
}

type FormalizedContentProps = { version: LocalVersion; viewFile: StoredFile };

export function FormalizedContent({ version, viewFile }: FormalizedContentProps): ReactElement {
  const { files } = useAdapters();
  const view = useLoadedValue(async () => {
    const bytes = await files.readBytes(getContentPath(viewFile.hashSha256));
    return zFormalizedView.parse(JSON.parse(utf8toString(bytes)));
  });
  if (view.status === "failed") return <ContentProblem version={version} problem="corrupt" />;
  return view.status === "loaded" ? <FormalizedList view={view.value} /> : <DetailSkeleton />;
}

const styles = StyleSheet.create({
  row: { width: "100%", maxWidth: sizes.maxContentWidth, alignSelf: "center" },
});
