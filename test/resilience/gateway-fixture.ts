import type { ChildProcess } from "node:child_process";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { buildDatabaseUrl, dropDatabase } from "../../dev/gateway/database";
import { createGatewayAdmin } from "../../dev/gateway/gateway-admin";
import { startGatewayProcess } from "../../dev/gateway/gateway-process";
import { stopProcess } from "../../dev/processes/node-process";
import { findFreePort } from "../../dev/processes/ports";
import { createDatabaseFromTemplate, createDatabaseName } from "../support/template-database";

/** The smallest heap that docs/administration.md allows. */
export const MEMORY_CAP_SETTINGS = { NODE_OPTIONS: "--max-old-space-size=512" };

export type Installation = Awaited<ReturnType<typeof createInstallation>>;

/** A database and a file directory, on which a test starts and stops gateway processes itself. */
export async function createInstallation() {
  const databaseName = createDatabaseName();
  const apiKey = await createDatabaseFromTemplate(databaseName, {});
  const directory = await mkdtemp(path.join(tmpdir(), "paraph-installation-"));
  const sharedSettings = {
    DATABASE_URL: buildDatabaseUrl(databaseName),
    FILE_DIRECTORY: path.join(directory, "files"),
    HOST: "127.0.0.1",
    LOG_LEVEL: process.env.LOG_LEVEL ?? "silent",
  };
  const processes: ChildProcess[] = [];

  return {
    databaseName,
    directory,
    settings: sharedSettings,
    async startInstance(overrides: Record<string, string> = {}) {
      const settings = { ...sharedSettings, PORT: String(await findFreePort()), ...overrides };
      const child = await startGatewayProcess(settings);
      processes.push(child);
      return { ...createGatewayAdmin(settings, apiKey), child };
    },
    async remove() {
      await Promise.all(processes.map(stopProcess));
      await dropDatabase(databaseName);
      await rm(directory, { recursive: true });
    },
  };
}

export type Instance = Awaited<ReturnType<Installation["startInstance"]>>;
