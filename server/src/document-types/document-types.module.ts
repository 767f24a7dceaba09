import { Module } from "@nestjs/common";

import { DocumentTypesIntegrationController } from "./document-types-integration.controller.js";
import { DocumentTypesService } from "./document-types.service.js";

@Module({
  controllers: [DocumentTypesIntegrationController],
  providers: [DocumentTypesService],
  exports: [DocumentTypesService],
})
export class DocumentTypesModule {}
