import { test as baseTest, expect, type Page } from "@playwright/test";

import { i18n, type TFunction } from "@/i18n";

import { createGatewayAdmin, type GatewayAdmin } from "../../dev/gateway/gateway-admin";
import type {} from "../../dev/preview-globals";

type User = { login: string; password: string };

export type Fixtures = {
  gateway: GatewayAdmin;
  language: "en" | "ru";
  t: TFunction;
  /** Signs in without the Connect screen, waits for the first sync and opens `path`. */
  signIn: (user: User, path?: string) => Promise<void>;
  /** Cuts the app off from the gateway. Unlike `context.setOffline`, the page can still reload. */
  setOffline: (isOffline: boolean) => Promise<void>;
};

export async function signInOnPage(
  page: Page,
  { serverUrl, login, password }: User & { serverUrl: string },
  path = "/",
): Promise<void> {
  await page.goto("/");
  await page.waitForFunction(() => "paraph" in globalThis);
  const outcome = await page.evaluate(
    async (credentials) => {
      await paraph.client.signIn(credentials);
      return paraph.client.requestSync("manual");
    },
    { serverUrl, login, password },
  );
  expect(outcome).toBe("synced");
  await page.goto(path);
}

export const test = baseTest.extend<Fixtures>({
  baseURL: process.env.PREVIEW_URL,
  page: async ({ page }, provide) => {
    const uncaughtErrors: Error[] = [];
    page.on("pageerror", (error) => uncaughtErrors.push(error));
    await provide(page);
    expect(uncaughtErrors).toEqual([]);
  },
  // oxlint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  gateway: async ({}, provide) => {
    const { settings, apiKey } = JSON.parse(process.env.TEST_GATEWAY ?? "{}");
    await provide(createGatewayAdmin(settings, apiKey));
  },
  language: ({ locale }, provide) => provide(locale?.startsWith("ru") ? "ru" : "en"),
  t: ({ language }, provide) => provide(i18n.getFixedT(language)),
  signIn: ({ page, gateway }, provide) =>
    provide((user, path) => signInOnPage(page, { serverUrl: gateway.url, ...user }, path)),
  setOffline: ({ page }, provide) =>
    provide(async (isOffline) => {
      await page.waitForFunction(() => "paraph" in globalThis);
      await page.evaluate((isOn) => paraph.setOfflineSwitch(isOn), isOffline);
    }),
});

export { expect };
