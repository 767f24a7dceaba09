import { cp, rm } from "node:fs/promises";
import path from "node:path";

import { type ReplicaTables, SYNC_ENTITIES } from "@/sync/replica/replica-tables";
import { syncNoticeValue } from "@/sync/session/session-values";

import { dropDatabase, ensureDatabase } from "../../dev/gateway/database";
import { stopProcess } from "../../dev/processes/node-process";
import { addCleanup } from "../support/cleanup";
import { startFaultProxy } from "../support/fault-proxy";
import { buildCompletion } from "../sync/action-builders";
import {
  buildOwnTask,
  buildUpload,
  createDevice,
  hasStoredUpload,
  listSubjects,
  signInDevice,
} from "./device-actions";
import { createInstallation, type Installation, type Instance } from "./gateway-fixture";
import { runPostgresTool } from "./postgres-tools";

let installation: Installation;
let gateway: Instance;

beforeAll(async () => {
  installation = await createInstallation();
  gateway = await installation.startInstance();
});
afterAll(() => installation.remove());

/** Follows docs/administration.md, and returns the function that restores this backup. */
async function createBackup() {
  const { DATABASE_URL, FILE_DIRECTORY } = installation.settings;
  const dumpPath = path.join(installation.directory, "paraph.dump");
  const filesPath = path.join(installation.directory, "files-backup");
  await runPostgresTool("pg_dump", ["--format=custom", `--file=${dumpPath}`, DATABASE_URL]);
  await cp(FILE_DIRECTORY, filesPath, { recursive: true });

  return async () => {
    await stopProcess(gateway.child);
    await dropDatabase(installation.databaseName);
    await ensureDatabase(installation.databaseName);
    await runPostgresTool("pg_restore", ["--no-owner", `--dbname=${DATABASE_URL}`, dumpPath]);
    await rm(FILE_DIRECTORY, { recursive: true });
    await cp(filesPath, FILE_DIRECTORY, { recursive: true });
    await gateway.runCommand("epoch:rotate");
    gateway = await installation.startInstance({ PORT: gateway.settings.PORT });
  };
}

/** Jest ignores the order of entries only in a native Map. */
function copyTables(tables: ReplicaTables) {
  return SYNC_ENTITIES.map((entity) => new Map<string, unknown>(tables[entity]));
}

it("converges on the restored data and keeps every queued item", async () => {
  const proxy = await startFaultProxy(gateway.url);
  addCleanup(() => proxy.stop());
  const device = await createDevice(gateway, proxy.url);
  await device.submitActions(buildOwnTask(device, "In the backup"));
  const restoreBackup = await createBackup();
  await device.submitActions(buildOwnTask(device, "Newer than the backup"));
  const [restoredId, lostId] = [...device.getState().replica.assignments.keys()];
  // Confirmed by the gateway, but not yet pulled.
  proxy.setFault("offline", { route: /GET \/sync/ });
  await device.submitActions(buildOwnTask(device, "Confirmed"));
  // Its file is uploaded, but its item is not sent.
  proxy.setFault("unavailable", { route: /POST \/outbox|GET \/sync/ });
  const upload = await buildUpload(device);
  await device.submitActions(
    upload.action,
    buildCompletion(restoredId),
    buildCompletion(lostId, { comment: "Checked" }),
  );

  await restoreBackup();
  proxy.setFault(null);
  await device.client.requestSync("manual");
  await device.client.requestSync("manual");

  const newDevice = await signInDevice(gateway.url, device.employee);
  expect(copyTables(device.getState().replica)).toEqual(copyTables(newDevice.getState().replica));
  expect(listSubjects(device)).toEqual(["Confirmed", "In the backup"]);
  expect(device.getAssignment(restoredId)).toMatchObject({ result: "done" });
  expect(await hasStoredUpload(gateway, upload)).toBe(true);
  expect(device.listItems()).toMatchObject([
    { entityId: lostId, lastError: "not_found", payload: { comment: "Checked" } },
  ]);
  expect(syncNoticeValue.selectValue(device.getState())).toBe("serverRestored");
});

it("sends the queued items after a new sign-in when the session is newer than the backup", async () => {
  const { employee } = await createDevice(gateway);
  const restoreBackup = await createBackup();
  const device = await signInDevice(gateway.url, employee);
  await restoreBackup();
  await device.submitActions(buildOwnTask(device, "Queued"));
  expect(device.getState().syncStatus.problem).toBe("sessionExpired");

  await device.client.signIn({ serverUrl: gateway.url, ...employee });
  await device.runSync();

  expect(listSubjects(device)).toEqual(["Queued"]);
});
