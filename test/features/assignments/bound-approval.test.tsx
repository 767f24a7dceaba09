import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { buildReviewedDocument, captureDocument } from "@/sync/views/reviewed-documents";

import {
  buildAssignment,
  buildDocument,
  buildVersion,
} from "../../../dev/fake-gateway/row-builders";
import { renderApp } from "../../support/render-app";
import { pressButton } from "../../support/screen-actions";
import { findRow, listDecisions } from "../inbox/inbox-actions";

const document = buildDocument({ name: "Supply contract" });
const revisedDocument = {
  ...document,
  versions: [...document.versions, buildVersion({ documentId: document.id, number: 2 })],
};
const assignment = buildAssignment({
  id: "approval",
  subject: "Severstroy",
  kind: "approval",
  state: "inProgress",
  isRead: true,
  attachmentRefs: [{ kind: "document", refId: document.id }],
});

/** On a tablet, Review shows the document without leaving the assignment. */
async function openApproval(documents = [document]) {
  const app = await renderApp({ rows: { assignments: [assignment], documents }, isTablet: true });
  fireEvent.press(await findRow("Severstroy"));
  await screen.findByRole("button", { name: "Approve" });
  return app;
}

async function expectApprovalOf(app: Parameters<typeof listDecisions>[0], expected = document) {
  const reviewedDocuments = [buildReviewedDocument(captureDocument(expected))];
  await pressButton("Approve");
  await waitFor(() =>
    expect(listDecisions(app)).toMatchObject([{ payload: { reviewedDocuments } }]),
  );
}

it("waits for the attached document's row", async () => {
  const app = await openApproval([]);
  expect(screen.getByRole("button", { name: "Approve" })).toBeDisabled();

  app.gateway.store.upsertRows({ documents: [document] });
  await app.syncNow();

  await expectApprovalOf(app);
});

it("includes the user's own later edit", async () => {
  const app = await openApproval();
  const payload = { changes: [{ key: "amount", baseValue: "", value: "900" }] };
  const edit = { entity: "document", op: "update", entityId: document.id, title: "" } as const;

  await act(() => app.client.outbox.enqueueActions([{ ...edit, payload }]));
  await app.syncNow();

  await expectApprovalOf(app, { ...document, fields: { amount: "900" } });
});

it("holds the approval until the user reviews a document that a pull changed", async () => {
  const app = await openApproval();

  app.gateway.store.upsertRows({ documents: [revisedDocument] });
  await app.syncNow();

  expect(
    await screen.findByText(/“Supply contract” has changed since you saw it/),
  ).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Approve" })).toBeDisabled();
  await pressButton("Review");
  await expectApprovalOf(app, revisedDocument);
});

describe("when the document changes after the user has left the assignment", () => {
  async function reviseAfterLeaving() {
    const app = await openApproval();
    await app.restart();
    app.gateway.store.upsertRows({ documents: [revisedDocument] });
    await app.syncNow();
    return app;
  }

  it("refuses a swipe", async () => {
    const app = await reviseAfterLeaving();

    fireEvent(await findRow("Severstroy"), "accessibilityAction", {
      nativeEvent: { actionName: "decide" },
    });

    expect(await screen.findByText(/has changed since you saw it/)).toBeOnTheScreen();
    expect(listDecisions(app)).toEqual([]);
  });

  it("asks for a review when the assignment is opened again", async () => {
    await reviseAfterLeaving();

    fireEvent.press(await findRow("Severstroy"));

    expect(await screen.findByRole("button", { name: "Approve" })).toBeDisabled();
  });
});

describe("after the gateway answers document_changed", () => {
  async function reopenRefusedApproval() {
    const app = await openApproval();
    fireEvent.changeText(screen.getByLabelText("Comment"), "Terms are fine");
    await pressButton("Approve");
    await screen.findByText("No assignments");
    app.gateway.store.upsertRows({ documents: [revisedDocument] });
    app.gateway.refuseNextItem(412, "document_changed", { documentId: document.id });
    await app.advanceTime(5000);
    await app.syncNow();
    fireEvent.press(await findRow("Severstroy"));
    await screen.findByRole("button", { name: "Review" });
    return app;
  }

  it("names the document and offers no Retry", async () => {
    await reopenRefusedApproval();

    expect(screen.getByText(/“Supply contract”/)).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /Retry/ })).toBeNull();
  });

  it("keeps the comment and approves the new version after Review", async () => {
    const app = await reopenRefusedApproval();

    await pressButton("Review");

    expect(await screen.findByLabelText("Comment")).toHaveDisplayValue("Terms are fine");
    await expectApprovalOf(app, revisedDocument);
  });
});
