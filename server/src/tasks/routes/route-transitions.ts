import type { AssignmentRow } from "../../assignments/assignments.tables.js";
import type { TaskRow } from "../tasks.tables.js";
import type { Decision } from "./decision.js";
import { RouteBuilder } from "./route-builder.js";
import type { RouteTransition, TaskRoute } from "./task-route.js";
import { getNextStepIndex, isOpenAssignment } from "./task-route.js";

export function startRoute(task: TaskRow, now: Date): RouteTransition {
  const builder = new RouteBuilder({ task, assignments: [] }, task.authorId, now);
  builder.events.push({ type: "taskStarted" });
  const firstPerformerIds =
    task.routing === "parallel" ? task.performerIds : task.performerIds.slice(0, 1);
  firstPerformerIds.forEach((performerId, stepIndex) => builder.assignStep(stepIndex, performerId));
  return builder;
}

export function applyDecision(
  route: TaskRoute,
  assignment: AssignmentRow,
  { result, comment, forwardedToId }: Decision,
  now: Date,
): RouteTransition {
  const builder = new RouteBuilder(route, assignment.performerId, now);
  builder.closeAssignment(assignment, { result, resultComment: comment, forwardedToId });

  const nextStepIndex = getNextStepIndex(route);
  const nextPerformerId = route.task.performerIds.at(nextStepIndex);
  if (forwardedToId !== null) builder.assignStep(assignment.stepIndex, forwardedToId);
  else if (result === "rejected") builder.finishTask("taskRejected");
  else if (nextPerformerId !== undefined) builder.assignStep(nextStepIndex, nextPerformerId);
  else if (!builder.route.assignments.some(isOpenAssignment)) builder.finishTask("taskCompleted");
  return builder;
}

export function abortRoute(route: TaskRoute, actorId: string | null, now: Date): RouteTransition {
  const builder = new RouteBuilder(route, actorId, now);
  builder.finishTask("taskAborted");
  return builder;
}

/**
 * Gives the open assignments and the unreached steps of `employeeIds` to `successorId`. An author
 * never inherits an approval or a signature of their own task, which is aborted instead.
 */
export function reassignRoute(
  route: TaskRoute,
  employeeIds: ReadonlySet<string>,
  successorId: string,
  now: Date,
): RouteTransition {
  const { kind, authorId } = route.task;
  if (successorId === authorId && (kind === "approval" || kind === "sign")) {
    return abortRoute(route, null, now);
  }
  const builder = new RouteBuilder(route, null, now);
  const nextStepIndex = getNextStepIndex(route);
  builder.route.task.performerIds = route.task.performerIds.map((performerId, stepIndex) =>
    stepIndex >= nextStepIndex && employeeIds.has(performerId) ? successorId : performerId,
  );
  for (const assignment of route.assignments.filter(isOpenAssignment)) {
    if (!employeeIds.has(assignment.performerId)) continue;
    builder.withdrawAssignment(assignment, successorId);
    builder.assignStep(assignment.stepIndex, successorId);
  }
  return builder;
}
