import { once } from "node:events";
import { createServer, type Server } from "node:http";

import { SetupError } from "./setup-error";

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

/** Returns the port in the environment variable `variableName`, after checking that it is free. */
export async function readPortSetting(variableName: string, defaultPort: number): Promise<number> {
  const port = Number(process.env[variableName] ?? defaultPort);
  const server = createServer();
  const boundPort = await listenOnPort(server, port, "0.0.0.0").catch((cause: unknown) => {
    throw new SetupError(`Port ${port} is not available: free it or set ${variableName}.`, {
      cause,
    });
  });
  await closeServer(server);
  return boundPort;
}
