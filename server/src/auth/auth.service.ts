import { Injectable } from "@nestjs/common";
import { eq } from "drizzle-orm";

import { AuditService } from "../audit/audit.service.js";
import type { Transaction } from "../database/database.js";
import { DeviceRegistration } from "../devices/device-registration.js";
import { DevicesService } from "../devices/devices.service.js";
import { employeeSchema } from "../employees/employees.schemas.js";
import { employees } from "../employees/employees.tables.js";
import { ChangeFeed } from "../feed/change-feed.js";
import { LicencesService } from "../licences/licences.service.js";
import { isSessionOf, SessionsService } from "../sessions/sessions.service.js";
import type { Session, SignInRequest } from "./auth.schemas.js";
import type { Caller } from "./caller.js";
import {
  createWrongCredentialsError,
  CredentialsService,
  type VerifiedCredentials,
} from "./credentials.service.js";

/** A deactivation or password reset may have committed while the password was being checked. */
async function commitCredentials(
  transaction: Transaction,
  { employee, newPasswordHash }: VerifiedCredentials,
): Promise<void> {
  const isThisEmployee = eq(employees.id, employee.id);
  const [current] = await transaction
    .select()
    .from(employees)
    .where(isThisEmployee)
    .for("no key update");
  const isUnchanged =
    current.active &&
    current.passwordHash === employee.passwordHash &&
    current.oneTimePasswordHash === employee.oneTimePasswordHash;
  if (!isUnchanged) throw createWrongCredentialsError();
  if (newPasswordHash === null) return;
  await transaction
    .update(employees)
    .set({ passwordHash: newPasswordHash, oneTimePasswordHash: null })
    .where(isThisEmployee);
}

@Injectable()
export class AuthService {
  constructor(
    private readonly changeFeed: ChangeFeed,
    private readonly credentialsService: CredentialsService,
    private readonly licencesService: LicencesService,
    private readonly deviceRegistration: DeviceRegistration,
    private readonly devicesService: DevicesService,
    private readonly sessionsService: SessionsService,
    private readonly auditService: AuditService,
  ) {}

  async signIn(request: SignInRequest, address: string): Promise<Session> {
    // Before the password, so that a lost device learns of its wipe whoever holds it.
    await this.deviceRegistration.assertNotWiped(request.device.id);
    const credentials = await this.credentialsService.verifyCredentials(request, address);
    const { employee } = credentials;
    const caller = { employeeId: employee.id, deviceId: request.device.id };
    return this.changeFeed.runTransaction(async (context) => {
      const { transaction } = context;
      await commitCredentials(transaction, credentials);
      await this.licencesService.claimSeat(transaction, employee.id);
      const deviceStatus = await this.deviceRegistration.registerDevice(
        transaction,
        employee.id,
        request.device,
      );
      const token = await this.sessionsService.startSession(context, caller);
      await this.recordSessionEvent(transaction, caller, "session.signIn", { address });
      return { token, user: employeeSchema.parse(employee), login: employee.login, deviceStatus };
    });
  }

  signOut(caller: Caller): Promise<void> {
    return this.changeFeed.runTransaction(async (context) => {
      await this.sessionsService.endSessions(context, isSessionOf(caller));
      await this.devicesService.runWipeHandlers(context, caller.deviceId);
      await this.recordSessionEvent(context.transaction, caller, "session.signOut", {});
    });
  }

  private recordSessionEvent(
    transaction: Transaction,
    { employeeId, deviceId }: Caller,
    action: string,
    details: Record<string, unknown>,
  ): Promise<void> {
    return this.auditService.recordEvent(transaction, {
      actorType: "employee",
      actorId: employeeId,
      action,
      targetType: "device",
      targetId: deviceId,
      details,
    });
  }
}
