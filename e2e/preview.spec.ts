import { createEmployee } from "../test/support/test-gateway";
import { expect, test } from "./support/fixtures";

test("the preview keeps the account through a reload while offline", async ({
  page,
  gateway,
  signIn,
  setOffline,
}) => {
  await signIn(await createEmployee(gateway, "Nina Ford"), "/profile");
  await setOffline(true);

  await page.reload();

  await expect(page.getByText("Nina Ford")).toBeVisible();
  expect(await page.evaluate(() => paraph.client.requestSync("manual"))).toBe("offline");
});

test("the app syncs when the browser comes back online", async ({
  page,
  context,
  gateway,
  signIn,
  t,
}) => {
  await signIn(await createEmployee(gateway), "/profile");
  await expect(page.getByText(t("profile.allSynced"))).toBeVisible();
  await context.setOffline(true);
  await page.evaluate(() => paraph.client.requestSync("manual"));

  // The timeout is shorter than the interval at which the app polls while offline.
  const syncResponse = page.waitForResponse(/\/sync\?/, { timeout: 15_000 });
  await context.setOffline(false);

  expect((await syncResponse).ok()).toBe(true);
});
