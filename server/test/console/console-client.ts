import { randomUUID } from "node:crypto";

import { AdministratorsService } from "../../src/administrators/administrators.service.js";
import { CLI_ACTOR } from "../../src/audit/actor.js";
import type { TestGateway } from "../support/gateway.js";

/** A browser without a screen: it keeps the session cookie and the CSRF token. */
export class ConsoleClient {
  cookie = "";
  csrfToken = "";

  constructor(readonly gateway: TestGateway) {}

  async get(path: string) {
    const response = await this.gateway.request("get", path).set("Cookie", this.cookie);
    this.cookie = response.get("Set-Cookie")?.[0].split(";")[0] ?? this.cookie;
    this.csrfToken = /name="csrfToken" value="(\w+)"/.exec(response.text)?.[1] ?? this.csrfToken;
    return response;
  }

  async post(path: string, values: Record<string, string> = {}) {
    const response = await this.gateway
      .request("post", path)
      .set("Cookie", this.cookie)
      .type("form")
      .send({ csrfToken: this.csrfToken, ...values });
    this.cookie = response.get("Set-Cookie")?.[0].split(";")[0] ?? this.cookie;
    return response;
  }

  upload(path: string, file: string | Buffer, values: Record<string, string> = {}) {
    return this.gateway
      .request("post", path)
      .set("Cookie", this.cookie)
      .field({ csrfToken: this.csrfToken, ...values })
      .attach("file", Buffer.from(file), "список.csv");
  }

  async signIn(credentials: { login: string; password: string }) {
    await this.get("/console/sign-in");
    const response = await this.post("/console/sign-in", credentials);
    await this.get("/console");
    return response;
  }
}

export async function createAdministrator(gateway: TestGateway) {
  const credentials = { login: randomUUID(), password: "correct horse" };
  await gateway
    .get(AdministratorsService)
    .createAdministrator(credentials.login, credentials.password, CLI_ACTOR);
  return credentials;
}

export async function openConsole(gateway: TestGateway) {
  const client = new ConsoleClient(gateway);
  await client.signIn(await createAdministrator(gateway));
  return client;
}
