import fc from "fast-check";

import { useGateway } from "../support/gateway.js";

const gateway = useGateway();

function putEmployee(overrides: object) {
  const employee = { id: "e1", login: "e1", name: "Anna", department: "", ...overrides };
  return gateway
    .requestIntegration("put", "/integration/employees")
    .send({ employees: [employee] });
}

it.each([
  ["U+0000", "a\u0000b"],
  ["a lone surrogate", "a\uD800b"],
  ["only spaces", "  "],
])("names the field that holds %s", async (_content, name) => {
  const response = await putEmployee({ name });

  expect(response.body).toMatchObject({
    code: "invalid_request",
    details: { field: "employees.0.name" },
  });
});

it.each([
  ["astral characters", "😀".repeat(255)],
  ["decomposed letters with spaces around", ` ${"и\u0306".repeat(255)} `],
])("accepts 255 %s as 255 code points", async (_content, name) => {
  await putEmployee({ name }).expect(200);
});

it("names the limit that text exceeds", async () => {
  const response = await putEmployee({ name: "я".repeat(256) });

  expect(response.body).toMatchObject({ code: "limit_exceeded", details: { limit: 255 } });
});

it.each([
  ["malformed JSON", Buffer.from("{"), "invalid_request"],
  ["an empty body", Buffer.from(""), "invalid_request"],
  ["Windows-1251 bytes", Buffer.from('{"login":"\xE0\xED"}', "latin1"), "invalid_request"],
  [
    "deeply nested arrays",
    Buffer.from("[".repeat(200_000) + "]".repeat(200_000)),
    "invalid_request",
  ],
  [
    "more than 1 MB",
    Buffer.from(JSON.stringify({ login: "x".repeat(1024 * 1024) })),
    "payload_too_large",
  ],
])("refuses %s", async (_content, body, expectedCode) => {
  const response = await fetch(`${gateway.url}/auth/login`, {
    method: "POST",
    headers: { "Content-Type": "application/json" },
    body,
  });

  expect(await response.json()).toMatchObject({ code: expectedCode });
});

it("checks the API key before it parses an integration body", async () => {
  const response = await gateway.request("put", "/integration/tasks").type("json").send("{");

  expect(response.body.code).toBe("invalid_api_key");
});

it.each(["/outbox/%E0%A4%A", "/outbox/%00"])("refuses the path %s", async (path) => {
  const user = await gateway.createUser();

  expect((await user.request("delete", path)).body.code).toBe("invalid_request");
});

it("never answers 500 to arbitrary field values", async () => {
  const user = await gateway.createUser();
  const value = fc.oneof(fc.jsonValue(), fc.string({ unit: "binary" }));

  await fc.assert(
    fc.asyncProperty(
      value,
      fc.constantFrom("id", "login", "name", "position", "active"),
      async (input, field) => {
        const device = { id: "device", platform: input, model: "", appVersion: "" };
        const responses = await Promise.all([
          putEmployee({ [field]: input }),
          gateway
            .request("post", "/auth/login")
            .send({ login: input, password: input, newPassword: null, device }),
          user
            .request("post", "/outbox")
            .send({ id: input, entity: "task", op: "create", payload: input }),
          user.request("get", "/sync").query({ since: input }),
          gateway.requestIntegration("put", "/integration/backend").send({ version: input }),
        ]);
        expect(responses.filter(({ status }) => status >= 500).map(({ body }) => body)).toEqual([]);
      },
    ),
    { numRuns: 60 },
  );
});
