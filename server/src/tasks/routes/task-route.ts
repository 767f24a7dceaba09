import type { AssignmentRow } from "../../assignments/assignments.tables.js";
import type { TaskRow } from "../tasks.tables.js";

/** A task with every assignment that it has produced so far, oldest first. */
export type TaskRoute = { task: TaskRow; assignments: AssignmentRow[] };

export type RouteEvent =
  | { type: "assigned" | "withdrawn" | "decided"; assignment: AssignmentRow }
  | { type: "taskStarted" | "taskCompleted" | "taskRejected" | "taskAborted" };

/** The route after an operation, and the events that the operation caused, in order. */
export type RouteTransition = {
  route: TaskRoute;
  events: RouteEvent[];
  /** Null when no single employee caused the transition. */
  actorId: string | null;
};

export function isOpenAssignment(assignment: AssignmentRow): boolean {
  return assignment.state !== "completed";
}

/** A later step of a sequential route takes no part until the route reaches it. */
export function listParticipantIds({ task, assignments }: TaskRoute): string[] {
  return [...new Set([task.authorId, ...assignments.map(({ performerId }) => performerId)])];
}

export function listDocumentIds({ attachmentRefs }: Pick<TaskRow, "attachmentRefs">): string[] {
  return attachmentRefs.filter(({ kind }) => kind === "document").map(({ refId }) => refId);
}

/** The index in `performerIds` of the first step that has no assignment yet. */
export function getNextStepIndex({ assignments }: TaskRoute): number {
  return assignments.reduce((nextIndex, { stepIndex }) => Math.max(nextIndex, stepIndex + 1), 0);
}

/** Everyone whom the route waits for now or will reach later. */
export function listPendingPerformerIds(route: TaskRoute): string[] {
  if (route.task.state !== "inProgress") return [];
  return [
    ...route.assignments.filter(isOpenAssignment).map(({ performerId }) => performerId),
    ...route.task.performerIds.slice(getNextStepIndex(route)),
  ];
}

export function findDecidedAssignment({ events }: RouteTransition): AssignmentRow | undefined {
  return events.flatMap((event) => (event.type === "decided" ? [event.assignment] : [])).at(0);
}
