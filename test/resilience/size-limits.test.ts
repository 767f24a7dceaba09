import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";
import { writeFile } from "node:fs/promises";
import path from "node:path";

import { LIMITS } from "@/api/limits";

import { SERVER_DIRECTORY } from "../../dev/project-paths";
import { buildUpload, createDevice, hasStoredUpload } from "./device-actions";
import {
  createInstallation,
  type Installation,
  type Instance,
  MEMORY_CAP_SETTINGS,
} from "./gateway-fixture";

const MEGABYTE = 1024 * 1024;
const XML = readFileSync(
  path.join(SERVER_DIRECTORY, "test/formalized/fixtures/transfer-5.03.xml"),
  "utf8",
);

let installation: Installation;
let gateway: Instance;

beforeAll(async () => {
  installation = await createInstallation();
  gateway = await installation.startInstance(MEMORY_CAP_SETTINGS);
});
afterAll(() => installation.remove());

it("stores a file at the limit", async () => {
  const device = await createDevice(gateway);
  const upload = await buildUpload(device, LIMITS.fileSizeBytes);

  await device.submitActions(upload.action);

  expect(await hasStoredUpload(gateway, upload)).toBe(true);
});

it("refuses a file past the limit", async () => {
  const upload = gateway.integration.putFile("large", Buffer.alloc(LIMITS.fileSizeBytes + 1));

  await expect(upload).rejects.toThrow("file_too_large");
});

/** Empty objects take the most memory per byte, both to parse and to report as invalid. */
function buildJson(listName: string, sizeBytes: number) {
  const objects = "{},".repeat(Math.floor(sizeBytes / 3) - 20);
  return `{"${listName}":[${objects}{}]}`.padEnd(sizeBytes);
}

it.each([
  ["POST", "/auth/login", "device", MEGABYTE, 400],
  ["POST", "/auth/login", "device", MEGABYTE + 1, 413],
  ["PUT", "/integration/tasks", "tasks", 10 * MEGABYTE, 400],
  ["PUT", "/integration/tasks", "tasks", 10 * MEGABYTE + 1, 413],
])(
  "answers %s %s with a list %s of %i bytes with %i",
  async (method, route, listName, sizeBytes, status) => {
    const response = await fetch(`${gateway.url}${route}`, {
      method,
      headers: { "Content-Type": "application/json", Authorization: `Bearer ${gateway.apiKey}` },
      body: buildJson(listName, sizeBytes),
    });

    expect(response.status).toBe(status);
  },
);

function buildXmlWithLines(lineCount: number) {
  const [line] = /<СведТов[^]*?<\/СведТов>/.exec(XML)!;
  return XML.replace(/<СведТов[^]*<\/СведТов>/, line.repeat(lineCount));
}

function buildXmlWithDepth(depth: number) {
  return XML.replace("</Файл>", `${"<a>".repeat(depth - 1)}${"</a>".repeat(depth - 1)}</Файл>`);
}

it.each([
  ["20,000 lines", () => buildXmlWithLines(20_000)],
  ["depth 64", () => buildXmlWithDepth(64)],
])("reads XML with %s as formalised", async (_content, buildXml) => {
  const { employee } = await createDevice(gateway);
  const id = randomUUID();
  const versions = [{ id, fileName: "invoice.xml", mime: "application/xml" }];
  await gateway.integration.putFile(id, Buffer.from(buildXml()));

  await gateway.integration.putDocuments([
    { id, typeId: "memo", name: "Invoice", authorId: employee.id, versions },
  ]);

  expect(await gateway.integration.getDocument(id)).toMatchObject({ isFormalized: true });
});

it.each([
  ["20,001 lines", () => buildXmlWithLines(20_001)],
  ["depth 65", () => buildXmlWithDepth(65)],
])("refuses XML with %s", async (_content, buildXml) => {
  const upload = gateway.integration.putFile(randomUUID(), Buffer.from(buildXml()));

  await expect(upload).rejects.toThrow("formalized_too_large");
});

async function previewImport(rowCount: number) {
  const filePath = path.join(installation.directory, "employees.csv");
  const rows = Array.from({ length: rowCount }, (_, index) => `user${index},Анна Белова,Закупки\n`);
  await writeFile(filePath, `login,name,department\n${rows.join("")}`);
  return gateway.runCommand("employees:import", filePath, "--dry-run");
}

it("reads an import file of 200,000 rows", async () => {
  expect((await previewImport(200_000)).includes('"user199999"')).toBe(true);
});

it("refuses an import file of 200,001 rows", async () => {
  await expect(previewImport(200_001)).rejects.toThrow("more than 200,000 rows");
});
