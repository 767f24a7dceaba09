import { Injectable } from "@nestjs/common";
import { and, eq } from "drizzle-orm";

import type { Actor } from "../audit/actor.js";
import type { Caller } from "../auth/caller.js";
import { PasswordsService } from "../auth/passwords.service.js";
import { Database } from "../database/database.js";
import { employees } from "../employees/employees.tables.js";
import { ChangeFeed } from "../feed/change-feed.js";
import { ProblemError } from "../problems/problem-error.js";
import { AuthoritiesService } from "./authorities.service.js";
import { verifyChain } from "./certificate-chain.js";
import { createValidityPeriod, issueCertificate, issueCredential } from "./certificate-issuing.js";
import type { CertificateProfile, ValidityPeriod } from "./certificate-issuing.js";
import { readRequestedKey } from "./certificate-request.js";
import { toCertificate } from "./certificate-rows.js";
import type {
  Certificate,
  EnrolCertificateRequest,
  EnrolledCertificate,
} from "./certificates.schemas.js";
import { CertificatesService } from "./certificates.service.js";
import type { Credential, PublicCredential } from "./x509.js";

const VALIDITY_DAYS = 365;

@Injectable()
export class IssuanceService {
  constructor(
    private readonly database: Database,
    private readonly changeFeed: ChangeFeed,
    private readonly passwordsService: PasswordsService,
    private readonly authoritiesService: AuthoritiesService,
    private readonly certificatesService: CertificatesService,
  ) {}

  async enrolDevice(
    caller: Caller,
    request: EnrolCertificateRequest,
  ): Promise<EnrolledCertificate> {
    const { employeeId, deviceId } = caller;
    await this.certificatesService.assertProviderLicence(this.database, deviceId);
    await this.passwordsService.confirmPassword(employeeId, request.password);
    const publicKey = await readRequestedKey(Buffer.from(request.csrBase64, "base64"));
    const profile = await this.buildProfile(employeeId, {});
    const authority = await this.authoritiesService.loadIssuingAuthority();
    const credential = await issueCertificate(authority, profile, publicKey);
    const actor: Actor = { actorType: "employee", actorId: employeeId };
    const row = await this.changeFeed.runTransaction((context) =>
      this.certificatesService.addCertificate(context, actor, { employeeId, deviceId }, credential),
    );
    const { certificateBase64, chainBase64 } = row;
    return { certificate: toCertificate(row), certificateBase64, chainBase64 };
  }

  async issueServerCertificate(
    actor: Actor,
    employeeId: string,
    period: Partial<ValidityPeriod> = {},
  ): Promise<Certificate> {
    const profile = await this.buildProfile(employeeId, period);
    const authority = await this.authoritiesService.loadIssuingAuthority();
    return this.addForEmployee(actor, employeeId, await issueCredential(authority, profile));
  }

  /** Refuses a certificate whose signatures the gateway would refuse. */
  async importCertificate(
    actor: Actor,
    employeeId: string,
    credential: Credential | PublicCredential,
  ): Promise<Certificate> {
    await verifyChain({
      certificate: credential.certificate,
      intermediates: credential.chain,
      trustAnchors: await this.authoritiesService.loadTrustAnchors(this.database),
      checkedAt: new Date(),
    });
    return this.addForEmployee(actor, employeeId, credential);
  }

  private async addForEmployee(
    actor: Actor,
    employeeId: string,
    credential: Credential | PublicCredential,
  ): Promise<Certificate> {
    const row = await this.changeFeed.runTransaction((context) =>
      this.certificatesService.addCertificate(
        context,
        actor,
        { employeeId, deviceId: null },
        credential,
      ),
    );
    return toCertificate(row);
  }

  private async buildProfile(
    employeeId: string,
    period: Partial<ValidityPeriod>,
  ): Promise<CertificateProfile> {
    const [employee] = await this.database
      .select({ name: employees.name })
      .from(employees)
      .where(and(eq(employees.id, employeeId), eq(employees.active, true)));
    if (!employee) throw new ProblemError("not_found", `No active employee has id ${employeeId}`);
    const defaultPeriod = createValidityPeriod(VALIDITY_DAYS);
    const { notBefore = defaultPeriod.notBefore, notAfter = defaultPeriod.notAfter } = period;
    if (notAfter <= notBefore) {
      throw new ProblemError(
        "invalid_request",
        `notAfter ${notAfter.toJSON()} is not after notBefore ${notBefore.toJSON()}`,
      );
    }
    return { commonName: employee.name, notBefore, notAfter };
  }
}
