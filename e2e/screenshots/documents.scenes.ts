import type { Page } from "@playwright/test";

import type { TFunction } from "@/i18n";

import { createEmployee } from "../../test/support/test-gateway";
import { defineScene } from "./support/define-scene";

const SAMPLES = {
  en: { id: "supply-contract", name: "Supply contract", type: "Contract", amount: "Amount" },
  ru: { id: "freight-contract", name: "Договор перевозки", type: "Договор", amount: "Сумма" },
};
const FORMALIZED_IDS = { en: "transfer-418", ru: "transfer-902" };

function pressButton(page: Page, name: string) {
  return page.getByRole("button", { name }).first().click();
}

async function takeTwoPhotos(page: Page, t: TFunction) {
  await pressButton(page, t("documents.new.sources.camera"));
  for (const count of [1, 2]) {
    await pressButton(page, t("documents.camera.takePhoto"));
    await page.getByText(t("documents.camera.pageCount", { count })).waitFor();
  }
}

defineScene("list", { isMain: true, path: "/documents" }, async ({ page, language }) => {
  await page.getByText(SAMPLES[language].name).waitFor();
});

defineScene("card", { isMain: true, path: "/documents" }, async ({ page, t, language }) => {
  await page.getByText(SAMPLES[language].name).click();
  await page.getByText(t("documents.card.versions")).waitFor();
});

defineScene("formalised-menu", {}, async ({ page, t, language }) => {
  await page.goto(`/document/${FORMALIZED_IDS[language]}`);
  await pressButton(page, t("common.moreActions"));
});

defineScene("card-offline", {}, async ({ page, t, setOffline }) => {
  await setOffline(true);
  await page.goto("/document/not-cached");
  await page.getByText(t("documents.card.unavailable")).waitFor();
});

defineScene("conflict", { isMain: true }, async ({ page, t, language }) => {
  const { id, name } = SAMPLES[language];
  await page.goto(`/document/${id}`);
  await page.getByText(t("documents.card.versions")).waitFor();
  const payload = { changes: [{ key: "amount", baseValue: "1", value: "5100000" }] };
  await page.evaluate((action) => paraph.client.outbox.enqueueActions([action]), {
    entity: "document",
    op: "update",
    entityId: id,
    title: name,
    payload,
  } as const);
  await pressButton(page, t("documents.conflict.action"));
});

defineScene("fields", { isMain: true }, async ({ page, t, language }) => {
  const { id, amount } = SAMPLES[language];
  await page.goto(`/document/${id}/fields`);
  await page.getByLabel(amount).fill(language === "en" ? "1,200" : "1.200");
  await pressButton(page, t("common.save"));
});

defineScene("new", { isMain: true, path: "/document/new" }, async ({ page, t }) => {
  await page.getByText(t("documents.new.sources.files")).waitFor();
});

defineScene("scan", { isMain: true, path: "/document/new" }, ({ page, t }) =>
  takeTwoPhotos(page, t),
);

defineScene("new-filled", { path: "/document/new" }, async ({ page, t, language }) => {
  await takeTwoPhotos(page, t);
  await pressButton(page, t("common.done"));
  await pressButton(page, t("documents.type"));
  await page.getByRole("radio", { name: SAMPLES[language].type, exact: true }).click();
});

defineScene("unfinished", { path: "/documents" }, async ({ page, t, language, setOffline }) => {
  await setOffline(true);
  await pressButton(page, t("documents.new.title"));
  await page.getByLabel(t("documents.name")).fill(`${SAMPLES[language].name} `.repeat(8));
  await pressButton(page, t("common.close"));
  await page.getByText(t("documents.list.unfinished")).waitFor();
});

defineScene("empty", { isSignedOut: true }, async ({ page, t, gateway, signIn }) => {
  await signIn(await createEmployee(gateway), "/documents");
  await page.getByText(t("documents.list.empty.recent")).waitFor();
});

defineScene("unsaved-fields", { path: "/documents" }, async ({ page, t, language }) => {
  const { id, amount } = SAMPLES[language];
  await page.goto(`/document/${id}`);
  await pressButton(page, t("common.moreActions"));
  await pressButton(page, t("documents.card.editFields"));
  await page.getByRole("textbox", { name: amount }).fill("5100000");
  await pressButton(page, t("common.close"));
  await page.getByText(t("documents.card.unsavedFields")).waitFor();
});

defineScene("unsaved-read-only", { path: "/documents" }, async ({ page, t, language }) => {
  const { id, name, amount } = SAMPLES[language];
  await page.goto(`/document/${id}/fields`);
  await page.getByLabel(amount).fill("5100000");
  const action = {
    entity: "document",
    op: "delete",
    entityId: id,
    title: name,
    payload: {},
  } as const;
  await page.evaluate((deletion) => paraph.client.outbox.enqueueActions([deletion]), action);
  await page.getByText(t("documents.restrictions.failedItem")).waitFor();
});
