import { Module } from "@nestjs/common";

import { ApiKeysModule } from "./api-keys/api-keys.module.js";
import { AuditModule } from "./audit/audit.module.js";
import { ConfigModule } from "./config/config.module.js";
import { DatabaseModule } from "./database/database.module.js";
import { DeclaredRoutesController } from "./declared-routes.controller.js";
import { FeedModule } from "./feed/feed.module.js";
import { OrganisationModule } from "./organisation/organisation.module.js";
import { OutboxModule } from "./outbox/outbox.module.js";
import { SessionsModule } from "./sessions/sessions.module.js";
import { SyncModule } from "./sync/sync.module.js";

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
  ],
  controllers: [DeclaredRoutesController],
})
export class AppModule {}
