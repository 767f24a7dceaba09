import { AxeBuilder } from "@axe-core/playwright";
import type { Page } from "@playwright/test";

import { DEMO_ACCOUNTS } from "../dev/demo-organisation/accounts";
import { getInboxRow } from "./support/assignments";
import { expect, test } from "./support/fixtures";

const VARIANTS = [
  { locale: "en-GB", colorScheme: "light" },
  { locale: "ru-RU", colorScheme: "dark" },
] as const;

const SAMPLES = {
  en: { subject: "Supply contract with Severstroy", documentName: "Supply contract" },
  ru: { subject: "Договор перевозки с «УралТрансЛогистик»", documentName: "Договор перевозки" },
};

/** Axe's best-practice rules are about web landmarks, which a phone screen does not have. */
const WCAG_TAGS = ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa", "wcag22aa"];

async function expectNoViolations(page: Page, screenName: string) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ["violations"] })
    .withTags(WCAG_TAGS)
    .setLegacyMode()
    .analyze();
  const descriptions = violations.map(({ id, nodes }) => `${id}: ${nodes[0]?.html}`);
  expect.soft(descriptions, screenName).toEqual([]);
}

function clickButton(page: Page, name: string) {
  return page.getByRole("button", { name, exact: true }).click();
}

for (const variant of VARIANTS) {
  test.describe(`${variant.locale}, ${variant.colorScheme}`, () => {
    test.use({ ...variant, contextOptions: { reducedMotion: "reduce" } });

    test("the main screens pass axe", async ({ page, t, language, signIn, setOffline }) => {
      const { subject, documentName } = SAMPLES[language];
      await page.goto("/");
      await page.getByText(t("connect.title")).waitFor();
      await expectNoViolations(page, "Connect");

      await signIn(DEMO_ACCOUNTS[language]);
      await getInboxRow(page, subject).waitFor();
      await setOffline(true);
      await expectNoViolations(page, "Inbox");

      await getInboxRow(page, subject).click();
      await page.getByText(t("taskRoute.history")).waitFor();
      await expectNoViolations(page, "Assignment");
      await clickButton(page, t("common.back"));

      await page.getByRole("tab", { name: t("shell.tabs.tasks") }).click();
      await page.getByRole("radio", { name: t("tasks.filters.drafts") }).waitFor();
      await expectNoViolations(page, "Tasks");

      await clickButton(page, t("tasks.newTask"));
      await page.getByText(t("tasks.editor.performers")).waitFor();
      await expectNoViolations(page, "Task editor");
      await clickButton(page, t("common.close"));

      await page.getByRole("tab", { name: t("shell.tabs.search") }).click();
      await page.getByText(t("search.startHint")).waitFor();
      await expectNoViolations(page, "Search");

      await page.getByRole("tab", { name: t("shell.tabs.profile") }).click();
      await page.getByText(t("profile.theme")).waitFor();
      await expectNoViolations(page, "Profile");

      await page.getByRole("tab", { name: t("shell.tabs.documents") }).click();
      const documentRow = page.getByRole("button", { name: new RegExp(`^${documentName}`) });
      await documentRow.waitFor();
      await expectNoViolations(page, "Documents");

      await documentRow.click();
      await page.getByText(t("documents.card.versions")).waitFor();
      await expectNoViolations(page, "Document card");

      await clickButton(page, t("signing.sign"));
      await page.getByRole("radiogroup", { name: t("signing.kindLabel") }).waitFor();
      await expectNoViolations(page, "Sign sheet");
    });
  });
}
