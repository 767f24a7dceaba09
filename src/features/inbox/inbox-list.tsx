import type { FlashListRef } from "@shopify/flash-list";
import { useScrollToTop } from "expo-router";
import { type ReactElement, useEffect, useMemo, useRef } from "react";
import { StyleSheet } from "react-native";

import type { Assignment } from "@/api/generated/types.gen";
import { PermissionNotice } from "@/features/notifications/permission-notice";
import { SyncBanner } from "@/features/sync-status/sync-banner";
import { usePullToRefresh } from "@/features/sync-status/use-pull-to-refresh";
import { useTranslation } from "@/i18n";
import { useAppSelector } from "@/state/app-state-provider";
import { useNow } from "@/state/use-now";
import { selectIsReplicaLoaded } from "@/sync/engine/sync-status-slice";
import { ACTION_BAR_HEIGHT } from "@/ui/action-bar";
import { RowList } from "@/ui/row-list";
import { SectionHeader } from "@/ui/section";
import { SlidingCell } from "@/ui/sliding-cell";
import { useStableCallback } from "@/ui/use-stable-callback";

import { AssignmentRow } from "./assignment-row";
import { InboxEmptyState, type InboxEmptyStateProps } from "./inbox-empty-state";
import { groupAssignments, type GroupName, type SortKey } from "./inbox-rules";
import { OfflineReadiness } from "./offline-readiness";
import { useQuickDecision } from "./use-quick-decision";

type ListItem = Assignment | { groupName: GroupName; count: number };

type InboxListProps = InboxEmptyStateProps & {
  assignments: Assignment[];
  sortKey: SortKey;
  highlightedId: string | null;
  /** Null outside selection mode. */
  checkedIds: ReadonlySet<string> | null;
  onOpen: (id: string) => void;
  onToggle: (id: string) => void;
};

export function InboxList(props: InboxListProps): ReactElement {
  const { assignments, filter, sortKey, search, onResetSearch } = props;
  const { highlightedId, checkedIds, onOpen, onToggle } = props;
  const { t } = useTranslation();
  const now = useNow();
  // Until then the table holds only the most urgent assignments, so a count would be too low.
  const isLoaded = useAppSelector(selectIsReplicaLoaded);
  const decideAssignment = useStableCallback(useQuickDecision());
  const pullToRefresh = usePullToRefresh();
  const list = useRef<FlashListRef<ListItem>>(null);
  useScrollToTop(list);
  useEffect(() => list.current?.scrollToTop({ animated: false }), [filter, sortKey, search]);

  const items = useMemo((): ListItem[] => {
    if (filter === "done") return assignments;
    // concat copies thousands of rows several times faster than flatMap.
    return groupAssignments(assignments, now).reduce<ListItem[]>(
      (previousItems, { name, assignments: rows }) =>
        previousItems.concat({ groupName: name, count: rows.length }, rows),
      [],
    );
  }, [assignments, filter, now]);

  return (
    <RowList
      ref={list}
      {...pullToRefresh}
      data={items}
      CellRendererComponent={SlidingCell}
      keyExtractor={(item) => ("id" in item ? item.id : `/${item.groupName}`)}
      getItemType={(item) => ("id" in item ? "row" : "header")}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <>
          <SyncBanner />
          <PermissionNotice />
          {filter === "active" && search === null && <OfflineReadiness />}
        </>
      }
      ListEmptyComponent={
        <InboxEmptyState filter={filter} search={search} onResetSearch={onResetSearch} />
      }
      renderItem={({ item }) =>
        "id" in item ? (
          <AssignmentRow
            assignment={item}
            now={now}
            isHighlighted={item.id === highlightedId}
            isChecked={checkedIds?.has(item.id)}
            onOpen={onOpen}
            onDecide={decideAssignment}
            onToggle={onToggle}
          />
        ) : (
          <SectionHeader
            title={t(`inbox.groups.${item.groupName}`)}
            count={isLoaded ? item.count : undefined}
            color={item.groupName === "overdue" ? "danger" : undefined}
          />
        )
      }
    />
  );
}

// The padding lets the last row scroll clear of the Undo snackbar.
const styles = StyleSheet.create({ content: { flexGrow: 1, paddingBottom: ACTION_BAR_HEIGHT } });
