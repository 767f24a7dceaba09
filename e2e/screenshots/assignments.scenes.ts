import { randomUUID } from "node:crypto";

import type { Page } from "@playwright/test";

import { createEmployee } from "../../test/support/test-gateway";
import { createAssignment, getInboxRow } from "../support/assignments";
import type { Fixtures } from "../support/fixtures";
import { defineScene } from "./support/define-scene";

const SUBJECTS = {
  en: "Supply contract with Severstroy",
  ru: "Договор перевозки с «УралТрансЛогистик»",
};

const ALL_READY_PATTERN = /\b(\d+) (of|из) \1\b/;

type Context = Fixtures & { page: Page };

function clickButton(page: Page, name: string) {
  return page.getByRole("button", { name, exact: true }).click();
}

/** Offline, so that the shared demo account stays unread, and after its files have arrived. */
async function openDemoApproval({ page, language, setOffline }: Context) {
  await page.getByText(ALL_READY_PATTERN).waitFor({ timeout: 60_000 });
  await setOffline(true);
  await getInboxRow(page, SUBJECTS[language]).click();
}

/** Returns the function that adds a version to the attached document on the gateway. */
async function openOwnApproval({ page, gateway, language, signIn }: Context) {
  const subject = SUBJECTS[language];
  const document = { id: randomUUID(), typeId: "memo", name: subject, authorId: "m.kuznetsova" };
  const versions: { id: string; fileName: string; mime: string }[] = [];
  async function addVersion() {
    const id = randomUUID();
    await gateway.integration.putFile(id, Buffer.from(`${subject} ${id}`));
    versions.push({ id, fileName: "contract.txt", mime: "text/plain" });
    await gateway.integration.putDocuments([{ ...document, versions }]);
  }
  await addVersion();
  const attachmentRefs = [{ kind: "document" as const, refId: document.id }];
  const { user } = await createAssignment(gateway, { subject, kind: "approval", attachmentRefs });
  await signIn(user);
  await getInboxRow(page, subject).click();
  return addVersion;
}

defineScene("approval", { isMain: true }, async (context) => {
  await openDemoApproval(context);
  await context.page.getByText(context.t("taskRoute.history")).waitFor();
  await context.page.waitForTimeout(2000);
});

defineScene("reject", {}, async (context) => {
  await openDemoApproval(context);
  await clickButton(context.page, context.t("assignments.actions.reject"));
  await clickButton(context.page, context.t("assignments.confirm.rejected"));
});

defineScene("forward", {}, async (context) => {
  await openDemoApproval(context);
  await clickButton(context.page, context.t("common.moreActions"));
  await clickButton(context.page, context.t("assignments.actions.forward"));
});

defineScene("document-changed", { isSignedOut: true }, async (context) => {
  const addVersion = await openOwnApproval(context);
  await addVersion();
  await context.page.evaluate(() => paraph.client.requestSync("manual"));
});

defineScene("refused", { isSignedOut: true }, async (context) => {
  const { page, t, language, setOffline } = context;
  const addVersion = await openOwnApproval(context);
  await setOffline(true);
  await page.getByLabel(t("assignments.comment.label"), { exact: true }).fill("OK");
  await clickButton(page, t("assignments.actions.approve"));
  await addVersion();
  await page.getByText(t("common.undo"), { exact: true }).waitFor({ state: "detached" });
  await setOffline(false);
  await getInboxRow(page, SUBJECTS[language]).click();
});

defineScene("withdrawn", { isSignedOut: true }, async ({ page, t, gateway, language, signIn }) => {
  const user = await createEmployee(gateway);
  const completedAt = new Date().toISOString();
  await createAssignment(gateway, {
    subject: SUBJECTS[language],
    kind: "approval",
    performerIds: [user.id, "o.novikova"],
    createdAt: completedAt,
    results: [{ performerId: "o.novikova", result: "rejected", comment: "4.1", completedAt }],
  });
  await signIn(user);
  await page.getByRole("radio", { name: t("inbox.filters.done") }).click();
  await getInboxRow(page, SUBJECTS[language]).click();
});

defineScene("not-found", { path: "/assignment/unknown" }, async ({ page, t }) => {
  await page.getByText(t("assignments.missing.notFound")).waitFor();
});
