import type { Page } from "@playwright/test";

import type { TFunction } from "@/i18n";

import { createEmployee } from "../../test/support/test-gateway";
import { defineScene } from "./support/define-scene";

const SEQUENTIAL_TASK_IDS = { en: "approve-budget", ru: "approve-saturday-shift" };
const SUBJECTS = { en: "Check the delivery schedule", ru: "Проверить график поставок" };

async function fillTask(page: Page, t: TFunction, subject: string, performerCount: number) {
  await page.getByLabel(t("tasks.editor.subject"), { exact: true }).fill(subject);
  await page.getByRole("button", { name: t("tasks.editor.choosePerformers") }).click();
  for (let index = 0; index < performerCount; index++)
    await page.getByRole("checkbox").nth(index).click();
  await page.getByRole("button", { name: t("common.done") }).click();
  await page.getByRole("searchbox").waitFor({ state: "hidden" });
}

defineScene("list", { isMain: true, path: "/tasks" }, async ({ page, t }) => {
  const row = page.getByRole("button", {
    name: t("tasks.progress", { doneCount: 1, totalCount: 3 }),
  });
  await row.waitFor();
  if (await page.getByText(t("tasks.list.noSelection")).isVisible()) await row.click();
});

defineScene("list-offline", { path: "/tasks" }, async ({ page, t, language, setOffline }) => {
  await setOffline(true);
  for (const intent of ["start", "saveDraft"] as const) {
    await page.getByRole("button", { name: t("tasks.newTask") }).click();
    await fillTask(page, t, SUBJECTS[language], 2);
    await page.getByRole("button", { name: t(`tasks.intents.${intent}`), exact: true }).click();
  }
  await page.getByText(t("tasks.submitted.saveDraft")).waitFor();
});

defineScene("list-empty", { isSignedOut: true }, async ({ page, t, gateway, signIn }) => {
  await signIn(await createEmployee(gateway), "/tasks");
  await page.getByText(t("tasks.empty.active")).waitFor();
});

defineScene("detail", { isMain: true }, async ({ page, t, language }) => {
  await page.goto(`/task/${SEQUENTIAL_TASK_IDS[language]}`);
  await page.getByText(t("taskRoute.history")).waitFor();
});

defineScene("abort", {}, async ({ page, t, language }) => {
  await page.goto(`/task/${SEQUENTIAL_TASK_IDS[language]}`);
  await page.getByRole("button", { name: t("tasks.detail.abort") }).click();
  await page.getByText(t("tasks.detail.abortTitle")).waitFor();
});

defineScene(
  "detail-refused",
  { path: "/send?documentIds=unavailable" },
  async ({ page, t, language }) => {
    await fillTask(page, t, SUBJECTS[language], 1);
    await page.getByRole("button", { name: t("tasks.intents.send"), exact: true }).click();
    await page.getByRole("button", { name: t("tasks.open"), exact: true }).click();
    await page.getByRole("button", { name: t("tasks.detail.correct") }).waitFor();
  },
);

defineScene("not-found", { path: "/task/unknown" }, async ({ page, t }) => {
  await page.getByText(t("tasks.missing.notFound")).waitFor();
});

defineScene("editor-error", { isMain: true, path: "/task/new" }, async ({ page, t, language }) => {
  await page.getByLabel(t("tasks.editor.subject"), { exact: true }).fill(SUBJECTS[language]);
  await page.getByRole("radio", { name: t("tasks.deadlines.tomorrow") }).click();
  await page.getByRole("button", { name: t("tasks.intents.start") }).click();
  await page.getByText(t("tasks.errors.noPerformer")).waitFor();
});

defineScene("subtask-route", { isMain: true }, async ({ page, t, language }) => {
  await page.goto(`/task/new?parentTaskId=${SEQUENTIAL_TASK_IDS[language]}`);
  await fillTask(page, t, SUBJECTS[language], 3);
  await page.getByRole("radio", { name: t("tasks.routings.sequential") }).click();
  await page.getByRole("button", { name: t("tasks.editor.attach") }).scrollIntoViewIfNeeded();
});

defineScene("deadline-picker", { path: "/task/new" }, async ({ page, t }) => {
  await page.getByRole("radio", { name: t("tasks.deadlines.custom") }).click();
  await page.getByRole("button", { name: t("common.done") }).waitFor();
});

defineScene("attachment-picker", { path: "/task/new" }, async ({ page, t }) => {
  await page.getByRole("button", { name: t("tasks.editor.attach") }).click();
  await page.getByRole("checkbox").nth(1).click();
});

defineScene(
  "attachment-search",
  { path: "/task/new" },
  async ({ page, t, language, setOffline }) => {
    await page.getByRole("button", { name: t("tasks.editor.attach") }).click();
    await setOffline(true);
    await page
      .getByLabel(t("attachments.picker.search"))
      .fill(language === "en" ? "contract" : "договор");
    await page.getByText(t("search.offline")).waitFor();
  },
);

defineScene("send", { path: "/send?recordIds=severstroy,uraltrans" }, async ({ page, t }) => {
  await page.getByText(t("tasks.editor.recipients")).waitFor();
});
