import { Module } from "@nestjs/common";

import { AuthModule } from "../auth/auth.module.js";
import { AdministratorSessionsService } from "./administrator-sessions.service.js";
import { AdministratorsService } from "./administrators.service.js";

const services = [AdministratorsService, AdministratorSessionsService];

@Module({ imports: [AuthModule], providers: services, exports: services })
export class AdministratorsModule {}
