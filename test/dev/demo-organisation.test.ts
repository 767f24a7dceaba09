import { randomUUID } from "node:crypto";

import axios from "axios";

import { zSession, zSyncPage } from "@/api/generated/zod.gen";

import { COLLEAGUE_ACCOUNTS, DEMO_ACCOUNTS } from "../../dev/demo-organisation/accounts";
import { loadDemoOrganisation } from "../../dev/demo-organisation/load-demo-organisation";
import { startTestGateway, type TestGateway } from "../support/test-gateway";

let gateway: TestGateway;

async function pullRows({ login, password }: { login: string; password: string }) {
  const http = axios.create({ baseURL: gateway.url, proxy: false });
  const device = { id: randomUUID(), platform: "ios", model: "iPhone 15", appVersion: "1.0.0" };
  const signIn = await http.post("/auth/login", { login, password, newPassword: null, device });
  const headers = { Authorization: `Bearer ${zSession.parse(signIn.data).token}` };
  return zSyncPage.parse((await http.get("/sync", { headers })).data).changes;
}

beforeAll(async () => {
  gateway = await startTestGateway();
  await loadDemoOrganisation(gateway);
}, 120_000);

afterAll(() => gateway.stop());

describe.each(["en", "ru"] as const)("the %s account", (language) => {
  it("has an open assignment of every kind", async () => {
    const { assignments } = await pullRows(DEMO_ACCOUNTS[language]);

    const kinds = assignments.filter(({ state }) => state !== "completed").map(({ kind }) => kind);

    expect(new Set(kinds)).toEqual(new Set(["simple", "approval", "review", "sign"]));
  });

  it("has a document of every format that the app shows", async () => {
    const { documents } = await pullRows(DEMO_ACCOUNTS[language]);

    const extensions = documents.map(({ versions }) => versions.at(-1)?.fileName.split(".").at(-1));

    expect(new Set(extensions)).toEqual(new Set(["pdf", "docx", "txt", "html", "jpg", "xml"]));
  });

  it("has started a task that waits for its colleague", async () => {
    const { assignments } = await pullRows(COLLEAGUE_ACCOUNTS[language]);

    expect(assignments).toContainEqual(
      expect.objectContaining({ authorId: DEMO_ACCOUNTS[language].id, state: "new" }),
    );
  });
});

it.each(["transfer-418", "transfer-902", "racking-invoice"])(
  "reads %s as formalised",
  async (id) => {
    expect(await gateway.integration.getDocument(id)).toMatchObject({ isFormalized: true });
  },
);

it("changes nothing when it is loaded again", async () => {
  const { assignments } = await pullRows(DEMO_ACCOUNTS.en);

  await loadDemoOrganisation(gateway);

  expect((await pullRows(DEMO_ACCOUNTS.en)).assignments).toHaveLength(assignments.length);
});
