import { once } from "node:events";
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { createServer } from "node:net";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { z } from "zod";

import { assertDatabaseReady } from "../../src/database/migration.js";
import { runCli } from "../support/cli.js";
import { useGateway } from "../support/gateway.js";
import { LICENCE_KEYS } from "../support/licence.js";
import { buildTemporaryDatabaseUrl, dropDatabase } from "../support/temporary-database.js";

const gateway = useGateway();
vi.setConfig({ testTimeout: 120_000 });

async function findClosedPort() {
  const server = createServer().listen(0, "127.0.0.1");
  await once(server, "listening");
  const { port } = z.object({ port: z.number() }).parse(server.address());
  await once(server.close(), "close");
  return port;
}

it("creates and migrates a missing database when run twice at once", async () => {
  const environment = { DATABASE_URL: buildTemporaryDatabaseUrl() };
  onTestFinished(() => dropDatabase(environment.DATABASE_URL));

  const results = await Promise.all([
    runCli(["migrate"], { environment }),
    runCli(["migrate"], { environment }),
  ]);

  expect(results).toMatchObject([{ exitCode: 0 }, { exitCode: 0 }]);
  await assertDatabaseReady(environment.DATABASE_URL);
});

it("says in one sentence what to do when PostgreSQL is unreachable", async () => {
  const port = await findClosedPort();

  const result = await runCli(["migrate"], {
    environment: { DATABASE_URL: `postgres://u:secret@127.0.0.1:${port}/db` },
  });

  expect(result).toMatchObject({
    exitCode: 1,
    stderr: `PostgreSQL is unreachable at 127.0.0.1:${port}: start it, or set DATABASE_URL to a running server.\n`,
  });
});

it("issues a licence without settings and installs it, with paths relative to the caller", async () => {
  const cwd = await mkdtemp(join(tmpdir(), "paraph-cli-"));
  onTestFinished(() => rm(cwd, { recursive: true }));
  await writeFile(
    join(cwd, "key.pem"),
    LICENCE_KEYS.privateKey.export({ type: "pkcs8", format: "pem" }),
  );
  const options =
    "--private-key key.pem --organisation Vector --seats 5 --expires 2999-01-01 --output a.licence";

  await runCli(["licence:issue", ...options.split(" ")], { cwd });
  await runCli(["licence:install", "a.licence"], { cwd, environment: gateway.environment });

  expect((await gateway.request("get", "/version")).body.organisationName).toBe("Vector");
});

it("prints nothing but a working API key", async () => {
  const { stdout } = await runCli(["api-key:create", "Back end"], {
    environment: gateway.environment,
  });

  await gateway.request("get", "/metrics").auth(stdout.trimEnd(), { type: "bearer" }).expect(200);
});
