import { createEmployee } from "../../test/support/test-gateway";
import { defineScene } from "./support/define-scene";

defineScene("notices", { isMain: true, path: "/notices" }, async ({ page, t }) => {
  await page.getByRole("button", { name: t("notifications.notices.markAllRead") }).waitFor();
});

defineScene("notices-empty", { isSignedOut: true }, async ({ page, t, gateway, signIn }) => {
  await signIn(await createEmployee(gateway), "/notices");
  await page.getByText(t("notifications.notices.emptyTitle")).waitFor();
});

defineScene("settings", { path: "/settings/notifications" }, async ({ page, t }) => {
  await page.getByText(t("notifications.settings.reminder")).waitFor();
});
