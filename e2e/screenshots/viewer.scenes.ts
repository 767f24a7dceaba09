import { readFileSync } from "node:fs";
import path from "node:path";

import { DEV_DIRECTORY } from "../../dev/project-paths";
import { putDocumentFile } from "../../test/support/gateway-documents";
import { createEmployee } from "../../test/support/test-gateway";
import { openFile } from "../support/open-file";
import { defineScene } from "./support/define-scene";

const NAMES = { en: "Supply contract", ru: "Договор поставки с ООО «Северстрой»" };
const PLAIN_TEXT =
  "Site visit, 9 January\n\nThe roof of bay 3 leaks above rack 12. Two pallets were moved.\n\nСогласовать ремонт до конца месяца.";
const RICH_TEXT =
  "<h2>Meeting minutes</h2><p>The delivery moves to <b>21 January</b>.</p><ul><li>Confirm the crane</li><li>Согласовать пропуск</li></ul>";
const WINDOWS_1251_TEXT = Buffer.from("cff0e8eae0e720b92035", "hex");

type Scene = {
  file: Parameters<typeof openFile>[1];
  /** Something that shows only once the screen is ready. */
  readySelector: string;
  isMain?: boolean;
};

function readDemoFile(fileName: string) {
  return {
    fileName,
    content: readFileSync(path.join(DEV_DIRECTORY, "demo-organisation/files", fileName)),
  };
}

const SCENES: Record<string, Scene> = {
  pdf: {
    file: readDemoFile("supply-contract-v2.pdf"),
    readySelector: ".textLayer span",
    isMain: true,
  },
  docx: { file: readDemoFile("travel-policy-2027.docx"), readySelector: "iframe" },
  image: { file: readDemoFile("delivery-note.jpg"), readySelector: "img[alt='delivery-note.jpg']" },
  formalized: {
    file: readDemoFile("transfer-document-418.xml"),
    readySelector: "text=₽",
    isMain: true,
  },
  "plain-text": {
    file: { fileName: "notes.txt", content: PLAIN_TEXT },
    readySelector: "text=rack 12",
  },
  "rich-text": { file: { fileName: "minutes.html", content: RICH_TEXT }, readySelector: "iframe" },
  encoding: {
    file: { fileName: "order.txt", content: WINDOWS_1251_TEXT },
    readySelector: "role=radio",
  },
  corrupt: {
    file: { fileName: "scan.pdf", content: "Broken" },
    readySelector: "text=/cannot be shown|Не удаётся/",
  },
  "edit-plain-text": {
    file: { fileName: "notes.txt", content: PLAIN_TEXT, route: "edit" },
    readySelector: "textarea",
  },
  "edit-rich-text": {
    file: { fileName: "minutes.html", content: RICH_TEXT, route: "edit" },
    readySelector: "role=toolbar",
    isMain: true,
  },
  "edit-dropped-markup": {
    file: {
      fileName: "minutes.html",
      content: `${RICH_TEXT}<table><tr><td>1</table>`,
      route: "edit",
    },
    readySelector: "role=dialog",
  },
  "edit-externally": {
    file: { ...readDemoFile("supply-contract-v1.docx"), route: "edit" },
    readySelector: "text=supply-contract-v1.docx",
    isMain: true,
  },
};

for (const [sceneName, { file, readySelector, isMain }] of Object.entries(SCENES)) {
  defineScene(sceneName, { isMain, isSignedOut: true }, async (context) => {
    await openFile(context, { ...file, name: NAMES[context.language] });
    await context.page.locator(readySelector).first().waitFor();
  });
}

defineScene(
  "offline",
  { isSignedOut: true },
  async ({ page, t, language, gateway, signIn, setOffline }) => {
    const user = await createEmployee(gateway);
    const file = {
      ...readDemoFile("supply-contract-v2.pdf"),
      authorId: user.id,
      name: NAMES[language],
    };
    const documentId = await putDocumentFile(gateway, file);
    await signIn(user);
    await setOffline(true);
    await page.goto(`/document/${documentId}/view`);
    await page.getByText(t("viewer.download.offline")).waitFor();
  },
);
