import type { ChildProcess } from "node:child_process";
import { existsSync } from "node:fs";
import { mkdir, rm, writeFile } from "node:fs/promises";
import path from "node:path";

import { DEMO_ADMINISTRATOR, DEMO_ORGANISATION_NAME } from "../demo-organisation/accounts";
import { loadDemoOrganisation } from "../demo-organisation/load-demo-organisation";
import { DEV_DIRECTORY } from "../project-paths";
import { DATABASE_URL, dropDatabase, ensureDatabase, getDatabaseName } from "./database";
import {
  createApiKey,
  createGatewayAdmin,
  ensureAdministrator,
  installLicence,
} from "./gateway-admin";
import { runGatewayCommand, startGatewayProcess } from "./gateway-process";

const databaseName = getDatabaseName(DATABASE_URL);
const dataDirectory = path.join(DEV_DIRECTORY, ".data", databaseName);

export async function deleteDevelopmentData(): Promise<void> {
  await dropDatabase(databaseName);
  await rm(dataDirectory, { recursive: true, force: true });
}

/** Creates and migrates the database at `DATABASE_URL`, and loads the demo organisation once. */
export async function startDevelopmentGateway(port: number): Promise<ChildProcess> {
  const settings = {
    DATABASE_URL,
    FILE_DIRECTORY: path.join(dataDirectory, "files"),
    HOST: "0.0.0.0",
    PORT: String(port),
    LOG_LEVEL: process.env.LOG_LEVEL ?? "warn",
  };
  const databaseId = await ensureDatabase(databaseName);
  await mkdir(settings.FILE_DIRECTORY, { recursive: true });
  await runGatewayCommand(settings, ["migrate"]);
  const gateway = await startGatewayProcess(settings);

  // The marker is written last, so an interrupted load runs again.
  const markerPath = path.join(dataDirectory, `demo-loaded-${databaseId}`);
  if (!existsSync(markerPath)) {
    console.log("Loading the demo organisation…");
    await installLicence(settings, { organisationName: DEMO_ORGANISATION_NAME });
    await ensureAdministrator(settings, DEMO_ADMINISTRATOR);
    await loadDemoOrganisation(createGatewayAdmin(settings, await createApiKey(settings)));
    await writeFile(markerPath, "");
  }
  return gateway;
}
