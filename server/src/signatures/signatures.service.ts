import { Injectable } from "@nestjs/common";
import type { OnModuleInit } from "@nestjs/common";

import type { Caller } from "../auth/caller.js";
import { AuthoritiesService } from "../certificates/authorities.service.js";
import { decryptCredential } from "../certificates/certificate-rows.js";
import { CertificatesService } from "../certificates/certificates.service.js";
import { Configuration } from "../config/configuration.js";
import type { WriteContext } from "../feed/write-context.js";
import { OutboxService } from "../outbox/outbox.service.js";
import { ProblemError } from "../problems/problem-error.js";
import { createDetachedSignature } from "./cms-signing.js";
import { verifyDetachedSignature } from "./cms-verification.js";
import { SignatureStore } from "./signature-store.js";
import type { CreateSignatureRequest, SignRequest } from "./signatures.schemas.js";
import { SigningTargetService } from "./signing-target.service.js";

@Injectable()
export class SignaturesService implements OnModuleInit {
  constructor(
    private readonly configuration: Configuration,
    private readonly outboxService: OutboxService,
    private readonly authoritiesService: AuthoritiesService,
    private readonly certificatesService: CertificatesService,
    private readonly targetService: SigningTargetService,
    private readonly signatureStore: SignatureStore,
  ) {}

  onModuleInit(): void {
    this.outboxService.registerHandler(
      "signature",
      "create",
      this.acceptDeviceSignature.bind(this),
    );
    this.outboxService.registerHandler("signature", "sign", this.signWithServerKey.bind(this));
  }

  private async acceptDeviceSignature(
    context: WriteContext,
    caller: Caller,
    request: CreateSignatureRequest,
  ): Promise<void> {
    await this.certificatesService.assertProviderLicence(context.transaction, caller.deviceId);
    await this.targetService.lockTarget(context, caller.employeeId, request.payload);
    await this.confirmSignature(
      context,
      caller,
      request,
      Buffer.from(request.payload.cmsBase64, "base64"),
    );
  }

  private async signWithServerKey(
    context: WriteContext,
    caller: Caller,
    request: SignRequest,
  ): Promise<void> {
    const { certThumbprint, hashSha256 } = request.payload;
    await this.targetService.lockTarget(context, caller.employeeId, request.payload);
    const certificate = await this.certificatesService.lockUsableCertificate(
      context.transaction,
      caller.employeeId,
      certThumbprint,
    );
    const credential = decryptCredential(certificate, this.configuration.settings);
    await this.confirmSignature(
      context,
      caller,
      request,
      createDetachedSignature(credential, hashSha256, new Date()),
    );
  }

  /** The gateway's own signatures pass the same checks as a device's. */
  private async confirmSignature(
    context: WriteContext,
    { employeeId, deviceId }: Caller,
    { entityId, payload }: CreateSignatureRequest | SignRequest,
    cmsDer: Buffer,
  ): Promise<void> {
    const { transaction } = context;
    const receivedAt = new Date();
    const { thumbprint, signedAt, valid } = await verifyDetachedSignature({
      cmsDer,
      hashSha256: payload.hashSha256,
      trustAnchors: await this.authoritiesService.loadTrustAnchors(transaction),
      claimedSignedAt: new Date(payload.signedAt),
      receivedAt,
    });
    if (thumbprint !== payload.certThumbprint) {
      throw new ProblemError(
        "signature_invalid",
        `The signer's certificate is ${thumbprint}, not certThumbprint ${payload.certThumbprint}`,
      );
    }
    const certificate = await this.certificatesService.lockUsableCertificate(
      transaction,
      employeeId,
      thumbprint,
    );
    if (certificate.deviceId !== null && certificate.deviceId !== deviceId) {
      throw new ProblemError(
        "certificate_not_owned",
        `Certificate ${thumbprint} belongs to another device`,
      );
    }
    await this.signatureStore.addSignature(context, {
      id: entityId,
      payload,
      certificate,
      cmsDer,
      signedAt,
      receivedAt,
      valid,
    });
  }
}
