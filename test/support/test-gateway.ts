import type { ChildProcess } from "node:child_process";
import { randomUUID } from "node:crypto";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { buildDatabaseUrl, dropDatabase } from "../../dev/gateway/database";
import {
  createGatewayAdmin,
  type GatewayAdmin,
  type LicenceTerms,
} from "../../dev/gateway/gateway-admin";
import { startGatewayProcess } from "../../dev/gateway/gateway-process";
import { stopProcess } from "../../dev/processes/node-process";
import { findFreePort } from "../../dev/processes/ports";
import { createDatabaseFromTemplate, createDatabaseName } from "./template-database";

export type TestGateway = GatewayAdmin & { stop: () => Promise<void> };

type Options = { licence?: LicenceTerms; settings?: Record<string, string> };

/** Starts the real gateway on a temporary database, with a licence and an API key. */
export async function startTestGateway(options: Options = {}): Promise<TestGateway> {
  const databaseName = createDatabaseName();
  const apiKey = await createDatabaseFromTemplate(databaseName, options.licence ?? {});
  const settings = {
    DATABASE_URL: buildDatabaseUrl(databaseName),
    FILE_DIRECTORY: await mkdtemp(path.join(tmpdir(), "paraph-files-")),
    HOST: "127.0.0.1",
    PORT: "0",
    LOG_LEVEL: process.env.LOG_LEVEL ?? "error",
    ...options.settings,
  };
  let gatewayProcess: ChildProcess | undefined;

  async function stop() {
    if (gatewayProcess) await stopProcess(gatewayProcess);
    await dropDatabase(databaseName);
    await rm(settings.FILE_DIRECTORY, { recursive: true });
  }

  try {
    settings.PORT = String(await findFreePort());
    gatewayProcess = await startGatewayProcess(settings);
    return { ...createGatewayAdmin(settings, apiKey), stop };
  } catch (error) {
    await stop();
    throw error;
  }
}

export type TestEmployee = { id: string; login: string; password: string; name: string };

/** Tests share a gateway, so each one works with employees of its own. */
export async function createEmployee(
  gateway: GatewayAdmin,
  name = "Anna Reed",
): Promise<TestEmployee> {
  const id = randomUUID();
  const password = "test-password";
  await gateway.integration.putEmployees([
    { id, login: id, name, department: "Finance", initialPassword: password },
  ]);
  return { id, login: id, password, name };
}
