import { WebSocket } from "ws";

import { GatewayPushChannel } from "@/platform/gateway-push-channel";

import { addCleanup } from "../support/cleanup";
import { type FaultProxy, startFaultProxy } from "../support/fault-proxy";
import { startTestGateway, type TestGateway } from "../support/test-gateway";
import {
  buildOwnTask,
  buildUpload,
  createDevice,
  hasStoredUpload,
  signInDevice,
  waitUntil,
} from "./device-actions";

let gateway: TestGateway;
/** Answers 404 to every path outside /mobile. */
let proxy: FaultProxy;

beforeAll(async () => {
  Object.assign(globalThis, { WebSocket });
  gateway = await startTestGateway();
  proxy = await startFaultProxy(gateway.url, { pathPrefix: "/mobile" });
});
afterAll(() => proxy.stop().finally(() => gateway.stop()));

it("uploads a file under the subpath", async () => {
  const device = await createDevice(gateway, proxy.url);
  const upload = await buildUpload(device);

  await device.submitActions(upload.action);

  expect(await hasStoredUpload(gateway, upload)).toBe(true);
});

it("downloads a file in several ranges under the subpath", async () => {
  const author = await createDevice(gateway);
  const { action } = await buildUpload(author, 5_000_000);
  await author.submitActions(action);
  const device = await signInDevice(proxy.url, author.employee);
  const { versions } = await gateway.integration.getDocument(action.entityId);

  expect(await device.client.files.downloadFiles(versions)).toBe("stored");
});

it("receives pushes under the subpath", async () => {
  const device = await createDevice(gateway, proxy.url);
  const channel = new GatewayPushChannel(device.adapters.clock, device.client.readConnection);
  const messageTypes: string[] = [];
  channel.onMessage(({ type }) => messageTypes.push(type));
  channel.register();
  addCleanup(async () => channel.unregister());
  await waitUntil(() => messageTypes.length > 0);

  await device.submitActions(buildOwnTask(device));
  await waitUntil(() => messageTypes.length > 1);

  expect(messageTypes[0]).toBe("ready");
});
