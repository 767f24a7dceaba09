import { randomUUID } from "node:crypto";

import type { Page } from "@playwright/test";

import { putDocumentFile } from "../../test/support/gateway-documents";
import { createEmployee } from "../../test/support/test-gateway";
import { getInboxRow } from "../support/assignments";
import type { Fixtures } from "../support/fixtures";
import { defineScene } from "./support/define-scene";

type Context = Fixtures & { page: Page };

const LONG_TEXTS = {
  en: "Supplementary agreement No. 14 to the framework contract for the supply, installation and commissioning of refrigeration equipment at the Yekaterinburg distribution centre",
  ru: "Дополнительное соглашение № 14 к рамочному договору на поставку, монтаж и пусконаладку холодильного оборудования распределительного центра в Екатеринбурге",
};

/** Signs in as a new employee who has a document and an approval with very long texts. */
async function signInWithLongTexts({ gateway, language, signIn }: Context) {
  const text = LONG_TEXTS[language];
  const user = await createEmployee(gateway);
  const file = {
    fileName: "agreement.txt",
    content: Buffer.from(text),
    name: text,
    authorId: "m.kuznetsova",
  };
  const documentId = await putDocumentFile(gateway, file);
  await gateway.integration.putTasks([
    {
      id: randomUUID(),
      kind: "approval",
      subject: text,
      body: `${text}. `.repeat(12),
      authorId: file.authorId,
      performerIds: [user.id],
      attachmentRefs: [{ kind: "document", refId: documentId }],
    },
  ]);
  await signIn(user);
  return { text, documentId };
}

defineScene("file-downloading", { isSignedOut: true }, async (context) => {
  await context.page.route(`${context.gateway.url}/files/*`, () => undefined);
  const { documentId } = await signInWithLongTexts(context);
  await context.page.goto(`/document/${documentId}/view`);
  await context.page.getByRole("progressbar").first().waitFor();
});

defineScene("long-text-assignment", { isSignedOut: true }, async (context) => {
  const { text } = await signInWithLongTexts(context);
  await getInboxRow(context.page, text).click();
  await context.page.getByText(context.t("taskRoute.history")).waitFor();
});

defineScene("long-text-card", { isSignedOut: true }, async (context) => {
  const { documentId } = await signInWithLongTexts(context);
  await context.page.goto(`/document/${documentId}`);
  await context.page.getByText(context.t("documents.card.versions")).waitFor();
});

defineScene("many-assignments", { isSignedOut: true }, async (context) => {
  const { page, gateway, language, signIn } = context;
  const user = await createEmployee(gateway);
  const task = { subject: LONG_TEXTS[language], authorId: "m.kuznetsova", performerIds: [user.id] };
  await gateway.integration.putTasks(
    Array.from({ length: 200 }, () => ({ ...task, id: randomUUID() })),
  );
  await signIn(user);
  await page.getByRole("radio", { name: /200/ }).first().waitFor();
});
