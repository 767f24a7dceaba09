import { readdirSync } from "node:fs";

import {
  buildOwnTask,
  buildUpload,
  createDevice,
  hasStoredUpload,
  listSubjects,
  waitUntil,
} from "./device-actions";
import { createInstallation, type Installation, type Instance } from "./gateway-fixture";
import { startLoadBalancer } from "./load-balancer";

let installation: Installation;
let secondary: Instance;
let primary: Instance;
let serverUrl: string;

beforeAll(async () => {
  installation = await createInstallation();
  secondary = await installation.startInstance();
});
beforeEach(async () => {
  primary = await installation.startInstance();
  serverUrl = await startLoadBalancer(
    [primary, secondary].map(({ settings }) => Number(settings.PORT)),
  );
});
afterAll(() => installation.remove());

function countFiles() {
  const entries = readdirSync(installation.settings.FILE_DIRECTORY, {
    recursive: true,
    withFileTypes: true,
  });
  return entries.filter((entry) => entry.isFile()).length;
}

it("applies each write once when its instance is killed", async () => {
  const subjects = Array.from({ length: 20 }, (_, index) => `Task ${index}`).sort();
  const devices = await Promise.all([1, 2, 3].map(() => createDevice(secondary, serverUrl)));
  const submissions = devices.map((device) =>
    device.submitActions(...subjects.map((subject) => buildOwnTask(device, subject))),
  );
  await waitUntil(() => devices[0].listItems()[2]?.status === "confirmed");

  primary.child.kill("SIGKILL");
  await Promise.all(submissions);
  await Promise.all(devices.map((device) => device.client.requestSync("manual")));

  expect(devices.map(listSubjects)).toEqual([subjects, subjects, subjects]);
  expect(devices.flatMap((device) => device.listItems())).toEqual([]);
});

it("stores a whole file when the instance is killed during its upload", async () => {
  const device = await createDevice(secondary, serverUrl);
  const upload = await buildUpload(device, 40_000_000);
  const submission = device.submitActions(upload.action);
  await waitUntil(() => countFiles() > 0);

  primary.child.kill("SIGKILL");
  await submission;
  expect(device.listItems()).toMatchObject([{ status: "queued", isFileUploaded: false }]);
  await device.client.requestSync("manual");

  expect(await hasStoredUpload(secondary, upload)).toBe(true);
});
