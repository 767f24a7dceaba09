import { spawn } from "node:child_process";
import { once } from "node:events";
import { text } from "node:stream/consumers";
import { fileURLToPath } from "node:url";

const SERVER_DIRECTORY = fileURLToPath(new URL("../..", import.meta.url));

/** Runs `npm run cli` as an administrator would, with no settings but `environment`. */
export async function runCli(
  commandArguments: string[],
  { environment = {}, cwd }: { environment?: Record<string, string>; cwd?: string } = {},
) {
  const { PATH, HOME } = process.env;
  const child = spawn(
    "npm",
    ["run", "--silent", "cli", "--prefix", SERVER_DIRECTORY, "--", ...commandArguments],
    {
      cwd,
      env: { PATH, HOME, ...environment },
    },
  );
  const [stdout, stderr] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, "close"),
  ]);
  return { stdout, stderr, exitCode: child.exitCode };
}
