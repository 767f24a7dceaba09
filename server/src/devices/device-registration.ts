import { Injectable } from "@nestjs/common";
import { and, eq, isNotNull } from "drizzle-orm";

import { Database, type Transaction } from "../database/database.js";
import { OrganisationService } from "../organisation/organisation.service.js";
import { ProblemError } from "../problems/problem-error.js";
import type { DeviceInfo, DeviceStatus } from "./devices.schemas.js";
import { devices } from "./devices.tables.js";

@Injectable()
export class DeviceRegistration {
  constructor(
    private readonly database: Database,
    private readonly organisationService: OrganisationService,
  ) {}

  async assertNotWiped(deviceId: string): Promise<void> {
    const isWiped = and(eq(devices.id, deviceId), isNotNull(devices.wipedAt));
    if ((await this.database.$count(devices, isWiped)) > 0) {
      throw new ProblemError("device_wiped", "the device was wiped");
    }
  }

  async registerDevice(
    transaction: Transaction,
    employeeId: string,
    device: DeviceInfo,
  ): Promise<DeviceStatus> {
    const values = { ...device, employeeId };
    const [{ hasProviderLicence, wipedAt }] = await transaction
      .insert(devices)
      .values(values)
      .onConflictDoUpdate({ target: devices.id, set: values })
      .returning();
    if (wipedAt) throw new ProblemError("device_wiped", "the device was wiped");
    const { backendVersion, isAppLockRequired } =
      await this.organisationService.getState(transaction);
    return { backendVersion, hasProviderLicence, isAppLockRequired };
  }
}
