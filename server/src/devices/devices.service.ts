import { Injectable } from "@nestjs/common";
import { and, eq, type SQL } from "drizzle-orm";

import type { Actor } from "../audit/actor.js";
import { AuditService } from "../audit/audit.service.js";
import { Database, type Executor } from "../database/database.js";
import { ChangeFeed } from "../feed/change-feed.js";
import type { WriteContext } from "../feed/write-context.js";
import { LicencesService } from "../licences/licences.service.js";
import { ProblemError } from "../problems/problem-error.js";
import { SessionsService } from "../sessions/sessions.service.js";
import { sessions } from "../sessions/sessions.tables.js";
import {
  countDevices,
  selectDevices,
  type DeviceFilter,
  type DeviceSummary,
} from "./device-queries.js";
import { devices, type DeviceRow } from "./devices.tables.js";

type WipeHandler = (context: WriteContext, deviceId: string) => Promise<void>;

@Injectable()
export class DevicesService {
  private readonly wipeHandlers: WipeHandler[] = [];

  constructor(
    private readonly database: Database,
    private readonly changeFeed: ChangeFeed,
    private readonly sessionsService: SessionsService,
    private readonly licencesService: LicencesService,
    private readonly auditService: AuditService,
  ) {}

  /** `handler` runs when a device deletes its data: at an administrator's wipe and at sign-out. */
  registerWipeHandler(handler: WipeHandler): void {
    this.wipeHandlers.push(handler);
  }

  async runWipeHandlers(context: WriteContext, deviceId: string): Promise<void> {
    for (const handler of this.wipeHandlers) await handler(context, deviceId);
  }

  listDevices(filter: DeviceFilter = {}): Promise<DeviceSummary[]> {
    return selectDevices(this.database, filter);
  }

  countDevices(condition: SQL | undefined): Promise<number> {
    return countDevices(this.database, condition);
  }

  async hasProviderLicence(executor: Executor, deviceId: string): Promise<boolean> {
    const isLicensed = and(eq(devices.id, deviceId), eq(devices.hasProviderLicence, true));
    return (await executor.$count(devices, isLicensed)) > 0;
  }

  /** The device keeps its offline work and asks for sign-in. */
  revokeDevice(deviceId: string, actor: Actor): Promise<void> {
    return this.changeDevice(deviceId, "device.revoke", actor, (context) =>
      this.sessionsService.endSessions(context, eq(sessions.deviceId, deviceId)),
    );
  }

  /** The device deletes everything at its next contact, and its id never signs in again. */
  wipeDevice(deviceId: string, actor: Actor): Promise<void> {
    return this.changeDevice(deviceId, "device.wipe", actor, async (context, device) => {
      await context.transaction
        .update(devices)
        .set({ wipedAt: device.wipedAt ?? new Date(), hasProviderLicence: false })
        .where(eq(devices.id, deviceId));
      await this.sessionsService.endSessions(context, eq(sessions.deviceId, deviceId));
      await this.runWipeHandlers(context, deviceId);
    });
  }

  setProviderLicence(deviceId: string, hasProviderLicence: boolean, actor: Actor): Promise<void> {
    const action = hasProviderLicence ? "providerLicence.assign" : "providerLicence.release";
    return this.changeDevice(deviceId, action, actor, async (context, device) => {
      if (hasProviderLicence) {
        if (device.wipedAt)
          throw new ProblemError("invalid_request", `device ${deviceId} was wiped`);
        await this.licencesService.claimProviderLicence(context.transaction, deviceId);
      }
      await context.transaction
        .update(devices)
        .set({ hasProviderLicence })
        .where(eq(devices.id, deviceId));
      context.queuePush(device.employeeId, { type: "change" });
    });
  }

  private changeDevice(
    deviceId: string,
    action: string,
    actor: Actor,
    applyChange: (context: WriteContext, device: DeviceRow) => Promise<void>,
  ): Promise<void> {
    return this.changeFeed.runTransaction(async (context) => {
      const { transaction } = context;
      const [device] = await transaction
        .select()
        .from(devices)
        .where(eq(devices.id, deviceId))
        .for("no key update");
      if (!device) throw new ProblemError("not_found", `device ${deviceId} does not exist`);
      await applyChange(context, device);
      await this.auditService.recordEvent(transaction, {
        ...actor,
        action,
        targetType: "device",
        targetId: deviceId,
      });
    });
  }
}
