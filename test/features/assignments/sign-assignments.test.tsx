import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import {
  buildAssignment,
  buildCertificate,
  buildDocument,
} from "../../../dev/fake-gateway/row-builders";
import { renderApp } from "../../support/render-app";
import { pressButton } from "../../support/screen-actions";
import { findRow } from "../inbox/inbox-actions";

const documents = [buildDocument(), buildDocument()];
const assignments = documents.map(({ id: refId }, index) =>
  buildAssignment({
    subject: `Invoice ${index + 1}`,
    kind: "sign",
    state: "inProgress",
    isRead: true,
    attachmentRefs: [{ kind: "document", refId }],
  }),
);
const rows = { assignments, documents, certificates: [buildCertificate()] };

async function confirmSignSheet() {
  await screen.findByText(/Fake organisation CA/);
  fireEvent.press(screen.getAllByRole("button", { name: /^Sign\b/ }).at(-1)!);
}

it("queues the signature before the completion and returns to Inbox", async () => {
  const app = await renderApp({ rows });
  fireEvent.press(await findRow("Invoice 1"));
  await pressButton("Sign");

  await confirmSignSheet();

  await waitFor(() => expect(app.getPathname()).toBe("/"));
  expect(app.client.store.getState().outbox).toMatchObject([
    { entity: "signature", payload: { documentId: documents[0]?.id } },
    { op: "complete", payload: { result: "approved" } },
  ]);
});

it("signs several selected assignments from one sheet", async () => {
  const app = await renderApp({ rows });
  fireEvent(await findRow("Invoice 1"), "longPress");
  await pressButton("Select all");
  await pressButton("Sign 2");

  await confirmSignSheet();

  await screen.findByText("No assignments");
  const entities = app.client.store.getState().outbox.map(({ entity }) => entity);
  expect(entities.sort()).toEqual(["assignment", "assignment", "signature", "signature"]);
});
