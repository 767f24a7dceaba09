import type { FlashListRef } from "@shopify/flash-list";
import { useScrollToTop } from "expo-router";
import { type ReactElement, useEffect, useRef } from "react";
import { StyleSheet } from "react-native";

import { SyncBanner } from "@/features/sync-status/sync-banner";
import { usePullToRefresh } from "@/features/sync-status/use-pull-to-refresh";
import { useTranslation } from "@/i18n";
import { useAppSelector } from "@/state/app-state-provider";
import { Divider } from "@/ui/divider";
import { FLOATING_BUTTON_CLEARANCE } from "@/ui/floating-button";
import { RowList } from "@/ui/row-list";
import { SectionHeader } from "@/ui/section";

import { DocumentRow } from "../document-row";
import { selectDocumentDraft } from "../new/document-draft";
import { DraftRow } from "./draft-row";
import { ListEmptyState } from "./list-empty-state";
import type { DocumentFilter, ListItem } from "./list-rules";
import { useListItems } from "./use-list-items";

type DocumentListProps = {
  filter: DocumentFilter;
  fixedTimes: ReadonlyMap<string, string>;
  highlightedId: string | null;
  onOpen: (id: string) => void;
};

export function DocumentList(props: DocumentListProps): ReactElement {
  const { filter, fixedTimes, highlightedId, onOpen } = props;
  const { t } = useTranslation();
  const items = useListItems(filter, fixedTimes);
  const draft = useAppSelector((state) =>
    filter === "recent" || filter === "drafts" ? selectDocumentDraft(state) : null,
  );
  const pullToRefresh = usePullToRefresh();
  const list = useRef<FlashListRef<ListItem>>(null);
  useScrollToTop(list);
  useEffect(() => list.current?.scrollToTop({ animated: false }), [filter]);

  return (
    <RowList
      ref={list}
      {...pullToRefresh}
      data={items}
      keyExtractor={(item) => ("id" in item ? item.id : `/${item.groupName}`)}
      getItemType={(item) => ("id" in item ? "row" : "header")}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <>
          <SyncBanner />
          {draft && <DraftRow draft={draft} />}
        </>
      }
      ListEmptyComponent={draft ? null : <ListEmptyState filter={filter} />}
      renderItem={({ item }) =>
        "id" in item ? (
          <>
            <DocumentRow
              document={item}
              isHighlighted={item.id === highlightedId}
              onOpen={onOpen}
            />
            <Divider inset="text" />
          </>
        ) : (
          <SectionHeader title={t(`documents.list.groups.${item.groupName}`)} />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: FLOATING_BUTTON_CLEARANCE },
});
