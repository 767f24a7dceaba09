import type { ChildProcess } from "node:child_process";
import { existsSync, readdirSync, readFileSync, statSync } from "node:fs";
import path from "node:path";

import { type NodeCommand, runNode, spawnNode, waitUntilServing } from "../processes/node-process";
import { SetupError } from "../processes/setup-error";
import { DEV_DIRECTORY, SERVER_DIRECTORY } from "../project-paths";

/** The gateway's environment variables. */
export type GatewaySettings = Record<string, string> & {
  DATABASE_URL: string;
  FILE_DIRECTORY: string;
  PORT: string;
};

function isBuildCurrent(): boolean {
  const build = statSync(path.join(SERVER_DIRECTORY, "dist/main.js"), { throwIfNoEntry: false });
  const sourceDirectory = path.join(SERVER_DIRECTORY, "src");
  return (
    build !== undefined &&
    readdirSync(sourceDirectory, { recursive: true, encoding: "utf8" }).every(
      (name) => statSync(path.join(sourceDirectory, name)).mtimeMs < build.mtimeMs,
    )
  );
}

/** The production build starts three times faster than the source, so it runs when it is current. */
function listEntryArguments(entryName: "main" | "cli"): string[] {
  return isBuildCurrent()
    ? [`dist/${entryName}.js`]
    : ["--import", "@swc-node/register/esm-register", `src/${entryName}.ts`];
}

function createServerCommand(settings: GatewaySettings, args: string[]): NodeCommand {
  if (!existsSync(path.join(SERVER_DIRECTORY, "node_modules"))) {
    throw new SetupError("The gateway's packages are missing: run `npm ci --prefix server`.");
  }
  return {
    directory: SERVER_DIRECTORY,
    args,
    environment: {
      LICENCE_PUBLIC_KEY: readFileSync(path.join(DEV_DIRECTORY, "licence/public-key.pem"), "utf8"),
      SIGNING_KEY_ENCRYPTION_KEY: Buffer.from("development-only-encryption-key!").toString(
        "base64",
      ),
      BACKEND_VERSION: "5.0.0",
      // The preview runs on another origin. A phone needs no CORS.
      CORS_ORIGINS: "*",
      ...settings,
    },
  };
}

/** Runs the administrator's command line and returns what it prints. */
export function runGatewayCommand(settings: GatewaySettings, args: string[]): Promise<string> {
  return runNode(createServerCommand(settings, [...listEntryArguments("cli"), ...args]));
}

export function getGatewayUrl(settings: GatewaySettings): string {
  return `http://127.0.0.1:${settings.PORT}`;
}

export async function startGatewayProcess(settings: GatewaySettings): Promise<ChildProcess> {
  const command = createServerCommand(settings, listEntryArguments("main"));
  const gateway = spawnNode(command, ["ignore", "inherit", "inherit"]);
  await waitUntilServing(gateway, `${getGatewayUrl(settings)}/health`);
  return gateway;
}
