import { Module } from "@nestjs/common";

import { AdministratorsModule } from "./administrators/administrators.module.js";
import { ApiKeysModule } from "./api-keys/api-keys.module.js";
import { AssignmentsModule } from "./assignments/assignments.module.js";
import { AuditModule } from "./audit/audit.module.js";
import { AuthModule } from "./auth/auth.module.js";
import { CertificatesModule } from "./certificates/certificates.module.js";
import { ConfigModule } from "./config/config.module.js";
import { DatabaseModule } from "./database/database.module.js";
import { DevicesModule } from "./devices/devices.module.js";
import { DirectoriesModule } from "./directories/directories.module.js";
import { DocumentTypesModule } from "./document-types/document-types.module.js";
import { DocumentsModule } from "./documents/documents.module.js";
import { EmployeesModule } from "./employees/employees.module.js";
import { FeedModule } from "./feed/feed.module.js";
import { FilesModule } from "./files/files.module.js";
import { LicencesModule } from "./licences/licences.module.js";
import { NotificationsModule } from "./notifications/notifications.module.js";
import { OrganisationModule } from "./organisation/organisation.module.js";
import { OutboxModule } from "./outbox/outbox.module.js";
import { SearchModule } from "./search/search.module.js";
import { SessionsModule } from "./sessions/sessions.module.js";
import { SignaturesModule } from "./signatures/signatures.module.js";
import { SyncModule } from "./sync/sync.module.js";
import { TasksModule } from "./tasks/tasks.module.js";
import { VersionModule } from "./version/version.module.js";

@Module({
  imports: [
    ConfigModule,
    DatabaseModule,
    AuditModule,
    FeedModule,
    SyncModule,
    OutboxModule,
    OrganisationModule,
    SessionsModule,
    ApiKeysModule,
    LicencesModule,
    VersionModule,
    EmployeesModule,
    DevicesModule,
    AuthModule,
    DocumentTypesModule,
    FilesModule,
    DocumentsModule,
    SearchModule,
    DirectoriesModule,
    NotificationsModule,
    TasksModule,
    AssignmentsModule,
    CertificatesModule,
    SignaturesModule,
    AdministratorsModule,
  ],
})
export class AppModule {}
