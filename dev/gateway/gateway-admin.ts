import { randomUUID } from "node:crypto";
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { DEV_DIRECTORY } from "../project-paths";
import { type GatewaySettings, getGatewayUrl, runGatewayCommand } from "./gateway-process";
import { createIntegrationClient, type IntegrationClient } from "./integration-client";

/** What an administrator and the corporate back end can do to a running gateway. */
export type GatewayAdmin = {
  url: string;
  settings: GatewaySettings;
  apiKey: string;
  integration: IntegrationClient;
  runCommand: (...args: string[]) => Promise<string>;
};

export type LicenceTerms = {
  organisationName?: string;
  seatCount?: number;
  providerLicenceCount?: number;
};

export function createGatewayAdmin(settings: GatewaySettings, apiKey: string): GatewayAdmin {
  const url = getGatewayUrl(settings);
  return {
    url,
    settings,
    apiKey,
    integration: createIntegrationClient(url, apiKey),
    runCommand: (...args) => runGatewayCommand(settings, args),
  };
}

export function createApiKey(settings: GatewaySettings): Promise<string> {
  return runGatewayCommand(settings, ["api-key:create", `development-${randomUUID()}`]);
}

/** Issues a licence with the development key and installs it. */
export async function installLicence(
  settings: GatewaySettings,
  {
    organisationName = "Test organisation",
    seatCount = 1000,
    providerLicenceCount = 1000,
  }: LicenceTerms = {},
): Promise<void> {
  const directory = await mkdtemp(path.join(tmpdir(), "paraph-licence-"));
  const licencePath = path.join(directory, "licence");
  try {
    await runGatewayCommand(settings, [
      "licence:issue",
      `--private-key=${path.join(DEV_DIRECTORY, "licence/private-key.pem")}`,
      `--organisation=${organisationName}`,
      `--seats=${seatCount}`,
      `--provider-licences=${providerLicenceCount}`,
      `--expires=${new Date().getFullYear() + 5}-12-31`,
      `--output=${licencePath}`,
    ]);
    await runGatewayCommand(settings, ["licence:install", licencePath]);
  } finally {
    await rm(directory, { recursive: true });
  }
}

/** Creates the administrator, or replaces the password of an existing one. */
export async function ensureAdministrator(
  settings: GatewaySettings,
  { login, password }: { login: string; password: string },
): Promise<void> {
  const directory = await mkdtemp(path.join(tmpdir(), "paraph-administrator-"));
  const passwordPath = path.join(directory, "password");
  try {
    await writeFile(passwordPath, password);
    await runGatewayCommand(settings, [
      "admin:create",
      login,
      `--password-file=${passwordPath}`,
      "--reset",
    ]);
  } finally {
    await rm(directory, { recursive: true });
  }
}
