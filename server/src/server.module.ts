import { Module } from "@nestjs/common";
import { APP_GUARD } from "@nestjs/core";
import { ScheduleModule } from "@nestjs/schedule";
import { LoggerModule } from "nestjs-pino";

import { ApiKeysModule } from "./api-keys/api-keys.module.js";
import { AppModule } from "./app.module.js";
import { AccessGuard } from "./auth/access.guard.js";
import { Configuration } from "./config/configuration.js";
import { ConsoleModule } from "./console/console.module.js";
import { EventsModule } from "./events/events.module.js";
import { HealthModule } from "./health/health.module.js";
import { createLoggerOptions } from "./http/logger-options.js";
import { MetricsModule } from "./metrics/metrics.module.js";

/** The application with what only a running server needs. The command line uses AppModule alone. */
@Module({
  imports: [
    AppModule,
    ApiKeysModule,
    ConsoleModule,
    EventsModule,
    HealthModule,
    MetricsModule,
    LoggerModule.forRootAsync({ useFactory: createLoggerOptions, inject: [Configuration] }),
    ScheduleModule.forRoot(),
  ],
  providers: [{ provide: APP_GUARD, useClass: AccessGuard }],
})
export class ServerModule {}
