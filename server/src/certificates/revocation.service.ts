import { Injectable } from "@nestjs/common";
import type { OnModuleInit } from "@nestjs/common";
import { and, eq, isNull } from "drizzle-orm";
import type { SQL } from "drizzle-orm";

import type { Actor } from "../audit/actor.js";
import { AuditService } from "../audit/audit.service.js";
import type { Caller } from "../auth/caller.js";
import { DevicesService } from "../devices/devices.service.js";
import { ChangeFeed } from "../feed/change-feed.js";
import type { WriteContext } from "../feed/write-context.js";
import { ProblemError } from "../problems/problem-error.js";
import { certificates } from "./certificates.tables.js";

const SYSTEM_ACTOR: Actor = { actorType: "system", actorId: null };

@Injectable()
export class RevocationService implements OnModuleInit {
  constructor(
    private readonly changeFeed: ChangeFeed,
    private readonly auditService: AuditService,
    private readonly devicesService: DevicesService,
  ) {}

  onModuleInit(): void {
    this.devicesService.registerWipeHandler((context, deviceId) =>
      this.revokeMatching(context, SYSTEM_ACTOR, eq(certificates.deviceId, deviceId)),
    );
  }

  /** Repeatable. Signatures that were confirmed earlier stay valid. */
  revokeCertificate(actor: Actor, thumbprint: string): Promise<void> {
    return this.revokeExisting(actor, thumbprint, []);
  }

  revokeOwnDeviceCertificate({ employeeId }: Caller, thumbprint: string): Promise<void> {
    return this.revokeExisting({ actorType: "employee", actorId: employeeId }, thumbprint, [
      eq(certificates.employeeId, employeeId),
      eq(certificates.location, "device"),
    ]);
  }

  private revokeExisting(actor: Actor, thumbprint: string, conditions: SQL[]): Promise<void> {
    const condition = and(eq(certificates.thumbprint, thumbprint), ...conditions);
    return this.changeFeed.runTransaction(async (context) => {
      if ((await context.transaction.$count(certificates, condition)) === 0) {
        throw new ProblemError("not_found", `Certificate ${thumbprint} does not exist`);
      }
      await this.revokeMatching(context, actor, condition);
    });
  }

  private async revokeMatching(
    context: WriteContext,
    actor: Actor,
    condition: SQL | undefined,
  ): Promise<void> {
    const rows = await context.transaction
      .update(certificates)
      .set({ revokedAt: new Date(), encryptedKeyBase64: null })
      .where(and(condition, isNull(certificates.revokedAt)))
      .returning();
    for (const { thumbprint, employeeId } of rows) {
      context.recordChange({ entity: "certificates", id: thumbprint, employeeIds: [employeeId] });
    }
    await this.auditService.recordEvents(
      context.transaction,
      rows.map((row) => ({
        ...actor,
        action: "certificate.revoke",
        targetType: "certificate",
        targetId: row.thumbprint,
      })),
    );
  }
}
