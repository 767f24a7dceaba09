import { rm, writeFile } from "node:fs/promises";
import path from "node:path";

import { DiskFullError } from "@/platform/file-storage";

import {
  buildOwnTask,
  buildUpload,
  createDevice,
  hasStoredUpload,
  listSubjects,
  signInDevice,
} from "./device-actions";
import { createInstallation, type Installation, type Instance } from "./gateway-fixture";

let installation: Installation;
let gateway: Instance;
let markerPath: string;

beforeAll(async () => {
  installation = await createInstallation();
  markerPath = path.join(installation.directory, "disk-is-full");
  gateway = await installation.startInstance({
    NODE_OPTIONS: `--require ${JSON.stringify(path.join(__dirname, "simulate-full-disk.cjs"))}`,
    FULL_DISK_MARKER: markerPath,
  });
});
afterAll(() => installation.remove());

describe("on the gateway", () => {
  it("retries an upload after the back-off delay", async () => {
    const device = await createDevice(gateway);
    const upload = await buildUpload(device, 20_000_000);
    await writeFile(markerPath, "");
    await device.submitActions(upload.action);
    expect(device.listItems()).toMatchObject([{ status: "queued", lastError: "storage_full" }]);

    await rm(markerPath);
    device.adapters.clock.advanceTime(30_000);
    await device.runSync();

    expect(await hasStoredUpload(gateway, upload)).toBe(true);
  });

  it("keeps the file for Retry after the last automatic attempt", async () => {
    const device = await createDevice(gateway);
    const upload = await buildUpload(device);
    await writeFile(markerPath, "");
    const itemIds = await device.submitActions(upload.action);
    for (let attempt = 2; attempt <= 5; attempt++) await device.client.requestSync("manual");
    expect(device.listItems()).toMatchObject([{ status: "exhausted" }]);
    await device.restartApp();
    await device.client.files.clearCache();

    await rm(markerPath);
    await device.client.outbox.retryItems(itemIds);
    await device.runSync();

    expect(await hasStoredUpload(gateway, upload)).toBe(true);
  });
});

describe("on the device", () => {
  it("refuses a new file and leaves nothing of it", async () => {
    const device = await createDevice(gateway);
    device.adapters.files.isDiskFull = true;

    await expect(buildUpload(device)).rejects.toBeInstanceOf(DiskFullError);

    expect(device.adapters.files.filesByPath.size).toBe(0);
  });

  it.each([1, 2, 3, 4])("applies an item once when write %i is the last", async (writeCount) => {
    const device = await createDevice(gateway);
    device.adapters.storage.failAfterWrites(writeCount);
    await device.submitActions(buildOwnTask(device, "Queued"));
    expect(device.getState().syncStatus.problem).toBe("deviceFailure");

    device.adapters.storage.setWritesFailing(false);
    await device.restartApp();
    await device.runSync();

    expect(listSubjects(device)).toEqual(["Queued"]);
    expect(device.listItems()).toEqual([]);
  });

  it("downloads a file once there is space again", async () => {
    const author = await createDevice(gateway);
    const { action } = await buildUpload(author);
    await author.submitActions(action);
    const device = await signInDevice(gateway.url, author.employee);
    const [version] = (await gateway.integration.getDocument(action.entityId)).versions;
    device.adapters.files.isDiskFull = true;
    expect(await device.client.files.downloadFiles([version])).toBe("diskFull");

    device.adapters.files.isDiskFull = false;

    expect(await device.client.files.downloadFiles([version])).toBe("stored");
  });
});
