import { useFocusEffect } from "expo-router";
import { useCallback, useState } from "react";
import { BackHandler } from "react-native";

import type { Assignment } from "@/api/generated/types.gen";
import { useAdapters, useSyncClient } from "@/state/app-state-provider";
import { selectSyncState } from "@/sync/outbox/outbox-selectors";

export type Selection = {
  assignments: Assignment[];
  /** Null outside selection mode. */
  checkedIds: ReadonlySet<string> | null;
  toggleAssignment: (id: string) => void;
  selectAll: () => void;
  clearSelection: () => void;
};

/** Only listed assignments that can be decided stay selected, so nothing is decided unseen. */
export function useSelection(listedAssignments: readonly Assignment[]): Selection {
  const { store } = useSyncClient();
  const { haptics } = useAdapters();
  const [ids, setIds] = useState<ReadonlySet<string>>(new Set());

  const isDecidable = ({ id, state }: Assignment): boolean =>
    state !== "completed" && selectSyncState(store.getState(), "assignment", id) !== "failed";
  const assignments =
    ids.size === 0 ? [] : listedAssignments.filter((row) => ids.has(row.id) && isDecidable(row));
  if (assignments.length < ids.size) setIds(new Set(assignments.map(({ id }) => id)));
  const isSelecting = assignments.length > 0;

  const toggleAssignment = useCallback(
    (id: string) => {
      haptics.playFeedback("selection");
      setIds((currentIds) => {
        const nextIds = new Set(currentIds);
        if (!nextIds.delete(id)) nextIds.add(id);
        return nextIds;
      });
    },
    [haptics],
  );

  useFocusEffect(
    useCallback(() => {
      if (!isSelecting) return undefined;
      const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
        setIds(new Set());
        return true;
      });
      return () => subscription.remove();
    }, [isSelecting]),
  );

  return {
    assignments,
    checkedIds: isSelecting ? ids : null,
    toggleAssignment,
    selectAll: () => setIds(new Set(listedAssignments.filter(isDecidable).map(({ id }) => id))),
    clearSelection: () => setIds(new Set()),
  };
}
