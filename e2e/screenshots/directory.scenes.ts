import { defineScene } from "./support/define-scene";

defineScene("directories", { path: "/directories" }, async ({ page, t }) => {
  await page.getByRole("heading", { name: t("directory.title") }).waitFor();
});

defineScene("search", { isMain: true, path: "/directories" }, async ({ page, t, language }) => {
  await page.getByRole("searchbox").fill(language === "ru" ? "ООО" : "LLC");
  const row = page.getByRole("button", { name: /ООО|LLC/ }).first();
  await row.waitFor();
  if (await page.getByText(t("directory.noSelection")).isVisible()) await row.click();
});

defineScene("no-matches", { path: "/directories" }, async ({ page, t }) => {
  await page.getByRole("searchbox").fill("qwerty");
  await page.getByText(t("directory.noMatches")).waitFor();
});

defineScene("record", {}, async ({ page, t, language }) => {
  await page.goto(language === "ru" ? "/record/uraltrans" : "/record/severstroy");
  await page.getByRole("button", { name: t("directory.send") }).waitFor();
});
