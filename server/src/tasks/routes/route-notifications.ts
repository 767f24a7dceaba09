import type { NewNotification } from "../../notifications/notifications.service.js";
import { findDecidedAssignment, type RouteTransition } from "./task-route.js";

export function listRouteNotifications(transition: RouteTransition): NewNotification[] {
  const { task } = transition.route;
  const decided = findDecidedAssignment(transition);
  const common = {
    title: task.subject,
    receivedAt: task.updatedAt,
    actorId: transition.actorId,
    body: decided?.resultComment ?? null,
  };
  const toAuthor = {
    ...common,
    employeeId: task.authorId,
    refKind: "task",
    refId: task.id,
  } as const;

  return transition.events.flatMap((event): NewNotification[] => {
    switch (event.type) {
      case "assigned": {
        const { id, performerId: employeeId } = event.assignment;
        const origin =
          decided?.result === "forwarded" ? {} : { actorId: task.authorId, body: null };
        return [
          {
            ...common,
            ...origin,
            id,
            employeeId,
            event: "assigned",
            refKind: "assignment",
            refId: id,
          },
        ];
      }
      case "withdrawn": {
        const { id: refId, performerId: employeeId } = event.assignment;
        return [
          { ...common, employeeId, event: "assignmentWithdrawn", refKind: "assignment", refId },
        ];
      }
      case "decided":
        return decided?.result === "forwarded"
          ? [{ ...toAuthor, event: "assignmentForwarded" }]
          : [];
      case "taskCompleted":
      case "taskRejected":
        return [{ ...toAuthor, event: event.type }];
      case "taskAborted":
        return transition.actorId === task.authorId ? [] : [{ ...toAuthor, event: "taskAborted" }];
      case "taskStarted":
        return [];
    }
  });
}
