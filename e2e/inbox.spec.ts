import { createEmployee } from "../test/support/test-gateway";
import { createAssignment, dragRow, getInboxRow } from "./support/assignments";
import { expect, test } from "./support/fixtures";

const SUBJECT = "Approve the budget";

test("keeps an offline decision over a reload and delivers it once online", async ({
  page,
  gateway,
  setOffline,
}) => {
  const { user, taskId } = await createAssignment(gateway, { subject: SUBJECT, kind: "approval" });
  const row = getInboxRow(page, SUBJECT);

  await test.step("sign in", async () => {
    await page.goto("/");
    await page.getByLabel("Gateway address").fill(gateway.url);
    await page.getByLabel("Login", { exact: true }).fill(user.login);
    await page.getByLabel("Password", { exact: true }).fill(user.password);
    await page.getByRole("button", { name: "Sign in" }).click();
    await expect(page.getByText(/^Last sync today/)).toBeVisible();
  });

  await test.step("decide offline and reload", async () => {
    await setOffline(true);
    await row.click();
    await page.getByLabel("Comment", { exact: true }).fill("Within the plan");
    await page.getByRole("button", { name: "Approve", exact: true }).click();
    await expect(page.getByText("No assignments")).toBeVisible();
    // The address changes after the screen does, and the reload uses the address.
    await expect(page).toHaveURL("/");
    await page.reload();
    await expect(page.getByText("1 change will sync later")).toBeVisible();
    await page.getByRole("radio", { name: "Done" }).click();
    await expect(row).toHaveAccessibleName(/Approved, Pending$/);
  });

  await test.step("get a warning at sign-out", async () => {
    await page.getByRole("tab", { name: "Profile" }).click();
    await page.getByRole("button", { name: "Sign out" }).click();
    await expect(page.getByText("1 change has not been synced")).toBeVisible();
    await page.getByRole("button", { name: "Cancel" }).click();
    await page.getByRole("tab", { name: "Inbox" }).click();
  });

  await test.step("reconnect", async () => {
    await setOffline(false);
    await expect(row).toHaveAccessibleName(/Approved$/, { timeout: 60_000 });
    expect(await gateway.integration.getTask(taskId)).toMatchObject({
      steps: [{ result: "approved", resultComment: "Within the plan" }],
    });
  });
});

test("approves with a swipe and takes it back with Undo", async ({ page, gateway, signIn }) => {
  const { user } = await createAssignment(gateway, { subject: SUBJECT, kind: "approval" });
  await signIn(user);

  await dragRow(page, getInboxRow(page, SUBJECT));
  await page.mouse.up();

  await expect(page.getByText("No assignments")).toBeVisible();
  await page.getByRole("button", { name: "Undo" }).click();
  await expect(getInboxRow(page, SUBJECT)).toHaveAccessibleName(/Unread$/);
});

test("lists Done after the last active assignment was decided on its screen", async ({
  page,
  gateway,
  signIn,
}) => {
  const { user } = await createAssignment(gateway, { subject: SUBJECT });
  await signIn(user);
  await getInboxRow(page, SUBJECT).click();
  await page.getByRole("button", { name: "Complete", exact: true }).click();
  await expect(page.getByText("No assignments")).toBeVisible();

  await page.getByRole("radio", { name: "Done" }).click();

  await expect(getInboxRow(page, SUBJECT)).toBeVisible();
});

test("lists an assignment that arrived while the empty Inbox was hidden", async ({
  page,
  gateway,
  signIn,
}) => {
  const user = await createEmployee(gateway);
  await signIn(user);
  await page.getByRole("button", { name: /^Notices/ }).click();
  await createAssignment(gateway, { subject: SUBJECT, performerIds: [user.id] });
  await page.evaluate(() => paraph.client.requestSync("manual"));

  await page.getByRole("button", { name: "Back" }).click();

  await expect(getInboxRow(page, SUBJECT)).toBeVisible();
});
