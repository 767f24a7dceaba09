import { once } from "node:events";

import { WebSocket, WebSocketServer } from "ws";

import { GatewayPushChannel } from "@/platform/gateway-push-channel";

import { addCleanup } from "../support/cleanup";

// A phone has a global WebSocket and Node 20 has none.
Object.assign(globalThis, { WebSocket });

/** The channel's timers fire at once, and their delays are recorded. */
async function connectChannel() {
  const server = new WebSocketServer({ host: "127.0.0.1", port: 0 });
  await once(server, "listening");
  const serverUrl = `http://127.0.0.1:${server.address().port}/mobile`;
  const startTimer = jest.fn((callback: () => void) => {
    const timer = setImmediate(callback);
    return () => clearImmediate(timer);
  });
  const channel = new GatewayPushChannel({ getTimeMs: Date.now, startTimer }, async () => ({
    serverUrl,
    token: "secret",
  }));
  addCleanup(async () => {
    channel.unregister();
    server.close();
  });
  channel.register();
  const [socket, request] = await once(server, "connection");
  const [firstMessage] = await once(socket, "message");
  const nextMessage = new Promise((resolve) => channel.onMessage(resolve));
  return { server, socket, request, firstMessage, nextMessage, startTimer };
}

it("keeps the subpath and sends the token in a message, not in the URL", async () => {
  const { request, firstMessage } = await connectChannel();

  expect(request.url).toBe("/mobile/events");
  expect(JSON.parse(String(firstMessage))).toEqual({ type: "authenticate", token: "secret" });
});

it("skips a message that it does not understand", async () => {
  const { socket, nextMessage } = await connectChannel();

  socket.send("<html>");
  socket.send('{"type":"ready"}');

  expect(await nextMessage).toEqual({ type: "ready" });
});

it("reconnects after the connection is lost", async () => {
  const { server, socket } = await connectChannel();

  socket.terminate();
  const [, request] = await once(server, "connection");

  expect(request.url).toBe("/mobile/events");
});

it("asks for a sync and does not reconnect when the session has ended", async () => {
  const { socket, nextMessage, startTimer } = await connectChannel();

  socket.close(4401);

  expect(await nextMessage).toEqual({ type: "change" });
  expect(startTimer).not.toHaveBeenCalled();
});
