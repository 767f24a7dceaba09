import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import * as rowModel from "@/features/inbox/row-model";

import { buildAssignment, buildDocument } from "../../../dev/fake-gateway/row-builders";
import { renderApp } from "../../support/render-app";
import { pressButton } from "../../support/screen-actions";
import { findRow, listDecisions, queryRow } from "./inbox-actions";

const document = buildDocument();
const attachmentRefs = [{ kind: "document" as const, refId: document.id }];
const assignments = [
  buildAssignment({ id: "budget", subject: "Budget", kind: "approval", attachmentRefs }),
  buildAssignment({ id: "lease", subject: "Lease" }),
  buildAssignment({ id: "audit", subject: "Audit", kind: "review" }),
];
const rows = { assignments, documents: [document] };

async function decideFromRow(subject: string) {
  const event = { nativeEvent: { actionName: "decide" } };
  fireEvent(await findRow(subject), "accessibilityAction", event);
}

it("approves from the row, bound to the cached documents", async () => {
  const app = await renderApp({ rows });

  await decideFromRow("Budget");

  await screen.findByText("Approved");
  expect(listDecisions(app)).toMatchObject([
    { payload: { result: "approved", reviewedDocuments: [{ documentId: document.id }] } },
  ]);
});

it("does not approve from the row before its document has arrived", async () => {
  const app = await renderApp({ rows: { assignments } });

  await decideFromRow("Budget");

  expect(await screen.findByText(/once the attached documents reach/)).toBeOnTheScreen();
  expect(listDecisions(app)).toEqual([]);
});

it("returns the assignment on Undo and sends nothing", async () => {
  const app = await renderApp({ rows });
  await decideFromRow("Lease");

  await pressButton("Undo");

  expect(await findRow("Lease")).toBeOnTheScreen();
  await app.advanceTime(5000);
  await app.syncNow();
  expect(app.gateway.store.receivedItems).toEqual([]);
});

it("decides one kind of the selection and keeps the other selected", async () => {
  const app = await renderApp({ rows });
  fireEvent(await findRow("Lease"), "longPress");
  await pressButton("Select all");

  await pressButton("Complete 2");

  expect(await screen.findByText("Selected: 1")).toBeOnTheScreen();
  expect(
    listDecisions(app)
      .map(({ entityId }) => entityId)
      .sort(),
  ).toEqual(["audit", "lease"]);
});

it("stops an approval of the selection when a document changes", async () => {
  const app = await renderApp({ rows });
  fireEvent(await findRow("Budget"), "longPress");
  await screen.findByText("Selected: 1");

  app.gateway.store.upsertRows({ documents: [{ ...document, fields: { amount: "900" } }] });
  await app.syncNow();

  expect(await screen.findByRole("button", { name: "Approve 1" })).toBeDisabled();
});

it("renders no other row again after a decision", async () => {
  await renderApp({ rows });
  await findRow("Budget");
  const renderSpy = jest.spyOn(rowModel, "listRowLabelParts");

  await decideFromRow("Lease");

  await waitFor(() => expect(queryRow("Lease")).toBeNull());
  expect(renderSpy.mock.calls.filter(([{ id }]) => id !== "lease")).toEqual([]);
});

it("rejects the selected approvals with one comment", async () => {
  const contract = buildAssignment({ id: "contract", subject: "Contract", kind: "sign" });
  const app = await renderApp({ rows: { ...rows, assignments: [...assignments, contract] } });
  fireEvent(await findRow("Lease"), "longPress");
  await pressButton("Select all");
  await pressButton("Reject 2");
  fireEvent.changeText(await screen.findByLabelText("Reason for rejection"), "Over the limit");

  await pressButton("Reject with this comment");

  await screen.findByText("Selected: 2");
  const payload = { result: "rejected", comment: "Over the limit" };
  expect(listDecisions(app)).toMatchObject([{ payload }, { payload }]);
});

it("does not reject a selection without a comment", async () => {
  const app = await renderApp({ rows });
  fireEvent(await findRow("Budget"), "longPress");
  await pressButton("Reject 1");

  await pressButton("Reject with this comment");

  expect(await screen.findByText("Add a comment to reject")).toBeOnTheScreen();
  expect(listDecisions(app)).toEqual([]);
});
