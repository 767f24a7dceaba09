import { Body, Controller, Delete, Get, Param, Post, Put, Query } from "@nestjs/common";
import {
  ApiBearerAuth,
  ApiBody,
  ApiConsumes,
  ApiHeader,
  ApiOperation,
  ApiResponse,
  ApiTags,
} from "@nestjs/swagger";

import {
  enrolCertificateRequestSchema,
  enrolledCertificateSchema,
} from "./certificates/certificates.schemas.js";
import { Operation } from "./openapi/api-operation.decorator.js";
import { cancelOutcomeSchema, receiptSchema } from "./outbox/outbox-item.schemas.js";
import { signRequestSchema } from "./signatures/signatures.schemas.js";

@ApiTags("app")
@ApiBearerAuth("session")
@Controller()
export class DeclaredRoutesController {
  @Post("sign") @Operation("signWithServerCertificate", receiptSchema) h(
    @Body({ schema: signRequestSchema }) _b: unknown,
  ): void {}
  @Post("certificates") @Operation("enrolCertificate", enrolledCertificateSchema) m(
    @Body({ schema: enrolCertificateRequestSchema }) _b: unknown,
  ): void {}
  @Delete("certificates/:thumbprint") @Operation("revokeCertificate") n(
    @Param("thumbprint") _b: string,
  ): void {}
}
