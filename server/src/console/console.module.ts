import { Module } from "@nestjs/common";

import { AdministratorsModule } from "../administrators/administrators.module.js";
import { ApiKeysModule } from "../api-keys/api-keys.module.js";
import { AssignmentsModule } from "../assignments/assignments.module.js";
import { CertificatesModule } from "../certificates/certificates.module.js";
import { DevicesModule } from "../devices/devices.module.js";
import { DirectoriesModule } from "../directories/directories.module.js";
import { DocumentTypesModule } from "../document-types/document-types.module.js";
import { EmployeesModule } from "../employees/employees.module.js";
import { ImportsModule } from "../imports/imports.module.js";
import { LicencesModule } from "../licences/licences.module.js";
import { AccountController } from "./account/account.controller.js";
import { ApiKeysController } from "./api-keys/api-keys.controller.js";
import { AuditLogService } from "./audit/audit-log.service.js";
import { AuditController } from "./audit/audit.controller.js";
import { AuthoritiesController } from "./certificates/authorities.controller.js";
import { CertificateLookupService } from "./certificates/certificate-lookup.service.js";
import { CertificatesController } from "./certificates/certificates.controller.js";
import { DevicesController } from "./devices/devices.controller.js";
import { DirectoriesController } from "./directories/directories.controller.js";
import { DocumentTypesController } from "./document-types/document-types.controller.js";
import { EmployeeAccessController } from "./employees/employee-access.controller.js";
import { EmployeeHandoverController } from "./employees/employee-handover.controller.js";
import { EmployeeLookupService } from "./employees/employee-lookup.service.js";
import { EmployeesController } from "./employees/employees.controller.js";
import { AssetsController } from "./http/assets.controller.js";
import { ImportsController } from "./imports/imports.controller.js";
import { UploadsController } from "./imports/uploads.controller.js";
import { NotFoundController } from "./overview/not-found.controller.js";
import { OverviewController } from "./overview/overview.controller.js";
import { OverviewService } from "./overview/overview.service.js";

@Module({
  imports: [
    AdministratorsModule,
    ApiKeysModule,
    AssignmentsModule,
    CertificatesModule,
    DevicesModule,
    DirectoriesModule,
    DocumentTypesModule,
    EmployeesModule,
    ImportsModule,
    LicencesModule,
  ],
  // Routes match in this order, so NotFoundController is last.
  controllers: [
    AssetsController,
    AccountController,
    OverviewController,
    UploadsController,
    ImportsController,
    EmployeesController,
    EmployeeAccessController,
    EmployeeHandoverController,
    DevicesController,
    AuthoritiesController,
    CertificatesController,
    DirectoriesController,
    DocumentTypesController,
    ApiKeysController,
    AuditController,
    NotFoundController,
  ],
  providers: [OverviewService, EmployeeLookupService, CertificateLookupService, AuditLogService],
})
export class ConsoleModule {}
