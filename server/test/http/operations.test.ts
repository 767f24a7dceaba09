import { sql } from "drizzle-orm";

import { ApiKeysService } from "../../src/api-keys/api-keys.service.js";
import { CLI_ACTOR } from "../../src/audit/actor.js";
import { Configuration } from "../../src/config/configuration.js";
import { ChangeFeed } from "../../src/feed/change-feed.js";
import { toProblemError } from "../../src/problems/problem-mapping.js";
import { useGateway } from "../support/gateway.js";

const gateway = useGateway({ BACKEND_VERSION: "4.1.0" });

it("returns BACKEND_VERSION until the back end reports its own", async () => {
  const before = await gateway.request("get", "/version");
  await gateway
    .requestIntegration("put", "/integration/backend")
    .send({ version: "5.2.0" })
    .expect(200);
  const after = await gateway.request("get", "/version");

  expect([before.body.backendVersion, after.body.backendVersion]).toEqual(["4.1.0", "5.2.0"]);
});

it("forbids caching", async () => {
  await gateway
    .request("get", "/health")
    .expect(200, { status: "ok" })
    .expect("Cache-Control", "no-store");
});

it("answers an unknown route with a problem document", async () => {
  const response = await gateway.request("get", "/unknown").expect("Content-Type", /problem\+json/);

  expect(response.body).toMatchObject({ status: 404, code: "not_found" });
});

it("refuses a credential of the wrong kind", async () => {
  const user = await gateway.createUser();

  await gateway.requestIntegration("get", "/sync").expect(401);
  await user.request("put", "/integration/backend").expect(401);
  await user.request("get", "/metrics").expect(401);
});

it("lets a metrics key read metrics and nothing else", async () => {
  const key = await gateway.get(ApiKeysService).createKey("Prometheus", "metrics", CLI_ACTOR);
  await gateway.request("put", "/integration/backend").auth(key, { type: "bearer" }).expect(401);

  const response = await gateway.request("get", "/metrics").auth(key, { type: "bearer" });

  expect(response.text).toContain('route="/integration/backend",status="401"');
});

it("treats a connection lost inside a transaction as unavailable", async () => {
  const problem = await gateway
    .get(ChangeFeed)
    .runTransaction(({ transaction }) =>
      transaction.execute(sql`select pg_terminate_backend(pg_backend_pid())`),
    )
    .catch(toProblemError);

  expect(problem).toMatchObject({ code: "unavailable" });
  await gateway.request("get", "/health").expect(200);
});

it("names every invalid setting", () => {
  const environment = { DATABASE_URL: "mysql://secret@host/db", PORT: "http", TRUST_PROXY: "true" };

  expect(() => new Configuration(environment)).toThrow(/DATABASE_URL: .*PORT: .*TRUST_PROXY: /);
});
