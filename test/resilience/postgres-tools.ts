import { execFile, type ExecFileOptions } from "node:child_process";
import { existsSync } from "node:fs";
import { chown, mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { promisify } from "node:util";

import { findFreePort } from "../../dev/processes/ports";

const runProgram = promisify(execFile);

/** Debian keeps `initdb` and `pg_ctl` off PATH, in the directory that `pg_config` names. */
async function findTool(name: string) {
  const [lookup] = await Promise.allSettled([runProgram("pg_config", ["--bindir"])]);
  if (lookup.status === "rejected") return name;
  const toolPath = path.join(lookup.value.stdout.trim(), name);
  return existsSync(toolPath) ? toolPath : name;
}

export async function runPostgresTool(name: string, args: string[], options: ExecFileOptions = {}) {
  await runProgram(await findTool(name), args, options);
}

/** PostgreSQL refuses to run as root. */
async function getClusterOwner() {
  if (process.getuid?.() !== 0) return null;
  const readId = async (flag: string) => Number((await runProgram("id", [flag, "nobody"])).stdout);
  return { uid: await readId("-u"), gid: await readId("-g") };
}

/** Starts a PostgreSQL server of the test's own, which it may therefore stop. */
export async function startCluster() {
  const directory = await mkdtemp(path.join(tmpdir(), "paraph-cluster-"));
  const owner = await getClusterOwner();
  if (owner) await chown(directory, owner.uid, owner.gid);
  const port = await findFreePort();
  const serverOptions = `-p ${port} -h 127.0.0.1 -k '' -c shared_buffers=16MB`;
  const runTool = (name: string, ...args: string[]) =>
    runPostgresTool(name, ["--pgdata=data", ...args], { cwd: directory, ...owner });
  const start = () => runTool("pg_ctl", "--log=server.log", `--options=${serverOptions}`, "start");
  /** Skips the shutdown checkpoint, so the next start is a crash recovery. */
  const crash = () => runTool("pg_ctl", "--mode=immediate", "stop");

  await runTool("initdb", "--username=postgres", "--auth=trust", "--locale=C.UTF-8", "--no-sync");
  await start();
  return {
    databaseUrl: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    crash,
    async remove() {
      if (existsSync(path.join(directory, "data/postmaster.pid"))) await crash();
      await rm(directory, { recursive: true });
    },
  };
}
