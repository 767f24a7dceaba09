import type { INestApplicationContext } from "@nestjs/common";

import { loadConfiguration } from "../config/configuration.js";

/** Runs `action` with the gateway's services, without HTTP, sockets or scheduled jobs. */
export async function runInApplication<Result>(
  action: (application: INestApplicationContext) => Promise<Result>,
): Promise<Result> {
  const { settings } = loadConfiguration();
  // Imported here, so that a command's paths without a database start quickly.
  const { assertDatabaseReady } = await import("../database/migration.js");
  await assertDatabaseReady(settings.DATABASE_URL);
  const { NestFactory } = await import("@nestjs/core");
  const { AppModule } = await import("../app.module.js");

  const application = await NestFactory.createApplicationContext(AppModule, {
    logger: false,
    abortOnError: false,
  });
  try {
    return await action(application);
  } finally {
    await application.close();
  }
}
