import { createServer } from "node:http";

import { runNode } from "../../dev/processes/node-process";
import { closeServer, findFreePort, listenOnPort } from "../../dev/processes/ports";
import { ROOT_DIRECTORY } from "../../dev/project-paths";

function runDevCommand(environment: Record<string, string>) {
  return runNode({
    args: ["--import", "tsx", "dev/scripts/dev.ts"],
    directory: ROOT_DIRECTORY,
    environment: { GATEWAY_PORT: "0", METRO_PORT: "0", PREVIEW_PORT: "0", ...environment },
  });
}

it("says in one line what to do when PostgreSQL is unreachable", async () => {
  const DATABASE_URL = `postgres://postgres@127.0.0.1:${await findFreePort()}/paraph_dev`;

  await expect(runDevCommand({ DATABASE_URL })).rejects.toThrow(
    /code 1:\nCannot connect to PostgreSQL .* set DATABASE_URL .*\n$/,
  );
});

it("names the setting of a port that is in use", async () => {
  const server = createServer();
  const port = await listenOnPort(server);

  const [result] = await Promise.allSettled([runDevCommand({ GATEWAY_PORT: String(port) })]);
  await closeServer(server);

  expect(result).toMatchObject({
    reason: { message: expect.stringContaining("set GATEWAY_PORT") },
  });
});
