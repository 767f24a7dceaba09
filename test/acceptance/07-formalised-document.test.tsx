import { readFile } from "node:fs/promises";

import { fireEvent, screen } from "@testing-library/react-native";

import { openSignSheet, pressSign } from "../features/signing/sheet-actions";
import { mountApp } from "../support/mount-app";
import { importDocument, verifyDocumentSignatures } from "../support/signing";
import { createEmployee, startTestGateway, type TestGateway } from "../support/test-gateway";

let gateway: TestGateway;

beforeAll(async () => {
  gateway = await startTestGateway();
});

afterAll(() => gateway.stop());

async function openFormalisedDocument() {
  const user = await createEmployee(gateway);
  const content = await readFile("dev/demo-organisation/files/transfer-document-418.xml");
  const file = { fileName: "transfer.xml", mime: "application/xml", content };
  const documentId = await importDocument(gateway, { authorId: user.id, ...file });
  const app = await mountApp(gateway.url, { user, path: `/document/${documentId}` });
  return { app, user, documentId };
}

it("makes Edit content unavailable, even to the author", async () => {
  await openFormalisedDocument();

  fireEvent.press(await screen.findByRole("button", { name: "More actions" }));

  expect(await screen.findByRole("button", { name: "Edit content" })).toBeDisabled();
});

it("signs the formalised document, and OpenSSL verifies the result", async () => {
  const { app, user, documentId } = await openFormalisedDocument();
  await gateway.runCommand("ca:create", "Acceptance CA");
  await gateway.runCommand("certificate:issue", user.login);
  await app.syncNow();
  await openSignSheet();

  pressSign();
  await screen.findByText("Signature pending");
  await app.advanceTime(5000);
  await app.syncNow();

  await screen.findByText(/^Valid · version 1/);
  expect(await verifyDocumentSignatures(gateway, documentId)).toBe(1);
});
