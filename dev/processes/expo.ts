import type { ChildProcess } from "node:child_process";

import { type NodeCommand, spawnNode, waitUntilServing } from "./node-process";

export function createExpoCommand(
  directory: string,
  args: string[],
  environment: Record<string, string> = {},
): NodeCommand {
  return {
    directory,
    args: [require.resolve("expo/bin/cli"), ...args],
    // The project uses none of Expo's online services, and the CLI fails when it cannot reach them.
    environment: {
      EXPO_OFFLINE: "1",
      EXPO_UNSTABLE_HEADLESS: "1",
      EXPO_NO_TELEMETRY: "1",
      ...environment,
    },
  };
}

export async function startMetro(directory: string, port: number): Promise<ChildProcess> {
  const command = createExpoCommand(directory, ["start", "--port", String(port)], {
    APP_VARIANT: "development",
  });
  const metro = spawnNode(command, ["ignore", "inherit", "inherit"]);
  await waitUntilServing(metro, `http://localhost:${port}/status`);
  return metro;
}
