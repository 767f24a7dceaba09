import type { ReactElement } from "react";

import { RecordRow } from "@/features/directory/record-row";
import { DocumentRow } from "@/features/documents/document-row";
import { useTranslation } from "@/i18n";
import { Button } from "@/ui/button";
import { Divider } from "@/ui/divider";
import { SectionHeader } from "@/ui/section";

import type { ResultItem, ResultTarget } from "./result-items";
import { TaskResult } from "./task-result";
import type { Search } from "./use-search";

type ResultItemViewProps = Pick<Search, "terms" | "showMore"> & {
  item: ResultItem;
  openTarget: ResultTarget | null;
  onOpen: (target: ResultTarget) => void;
};

export function ResultItemView(props: ResultItemViewProps): ReactElement {
  const { item, terms, showMore, openTarget, onOpen } = props;
  const { t } = useTranslation();
  if (item.kind === "header")
    return <SectionHeader title={t(`search.sections.${item.section}`)} count={item.count} />;
  if (item.kind === "more") {
    return (
      <Button
        variant="text"
        size="small"
        label={t("search.showMore")}
        accessibilityLabel={t("search.showMoreOf", {
          section: t(`search.sections.${item.section}`),
        })}
        onPress={() => showMore(item.section)}
      />
    );
  }

  const { kind, row } = item;
  const openRow = (): void => onOpen({ kind, id: row.id });
  const rowProps = { terms, isHighlighted: openTarget?.kind === kind && openTarget.id === row.id };
  return (
    <>
      {kind === "document" && <DocumentRow {...rowProps} document={row} onOpen={openRow} />}
      {kind === "task" && <TaskResult {...rowProps} task={row} onPress={openRow} />}
      {kind === "record" && (
        <RecordRow {...rowProps} record={row} hasDirectoryName onPress={openRow} />
      )}
      <Divider inset="text" />
    </>
  );
}
