import { defineScene } from "./support/define-scene";

const QUERIES = { en: "in", ru: "ра" };

defineScene("start", { path: "/search" }, async ({ page, t }) => {
  await page.getByText(t("search.start")).waitFor();
});

defineScene("results", { isMain: true, path: "/search" }, async ({ page, t, language }) => {
  await page.getByRole("searchbox").fill(QUERIES[language]);
  await page.getByText(t("search.sections.documents")).first().waitFor();
});

defineScene("offline", { isMain: true, path: "/search" }, async ({ page, t, setOffline }) => {
  await setOffline(true);
  await page.getByRole("searchbox").fill("2027/0");
  await page.getByText(t("search.offline")).waitFor();
});

defineScene("gateway", { path: "/search" }, async ({ page, t }) => {
  await page.getByRole("searchbox").fill("П-");
  await page.getByText(t("search.sections.gateway")).waitFor();
});

defineScene("no-matches", { path: "/search" }, async ({ page, t }) => {
  await page.getByRole("searchbox").fill("1999/777");
  await page.getByText(t("search.noMatches")).waitFor();
});

defineScene("recent", { path: "/search" }, async ({ page, t }) => {
  for (const query of ["Д-2026/233", "Вх-1192", "2027"]) {
    await page.getByRole("searchbox").fill(query);
    await page.getByRole("searchbox").press("Enter");
  }
  await page.getByRole("button", { name: t("common.clear") }).click();
  await page.getByText(t("search.recent")).waitFor();
});
