import path from "node:path";

import { buildOwnTask, createDevice, listSubjects, waitUntil } from "./device-actions";
import { createInstallation, type Installation, type Instance } from "./gateway-fixture";
import { runPostgresTool, startCluster } from "./postgres-tools";

let installation: Installation;
let cluster: Awaited<ReturnType<typeof startCluster>>;
let gateway: Instance;

beforeAll(async () => {
  [installation, cluster] = await Promise.all([createInstallation(), startCluster()]);
  const dumpPath = path.join(installation.directory, "paraph.dump");
  const { DATABASE_URL } = installation.settings;
  await runPostgresTool("pg_dump", ["--format=custom", `--file=${dumpPath}`, DATABASE_URL]);
  await runPostgresTool("pg_restore", ["--no-owner", `--dbname=${cluster.databaseUrl}`, dumpPath]);
  gateway = await installation.startInstance({ DATABASE_URL: cluster.databaseUrl });
});
afterAll(() => installation.remove().finally(() => cluster.remove()));

async function getHealthStatus() {
  return (await fetch(`${gateway.url}/health`)).status;
}

async function restartCluster() {
  await cluster.start();
  await waitUntil(async () => (await getHealthStatus()) === 200);
}

it("applies each write once across a crash of PostgreSQL", async () => {
  const subjects = Array.from({ length: 60 }, (_, index) => `Task ${index}`).sort();
  const device = await createDevice(gateway);
  const submission = device.submitActions(
    ...subjects.map((subject) => buildOwnTask(device, subject)),
  );
  await waitUntil(() => device.listItems()[2]?.status === "confirmed");

  await cluster.crash();
  await submission;
  await restartCluster();
  await device.client.requestSync("manual");

  expect(listSubjects(device)).toEqual(subjects);
  expect(device.listItems()).toEqual([]);
});

it("uses no attempt and keeps the session while PostgreSQL is down", async () => {
  const device = await createDevice(gateway);
  await cluster.crash();

  await device.submitActions(buildOwnTask(device));

  expect(await getHealthStatus()).toBe(503);
  expect(device.listItems()).toMatchObject([{ status: "queued", attempts: 0 }]);
  expect(device.getState().syncStatus).toMatchObject({ connection: "offline", problem: null });
  await restartCluster();
});
