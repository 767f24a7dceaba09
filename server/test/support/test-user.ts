import { randomUUID } from "node:crypto";

import supertest from "supertest";

import { syncPageSchema, type SyncPage } from "../../src/sync/sync.schemas.js";

export type HttpMethod = "get" | "post" | "put" | "patch" | "delete";

export interface TestEmployee {
  id: string;
  login: string;
  name: string;
  password: string;
}

export interface TestItem {
  id?: string;
  entity: string;
  op: string;
  entityId: string;
  payload: object;
}

/** An employee who is signed in on one device. */
export class TestUser {
  readonly id: string;
  readonly login: string;
  readonly name: string;
  readonly password: string;

  constructor(
    private readonly url: string,
    employee: TestEmployee,
    readonly deviceId: string,
    readonly token: string,
  ) {
    this.id = employee.id;
    this.login = employee.login;
    this.name = employee.name;
    this.password = employee.password;
  }

  request(method: HttpMethod, path: string) {
    return supertest(this.url)[method](path).auth(this.token, { type: "bearer" });
  }

  sendItem(item: TestItem) {
    const body = { id: randomUUID(), createdAt: new Date().toISOString(), ...item };
    return this.request("post", item.op === "sign" ? "/sign" : "/outbox").send(body);
  }

  /** Also checks the page against the published schema. */
  async pullPage(since?: string): Promise<SyncPage> {
    const response = await this.request("get", "/sync").query({ since }).expect(200);
    return syncPageSchema.parse(response.body);
  }

  /** Every page after `since`, joined into one. */
  async pullAll(since?: string): Promise<SyncPage> {
    const page = await this.pullPage(since);
    if (!page.hasMore) return page;
    const rest = await this.pullAll(page.cursor);
    const changes = Object.fromEntries(
      syncPageSchema.shape.changes
        .keyof()
        .options.map((entity) => [entity, [...page.changes[entity], ...rest.changes[entity]]]),
    );
    const deletions = [...page.deletions, ...rest.deletions];
    return syncPageSchema.parse({ ...rest, reset: page.reset, changes, deletions });
  }
}
