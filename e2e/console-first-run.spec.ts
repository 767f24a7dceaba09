import { readFile } from "node:fs/promises";
import path from "node:path";

import { buildDatabaseUrl, dropDatabase } from "../dev/gateway/database";
import {
  type GatewaySettings,
  getGatewayUrl,
  runGatewayCommand,
  startGatewayProcess,
} from "../dev/gateway/gateway-process";
import { stopProcess } from "../dev/processes/node-process";
import { findFreePort } from "../dev/processes/ports";
import { DEV_DIRECTORY } from "../dev/project-paths";
import { createDatabaseName } from "../test/support/template-database";
import { signInToConsole, uploadFile } from "./support/console";
import { expect, test as baseTest } from "./support/fixtures";

const test = baseTest.extend<{ emptyGateway: GatewaySettings }>({
  // oxlint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  emptyGateway: async ({}, provide, testInfo) => {
    testInfo.slow();
    const databaseName = createDatabaseName();
    const settings = {
      DATABASE_URL: buildDatabaseUrl(databaseName),
      FILE_DIRECTORY: testInfo.outputPath("files"),
      HOST: "127.0.0.1",
      PORT: String(await findFreePort()),
      LOG_LEVEL: "error",
    };
    await runGatewayCommand(settings, ["migrate"]);
    const gatewayProcess = await startGatewayProcess(settings);
    await provide(settings);
    await stopProcess(gatewayProcess);
    await dropDatabase(databaseName);
  },
});

test("an administrator sets up an empty gateway, enrols a phone and wipes it", async ({
  page: app,
  context,
  t,
  emptyGateway,
}) => {
  const gatewayUrl = getGatewayUrl(emptyGateway);
  const runCommand = (...args: string[]) => runGatewayCommand(emptyGateway, args);
  const consolePage = await context.newPage();

  await test.step("create the first administrator and sign in", async () => {
    await signInToConsole(consolePage, gatewayUrl, {
      login: "root",
      password: await runCommand("admin:create", "root"),
    });
    await expect(consolePage.getByText("No licence is installed")).toBeVisible();
  });

  await test.step("install the licence", async () => {
    const licence = await runCommand(
      "licence:issue",
      `--private-key=${path.join(DEV_DIRECTORY, "licence/private-key.pem")}`,
      "--organisation=Northwind",
      "--seats=5",
      "--provider-licences=1",
      "--expires=2999-12-31",
    );
    await consolePage.getByRole("link", { name: "Upload a licence" }).click();
    await uploadFile(consolePage, licence);
    await expect(consolePage.getByText("0 of 5")).toBeVisible();
  });

  const oneTimePassword =
    await test.step("import the staff and download the passwords", async () => {
      await consolePage.getByRole("link", { name: "Import employees" }).click();
      await uploadFile(consolePage, "\uFEFFЛогин;ФИО;Отдел\r\nanna;Анна Белова;Финансы\r\n");
      await consolePage.getByRole("button", { name: "Import all rows" }).click();
      const [download] = await Promise.all([
        consolePage.waitForEvent("download"),
        consolePage.getByRole("button", { name: "Download the passwords" }).click(),
      ]);
      return (
        /"anna","Анна Белова","(.+)"/.exec(await readFile(await download.path(), "utf8"))?.[1] ?? ""
      );
    });

  await test.step("sign in to the app and choose a password", async () => {
    await app.goto("/");
    await app.getByLabel(t("connect.address")).fill(gatewayUrl);
    await app.getByLabel(t("connect.login"), { exact: true }).fill("anna");
    await app.getByLabel(t("connect.password"), { exact: true }).fill(oneTimePassword);
    await app.getByRole("button", { name: t("connect.signIn") }).click();
    await app.getByLabel(t("connect.newPassword.label"), { exact: true }).fill("my own password");
    await app
      .getByLabel(t("connect.newPassword.confirmation"), { exact: true })
      .fill("my own password");
    await app.getByRole("button", { name: t("connect.newPassword.submit") }).click();
    await expect(app.getByRole("heading", { name: "Inbox", exact: true })).toBeVisible();
  });

  await test.step("wipe the device", async () => {
    await consolePage.getByRole("button", { name: "Menu" }).click();
    await consolePage.getByRole("link", { name: "Devices" }).click();
    await consolePage.getByRole("row", { name: "Анна Белова" }).getByRole("link").first().click();
    await consolePage.getByRole("link", { name: "Wipe" }).click();
    await consolePage.getByRole("button", { name: "Wipe" }).click();
    await expect(app.getByText(t("connect.wiped"))).toBeVisible();
  });
});
