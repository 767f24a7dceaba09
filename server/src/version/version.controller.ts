import { Get } from "@nestjs/common";

import { PublicAppController } from "../auth/access.decorators.js";
import { LicencesService } from "../licences/licences.service.js";
import { Operation } from "../openapi/api-operation.decorator.js";
import { OrganisationService } from "../organisation/organisation.service.js";
import { GATEWAY_VERSION } from "./gateway-version.js";
import { versionInfoSchema, type VersionInfo } from "./version.schemas.js";

@PublicAppController("version")
export class VersionController {
  constructor(
    private readonly organisationService: OrganisationService,
    private readonly licencesService: LicencesService,
  ) {}

  @Get()
  @Operation("getVersion", versionInfoSchema)
  async getVersion(): Promise<VersionInfo> {
    const { backendVersion, licenceText } = await this.organisationService.getState();
    const licence = await this.licencesService.readLicence(licenceText);
    return {
      product: "paraph-gateway",
      gatewayVersion: GATEWAY_VERSION,
      backendVersion,
      organisationName: licence?.organisation ?? null,
    };
  }
}
