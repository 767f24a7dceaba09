import { randomUUID } from "node:crypto";

import { screen, waitFor } from "@testing-library/react-native";

import { mountApp } from "../../support/mount-app";
import { chooseOption, pressButton, typeText } from "../../support/screen-actions";
import { createEmployee, startTestGateway, type TestGateway } from "../../support/test-gateway";
import { chooseMenuAction, TYPE_ROWS } from "./document-fixture";

let gateway: TestGateway;
beforeAll(async () => {
  gateway = await startTestGateway();
  await gateway.integration.putRecords(TYPE_ROWS.records);
});
beforeEach(() => gateway.integration.putDocumentTypes(TYPE_ROWS.documentTypes));
afterAll(() => gateway.stop());

/** Changes the name and the amount offline, and returns the back end's view of the document. */
async function editOffline(amount: string) {
  const user = await createEmployee(gateway);
  const id = randomUUID();
  await gateway.integration.putFile(id, Buffer.from("Terms"));
  const document = {
    id,
    typeId: "contract",
    name: "Lease",
    authorId: user.id,
    fields: { counterparty: "northwind", "total.net": "100" },
    versions: [{ id, fileName: "lease.txt", mime: "text/plain" }],
  };
  await gateway.integration.putDocuments([document]);
  const app = await mountApp(gateway.url, { user, path: `/document/${id}` });
  await app.setOffline(true);
  await chooseMenuAction("Edit fields");
  await typeText("Name", "Office lease");
  await typeText(/^Amount/, amount);
  await pressButton("Save");
  await screen.findByText("Changes saved");
  return { app, document };
}

function waitForAmount(id: string, amount: string) {
  return waitFor(async () =>
    expect(await gateway.integration.getDocument(id)).toMatchObject({
      name: "Office lease",
      fields: { "total.net": amount },
    }),
  );
}

it.each([
  ["Your value", "200"],
  ["Value on the server", "300"],
])("resolves a conflict with “%s” and keeps the other changes", async (choice, amount) => {
  const { app, document } = await editOffline("200");
  await gateway.integration.putDocuments([{ ...document, fields: { "total.net": "300" } }]);
  await app.setOffline(false);
  await screen.findByText("Amount: yours is “200”, the server has “300”");

  await pressButton("Choose what to keep");
  await chooseOption(new RegExp(choice));
  await pressButton("Save");

  await waitForAmount(document.id, amount);
});

it("lets the user correct a value that the gateway refused", async () => {
  const { app, document } = await editOffline("");
  await gateway.integration.putDocumentTypes(
    TYPE_ROWS.documentTypes.map((type) => ({
      ...type,
      fields: type.fields.map((field) => ({ ...field, isRequired: true })),
    })),
  );
  await app.setOffline(false);

  await pressButton("Correct");
  await typeText(/^Amount/, "250");
  await pressButton("Save");

  await waitForAmount(document.id, "250");
});
