import type { z } from "zod";

import { LIMITS } from "@/api/limits";
import { getLengthError } from "@/features/drafts/length-error";
import type { TFunction } from "@/i18n";
import type { RootState } from "@/sync/store";
import type { LocalTask } from "@/sync/views/local-rows";
import { selectDocuments, selectEmployees, selectTasks } from "@/sync/views/row-selectors";

import { type TaskValues, taskValuesSchema } from "../task-drafts";

type RuleContext = { t: TFunction; state: RootState; nowMs: number };

type Rule = (values: TaskValues, context: RuleContext) => string | null;

export function canHaveSubtask({ ancestors }: LocalTask): boolean {
  return ancestors.length < LIMITS.subtaskDepth;
}

/** Each rule returns its field's error message, or null. */
const RULES = {
  parentTaskId({ parentTaskId }, { t, state }) {
    const parent = parentTaskId === null ? undefined : selectTasks(state).get(parentTaskId);
    if (!parent || canHaveSubtask(parent)) return null;
    return t("tasks.errors.tooDeep", { limit: LIMITS.subtaskDepth });
  },
  subject({ subject }, { t }) {
    if (subject.trim() === "") return t("tasks.errors.noSubject");
    return getLengthError(subject, LIMITS.taskSubjectLength, t);
  },
  body: ({ body }, { t }) => getLengthError(body, LIMITS.taskBodyLength, t),
  performerIds({ performerIds }, { t, state }) {
    const { length } = performerIds;
    const limit = LIMITS.performerCount;
    if (length === 0) return t("tasks.errors.noPerformer");
    if (length > limit) return t("tasks.errors.tooManyPerformers", { limit, length });
    const inactive = performerIds
      .map((id) => selectEmployees(state).get(id))
      .find((employee) => employee?.active === false);
    return inactive ? t("tasks.errors.inactivePerformer", { name: inactive.name }) : null;
  },
  deadline: ({ deadline }, { t, nowMs }) =>
    deadline !== null && Date.parse(deadline) < nowMs ? t("tasks.errors.pastDeadline") : null,
  attachmentRefs({ kind, attachmentRefs }, { t, state }) {
    const { length } = attachmentRefs;
    const limit = LIMITS.attachmentCount;
    if (length > limit) return t("tasks.errors.tooManyAttachments", { limit, length });
    const documentRefs = attachmentRefs.filter((attachment) => attachment.kind === "document");
    if (kind === "sign" && documentRefs.length === 0) return t("tasks.errors.noDocument");
    const deleted = documentRefs
      .map(({ refId }) => selectDocuments(state).get(refId))
      .find((document) => document?.deleted);
    return deleted ? t("tasks.errors.deletedDocument", { name: deleted.name }) : null;
  },
} satisfies Partial<Record<keyof TaskValues, Rule>>;

/** `readContext` runs at each validation, so a deadline is compared with the time of the tap. */
export function createTaskSchema(
  readContext: () => RuleContext,
): z.ZodType<TaskValues, TaskValues> {
  return taskValuesSchema.superRefine((values, refinement) => {
    const context = readContext();
    for (const [name, checkField] of Object.entries(RULES)) {
      const message = checkField(values, context);
      if (message !== null) refinement.addIssue({ code: "custom", path: [name], message });
    }
  });
}
