import { Injectable } from "@nestjs/common";

import { DocumentAttachmentService } from "../documents/document-attachment.service.js";
import type { WriteContext } from "../feed/write-context.js";
import {
  NotificationsService,
  type NewNotification,
} from "../notifications/notifications.service.js";
import type { TaskResult } from "./results/results.schemas.js";
import { listRouteResults } from "./results/route-results.js";
import { publishAssignment, publishRelatives, publishTask } from "./route-feed.js";
import { writeRouteRows, type RouteRows } from "./route-statements.js";
import { listRouteNotifications } from "./routes/route-notifications.js";
import { listDocumentIds, type RouteTransition } from "./routes/task-route.js";

type Announcements = { notifications: NewNotification[]; results: TaskResult[] };

function isStart({ events }: RouteTransition): boolean {
  return events.some(({ type }) => type === "taskStarted");
}

function collectRouteRows(transitions: RouteTransition[], results: TaskResult[]): RouteRows {
  return {
    routes: transitions.map(({ route }) => route),
    newTasks: transitions.filter(isStart).map(({ route }) => route.task),
    changedTasks: transitions.filter((item) => !isStart(item)).map(({ route }) => route.task),
    changedAssignments: transitions.flatMap(({ route, events }) => {
      const ids = new Set(
        events.flatMap((event) => ("assignment" in event ? event.assignment.id : [])),
      );
      return route.assignments.filter(({ id }) => ids.has(id));
    }),
    results,
  };
}

/** Stores route transitions together with their feed rows, notifications and results. */
@Injectable()
export class RouteWriterService {
  constructor(
    private readonly notificationsService: NotificationsService,
    private readonly documentAttachments: DocumentAttachmentService,
  ) {}

  /** Takes at most one transition per task. */
  async saveTransitions(
    context: WriteContext,
    transitions: RouteTransition[],
    announcements: Announcements = {
      notifications: transitions.flatMap(listRouteNotifications),
      results: transitions.flatMap(listRouteResults),
    },
  ): Promise<void> {
    if (transitions.length === 0) return;
    const rows = collectRouteRows(transitions, announcements.results);
    await writeRouteRows(context.transaction, rows);

    for (const route of rows.routes) publishTask(context, route);
    for (const assignment of rows.changedAssignments) {
      publishAssignment(context, assignment);
    }
    const finishedTasks = rows.changedTasks.filter(({ state }) => state !== "inProgress");
    await publishRelatives(context, rows.newTasks, finishedTasks);
    await this.notificationsService.sendNotifications(context, announcements.notifications);

    const taskIdsWithDocuments = rows.routes
      .filter(({ task }) => listDocumentIds(task).length > 0)
      .map(({ task }) => task.id);
    if (taskIdsWithDocuments.length === 0) return;
    await this.documentAttachments.syncTaskDocuments(context, taskIdsWithDocuments);
  }
}
