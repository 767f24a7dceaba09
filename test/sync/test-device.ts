import type { OutboxAction } from "@/sync/outbox/outbox-item";
import type { Credentials } from "@/sync/session/create-session";
import { createSyncClient } from "@/sync/sync-client";
import { selectAssignments } from "@/sync/views/row-selectors";

import { createFakeAdapters } from "../fakes/fake-adapters";

/** A signed-in sync client on fake adapters, after its initial sync. Its clock stands still. */
export async function createTestDevice(credentials: Credentials) {
  const adapters = createFakeAdapters();
  const device = {
    adapters,
    client: createSyncClient(adapters),
    getState: () => device.client.store.getState(),
    listItems: () => device.getState().outbox,
    getAssignment: (id: string) => selectAssignments(device.getState()).get(id),
    /** Runs a sync that respects the back-off delay. */
    runSync: () => device.client.requestSync("foreground"),
    /** Enqueues the actions and waits for the sync that this triggers. */
    async submitActions(...actions: OutboxAction[]) {
      const items = await device.client.outbox.enqueueActions(actions);
      await device.runSync();
      return items.map(({ id }) => id);
    },
    /** Starts a new client on what the old one stored. */
    async restartApp() {
      await device.client.stopSync();
      device.client = createSyncClient(adapters);
      await device.client.load();
    },
  };
  await device.client.signIn(credentials);
  await device.runSync();
  return device;
}
