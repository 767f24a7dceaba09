import "reflect-metadata";
import { randomUUID } from "node:crypto";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";

import type { Abstract, Type } from "@nestjs/common";
import type { NestExpressApplication } from "@nestjs/platform-express";
import { Test } from "@nestjs/testing";
import supertest from "supertest";

import { ApiKeysService } from "../../src/api-keys/api-keys.service.js";
import { CLI_ACTOR } from "../../src/audit/actor.js";
import { sessionSchema } from "../../src/auth/auth.schemas.js";
import { Configuration } from "../../src/config/configuration.js";
import { Database } from "../../src/database/database.js";
import { migrateDatabase } from "../../src/database/migration.js";
import type { EmployeeInput } from "../../src/employees/employees.schemas.js";
import { EmployeesService } from "../../src/employees/employees.service.js";
import { configureHttp, HTTP_APPLICATION_OPTIONS } from "../../src/http/configure-http.js";
import type { Licence } from "../../src/licences/licence-file.js";
import { LicencesService } from "../../src/licences/licences.service.js";
import { ServerModule } from "../../src/server.module.js";
import { issueLicence, LICENCE_PUBLIC_KEY } from "./licence.js";
import { buildTemporaryDatabaseUrl, dropDatabase } from "./temporary-database.js";
import { TestUser, type HttpMethod, type TestEmployee } from "./test-user.js";

/** One gateway instance on a free port. Instances with the same `environment` share their data. */
export class TestGateway {
  application: NestExpressApplication;
  database: Database;
  url: string;
  apiKey: string;

  constructor(readonly environment: Record<string, string>) {}

  async start() {
    const module = await Test.createTestingModule({ imports: [ServerModule] })
      .overrideProvider(Configuration)
      .useValue(new Configuration(this.environment))
      .compile();
    this.application =
      module.createNestApplication<NestExpressApplication>(HTTP_APPLICATION_OPTIONS);
    configureHttp(this.application);
    await this.application.listen(0, "127.0.0.1");
    this.url = await this.application.getUrl();
    this.database = this.get(Database);
    this.apiKey = await this.get(ApiKeysService).createKey("test", "integration", CLI_ACTOR);
  }

  stop() {
    return this.application.close();
  }

  get<Provider>(token: Type<Provider> | Abstract<Provider>): Provider {
    return this.application.get(token);
  }

  request(method: HttpMethod, path: string) {
    return supertest(this.url)[method](path);
  }

  requestIntegration(method: HttpMethod, path: string) {
    return this.request(method, path).auth(this.apiKey, { type: "bearer" });
  }

  async installLicence(overrides: Partial<Licence> = {}) {
    await this.get(LicencesService).installLicence(await issueLicence(overrides), CLI_ACTOR);
  }

  async createEmployee(overrides: Partial<EmployeeInput> = {}): Promise<TestEmployee> {
    const id = overrides.id ?? randomUUID();
    const input = {
      id,
      login: id.toLowerCase(),
      name: "Anna Smirnova",
      department: "Legal",
      initialPassword: "correct horse",
      ...overrides,
    };
    await this.get(EmployeesService).upsertEmployees([input], CLI_ACTOR);
    return { id, login: input.login, name: input.name, password: input.initialPassword };
  }

  requestSignIn(
    { login, password, newPassword }: { login: string; password: string; newPassword?: string },
    deviceId: string = randomUUID(),
  ) {
    const device = { id: deviceId, platform: "ios", model: "iPhone 15", appVersion: "1.0.0" };
    return this.request("post", "/auth/login").send({
      login,
      password,
      newPassword: newPassword ?? null,
      device,
    });
  }

  async signIn(employee: TestEmployee, deviceId: string = randomUUID()) {
    const response = await this.requestSignIn(employee, deviceId).expect(200);
    return new TestUser(this.url, employee, deviceId, sessionSchema.parse(response.body).token);
  }

  async createUser(overrides: Partial<EmployeeInput> = {}) {
    return this.signIn(await this.createEmployee(overrides));
  }
}

/** Runs a gateway on a temporary database and file directory for the enclosing suite. */
export function useGateway(settings: Record<string, string> = {}) {
  const gateway = new TestGateway({
    DATABASE_URL: buildTemporaryDatabaseUrl(),
    LOG_LEVEL: process.env.LOG_LEVEL ?? "error",
    LICENCE_PUBLIC_KEY,
    ...settings,
  });
  beforeAll(async () => {
    gateway.environment.FILE_DIRECTORY = await mkdtemp(join(tmpdir(), "paraph-files-"));
    await migrateDatabase(gateway.environment.DATABASE_URL);
    await gateway.start();
    await gateway.installLicence();
  });
  afterAll(async () => {
    try {
      await gateway.stop();
    } finally {
      await dropDatabase(gateway.environment.DATABASE_URL);
      await rm(gateway.environment.FILE_DIRECTORY, { recursive: true });
    }
  });
  return gateway;
}
