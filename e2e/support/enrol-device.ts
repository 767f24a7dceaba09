import type { Page } from "@playwright/test";

import type { Fixtures } from "./fixtures";

export const TEST_PIN = "135790";

type Context = Pick<Fixtures, "gateway" | "t"> & { page: Page };

export async function assignProviderLicence({ page, gateway }: Context) {
  await page.waitForFunction(() => "paraph" in globalThis);
  const deviceId = await page.evaluate(async () => {
    await paraph.client.load();
    return paraph.client.store.getState().account!.deviceId;
  });
  await gateway.runCommand("provider-licence:assign", deviceId);
  await page.evaluate(() => paraph.client.requestSync("manual"));
}

/** Starts and ends on the Certificates screen. */
export async function enrolDevice(context: Context, password: string) {
  const { page, t } = context;
  await assignProviderLicence(context);
  await page.getByRole("button", { name: t("signing.enrol.action") }).click();
  await page.getByLabel(t("signing.enrol.secret")).fill(password);
  await page.getByLabel(t("signing.newPin")).fill(TEST_PIN);
  await page.getByLabel(t("signing.repeatPin")).fill(TEST_PIN);
  await page.getByRole("button", { name: t("signing.enrol.submit") }).click();
  await page.getByRole("button", { name: t("signing.changePin.title") }).waitFor();
}
