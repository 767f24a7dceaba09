import { randomUUID } from "node:crypto";

import fc from "fast-check";

import { useGateway } from "../support/gateway.js";
import { createSchemaArbitrary, OPENAPI, SHARED_IDS } from "./schema-arbitrary.js";

const RUN_COUNT = Number(process.env.REQUEST_RUN_COUNT ?? 40);

const gateway = useGateway();
vi.setConfig({ testTimeout: 120_000 });

const operations = Object.entries(OPENAPI.paths).flatMap(([path, pathItem]) =>
  (["get", "post", "put", "delete"] as const).flatMap((method) =>
    pathItem[method] ? [{ method, path, operation: pathItem[method] }] : [],
  ),
);

type Operation = (typeof operations)[number]["operation"];

function putRows(route: string, body: object) {
  return gateway.requestIntegration("put", `/integration/${route}`).send(body).expect(200);
}

beforeAll(async () => {
  for (const id of SHARED_IDS) await gateway.createEmployee({ id });
  const [id] = SHARED_IDS;
  const versions = [{ id, fileName: "memo.txt", mime: "text/plain" }];
  await putRows("records", { records: [{ id, directoryName: "Sites", title: "Depot" }] });
  await putRows("document-types", { documentTypes: [{ id, name: "Memo" }] });
  await gateway.requestIntegration("put", `/integration/files/${id}`).send("Memo").expect(200);
  await putRows("documents", {
    documents: [{ id, typeId: id, name: "Memo", authorId: id, isOrganisationWide: true, versions }],
  });
});

function createParameterArbitrary({ parameters = [] }: Operation, location: string) {
  const entries = parameters.flatMap((parameter) =>
    "in" in parameter && parameter.in === location
      ? [[parameter.name, createSchemaArbitrary(parameter.schema!).map(String)] as const]
      : [],
  );
  return fc.record(Object.fromEntries(entries), { noNullPrototype: true });
}

/** `fetch` refuses to send other characters in a header. */
function toAsciiHeaders(headers: Record<string, string>) {
  const entries = Object.entries(headers).map(([name, value]) => [
    name,
    value.replace(/[^ -~]/g, "?"),
  ]);
  return Object.fromEntries(entries);
}

function createBodyArbitrary({ requestBody }: Operation) {
  if (!requestBody || "$ref" in requestBody) return fc.constant(undefined);
  const schema = requestBody.content["application/json"]?.schema;
  if (!schema) return fc.string();
  return fc
    .oneof({ arbitrary: createSchemaArbitrary(schema), weight: 9 }, fc.object())
    .map((body) => JSON.stringify(body));
}

it.each(operations)("never answers 500 to $method $path", async ({ method, path, operation }) => {
  const { token } = await gateway.createUser({ id: randomUUID() });
  const credential = operation.tags?.includes("app") ? token : gateway.apiKey;
  const requests = fc.record({
    pathValues: createParameterArbitrary(operation, "path"),
    query: createParameterArbitrary(operation, "query"),
    headers: createParameterArbitrary(operation, "header").map(toAsciiHeaders),
    body: createBodyArbitrary(operation),
  });

  await fc.assert(
    fc.asyncProperty(requests, async ({ pathValues, query, headers, body }) => {
      const url = new URL(
        path.replace(/\{(\w+)\}/, (_, name) => pathValues[name]),
        gateway.url,
      );
      url.search = new URLSearchParams(query).toString();

      const response = await fetch(url, {
        method: method.toUpperCase(),
        headers: {
          ...headers,
          Authorization: `Bearer ${credential}`,
          "Content-Type": "application/json",
        },
        body,
      });

      expect(response.status, await response.text()).toBeLessThan(500);
    }),
    // The outbox route takes a union of every action.
    { numRuns: path === "/outbox" ? 10 * RUN_COUNT : RUN_COUNT },
  );
});
