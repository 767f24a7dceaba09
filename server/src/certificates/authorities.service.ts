import { Injectable } from "@nestjs/common";
import { X509Certificate } from "@peculiar/x509";
import { desc, eq, isNotNull, sql } from "drizzle-orm";

import type { Actor } from "../audit/actor.js";
import { AuditService } from "../audit/audit.service.js";
import { Configuration } from "../config/configuration.js";
import { Database } from "../database/database.js";
import type { Executor } from "../database/database.js";
import { ProblemError } from "../problems/problem-error.js";
import { CertificateFileError } from "./certificate-file-error.js";
import { decryptCredential, toStoredCertificate } from "./certificate-rows.js";
import { certificateAuthorities } from "./certificates.tables.js";
import { canIssueCertificates, isValidAt } from "./x509.js";
import type { Credential, PublicCredential } from "./x509.js";

export type AuthoritySummary = {
  thumbprint: string;
  owner: string;
  validTo: Date;
  hasKey: boolean;
  certificatePem: string;
};

@Injectable()
export class AuthoritiesService {
  constructor(
    private readonly database: Database,
    private readonly configuration: Configuration,
    private readonly auditService: AuditService,
  ) {}

  /** Trusts the CA. With a private key it also issues from now on; earlier CAs stay trusted. */
  async addAuthority(actor: Actor, credential: Credential | PublicCredential): Promise<string> {
    const { certificate } = credential;
    if (!canIssueCertificates(certificate)) {
      throw new CertificateFileError(
        "notAuthority",
        `${certificate.subject} is not a CA certificate`,
      );
    }
    if (!isValidAt(certificate, new Date())) {
      throw new ProblemError("certificate_expired", `${certificate.subject} is not valid now`);
    }
    const stored = toStoredCertificate(credential, this.configuration.settings);
    await this.database.transaction(async (transaction) => {
      await transaction
        .insert(certificateAuthorities)
        .values(stored)
        .onConflictDoUpdate({
          target: certificateAuthorities.thumbprint,
          set: { ...stored, createdAt: new Date() },
          setWhere: sql`excluded.encrypted_key_base64 is not null`,
        });
      await this.auditService.recordEvent(transaction, {
        ...actor,
        action: "authority.add",
        targetType: "certificate",
        targetId: stored.thumbprint,
        details: { owner: stored.owner, hasKey: stored.encryptedKeyBase64 !== null },
      });
    });
    return stored.thumbprint;
  }

  /** Deletes the CA with its key. The issuing CA needs a successor first. */
  async removeAuthority(actor: Actor, thumbprint: string): Promise<void> {
    const issuingAuthority = (await this.listAuthorities()).find(({ hasKey }) => hasKey);
    if (issuingAuthority?.thumbprint === thumbprint) {
      throw new ProblemError(
        "invalid_request",
        `CA ${thumbprint} issues certificates: run ca:create or ca:import first`,
      );
    }
    await this.database.transaction(async (transaction) => {
      const [row] = await transaction
        .delete(certificateAuthorities)
        .where(eq(certificateAuthorities.thumbprint, thumbprint))
        .returning();
      if (!row) throw new ProblemError("not_found", `no CA has thumbprint ${thumbprint}`);
      await this.auditService.recordEvent(transaction, {
        ...actor,
        action: "authority.remove",
        targetType: "certificate",
        targetId: thumbprint,
        details: { owner: row.owner },
      });
    });
  }

  /** Newest first, so the first one with `hasKey` is the issuing CA. */
  async listAuthorities(): Promise<AuthoritySummary[]> {
    const rows = await this.database
      .select()
      .from(certificateAuthorities)
      .orderBy(desc(certificateAuthorities.createdAt));
    return rows.map(({ thumbprint, owner, validTo, encryptedKeyBase64, certificateBase64 }) => ({
      thumbprint,
      owner,
      validTo,
      hasKey: encryptedKeyBase64 !== null,
      certificatePem: new X509Certificate(certificateBase64).toString("pem"),
    }));
  }

  async loadTrustAnchors(executor: Executor): Promise<X509Certificate[]> {
    const rows = await executor.select().from(certificateAuthorities);
    return rows.map((row) => new X509Certificate(row.certificateBase64));
  }

  async loadIssuingAuthority(): Promise<Credential> {
    const [row] = await this.database
      .select()
      .from(certificateAuthorities)
      .where(isNotNull(certificateAuthorities.encryptedKeyBase64))
      .orderBy(desc(certificateAuthorities.createdAt))
      .limit(1);
    if (!row || row.validTo < new Date()) {
      throw new ProblemError(
        "signing_unavailable",
        "No valid CA exists: run ca:create or ca:import",
      );
    }
    return decryptCredential(row, this.configuration.settings);
  }
}
