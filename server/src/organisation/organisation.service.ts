import { randomUUID } from "node:crypto";

import { Injectable } from "@nestjs/common";

import type { Actor } from "../audit/actor.js";
import { AuditService } from "../audit/audit.service.js";
import { Configuration } from "../config/configuration.js";
import { Database, type Executor } from "../database/database.js";
import { ChangeFeed } from "../feed/change-feed.js";
import { organisation } from "./organisation.tables.js";

type OrganisationRow = typeof organisation.$inferSelect;
export type OrganisationState = OrganisationRow & { backendVersion: string };

@Injectable()
export class OrganisationService {
  constructor(
    private readonly configuration: Configuration,
    private readonly database: Database,
    private readonly changeFeed: ChangeFeed,
    private readonly auditService: AuditService,
  ) {}

  async getState(executor: Executor = this.database): Promise<OrganisationState> {
    const [row] = await executor.select().from(organisation);
    const backendVersion = row.backendVersion ?? this.configuration.settings.BACKEND_VERSION;
    return { ...row, backendVersion };
  }

  async reportBackendVersion(backendVersion: string): Promise<void> {
    await this.database.update(organisation).set({ backendVersion, backendReportedAt: new Date() });
  }

  setAppLockRequired(isAppLockRequired: boolean, actor: Actor): Promise<void> {
    return this.updateState({ isAppLockRequired }, "organisation.update", actor);
  }

  /** Invalidates every cursor, so that devices download everything again after a restore. */
  rotateEpoch(actor: Actor): Promise<void> {
    return this.updateState({ feedEpoch: randomUUID() }, "epoch.rotate", actor);
  }

  private updateState(
    values: Partial<Pick<OrganisationRow, "isAppLockRequired" | "feedEpoch">>,
    action: string,
    actor: Actor,
  ): Promise<void> {
    return this.changeFeed.runTransaction(async (context) => {
      await context.transaction.update(organisation).set(values);
      await this.auditService.recordEvent(context.transaction, {
        ...actor,
        action,
        targetType: "organisation",
        targetId: null,
        details: values,
      });
      context.queueBroadcast({ type: "change" });
    });
  }
}
