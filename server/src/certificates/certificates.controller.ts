import { Body, Delete, Param, Post } from "@nestjs/common";

import { AppController, CurrentCaller } from "../auth/access.decorators.js";
import type { Caller } from "../auth/caller.js";
import { Operation } from "../openapi/api-operation.decorator.js";
import { sha256Schema } from "../validation/common.schemas.js";
import {
  enrolCertificateRequestSchema,
  enrolledCertificateSchema,
} from "./certificates.schemas.js";
import type { EnrolCertificateRequest, EnrolledCertificate } from "./certificates.schemas.js";
import { IssuanceService } from "./issuance.service.js";
import { RevocationService } from "./revocation.service.js";

@AppController("certificates")
export class CertificatesController {
  constructor(
    private readonly issuanceService: IssuanceService,
    private readonly revocationService: RevocationService,
  ) {}

  @Post()
  @Operation("enrolCertificate", enrolledCertificateSchema)
  enrolCertificate(
    @CurrentCaller() caller: Caller,
    @Body({ schema: enrolCertificateRequestSchema }) request: EnrolCertificateRequest,
  ): Promise<EnrolledCertificate> {
    return this.issuanceService.enrolDevice(caller, request);
  }

  @Delete(":thumbprint")
  @Operation("revokeCertificate")
  revokeCertificate(
    @CurrentCaller() caller: Caller,
    @Param("thumbprint", { schema: sha256Schema }) thumbprint: string,
  ): Promise<void> {
    return this.revocationService.revokeOwnDeviceCertificate(caller, thumbprint);
  }
}
