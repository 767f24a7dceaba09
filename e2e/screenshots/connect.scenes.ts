import type { Page } from "@playwright/test";

import type { TFunction } from "@/i18n";

import { defineScene } from "./support/define-scene";
import { buildProblemResponse } from "./support/problem-response";

async function submitForm(
  page: Page,
  t: TFunction,
  address: string,
  user: { login: string; password: string },
) {
  await page.getByLabel(t("connect.address")).fill(address);
  await page.getByLabel(t("connect.login"), { exact: true }).fill(user.login);
  await page.getByLabel(t("connect.password"), { exact: true }).fill(user.password);
  await page.getByRole("button", { name: t("connect.signIn") }).click();
}

defineScene(
  "wrong-credentials",
  { isMain: true, isSignedOut: true },
  async ({ page, t, gateway }) => {
    await submitForm(page, t, gateway.url, { login: "a.belov", password: "mistyped-password" });
    await page.getByText(t("errors.wrong_credentials")).waitFor();
    await page.getByText(/Vektor Group/).waitFor();
  },
);

defineScene(
  "unreachable",
  { isSignedOut: true },
  async ({ page, t, gateway, account, setOffline }) => {
    await setOffline(true);
    await submitForm(page, t, gateway.url, account);
    await page.getByText(t("errors.gateway_unreachable")).waitFor();
  },
);

defineScene("new-password", { isSignedOut: true }, async ({ page, t, gateway, account }) => {
  await page.route("**/auth/login", (route) =>
    route.fulfill(buildProblemResponse(403, "password_change_required")),
  );
  await submitForm(page, t, gateway.url, account);
  await page.getByText(t("connect.newPassword.title")).waitFor();
});

defineScene("initial-sync", { isSignedOut: true }, async ({ page, t, gateway, account }) => {
  await page.route(`${gateway.url}/sync*`, () => undefined);
  await submitForm(page, t, gateway.url, account);
  await page.getByText(t("connect.initialSync.title")).waitFor();
});

defineScene("session-expired", { path: "/sign-in" }, async ({ page, t }) => {
  await page.getByText(t("connect.expired.title")).waitFor();
});

defineScene("unknown-link", { path: "/no/such/screen" }, async ({ page, t }) => {
  await page.getByText(t("shell.notFound.title")).waitFor();
});
