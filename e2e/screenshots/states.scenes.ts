import type { Page } from "@playwright/test";

import { DENY_PERMISSIONS_KEY } from "../../dev/adapters/preview-permissions";
import type { Fixtures } from "../support/fixtures";
import { defineScene } from "./support/define-scene";
import { buildProblemResponse } from "./support/problem-response";

type Context = Fixtures & { page: Page };

async function failSync({ page, gateway }: Context, status: number, code: string) {
  await page.getByRole("tablist").waitFor();
  await page.route(`${gateway.url}/sync*`, (route) =>
    route.fulfill(buildProblemResponse(status, code)),
  );
  await page.evaluate(() => paraph.client.requestSync("manual"));
}

async function openWithoutPermissions({ page }: Context, path: string) {
  await page.evaluate((key) => localStorage.setItem(key, "true"), DENY_PERMISSIONS_KEY);
  await page.goto(path);
}

defineScene("notifications-denied", {}, async (context) => {
  await openWithoutPermissions(context, "/");
  await context.page.getByText(context.t("notifications.permission.title")).waitFor();
});

defineScene("camera-denied", {}, async (context) => {
  const { page, t } = context;
  await openWithoutPermissions(context, "/document/new");
  await page.getByRole("button", { name: t("documents.new.sources.camera") }).click();
  await page.getByText(t("documents.new.cameraDenied")).waitFor();
});

defineScene("inbox-session-expired", { isMain: true }, async (context) => {
  await failSync(context, 401, "session_expired");
  await context.page.getByText(context.t("sync.banner.sessionExpired")).waitFor();
});

defineScene("tasks-server-error", { path: "/tasks" }, async (context) => {
  await failSync(context, 500, "internal_error");
  await context.page.getByText(context.t("sync.banner.gatewayFailure")).waitFor();
});

defineScene("card-loading", {}, async ({ page, t, gateway }) => {
  await page.route(`${gateway.url}/documents/*`, () => undefined);
  await page.goto("/document/not-cached");
  await page.getByLabel(t("common.loading")).waitFor();
});

defineScene("card-failed", {}, async ({ page, t, gateway }) => {
  await page.route(`${gateway.url}/documents/*`, (route) =>
    route.fulfill(buildProblemResponse(500, "internal_error")),
  );
  await page.goto("/document/not-cached");
  await page.getByText(t("documents.card.notLoaded")).waitFor();
});
