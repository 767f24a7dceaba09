import { Injectable } from "@nestjs/common";

import { isAnyOf } from "../database/array-parameters.js";
import { employees } from "../employees/employees.tables.js";
import { ChangeFeed } from "../feed/change-feed.js";
import { ProblemError } from "../problems/problem-error.js";
import type { NoticeBatch } from "./notices.schemas.js";
import { NotificationsService, type NewNotification } from "./notifications.service.js";

type Notice = NoticeBatch["notices"][number];

/** Bounds the size of one statement, which repeats the notice's text for each recipient. */
const CHUNK_SIZE = 2000;

function listAnnouncements({ id, employeeIds, title, body }: Notice): NewNotification[] {
  return employeeIds.map((employeeId) => ({
    id,
    employeeId,
    event: "announcement",
    refKind: "none",
    refId: id,
    title,
    body: body || null,
    actorId: null,
  }));
}

@Injectable()
export class NoticesService {
  constructor(
    private readonly changeFeed: ChangeFeed,
    private readonly notificationsService: NotificationsService,
  ) {}

  async postNotices(notices: Notice[]): Promise<void> {
    const announcements = notices.flatMap(listAnnouncements);
    const employeeIds = [...new Set(announcements.map(({ employeeId }) => employeeId))];
    await this.changeFeed.runTransaction(async (context) => {
      const knownEmployees = await context.transaction
        .select({ id: employees.id })
        .from(employees)
        .where(isAnyOf(employees.id, employeeIds));
      const knownIds = new Set(knownEmployees.map(({ id }) => id));
      const employeeId = employeeIds.find((id) => !knownIds.has(id));
      if (employeeId !== undefined) {
        throw new ProblemError("not_found", `employee ${employeeId} does not exist`, {
          employeeId,
        });
      }
      for (let start = 0; start < announcements.length; start += CHUNK_SIZE) {
        const chunk = announcements.slice(start, start + CHUNK_SIZE);
        await this.notificationsService.sendNotifications(context, chunk);
      }
    });
  }
}
