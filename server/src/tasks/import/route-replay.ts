import type { AssignmentRow } from "../../assignments/assignments.tables.js";
import type { NewNotification } from "../../notifications/notifications.service.js";
import { ProblemError } from "../../problems/problem-error.js";
import { assertValidDecision } from "../routes/decision.js";
import { listRouteNotifications } from "../routes/route-notifications.js";
import { applyDecision, startRoute } from "../routes/route-transitions.js";
import { isOpenAssignment, type RouteTransition } from "../routes/task-route.js";
import type { TaskRow } from "../tasks.tables.js";
import type { ImportedTask } from "./task-import.schemas.js";

/** Older results are history, and a notice about each would bury the author's current ones. */
const NOTICE_MAX_AGE_MS = 3 * 24 * 60 * 60 * 1000;

export type ReplayedRoute = RouteTransition & { notifications: NewNotification[] };

function applyReadMark(assignment: AssignmentRow, readByIds: string[]): AssignmentRow {
  if (assignment.isRead || !readByIds.includes(assignment.performerId)) return assignment;
  return { ...assignment, isRead: true, state: "inProgress" };
}

/** Runs past results through the same rules as live decisions, in the order of `completedAt`. */
export function replayRoute(task: TaskRow, input: ImportedTask, now: Date): ReplayedRoute {
  const start = startRoute(task, task.createdAt);
  const transitions = [start];
  let { route } = start;
  const results = input.results.toSorted(
    (a, b) => Date.parse(a.completedAt) - Date.parse(b.completedAt),
  );
  for (const { performerId, result, comment, forwardedToId, completedAt } of results) {
    const assignment = route.assignments.find(
      (candidate) => candidate.performerId === performerId && isOpenAssignment(candidate),
    );
    if (!assignment) {
      throw new ProblemError(
        "invalid_request",
        `task ${task.id}: performer ${performerId} has no open assignment at ${completedAt}`,
        { field: "results" },
      );
    }
    const decision = { result, forwardedToId, comment: comment || null };
    assertValidDecision(task, assignment, decision);
    const transition = applyDecision(route, assignment, decision, new Date(completedAt));
    transitions.push(transition);
    route = transition.route;
  }

  const isRecent = (transition: RouteTransition): boolean =>
    now.getTime() - transition.route.task.updatedAt.getTime() <= NOTICE_MAX_AGE_MS;
  return {
    route: {
      task: route.task,
      assignments: route.assignments.map((item) => applyReadMark(item, input.readByIds)),
    },
    actorId: null,
    events: transitions.flatMap(({ events }) => events),
    notifications: transitions.flatMap((transition) =>
      listRouteNotifications(transition).filter(
        ({ event }) => event === "assigned" || isRecent(transition),
      ),
    ),
  };
}
