import { and, eq, sql } from "drizzle-orm";

import { isAnyOf } from "../database/array-parameters.js";
import { defineStatement } from "../database/prepared-statements.js";
import { taskAttachments, taskParticipants } from "../tasks/tasks.tables.js";

/** Each participant of the tasks in `taskIds`, with each document that their task has attached. */
export const selectTaskDocumentReaders = defineStatement((executor) =>
  executor
    .selectDistinct({ documentId: taskAttachments.refId, employeeId: taskParticipants.employeeId })
    .from(taskAttachments)
    .innerJoin(taskParticipants, eq(taskParticipants.taskId, taskAttachments.taskId))
    .where(
      and(
        isAnyOf(taskAttachments.taskId, sql.placeholder("taskIds")),
        eq(taskAttachments.kind, "document"),
      ),
    )
    .prepare("select_task_document_readers"),
);
