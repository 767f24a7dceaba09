import { sql } from "drizzle-orm";

import { assignments, type AssignmentRow } from "../assignments/assignments.tables.js";
import type { Transaction } from "../database/database.js";
import { selectJsonRows } from "../database/json-rows.js";
import { defineSqlStatement } from "../database/prepared-statements.js";
import { insertNewRows } from "../database/row-insertion.js";
import type { TaskResult } from "./results/results.schemas.js";
import { listParticipantIds, type TaskRoute } from "./routes/task-route.js";
import { taskAttachments, taskParticipants, tasks, type TaskRow } from "./tasks.tables.js";

export type RouteRows = {
  routes: TaskRoute[];
  newTasks: TaskRow[];
  changedTasks: TaskRow[];
  changedAssignments: AssignmentRow[];
  results: TaskResult[];
};

/** `taskIds` repeats the ids in `tasks`, because the planner assumes 100 rows in any JSON array. */
const writeRows = defineSqlStatement(
  "write_route_rows",
  sql`
    with updated_tasks as (
      update tasks
      set state = changed.state, performer_ids = changed."performerIds", updated_at = changed."updatedAt"
      from (${selectJsonRows(tasks, sql.placeholder("tasks"))}) as changed
      where tasks.id = changed.id and tasks.id = any(${sql.placeholder("taskIds")})
    ), upserted_assignments as (
      insert into assignments (id, task_id, performer_id, step_index, sequence_number, state, result,
        result_comment, forwarded_to_id, is_read, received_at, completed_at)
      ${selectJsonRows(assignments, sql.placeholder("assignments"))}
      on conflict (id) do update
      set state = excluded.state, result = excluded.result, result_comment = excluded.result_comment,
        forwarded_to_id = excluded.forwarded_to_id, is_read = excluded.is_read,
        completed_at = excluded.completed_at
    ), inserted_participants as (
      insert into task_participants (task_id, employee_id)
      ${selectJsonRows(taskParticipants, sql.placeholder("participants"))}
      on conflict do nothing
    ), inserted_attachments as (
      insert into task_attachments (task_id, kind, ref_id)
      ${selectJsonRows(taskAttachments, sql.placeholder("attachments"))}
    )
    insert into task_results (result)
    select * from jsonb_array_elements(${sql.placeholder("results")})`,
);

/** Takes one round trip, and one more for new tasks, whatever the number of routes. */
export async function writeRouteRows(transaction: Transaction, rows: RouteRows): Promise<void> {
  await insertNewRows(transaction, tasks, rows.newTasks);
  const participantRows = rows.routes.flatMap((route) =>
    listParticipantIds(route).map((employeeId) => ({ taskId: route.task.id, employeeId })),
  );
  const attachmentRows = rows.newTasks.flatMap(({ id, attachmentRefs }) =>
    attachmentRefs.map((attachmentRef) => ({ taskId: id, ...attachmentRef })),
  );
  await writeRows(transaction, {
    taskIds: rows.changedTasks.map(({ id }) => id),
    tasks: JSON.stringify(rows.changedTasks),
    assignments: JSON.stringify(rows.changedAssignments),
    participants: JSON.stringify(participantRows),
    attachments: JSON.stringify(attachmentRows),
    results: JSON.stringify(rows.results),
  });
}
