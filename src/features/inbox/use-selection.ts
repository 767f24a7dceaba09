import { useFocusEffect } from "expo-router";
import { useCallback, useState } from "react";
import { BackHandler } from "react-native";
import { shallowEqual } from "react-redux";

import type { Assignment } from "@/api/generated/types.gen";
import { useAdapters, useAppSelector, useSyncClient } from "@/state/app-state-provider";
import { selectSyncState } from "@/sync/outbox/outbox-selectors";
import type { RootState } from "@/sync/store";

export type Selection = {
  assignments: Assignment[];
  /** Null outside selection mode. */
  checkedIds: ReadonlySet<string> | null;
  toggleAssignment: (id: string) => void;
  selectAll: () => void;
  clearSelection: () => void;
};

function isDecidable(state: RootState, assignment: Assignment): boolean {
  if (assignment.state === "completed") return false;
  return selectSyncState(state, "assignment", assignment.id) !== "failed";
}

/** Only listed assignments that can be decided stay selected, so nothing is decided unseen. */
export function useSelection(listedAssignments: readonly Assignment[]): Selection {
  const { store } = useSyncClient();
  const { haptics } = useAdapters();
  const [ids, setIds] = useState<ReadonlySet<string>>(new Set());

  const assignments = useAppSelector(
    (state) =>
      ids.size === 0
        ? []
        : listedAssignments.filter((row) => ids.has(row.id) && isDecidable(state, row)),
    shallowEqual,
  );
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
    selectAll() {
      const decidableRows = listedAssignments.filter((row) => isDecidable(store.getState(), row));
      setIds(new Set(decidableRows.map(({ id }) => id)));
    },
    clearSelection: () => setIds(new Set()),
  };
}
