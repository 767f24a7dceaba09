import { randomUUID } from "node:crypto";

import type { AssignmentRow } from "../../assignments/assignments.tables.js";
import type { RouteEvent, RouteTransition, TaskRoute } from "./task-route.js";
import { isOpenAssignment } from "./task-route.js";

type AssignmentOutcome = Pick<AssignmentRow, "result" | "resultComment" | "forwardedToId">;

/** Applies elementary changes to a copy of a route and records an event for each. */
export class RouteBuilder implements RouteTransition {
  readonly route: TaskRoute;
  readonly events: RouteEvent[] = [];

  constructor(
    { task, assignments }: TaskRoute,
    readonly actorId: string | null,
    private readonly now: Date,
  ) {
    this.route = { task: { ...task, updatedAt: now }, assignments: [...assignments] };
  }

  assignStep(stepIndex: number, performerId: string): void {
    const assignment: AssignmentRow = {
      id: randomUUID(),
      taskId: this.route.task.id,
      performerId,
      stepIndex,
      sequenceNumber: this.route.assignments.length,
      state: "new",
      result: null,
      resultComment: null,
      forwardedToId: null,
      isRead: false,
      receivedAt: this.now,
      completedAt: null,
    };
    this.route.assignments.push(assignment);
    this.events.push({ type: "assigned", assignment });
  }

  closeAssignment(openAssignment: AssignmentRow, outcome: AssignmentOutcome): void {
    const assignment: AssignmentRow = {
      ...openAssignment,
      ...outcome,
      state: "completed",
      isRead: true,
      completedAt: this.now,
    };
    this.route.assignments[assignment.sequenceNumber] = assignment;
    this.events.push({ type: outcome.result === null ? "withdrawn" : "decided", assignment });
  }

  withdrawAssignment(assignment: AssignmentRow, forwardedToId: string | null = null): void {
    this.closeAssignment(assignment, { result: null, resultComment: null, forwardedToId });
  }

  finishTask(type: "taskCompleted" | "taskRejected" | "taskAborted"): void {
    for (const assignment of this.route.assignments.filter(isOpenAssignment)) {
      this.withdrawAssignment(assignment);
    }
    this.route.task.state = type === "taskAborted" ? "aborted" : "completed";
    this.events.push({ type });
  }
}
