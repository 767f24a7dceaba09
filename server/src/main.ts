import { access, constants, mkdir } from "node:fs/promises";

import { NestFactory } from "@nestjs/core";
import type { NestExpressApplication } from "@nestjs/platform-express";
import { Logger } from "nestjs-pino";

import { reportFailure } from "./cli/output.js";
import { loadConfiguration } from "./config/configuration.js";
import { assertDatabaseReady } from "./database/migration.js";
import { configureHttp, HTTP_APPLICATION_OPTIONS } from "./http/configure-http.js";
import { ServerModule } from "./server.module.js";

async function startGateway(): Promise<void> {
  const { settings } = loadConfiguration();
  if (!settings.LICENCE_PUBLIC_KEY) {
    throw new Error("Invalid configuration. LICENCE_PUBLIC_KEY: must be set.");
  }
  await assertDatabaseReady(settings.DATABASE_URL);
  // An unusable FILE_DIRECTORY stops the start, instead of failing the first user's upload.
  await mkdir(settings.FILE_DIRECTORY, { recursive: true });
  await access(settings.FILE_DIRECTORY, constants.W_OK);

  const application = await NestFactory.create<NestExpressApplication>(
    ServerModule,
    HTTP_APPLICATION_OPTIONS,
  );
  configureHttp(application);
  application.enableShutdownHooks();
  await (settings.HOST
    ? application.listen(settings.PORT, settings.HOST)
    : application.listen(settings.PORT));
  application
    .get(Logger)
    .log({ url: await application.getUrl(), msg: "gateway is listening" }, "Gateway");
}

await startGateway().catch((error: unknown) => {
  reportFailure(error);
  process.exit();
});
