import { readFile } from "node:fs/promises";

import type { Page } from "@playwright/test";

import { verifyWithOpenSsl } from "../test/support/openssl";
import { importDocument } from "../test/support/signing";
import { createEmployee } from "../test/support/test-gateway";
import { enrolDevice, TEST_PIN } from "./support/enrol-device";
import { expect, test } from "./support/fixtures";

const CONTENT = Buffer.from("Договор поставки № 14\r\n");

async function readSharedFile(page: Page, name: string) {
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    page.getByRole("button", { name }).click(),
  ]);
  return readFile(await download.path());
}

test("a signature made offline is confirmed and verifies with OpenSSL", async ({
  page,
  t,
  gateway,
  signIn,
  setOffline,
}) => {
  const user = await createEmployee(gateway);
  const documentId = await importDocument(gateway, { authorId: user.id, content: CONTENT });
  await signIn(user, "/settings/certificates");
  await enrolDevice({ page, t, gateway }, user.password);
  await page.goto(`/document/${documentId}/view`);
  await expect(page.getByText("Договор поставки № 14")).toBeVisible();

  await setOffline(true);
  await page.getByRole("button", { name: "Sign", exact: true }).click();
  await page.getByLabel("Certificate PIN").fill(TEST_PIN);
  await page.keyboard.press("Enter");
  await expect(page.getByText("Signature saved")).toBeVisible();
  await page.goto(`/document/${documentId}`);
  await expect(page.getByText("Signature pending")).toBeVisible();

  await setOffline(false);
  await page.getByRole("button", { name: /Valid · version 1/ }).click();
  const signature = await readSharedFile(page, "Share the signature file");
  const content = await readSharedFile(page, "Share the signed document");

  const root = await gateway.runCommand("ca:export");
  expect(verifyWithOpenSsl({ signature, content, root })).toEqual(CONTENT);
});
