import { Body, Put } from "@nestjs/common";

import { IntegrationController } from "../auth/access.decorators.js";
import { Operation } from "../openapi/api-operation.decorator.js";
import { OrganisationService } from "../organisation/organisation.service.js";
import { batchResultSchema, type BatchResult } from "../validation/common.schemas.js";
import { backendReportSchema, type BackendReport } from "./version.schemas.js";

@IntegrationController("backend")
export class VersionIntegrationController {
  constructor(private readonly organisationService: OrganisationService) {}

  @Put()
  @Operation("reportBackendVersion", batchResultSchema)
  async reportVersion(
    @Body({ schema: backendReportSchema }) report: BackendReport,
  ): Promise<BatchResult> {
    await this.organisationService.reportBackendVersion(report.version);
    return { count: 1 };
  }
}
