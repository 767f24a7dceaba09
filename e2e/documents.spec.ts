import { randomUUID } from "node:crypto";

import type { Page } from "@playwright/test";

import { createEmployee } from "../test/support/test-gateway";
import { expect, type Fixtures, test } from "./support/fixtures";

const CONTENT = Buffer.from("Приказ № 5\r\n");

async function openNewDocument({ gateway, signIn }: Pick<Fixtures, "gateway" | "signIn">) {
  const typeName = `Order ${randomUUID().slice(0, 8)}`;
  await gateway.integration.putDocumentTypes([{ id: randomUUID(), name: typeName }]);
  await signIn(await createEmployee(gateway), "/document/new");
  return typeName;
}

async function createDraft(page: Page, typeName: string) {
  await page.getByRole("button", { name: /^Type/ }).click();
  await page.getByRole("radio", { name: typeName }).click();
  await page.getByRole("button", { name: "Create draft" }).click();
}

test("a document made offline from a file survives reloads, syncs and is found", async ({
  page,
  gateway,
  signIn,
  setOffline,
}) => {
  const typeName = await openNewDocument({ gateway, signIn });
  await setOffline(true);
  const [chooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    page.getByRole("button", { name: "Choose file" }).click(),
  ]);
  await chooser.setFiles({ name: "Учёт запасов.txt", mimeType: "text/plain", buffer: CONTENT });
  await expect(page.getByLabel("Name")).toHaveValue("Учёт запасов");
  await page.reload();
  await createDraft(page, typeName);
  await expect(page.getByText("Pending")).toBeVisible();
  await page.reload();
  await expect(page.getByText("Pending")).toBeVisible();
  const documentId = page.url().split("/").at(-1) ?? "";

  await setOffline(false);
  await expect(page.getByText("Pending")).toBeHidden();

  const { versions } = await gateway.integration.getDocument(documentId);
  expect(await gateway.integration.getFile(versions[0]?.storageKey ?? "")).toEqual(CONTENT);
  await page.goto("/search");
  await page.getByRole("searchbox").fill("ЗАПАСОВ учет");
  await page.getByRole("button", { name: /^Учёт запасов,/ }).click();
  await page.getByRole("button", { name: "View" }).click();
  await expect(page.getByText("Приказ № 5")).toBeVisible();
});

test("a blank text opens in the editor and its content reaches the gateway", async ({
  page,
  gateway,
  signIn,
}) => {
  const typeName = await openNewDocument({ gateway, signIn });
  await page.getByRole("button", { name: "Plain text" }).click();
  await page.getByLabel("Name").fill("Notes 1/2");
  await createDraft(page, typeName);
  await page.waitForURL(/\/edit$/);
  const documentId = page.url().split("/").at(-2) ?? "";

  await page.locator("textarea").fill("First line");
  await page.getByRole("button", { name: /^Save/ }).click();

  await expect(async () => {
    const { versions } = await gateway.integration.getDocument(documentId);
    const content = await gateway.integration.getFile(versions.at(-1)?.storageKey ?? "");
    expect(content.toString()).toContain("First line");
  }).toPass();
});
