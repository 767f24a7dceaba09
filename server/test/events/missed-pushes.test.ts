import { setTimeout } from "node:timers/promises";

import { SignalDispatcher } from "../../src/events/signal-dispatcher.js";
import { flushChanges } from "../../src/feed/feed-flush.js";
import { WriteContext } from "../../src/feed/write-context.js";
import { subscribeToEvents } from "../support/event-socket.js";
import { useGateway } from "../support/gateway.js";

const gateway = useGateway();

it("pushes a change whose NOTIFY was never sent at the next heartbeat", async () => {
  const user = await gateway.createUser();
  const { messages } = await subscribeToEvents(gateway.url, user.token);
  // The change must fall in a later millisecond than the subscription.
  await setTimeout(5);
  await gateway.database.transaction(async (transaction) => {
    const context = new WriteContext(transaction);
    context.recordChange({ entity: "tasks", id: "task", employeeIds: [user.id] });
    await flushChanges(context);
  });

  gateway.get(SignalDispatcher).runHeartbeat();

  await expect.poll(() => messages).toEqual([{ type: "change" }]);
});
