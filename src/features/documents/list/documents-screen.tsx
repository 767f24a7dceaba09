import File02Icon from "@hugeicons/core-free-icons/File02Icon";
import { router } from "expo-router";
import { type ReactElement, useState } from "react";

import { DirectoriesButton } from "@/features/directory/directories-button";
import { useTranslation } from "@/i18n";
import { useSyncClient } from "@/state/app-state-provider";
import { selectDocuments } from "@/sync/views/row-selectors";
import { EmptyState } from "@/ui/empty-state";
import { FilterChips } from "@/ui/filter-chips";
import { FloatingButton } from "@/ui/floating-button";
import { TabHeader } from "@/ui/headers";
import { ListDetailLayout } from "@/ui/list-detail-layout";
import { Screen } from "@/ui/screen";
import { useDetailPane } from "@/ui/use-detail-pane";
import { useIsWide } from "@/ui/use-is-wide";

import { DocumentDetail } from "../card/document-detail";
import { DocumentList } from "./document-list";
import { DOCUMENT_FILTERS, type DocumentFilter, getActivityTime } from "./list-rules";

export function DocumentsScreen(): ReactElement {
  const { t } = useTranslation();
  const { store } = useSyncClient();
  const isWide = useIsWide();
  const pane = useDetailPane((id: string) => `/document/${id}`);
  const [filter, setFilter] = useState<DocumentFilter>("recent");
  // A row that is opened beside the list keeps its position until the filter changes.
  const [fixedTimes, setFixedTimes] = useState<ReadonlyMap<string, string>>(new Map());

  function openDocument(id: string): void {
    const document = selectDocuments(store.getState()).get(id);
    if (isWide && document && !fixedTimes.has(id))
      setFixedTimes(new Map(fixedTimes).set(id, getActivityTime(document)));
    pane.openDetail(id);
  }

  function changeFilter(newFilter: DocumentFilter): void {
    setFilter(newFilter);
    if (fixedTimes.size > 0) setFixedTimes(new Map());
  }

  const list = (
    <Screen>
      <TabHeader title={t("documents.title")} actions={<DirectoriesButton />} />
      <FilterChips
        label={t("documents.list.filterLabel")}
        options={DOCUMENT_FILTERS.map((value) => ({
          value,
          label: t(`documents.list.filters.${value}`),
        }))}
        value={filter}
        onChange={changeFilter}
      />
      <DocumentList
        filter={filter}
        fixedTimes={fixedTimes}
        highlightedId={pane.target}
        onOpen={openDocument}
      />
      <FloatingButton
        label={t("documents.new.title")}
        onPress={() => router.navigate("/document/new")}
      />
    </Screen>
  );
  const detail =
    pane.target === null ? (
      <EmptyState
        icon={File02Icon}
        tone="neutral"
        title={t("documents.list.noSelection")}
        message={t("documents.list.noSelectionHint")}
      />
    ) : (
      <DocumentDetail id={pane.target} onClose={pane.closeDetail} isPane />
    );
  return <ListDetailLayout list={list} detail={detail} />;
}
