import { parse } from "csv-parse/sync";
import { eq } from "drizzle-orm";

import { auditEvents } from "../../src/audit/audit.tables.js";
import { directoryRecords } from "../../src/directories/directories.tables.js";
import { imports } from "../../src/imports/imports.tables.js";
import { TestGateway, useGateway } from "../support/gateway.js";
import { ConsoleClient, openConsole } from "./console-client.js";

const gateway = useGateway();
let client: ConsoleClient;
beforeAll(async () => {
  client = await openConsole(gateway);
});

async function previewEmployees(login: string) {
  const response = await client
    .upload("/console/employees/import", `login,name,department\n${login},Anna,Legal`)
    .expect(303);
  return response.get("Location") ?? "";
}

async function importRecords(directoryName: string, file: string) {
  const response = await client
    .upload("/console/directories/import", file, { directoryName })
    .expect(303);
  await client.post(response.get("Location") ?? "");
}

it("changes nothing at the preview", async () => {
  await previewEmployees("previewed");

  expect((await client.get("/console/employees?query=previewed")).text).toContain(
    "Nothing matches",
  );
});

it("names the row of each error and offers no import", async () => {
  const { status, text } = await client.upload(
    "/console/employees/import",
    "login,name,department\ngood,Anna,Legal\n\nbad,,Legal",
  );

  expect(status).toBe(422);
  expect(text).toMatch(/Row 4.*name.*Enter a value/);
});

it("applies a preview on another instance, with a password that works once", async () => {
  const path = await previewEmployees("imported");
  const otherGateway = new TestGateway(gateway.environment);
  await otherGateway.start();
  onTestFinished(() => otherGateway.stop());
  const otherClient = Object.assign(new ConsoleClient(otherGateway), {
    cookie: client.cookie,
    csrfToken: client.csrfToken,
  });

  await otherClient.post(path);

  const [, [login, , password]] = parse((await client.post(`${path}/passwords`)).text, {
    bom: true,
  });
  await gateway.requestSignIn({ login, password, newPassword: "my own password" }).expect(200);
  await gateway.requestSignIn({ login, password }).expect(401);
});

it("gives the passwords to only one of two downloads, also after a double click on Import", async () => {
  const path = await previewEmployees("twice");
  await Promise.all([client.post(path), client.post(path)]);

  const responses = await Promise.all([
    client.post(`${path}/passwords`),
    client.post(`${path}/passwords`),
  ]);

  expect(responses.filter(({ text }) => text.includes("twice"))).toHaveLength(1);
});

it("offers the passwords again after an interrupted download", async () => {
  const path = await previewEmployees("interrupted");
  await client.post(path);
  const countDownloads = () =>
    gateway.database.$count(auditEvents, eq(auditEvents.action, "employee.downloadPasswords"));
  const downloadCount = await countDownloads();

  await gateway.database.transaction(async (transaction) => {
    await transaction.select().from(imports).for("update");
    const download = gateway
      .request("post", `${path}/passwords`)
      .set("Cookie", client.cookie)
      .type("form")
      .send({ csrfToken: client.csrfToken });
    await expect(download.timeout(1000)).rejects.toThrow(/Timeout/);
  });
  await expect.poll(countDownloads, { timeout: 10_000 }).toBe(downloadCount + 1);

  await expect
    .poll(async () => (await client.post(`${path}/passwords`)).text, { timeout: 10_000 })
    .toContain("interrupted");
});

it("updates a record by its title and keeps the fields that the file lacks", async () => {
  const user = await gateway.createUser();
  await importRecords("Partners", "Наименование;ИНН;Город\nАкме;0123;Пермь");

  await importRecords("Partners", "Наименование;Город\nАкме;Уфа");

  expect((await user.pullAll()).changes.records).toMatchObject([
    { title: "Акме", fields: { ИНН: "0123", Город: "Уфа" } },
  ]);
});

it("refuses an id that belongs to another directory", async () => {
  await importRecords("Projects", "id,title\n1,Bridge");

  const { text } = await client.upload("/console/directories/import", "id,title\n1,Perm", {
    directoryName: "Cities",
  });

  expect(text).toContain("This id belongs to a record in “Projects”");
});

it("creates a record once after a double click on Import", async () => {
  const preview = await client.upload("/console/directories/import", "title\nKazan", {
    directoryName: "Offices",
  });
  const path = preview.get("Location") ?? "";

  await Promise.all([client.post(path), client.post(path)]);

  expect(await gateway.database.$count(directoryRecords, eq(directoryRecords.title, "Kazan"))).toBe(
    1,
  );
});
