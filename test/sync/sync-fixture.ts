import type { SyncChanges } from "@/api/generated";

import { startFakeGateway } from "../../dev/fake-gateway/fake-gateway";
import { buildAssignment } from "../../dev/fake-gateway/row-builders";
import { addCleanup } from "../support/cleanup";
import { startFaultProxy } from "../support/fault-proxy";
import { createTestDevice } from "./test-device";

/** A device on the fake gateway, which holds the open assignments "first" and "second". */
export async function createSyncFixture(rows: Partial<SyncChanges> = {}) {
  const assignments = [buildAssignment({ id: "first" }), buildAssignment({ id: "second" })];
  const gateway = await startFakeGateway({ rows: { assignments, ...rows } });
  const proxy = await startFaultProxy(gateway.url);
  const credentials = { serverUrl: proxy.url, login: "a.reed", password: "password" };
  const device = await createTestDevice(credentials);
  addCleanup(() => gateway.stop());
  addCleanup(() => proxy.stop());
  addCleanup(() => device.client.stopSync());
  const listReceivedIds = () => gateway.store.receivedItems.map(({ entityId }) => entityId);
  return { gateway, proxy, device, credentials, listReceivedIds };
}
