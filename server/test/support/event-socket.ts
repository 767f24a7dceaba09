import { once } from "node:events";

import { WebSocket } from "ws";

import { pushMessageSchema, type PushMessage } from "../../src/events/events.schemas.js";

export async function openSocket(gatewayUrl: string, firstMessage: string) {
  const socket = new WebSocket(`${gatewayUrl.replace("http", "ws")}/events`);
  const messages: PushMessage[] = [];
  socket.on("message", (data: Buffer) =>
    messages.push(pushMessageSchema.parse(JSON.parse(data.toString()))),
  );
  const closeCode = new Promise<number>((resolve) => socket.once("close", resolve));
  onTestFinished(() => socket.close());
  await once(socket, "open");
  socket.send(firstMessage);
  return { messages, closeCode };
}

/** Resolves once the gateway is ready; `messages` holds what follows. */
export async function subscribeToEvents(gatewayUrl: string, token: string) {
  const socket = await openSocket(gatewayUrl, JSON.stringify({ type: "authenticate", token }));
  await expect.poll(() => socket.messages).toContainEqual({ type: "ready" });
  socket.messages.length = 0;
  return socket;
}
