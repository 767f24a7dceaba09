import { Injectable, type OnModuleInit } from "@nestjs/common";
import { sql, type SQL } from "drizzle-orm";

import type { Actor } from "../audit/actor.js";
import { AuditService } from "../audit/audit.service.js";
import { Database } from "../database/database.js";
import { EmployeesService } from "../employees/employees.service.js";
import { ChangeFeed } from "../feed/change-feed.js";
import type { WriteContext } from "../feed/write-context.js";
import { ProblemError } from "../problems/problem-error.js";
import { loadRoutes, lockRoutes } from "../tasks/route-queries.js";
import { RouteWriterService } from "../tasks/route-writer.service.js";
import { abortRoute, reassignRoute } from "../tasks/routes/route-transitions.js";
import {
  listPendingPerformerIds,
  type RouteTransition,
  type TaskRoute,
} from "../tasks/routes/task-route.js";
import { assertActivePerformers, lockEmployees } from "../tasks/task-references.js";
import { tasks } from "../tasks/tasks.tables.js";

/** Open tasks that name one of the employees as a performer, or were forwarded to one. */
function involvesEmployees(employeeIds: string[]): SQL {
  const ids = sql.param(employeeIds);
  return sql`${tasks.id} in (
    select id from tasks where state = 'inProgress' and performer_ids && ${ids}
    union select task_id from assignments where state <> 'completed' and performer_id = any(${ids}))`;
}

function filterWaitingRoutes(routes: TaskRoute[], employeeIds: ReadonlySet<string>): TaskRoute[] {
  return routes.filter((route) => listPendingPerformerIds(route).some((id) => employeeIds.has(id)));
}

@Injectable()
export class ReassignmentService implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly changeFeed: ChangeFeed,
    private readonly employeesService: EmployeesService,
    private readonly routeWriter: RouteWriterService,
    private readonly auditService: AuditService,
  ) {}

  onModuleInit(): void {
    this.employeesService.registerDeactivationHandler((context, employeeIds) =>
      this.returnWorkToAuthors(context, employeeIds),
    );
  }

  /** The number of tasks that wait for the employee now or will reach them later. */
  async countWaitingTasks(employeeId: string): Promise<number> {
    const routes = await loadRoutes(this.database, involvesEmployees([employeeId]));
    return filterWaitingRoutes(routes, new Set([employeeId])).length;
  }

  /** Gives the employee's open assignments and unreached steps away; returns the task count. */
  reassignWork(actor: Actor, employeeId: string, successorId: string): Promise<number> {
    return this.changeFeed.runTransaction((context) =>
      this.handOverWork(context, actor, employeeId, successorId),
    );
  }

  /** Both happen or neither does. */
  reassignWorkAndDeactivate(actor: Actor, employeeId: string, successorId: string): Promise<void> {
    return this.employeesService.updateEmployee(employeeId, { active: false }, actor, (context) =>
      this.handOverWork(context, actor, employeeId, successorId),
    );
  }

  private async handOverWork(
    context: WriteContext,
    actor: Actor,
    employeeId: string,
    successorId: string,
  ): Promise<number> {
    if (successorId === employeeId) {
      throw new ProblemError("invalid_request", `successorId equals employeeId ${employeeId}`, {
        field: "successorId",
      });
    }
    assertActivePerformers(await lockEmployees(context.transaction, [successorId]), [successorId]);
    const employeeIds = new Set([employeeId]);
    const routes = await this.lockWaitingRoutes(context, employeeIds);
    await this.saveReassignments(
      context,
      actor,
      routes.map((route) => reassignRoute(route, employeeIds, successorId, new Date())),
    );
    return routes.length;
  }

  /** No step is skipped: a task that its author cannot take over is aborted. */
  private async returnWorkToAuthors(context: WriteContext, inactiveIds: string[]): Promise<void> {
    const employeeIds = new Set(inactiveIds);
    const routes = await this.lockWaitingRoutes(context, employeeIds);
    const authors = await lockEmployees(
      context.transaction,
      routes.map(({ task }) => task.authorId),
    );
    const transitions = routes.map((route) =>
      authors.get(route.task.authorId)?.active
        ? reassignRoute(route, employeeIds, route.task.authorId, new Date())
        : abortRoute(route, null, new Date()),
    );
    await this.saveReassignments(context, { actorType: "system", actorId: null }, transitions);
  }

  private async lockWaitingRoutes(
    context: WriteContext,
    employeeIds: ReadonlySet<string>,
  ): Promise<TaskRoute[]> {
    const routes = await lockRoutes(context.transaction, involvesEmployees([...employeeIds]));
    return filterWaitingRoutes(routes, employeeIds);
  }

  private async saveReassignments(
    context: WriteContext,
    actor: Actor,
    transitions: RouteTransition[],
  ): Promise<void> {
    await this.routeWriter.saveTransitions(context, transitions);
    await this.auditService.recordEvents(
      context.transaction,
      transitions.map(({ route }) => ({
        ...actor,
        action: route.task.state === "aborted" ? "task.abort" : "task.reassign",
        targetType: "task",
        targetId: route.task.id,
        details: { pendingPerformerIds: listPendingPerformerIds(route) },
      })),
    );
  }
}
