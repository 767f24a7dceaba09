import type { ChildProcess } from "node:child_process";
import { networkInterfaces } from "node:os";

import { startMetro } from "../processes/expo";
import { readPortSetting } from "../processes/ports";
import { DEV_DIRECTORY, ROOT_DIRECTORY } from "../project-paths";

export type Ports = { gateway: number; metro: number; preview: number };

export async function readPorts(): Promise<Ports> {
  return {
    gateway: await readPortSetting("GATEWAY_PORT", 3000),
    metro: await readPortSetting("METRO_PORT", 8081),
    preview: await readPortSetting("PREVIEW_PORT", 8082),
  };
}

/** Starts one Metro for a phone's development build and one for the browser preview. */
export function startAppServers(ports: Ports): Promise<ChildProcess[]> {
  return Promise.all([
    startMetro(ROOT_DIRECTORY, ports.metro),
    startMetro(DEV_DIRECTORY, ports.preview),
  ]);
}

export function exitWithAnyProcess(children: ChildProcess[]): void {
  for (const child of children) child.once("exit", (code) => process.exit(code ?? 1));
}

export function formatAddresses(ports: Ports): string {
  const lanAddress =
    Object.values(networkInterfaces())
      .flat()
      .find((entry) => entry?.family === "IPv4" && !entry.internal)?.address ?? "localhost";
  return `
  Browser preview    http://localhost:${ports.preview} (Alt+O switches airplane mode)
  Gateway address    http://localhost:${ports.gateway}
  From a phone       Metro http://${lanAddress}:${ports.metro}, gateway http://${lanAddress}:${ports.gateway}`;
}
