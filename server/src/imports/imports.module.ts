import { Module } from "@nestjs/common";

import { DirectoriesModule } from "../directories/directories.module.js";
import { EmployeesModule } from "../employees/employees.module.js";
import { ImportPasswordsService } from "./import-passwords.service.js";
import { ImportPreviewsService } from "./import-previews.service.js";
import { ImportsService } from "./imports.service.js";

const services = [ImportPreviewsService, ImportsService, ImportPasswordsService];

@Module({ imports: [EmployeesModule, DirectoriesModule], providers: services, exports: services })
export class ImportsModule {}
