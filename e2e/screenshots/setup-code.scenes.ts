import type { Page } from "@playwright/test";

import type { TFunction } from "@/i18n";

import { defineScene } from "./support/define-scene";

async function scanCode(page: Page, t: TFunction, text: string) {
  await page.getByRole("button", { name: t("connect.setup.scan") }).click();
  await page.getByLabel("QR code text").fill(text);
  await page.getByLabel("QR code text").press("Enter");
}

defineScene("filled", { isMain: true, isSignedOut: true }, async ({ page, t, gateway }) => {
  await scanCode(page, t, `paraph://connect?server=${encodeURIComponent(gateway.url)}`);
  await page.getByText(/Vektor Group/).waitFor();
});

defineScene("foreign-code", { isSignedOut: true }, async ({ page, t }) => {
  await scanCode(page, t, "WIFI:S:Office;;");
  await page.getByText(t("connect.setup.foreignCode")).waitFor();
});

defineScene("invalid-link", { isSignedOut: true, path: "/connect?server=a%20b" }, ({ page, t }) =>
  page.getByText(t("connect.setup.invalid")).waitFor(),
);
