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
import { documentSchema } from "./documents/documents.schemas.js";
import { storedFileSchema } from "./files/files.schemas.js";
import { Operation } from "./openapi/api-operation.decorator.js";
import { cancelOutcomeSchema, receiptSchema } from "./outbox/outbox-item.schemas.js";
import { outboxRequestSchema } from "./outbox/outbox.schemas.js";
import { searchQuerySchema, searchResultSchema } from "./search/search.schemas.js";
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
  @Put("files/:versionId")
  @Operation("uploadFile", storedFileSchema)
  @ApiConsumes("application/octet-stream")
  @ApiBody({ schema: { type: "string", format: "binary" } })
  @ApiHeader({ name: "X-Content-SHA256", required: true })
  i(@Param("versionId") _b: string): void {}
  @Get("files/:storageKey")
  @ApiOperation({ operationId: "downloadFile" })
  @ApiResponse({
    status: 200,
    content: { "application/octet-stream": { schema: { type: "string", format: "binary" } } },
  })
  j(@Param("storageKey") _b: string): void {}
  @Get("search") @Operation("searchDocuments", searchResultSchema) k(
    @Query({ schema: searchQuerySchema }) _b: unknown,
  ): void {}
  @Get("documents/:id") @Operation("getDocument", documentSchema) l(
    @Param("id") _b: string,
  ): void {}
  @Post("certificates") @Operation("enrolCertificate", enrolledCertificateSchema) m(
    @Body({ schema: enrolCertificateRequestSchema }) _b: unknown,
  ): void {}
  @Delete("certificates/:thumbprint") @Operation("revokeCertificate") n(
    @Param("thumbprint") _b: string,
  ): void {}
}
