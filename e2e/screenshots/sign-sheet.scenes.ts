import type { Page } from "@playwright/test";

import { importDocument } from "../../test/support/signing";
import { createEmployee } from "../../test/support/test-gateway";
import { enrolDevice } from "../support/enrol-device";
import type { Fixtures } from "../support/fixtures";
import { defineScene } from "./support/define-scene";

type Context = Fixtures & { page: Page };

const CARD_PATHS = { en: "/document/supply-contract", ru: "/document/freight-contract" };
const path = "/settings/certificates";

async function openSheet({ page, t, language }: Context, cardPath = CARD_PATHS[language]) {
  await page.goto(cardPath);
  await page.getByRole("button", { name: t("signing.sign"), exact: true }).click();
  await page.getByRole("radiogroup", { name: t("signing.kindLabel") }).waitFor();
}

defineScene("device", { isMain: true, path }, async (context) => {
  await enrolDevice(context, context.account.password);
  await openSheet(context);
  await context.page.getByLabel(context.t("signing.pin")).fill("135790");
});

defineScene("wrong-pin", { path }, async (context) => {
  const { page, t, account } = context;
  await enrolDevice(context, account.password);
  await openSheet(context);
  await page.getByLabel(t("signing.pin")).fill("000000");
  await page.keyboard.press("Enter");
  await page.getByText(t("signing.errors.wrongPin", { count: 4 })).waitFor();
});

defineScene("no-licence", {}, openSheet);

defineScene("no-certificate", { isSignedOut: true }, async (context) => {
  const user = await createEmployee(context.gateway);
  const documentId = await importDocument(context.gateway, { authorId: user.id });
  await context.signIn(user);
  await openSheet(context, `/document/${documentId}`);
});

defineScene("pending", {}, async (context) => {
  const { page, t, setOffline } = context;
  await openSheet(context);
  await setOffline(true);
  await page
    .getByRole("dialog")
    .getByRole("button", { name: t("signing.sign") })
    .click();
  await page.getByText(t("signing.validity.pending")).scrollIntoViewIfNeeded();
});

defineScene("signature-details", { isMain: true }, async ({ page, t, language }) => {
  await page.goto(CARD_PATHS[language]);
  await page.getByText(t("signing.newerVersion")).click();
  await page.getByText(t("signing.receivedAt")).waitFor();
});
