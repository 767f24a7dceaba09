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
  changePasswordRequestSchema,
  sessionSchema,
  signInRequestSchema,
} from "./auth/auth.schemas.js";
import {
  enrolCertificateRequestSchema,
  enrolledCertificateSchema,
} from "./certificates/certificates.schemas.js";
import { Operation } from "./openapi/api-operation.decorator.js";
import { cancelOutcomeSchema, receiptSchema } from "./outbox/outbox-item.schemas.js";
import { outboxRequestSchema } from "./outbox/outbox.schemas.js";
import { signRequestSchema } from "./signatures/signatures.schemas.js";
import { syncPageSchema, syncQuerySchema } from "./sync/sync.schemas.js";
import { versionInfoSchema } from "./version/version.schemas.js";

@ApiTags("app")
@ApiBearerAuth("session")
@Controller()
export class DeclaredRoutesController {
  @Get("version") @Operation("getVersion", versionInfoSchema) a(): void {}
  @Post("auth/login") @Operation("signIn", sessionSchema) b(
    @Body({ schema: signInRequestSchema }) _b: unknown,
  ): void {}
  @Post("auth/logout") @Operation("signOut") c(): void {}
  @Post("auth/password") @Operation("changePassword") d(
    @Body({ schema: changePasswordRequestSchema }) _b: unknown,
  ): void {}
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
