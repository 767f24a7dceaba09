import { type SQL, sql } from "drizzle-orm";

import { taskAttachments, taskParticipants, tasks } from "../../tasks/tasks.tables.js";
import { documents, documentSubscriptions } from "../documents.tables.js";

/** A subquery for the reader's tasks that have the current `documents` row attached. */
function selectAttachingTasks(employeeId: string | SQL): SQL {
  return sql`
    select ${taskAttachments.taskId} from ${taskAttachments}
    join ${taskParticipants} on ${taskParticipants.taskId} = ${taskAttachments.taskId}
    where ${taskAttachments.kind} = 'document'
      and ${taskAttachments.refId} = ${documents.id}
      and ${taskParticipants.employeeId} = ${employeeId}`;
}

/**
 * The one read rule, as a condition on `documents`. It governs the feed, search and files.
 * `offset 0` keeps the planner from reading every attachment to test a few documents.
 */
export function isReadableBy(employeeId: string | SQL): SQL {
  return sql`(not ${documents.deleted} and (
    ${documents.isOrganisationWide}
    or ${documents.authorId} = ${employeeId}
    or exists (${selectAttachingTasks(employeeId)} offset 0)
  ))`;
}

/** What a full download keeps, as a condition on `documents` joined to the reader's subscription. */
export function isRetainedFor(employeeId: string, retentionStart: Date): SQL {
  return sql`(
    ${documents.updatedAt} >= ${retentionStart}
    or ${documents.status} = 'draft'
    or ${documentSubscriptions.favourite}
    or ${documentSubscriptions.lastOpenedAt} >= ${retentionStart}
    or exists (
      select from ${tasks}
      where ${tasks.id} in (${selectAttachingTasks(employeeId)})
        and (${tasks.state} = 'inProgress' or ${tasks.updatedAt} >= ${retentionStart})
    )
  )`;
}
