import { Injectable, Logger } from "@nestjs/common";
import { countDistinct, eq, sql } from "drizzle-orm";

import type { Actor } from "../audit/actor.js";
import { AuditService } from "../audit/audit.service.js";
import { Configuration } from "../config/configuration.js";
import { acquireAdvisoryLock } from "../database/advisory-locks.js";
import { Database, type Executor, type Transaction } from "../database/database.js";
import { devices } from "../devices/devices.tables.js";
import { OrganisationService } from "../organisation/organisation.service.js";
import { organisation } from "../organisation/organisation.tables.js";
import { ProblemError } from "../problems/problem-error.js";
import { IS_LIVE_SESSION } from "../sessions/session-queries.js";
import { sessions } from "../sessions/sessions.tables.js";
import { isLicenceExpired, verifyLicence, type Licence } from "./licence-file.js";

export interface LicenceUsage {
  licence: Licence | null;
  usedSeatCount: number;
  usedProviderLicenceCount: number;
}

function countProviderLicences(executor: Executor): Promise<number> {
  return executor.$count(devices, eq(devices.hasProviderLicence, true));
}

@Injectable()
export class LicencesService {
  private readonly logger = new Logger(LicencesService.name);
  private lastVerified?: { text: string; licence: Licence | null };

  constructor(
    private readonly configuration: Configuration,
    private readonly database: Database,
    private readonly organisationService: OrganisationService,
    private readonly auditService: AuditService,
  ) {}

  async installLicence(fileText: string, actor: Actor): Promise<Licence> {
    // Editors and mail clients add a byte order mark and line breaks.
    const licenceText = fileText.replaceAll(/\s/g, "");
    const licence = await this.verifyText(licenceText);
    await this.database.transaction(async (transaction) => {
      await acquireAdvisoryLock(transaction, "licence");
      const assignedCount = await countProviderLicences(transaction);
      if (assignedCount > licence.providerLicences) {
        throw new ProblemError(
          "licence_exhausted",
          `${assignedCount} provider licences are assigned and this licence has ${licence.providerLicences}; release some first`,
          { limit: licence.providerLicences },
        );
      }
      await transaction.update(organisation).set({ licenceText });
      await this.auditService.recordEvent(transaction, {
        ...actor,
        action: "licence.install",
        targetType: "organisation",
        targetId: null,
        details: licence,
      });
    });
    return licence;
  }

  /** The stored text is verified again, so a licence edited in the database counts as none. */
  async readLicence(text: string | null): Promise<Licence | null> {
    if (text === null) return null;
    if (this.lastVerified?.text === text) return this.lastVerified.licence;
    const licence = await this.verifyText(text).catch((error: unknown) => {
      this.logger.error({ err: error }, "the installed licence is invalid");
      return null;
    });
    this.lastVerified = { text, licence };
    return licence;
  }

  async getUsage(): Promise<LicenceUsage> {
    const { licenceText } = await this.organisationService.getState();
    const [{ usedSeatCount }] = await this.database
      .select({ usedSeatCount: countDistinct(sessions.employeeId) })
      .from(sessions)
      .where(IS_LIVE_SESSION);
    const usedProviderLicenceCount = await countProviderLicences(this.database);
    return {
      licence: await this.readLicence(licenceText),
      usedSeatCount,
      usedProviderLicenceCount,
    };
  }

  /** Holds the licence lock until `transaction` ends, which must start the session. */
  async claimSeat(transaction: Transaction, employeeId: string): Promise<void> {
    const { seats } = await this.lockValidLicence(transaction);
    const [{ usedSeatCount, hasSeat }] = await transaction
      .select({
        usedSeatCount: countDistinct(sessions.employeeId),
        hasSeat: sql<boolean | null>`bool_or(${eq(sessions.employeeId, employeeId)})`,
      })
      .from(sessions)
      .where(IS_LIVE_SESSION);
    if (hasSeat || usedSeatCount < seats) return;
    throw new ProblemError("licence_exhausted", `all ${seats} seats are in use`, { limit: seats });
  }

  /** Holds the licence lock until `transaction` ends, which must mark the device. */
  async claimProviderLicence(transaction: Transaction, deviceId: string): Promise<void> {
    const { providerLicences: limit } = await this.lockValidLicence(transaction);
    const otherHolders = sql`${devices.hasProviderLicence} and ${devices.id} <> ${deviceId}`;
    if ((await transaction.$count(devices, otherHolders)) < limit) return;
    throw new ProblemError("licence_exhausted", `all ${limit} provider licences are assigned`, {
      limit,
    });
  }

  private async lockValidLicence(transaction: Transaction): Promise<Licence> {
    await acquireAdvisoryLock(transaction, "licence");
    const { licenceText } = await this.organisationService.getState(transaction);
    const licence = await this.readLicence(licenceText);
    if (!licence) throw new ProblemError("licence_exhausted", "no valid licence is installed");
    if (isLicenceExpired(licence)) {
      throw new ProblemError("licence_exhausted", `the licence expired at ${licence.expiresAt}`);
    }
    return licence;
  }

  private async verifyText(text: string): Promise<Licence> {
    const publicKey = this.configuration.settings.LICENCE_PUBLIC_KEY;
    if (!publicKey) throw new ProblemError("invalid_licence", "LICENCE_PUBLIC_KEY is not set");
    return verifyLicence(text, publicKey);
  }
}
