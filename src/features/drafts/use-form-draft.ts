import { useRef, useState } from "react";

import { useReportError, useShowError } from "@/features/sync-status/use-show-error";
import { useTranslation } from "@/i18n";

import { type LeaveGuard, useLeaveGuard } from "./use-leave-guard";

/** Five times the longest valid text. Android cannot read back a value of about 2 MB. */
const MAX_DRAFT_JSON_LENGTH = 100_000;

export type FormDraft<Draft> = LeaveGuard & {
  /** Why the latest input is not stored. While it is set, leaving asks first. */
  errorMessage: string | null;
  /** Null removes the draft. Resolves with whether it was stored. */
  storeDraft: (draft: Draft | null) => Promise<boolean>;
  /** Removes the draft for good: a late keystroke on the closing screen does not bring it back. */
  closeDraft: () => Promise<void>;
  /** Closes the draft and the screen. */
  discardDraft: () => void;
};

/** The autosave of a form. `writeDraft` stores the draft, or removes it when given null. */
export function useFormDraft<Draft>(
  writeDraft: (draft: Draft | null) => Promise<void>,
): FormDraft<Draft> {
  const { t } = useTranslation();
  const reportError = useReportError();
  const showError = useShowError();
  const [problem, setProblem] = useState<"writeFailed" | "tooLong" | null>(null);
  const leaveGuard = useLeaveGuard(problem !== null);
  const isClosedRef = useRef(false);

  async function storeDraft(draft: Draft | null): Promise<boolean> {
    if (isClosedRef.current) return false;
    if (JSON.stringify(draft).length > MAX_DRAFT_JSON_LENGTH) {
      setProblem("tooLong");
      return false;
    }
    try {
      await writeDraft(draft);
      setProblem(null);
      return true;
    } catch (error) {
      if (problem === null) reportError(error);
      setProblem("writeFailed");
      return false;
    }
  }

  function closeDraft(): Promise<void> {
    isClosedRef.current = true;
    return writeDraft(null);
  }

  function discardDraft(): void {
    closeDraft().catch(showError);
    leaveGuard.leaveEditor();
  }

  const errorMessage = problem && t(`drafts.${problem}`);
  return { ...leaveGuard, errorMessage, storeDraft, closeDraft, discardDraft };
}
