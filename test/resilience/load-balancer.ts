import { once } from "node:events";
import { connect, createServer, type Socket } from "node:net";
import { pipeline } from "node:stream";

import { findFreePort } from "../../dev/processes/ports";
import { addCleanup } from "../support/cleanup";

/** Forwards each connection to the first of `ports` that accepts it. */
export async function startLoadBalancer(ports: number[]) {
  const clients = new Set<Socket>();

  function forwardConnection(client: Socket, [port, ...remainingPorts]: number[]) {
    const tryNextPort = () => forwardConnection(client, remainingPorts);
    if (port === undefined) return void client.destroy();
    const upstream = connect(port, "127.0.0.1").once("error", tryNextPort);
    upstream.once("connect", () => {
      upstream.off("error", tryNextPort);
      pipeline(client, upstream, client, () => clients.delete(client));
    });
  }

  const port = await findFreePort();
  const server = createServer((client) => {
    clients.add(client);
    forwardConnection(client, ports);
  });
  await once(server.listen(port, "127.0.0.1"), "listening");
  addCleanup(async () => {
    for (const client of clients) client.destroy();
    await once(server.close(), "close");
  });
  return `http://127.0.0.1:${port}`;
}
