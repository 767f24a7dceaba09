import { type ChildProcess, spawn, type StdioOptions } from "node:child_process";
import { once } from "node:events";
import { setTimeout as delay } from "node:timers/promises";

import axios from "axios";

const START_TIMEOUT_MS = 120_000;
const STOP_TIMEOUT_MS = 5000;
const POLL_INTERVAL_MS = 100;

export type NodeCommand = {
  args: string[];
  directory: string;
  environment: Record<string, string>;
};

export function spawnNode(
  { args, directory, environment }: NodeCommand,
  stdio: StdioOptions,
): ChildProcess {
  const child = spawn(process.execPath, args, {
    cwd: directory,
    env: { ...process.env, ...environment },
    stdio,
  });
  const killChild = (): void => void child.kill();
  process.once("exit", killChild);
  return child.once("exit", () => process.off("exit", killChild));
}

/** Returns the standard output. Rejects with both streams unless the exit code is 0. */
export async function runNode(command: NodeCommand): Promise<string> {
  const child = spawnNode(command, ["ignore", "pipe", "pipe"]);
  let output = "";
  let errorOutput = "";
  child.stdout?.setEncoding("utf8").on("data", (text: string) => (output += text));
  child.stderr?.setEncoding("utf8").on("data", (text: string) => (errorOutput += text));
  await once(child, "close");
  if (child.exitCode === 0) return output.trim();
  throw new Error(
    `node ${command.args.join(" ")} exited with code ${child.exitCode}:\n${output}${errorOutput}`,
  );
}

function hasExited(child: ChildProcess): boolean {
  return child.exitCode !== null || child.signalCode !== null;
}

export async function stopProcess(child: ChildProcess): Promise<void> {
  if (hasExited(child)) return;
  const killTimer = setTimeout(() => child.kill("SIGKILL"), STOP_TIMEOUT_MS);
  child.kill();
  await once(child, "exit");
  clearTimeout(killTimer);
}

/** Resolves once `url` answers with a 2xx status. Stops `child` and rejects when it never does. */
export async function waitUntilServing(child: ChildProcess, url: string): Promise<void> {
  const deadlineMs = Date.now() + START_TIMEOUT_MS;
  while (!hasExited(child) && Date.now() < deadlineMs) {
    const [probe] = await Promise.allSettled([axios.get(url, { proxy: false, timeout: 5000 })]);
    if (probe.status === "fulfilled") return;
    await delay(POLL_INTERVAL_MS);
  }
  await stopProcess(child);
  throw new Error(`The process for ${url} did not start; exitCode is ${child.exitCode}`);
}
