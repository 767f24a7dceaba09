import type { Page } from "@playwright/test";

import type { TFunction } from "@/i18n";

import { buildCompletionAction, buildStartTaskAction } from "../../test/support/outbox-actions";
import { buildNewVersion } from "../../test/sync/action-builders";
import type { Fixtures } from "../support/fixtures";
import { defineScene } from "./support/define-scene";

const TEXTS = {
  en: {
    subject: "Warehouse lease",
    comment: "Checked with Legal",
    task: "Check the delivery schedule",
  },
  ru: {
    subject: "Аренда склада",
    comment: "Проверено с юристами",
    task: "Проверить график поставок",
  },
};

type QueueContext = Pick<Fixtures, "language" | "setOffline"> & { page: Page; t: TFunction };

/** Leaves one change that the gateway refused and one that waits for a connection. */
async function fillQueue({ page, t, language, setOffline }: QueueContext) {
  const { subject, comment, task } = TEXTS[language];
  await page.getByText(t("profile.allSynced")).waitFor();
  await page.evaluate(
    (action) => paraph.client.outbox.enqueueActions([action]),
    buildCompletionAction({ id: "unknown", subject }, comment),
  );
  await page.getByText(t("errors.not_found")).waitFor();
  await setOffline(true);
  await page.evaluate(
    (action) => paraph.client.outbox.enqueueActions([action]),
    buildStartTaskAction(task),
  );
  await page.getByText(t("profile.waitingForConnection")).waitFor();
}

defineScene("queue", { isMain: true, path: "/profile" }, fillQueue);

defineScene("unsent-file", { path: "/profile" }, async ({ page, t, language }) => {
  await page.getByText(t("profile.allSynced")).waitFor();
  const version = await page.evaluate(() =>
    paraph.client.files.importFile({ fileName: "terms.txt", bytes: new Uint8Array([65]) }),
  );
  const actions = [version, version].map((file) => ({
    ...buildNewVersion("unknown", { version: file }),
    title: TEXTS[language].subject,
  }));
  await page.evaluate((items) => paraph.client.outbox.enqueueActions(items), actions);
  await page
    .getByRole("button", { name: t("profile.saveCopy") })
    .nth(1)
    .waitFor();
});

defineScene("discard", { path: "/profile" }, async (context) => {
  await fillQueue(context);
  await context.page.getByRole("button", { name: context.t("sync.discard") }).click();
});

defineScene("sign-out", { isMain: true, path: "/profile" }, async (context) => {
  await fillQueue(context);
  await context.page.getByRole("button", { name: context.t("profile.signOut.label") }).click();
});

defineScene("theme", { isMain: true, path: "/profile" }, async ({ page, t }) => {
  await page.getByRole("button", { name: t("profile.theme") }).click();
});

defineScene("password", { path: "/settings/password" }, async ({ page, t }) => {
  await page.getByRole("button", { name: t("common.save") }).click();
  await page.getByText(t("connect.passwordRequired")).waitFor();
});
