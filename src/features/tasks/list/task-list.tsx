import Search01Icon from "@hugeicons/core-free-icons/Search01Icon";
import Task01Icon from "@hugeicons/core-free-icons/Task01Icon";
import type { FlashListRef } from "@shopify/flash-list";
import { useScrollToTop } from "expo-router";
import { type ReactElement, useEffect, useRef } from "react";
import { StyleSheet } from "react-native";

import { SyncBanner } from "@/features/sync-status/sync-banner";
import { usePullToRefresh } from "@/features/sync-status/use-pull-to-refresh";
import { useTranslation } from "@/i18n";
import { EmptyState } from "@/ui/empty-state";
import { FLOATING_BUTTON_CLEARANCE } from "@/ui/floating-button";
import { RowList } from "@/ui/row-list";

import { isDraft, type TaskEntry, type TaskFilter } from "./task-filters";
import { DraftRow, TaskRow } from "./task-rows";

type TaskListProps = {
  entries: TaskEntry[];
  filter: TaskFilter;
  query: string;
  now: Date;
  highlightedId: string | null;
  onOpen: (taskId: string) => void;
};

export function TaskList(props: TaskListProps): ReactElement {
  const { entries, filter, query, now, highlightedId, onOpen } = props;
  const { t } = useTranslation();
  const pullToRefresh = usePullToRefresh();
  const list = useRef<FlashListRef<TaskEntry>>(null);
  useScrollToTop(list);
  useEffect(() => list.current?.scrollToTop({ animated: false }), [filter, query]);
  const emptyReason = query.trim() === "" ? filter : "search";

  return (
    <RowList
      ref={list}
      {...pullToRefresh}
      data={entries}
      keyExtractor={({ id }) => id}
      getItemType={(entry) => (isDraft(entry) ? "draft" : "task")}
      contentContainerStyle={styles.content}
      ListHeaderComponent={<SyncBanner />}
      ListEmptyComponent={
        <EmptyState
          icon={emptyReason === "search" ? Search01Icon : Task01Icon}
          tone={emptyReason === "active" ? "warning" : "neutral"}
          title={t(`tasks.empty.${emptyReason}`)}
          message={t(`tasks.emptyHints.${emptyReason}`)}
        />
      }
      renderItem={({ item }) =>
        isDraft(item) ? (
          <DraftRow draft={item} now={now} />
        ) : (
          <TaskRow
            task={item}
            now={now}
            isHighlighted={item.id === highlightedId}
            onPress={() => onOpen(item.id)}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: FLOATING_BUTTON_CLEARANCE },
});
