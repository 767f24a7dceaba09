import { router, useLocalSearchParams } from "expo-router";
import { type ReactElement, useState } from "react";
import { z } from "zod";

import type { Assignment } from "@/api/generated/types.gen";
import { zTaskKind } from "@/api/generated/zod.gen";
import { AssignmentDetail } from "@/features/assignments/assignment-detail";
import { useAdapters, useSyncClient } from "@/state/app-state-provider";
import { goBack } from "@/ui/go-back";

import { findNextAssignmentId } from "./next-assignment";

/** Inbox passes its search along, so that the next assignment comes from the same list. */
const paramsSchema = z.object({
  id: z.string().catch(""),
  query: z.string().catch(""),
  kind: z.union([zTaskKind, z.literal("all")]).catch("all"),
});

export function AssignmentScreen(): ReactElement {
  const { id, ...search } = paramsSchema.parse(useLocalSearchParams());
  const { store } = useSyncClient();
  const { clock } = useAdapters();
  const [autoOpenedId, setAutoOpenedId] = useState<string | null>(null);

  function leaveAssignment(decided: Assignment): void {
    const now = new Date(clock.getTimeMs());
    const nextId = findNextAssignmentId(store.getState(), { decided, search, now });
    setAutoOpenedId(nextId);
    if (nextId === null) goBack();
    else router.setParams({ id: nextId });
  }

  return (
    <AssignmentDetail
      id={id}
      isAutoOpened={id === autoOpenedId}
      onClose={goBack}
      onDecided={leaveAssignment}
    />
  );
}
