import { Injectable } from "@nestjs/common";
import type { OnModuleInit } from "@nestjs/common";
import { and, desc, eq } from "drizzle-orm";

import type { Actor } from "../audit/actor.js";
import { AuditService } from "../audit/audit.service.js";
import { Configuration } from "../config/configuration.js";
import { isAnyOf } from "../database/array-parameters.js";
import { Database } from "../database/database.js";
import type { Executor } from "../database/database.js";
import { DevicesService } from "../devices/devices.service.js";
import type { WriteContext } from "../feed/write-context.js";
import { ProblemError } from "../problems/problem-error.js";
import { RowLoaderRegistry } from "../sync/row-loader-registry.js";
import { toCertificate, toStoredCertificate } from "./certificate-rows.js";
import type { Certificate } from "./certificates.schemas.js";
import { certificates } from "./certificates.tables.js";
import type { CertificateRow } from "./certificates.tables.js";
import type { Credential, PublicCredential } from "./x509.js";

type CertificateHolder = { employeeId: string; deviceId: string | null };

@Injectable()
export class CertificatesService implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly configuration: Configuration,
    private readonly auditService: AuditService,
    private readonly devicesService: DevicesService,
    private readonly rowLoaders: RowLoaderRegistry,
  ) {}

  onModuleInit(): void {
    this.rowLoaders.registerLoader("certificates", async (executor, employeeId, ids) => {
      const isRequested = and(
        eq(certificates.employeeId, employeeId),
        isAnyOf(certificates.thumbprint, ids),
      );
      const rows = await executor.select().from(certificates).where(isRequested);
      return rows.map(toCertificate);
    });
  }

  /** Newest first, with revoked and expired ones. */
  async listCertificates(employeeId: string): Promise<Certificate[]> {
    const rows = await this.database
      .select()
      .from(certificates)
      .where(eq(certificates.employeeId, employeeId))
      .orderBy(desc(certificates.createdAt));
    return rows.map(toCertificate);
  }

  /** A credential with a private key becomes a server certificate. */
  async addCertificate(
    context: WriteContext,
    actor: Actor,
    holder: CertificateHolder,
    credential: Credential | PublicCredential,
  ): Promise<CertificateRow> {
    const stored = toStoredCertificate(credential, this.configuration.settings);
    const location = stored.encryptedKeyBase64 === null ? "device" : "server";
    const [row] = await context.transaction
      .insert(certificates)
      .values({ ...stored, ...holder, location })
      .onConflictDoNothing()
      .returning();
    if (!row)
      throw new ProblemError(
        "id_conflict",
        `Certificate ${stored.thumbprint} is already registered`,
      );
    context.recordChange({
      entity: "certificates",
      id: row.thumbprint,
      employeeIds: [row.employeeId],
    });
    await this.auditService.recordEvent(context.transaction, {
      ...actor,
      action: "certificate.add",
      targetType: "certificate",
      targetId: row.thumbprint,
      details: { ...holder, location },
    });
    return row;
  }

  async assertProviderLicence(executor: Executor, deviceId: string): Promise<void> {
    if (await this.devicesService.hasProviderLicence(executor, deviceId)) return;
    throw new ProblemError(
      "provider_licence_required",
      `Device ${deviceId} has no provider licence`,
    );
  }

  /** The share lock makes a concurrent revocation wait for the signature, or precede it. */
  async lockUsableCertificate(
    executor: Executor,
    employeeId: string,
    thumbprint: string,
  ): Promise<CertificateRow> {
    const [row] = await executor
      .select()
      .from(certificates)
      .where(and(eq(certificates.thumbprint, thumbprint), eq(certificates.employeeId, employeeId)))
      .for("share");
    if (!row) {
      const detail = `Certificate ${thumbprint} is not registered to employee ${employeeId}`;
      throw new ProblemError("certificate_not_owned", detail);
    }
    if (row.revokedAt !== null) {
      const detail = `Certificate ${thumbprint} was revoked at ${row.revokedAt.toISOString()}`;
      throw new ProblemError("certificate_revoked", detail);
    }
    return row;
  }
}
