import { createEmployee } from "../test/support/test-gateway";
import { expect, signInOnPage, test } from "./support/fixtures";

test("a task reaches its performer and the decision comes back, without a refresh", async ({
  page,
  browser,
  baseURL,
  gateway,
  signIn,
}) => {
  const subject = "Approve the office move";
  const performer = await createEmployee(gateway, "Roman Tarasov");
  const performerContext = await browser.newContext({ baseURL, locale: "en-GB" });
  const performerPage = await performerContext.newPage();
  await signInOnPage(performerPage, { serverUrl: gateway.url, ...performer });
  await expect(performerPage.getByText("No assignments")).toBeVisible();
  await signIn(await createEmployee(gateway), "/tasks");

  await page.getByRole("button", { name: "New task" }).click();
  await page.getByRole("radio", { name: "Approval" }).click();
  await page.getByLabel("Subject", { exact: true }).fill(subject);
  await page.getByRole("button", { name: "Choose colleagues" }).click();
  await page.getByRole("searchbox").fill(performer.name);
  await page.getByRole("checkbox", { name: performer.name }).click();
  await page.getByRole("button", { name: "Done" }).click();
  await page.getByRole("button", { name: "Start" }).click();
  await page.getByRole("button", { name: subject }).click();
  await expect(page.getByText(`Waiting for ${performer.name}`)).toBeVisible();

  await performerPage.getByRole("button", { name: new RegExp(`${subject}.*Approval`) }).click();
  await performerPage.getByLabel("Comment").fill("Agreed for March");
  await performerPage.getByRole("button", { name: "Approve", exact: true }).click();

  // The decision is held for the Undo period before it is sent.
  await expect(page.getByText(`${performer.name} approved`).first()).toBeVisible({
    timeout: 20_000,
  });
  await expect(page.getByText("Agreed for March").first()).toBeVisible();
  await performerContext.close();
});
