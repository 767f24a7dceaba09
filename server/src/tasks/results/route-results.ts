import { randomUUID } from "node:crypto";

import type { RouteTransition } from "../routes/task-route.js";
import type { TaskResult } from "./results.schemas.js";

export function listRouteResults({ route: { task }, events }: RouteTransition): TaskResult[] {
  return events.flatMap((event): TaskResult[] => {
    const common = { id: randomUUID(), taskId: task.id, occurredAt: task.updatedAt.toISOString() };
    if (!("assignment" in event)) return [{ ...common, event: event.type, decision: null }];
    const { id, performerId, result, resultComment, forwardedToId } = event.assignment;
    if (result === null) return [];
    const decision = {
      assignmentId: id,
      performerId,
      result,
      comment: resultComment,
      forwardedToId,
    };
    return [{ ...common, event: "assignmentCompleted", decision }];
  });
}
