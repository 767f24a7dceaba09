import { once } from "node:events";
import { createServer, type Server } from "node:http";

/** Returns the bound port, which the system chooses when `port` is 0. */
export async function listenOnPort(server: Server, port = 0, host = "127.0.0.1"): Promise<number> {
  await once(server.listen(port, host), "listening");
  const address = server.address();
  if (address === null || typeof address === "string")
    throw new Error("The server has no TCP port");
  return address.port;
}

export async function closeServer(server: Server): Promise<void> {
  const closing = once(server, "close");
  server.close().closeAllConnections();
  await closing;
}

export async function findFreePort(): Promise<number> {
  const server = createServer();
  const port = await listenOnPort(server);
  await closeServer(server);
  return port;
}
