import type { Page } from "@playwright/test";

import type { TFunction } from "@/i18n";

import { defineScene } from "./support/define-scene";

const SETTINGS = { path: "/settings/app-lock" };

async function removePasscode(page: Page) {
  await page.evaluate(() => localStorage.setItem("preview.noPasscode", "true"));
  await page.reload();
}

/** Scenes share one gateway, so only this page's answers require the lock. */
async function requireLock(page: Page, gatewayUrl: string) {
  await page.route(`${gatewayUrl}/sync*`, async (route) => {
    const response = await route.fetch();
    const json = await response.json();
    json.deviceStatus.isAppLockRequired = true;
    await route.fulfill({ response, json });
  });
}

async function turnLockOn(page: Page, t: TFunction) {
  page.once("dialog", (dialog) => void dialog.accept());
  await page.getByRole("switch", { name: t("security.switchLabel") }).click();
  await page.getByRole("switch", { checked: true }).waitFor();
}

defineScene("settings", SETTINGS, ({ page, t }) => turnLockOn(page, t));

defineScene("no-passcode", SETTINGS, async ({ page, t }) => {
  await removePasscode(page);
  await page.getByText(t("security.noPasscode")).waitFor();
});

defineScene("locked", { ...SETTINGS, isMain: true }, async ({ page, t }) => {
  await turnLockOn(page, t);
  await page.reload();
  await page.getByText(t("security.locked.title")).waitFor();
});

defineScene("passcode-required", {}, async ({ page, t, gateway }) => {
  await requireLock(page, gateway.url);
  await removePasscode(page);
  await page.getByText(t("security.passcodeRequired.title")).waitFor();
});
