import { Module } from "@nestjs/common";

import { LicencesModule } from "../licences/licences.module.js";
import { VersionIntegrationController } from "./version-integration.controller.js";
import { VersionController } from "./version.controller.js";

@Module({
  imports: [LicencesModule],
  controllers: [VersionController, VersionIntegrationController],
})
export class VersionModule {}
