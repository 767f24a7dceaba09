import { useState } from "react";

import { useReportError } from "@/features/sync-status/use-show-error";
import { useAdapters, useSyncClient } from "@/state/app-state-provider";

import { isBlankDraft, taskDraftCollection, type TaskValues } from "../task-drafts";

/** Five times the longest valid text. Android cannot read back a value of about 2 MB. */
const MAX_DRAFT_TEXT_LENGTH = 100_000;

type DraftProblem = "writeFailed" | "tooLong";

export type DraftStorage = {
  /** Why the latest values are not stored. */
  problem: DraftProblem | null;
  /** Resolves to false, and sets `problem`, when the draft was not stored. */
  storeDraft: (values: TaskValues) => Promise<boolean>;
  removeDraft: () => Promise<void>;
};

export function useDraftStorage(id: string): DraftStorage {
  const { storedValues } = useSyncClient();
  const { clock } = useAdapters();
  const reportError = useReportError();
  const [problem, setProblem] = useState<DraftProblem | null>(null);
  const removeDraft = (): Promise<void> => storedValues.removeEntry(taskDraftCollection, id);

  function writeDraft(values: TaskValues): Promise<void> {
    if (isBlankDraft(values)) return removeDraft();
    const updatedAt = new Date(clock.getTimeMs()).toISOString();
    return storedValues.setEntry(taskDraftCollection, id, { values, updatedAt });
  }

  async function storeDraft(values: TaskValues): Promise<boolean> {
    if (values.subject.length + values.body.length > MAX_DRAFT_TEXT_LENGTH) {
      setProblem("tooLong");
      return false;
    }
    try {
      await writeDraft(values);
      setProblem(null);
      return true;
    } catch (error) {
      if (problem === null) reportError(error);
      setProblem("writeFailed");
      return false;
    }
  }

  return { problem, storeDraft, removeDraft };
}
