import { createEmployee } from "../../test/support/test-gateway";
import { dragRow, getInboxRow } from "../support/assignments";
import { defineScene } from "./support/define-scene";

const REVIEW_SUBJECTS = { en: "Travel policy for 2027", ru: "Положение об удалённой работе" };

defineScene("list", { isMain: true }, async ({ page, language }) => {
  await getInboxRow(page, REVIEW_SUBJECTS[language]).waitFor();
});

defineScene("swipe", {}, async ({ page, language, setOffline }) => {
  await setOffline(true);
  await dragRow(page, getInboxRow(page, REVIEW_SUBJECTS[language]));
});

defineScene("done-pending", {}, async ({ page, t, language, setOffline }) => {
  await setOffline(true);
  await getInboxRow(page, REVIEW_SUBJECTS[language]).click();
  await page.getByRole("button", { name: t("assignments.actions.complete"), exact: true }).click();
  await page.getByRole("radio", { name: t("inbox.filters.done") }).click();
});

defineScene("selection", { isMain: true }, async ({ page, t, language }) => {
  await getInboxRow(page, REVIEW_SUBJECTS[language]).click({ delay: 900 });
  await page.getByRole("button", { name: t("inbox.selection.all") }).click();
});

defineScene("selection-reject", {}, async ({ page, t, language }) => {
  await getInboxRow(page, REVIEW_SUBJECTS[language]).click({ delay: 900 });
  await page.getByRole("button", { name: t("inbox.selection.all") }).click();
  await page.getByRole("button", { name: t("assignments.actions.reject") }).click();
  await page.getByLabel(t("assignments.comment.labels.rejected")).waitFor();
});

defineScene("sorting", {}, async ({ page, t }) => {
  await page.getByRole("button", { name: t("inbox.sort.title") }).click();
});

defineScene("no-matches", {}, async ({ page, t }) => {
  await page.getByRole("button", { name: t("inbox.search.open") }).click();
  await page.getByRole("searchbox").fill("2031");
  await page.getByText(t("inbox.empty.noMatches")).waitFor();
});

defineScene("empty", { isSignedOut: true }, async ({ page, t, gateway, signIn }) => {
  await signIn(await createEmployee(gateway));
  await page.getByText(t("inbox.empty.title")).waitFor();
});
