import { defineScene } from "./support/define-scene";

defineScene("storage", { isMain: true, path: "/settings/storage" }, async ({ page, t }) => {
  await page.getByText(t("files.storage.wifiOnly")).waitFor();
  await page.evaluate(() =>
    paraph.client.requestSync("manual").then(paraph.client.files.prefetchFiles),
  );
});
