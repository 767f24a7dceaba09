import { createSyncClient } from "@/sync/sync-client";
import { selectAssignments } from "@/sync/views/row-selectors";

import { createFakeAdapters } from "../fakes/fake-adapters";
import { addCleanup } from "./cleanup";
import { startFaultProxy } from "./fault-proxy";
import { createEmployee, startTestGateway } from "./test-gateway";

it("delivers a task from the back end to a client that connects through a subpath", async () => {
  const gateway = await startTestGateway();
  addCleanup(gateway.stop);
  const proxy = await startFaultProxy(gateway.url, { pathPrefix: "/mobile" });
  addCleanup(() => proxy.stop());
  const client = createSyncClient(createFakeAdapters());
  addCleanup(client.stopSync);
  const { id, login, password } = await createEmployee(gateway);
  await gateway.integration.putTasks([
    { id: "audit", authorId: id, performerIds: [id], subject: "Plan the audit" },
  ]);

  await client.signIn({ serverUrl: proxy.url, login, password });
  await client.requestSync("manual");

  expect([...selectAssignments(client.store.getState()).values()]).toMatchObject([
    { subject: "Plan the audit" },
  ]);
});
