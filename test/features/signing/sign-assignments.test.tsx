import { fireEvent, screen } from "@testing-library/react-native";

import { buildAssignment, buildVersion } from "../../../dev/fake-gateway/row-builders";
import { FAKE_PIN } from "../../fakes/fake-cert-store";
import { findRow } from "../inbox/inbox-actions";
import { openSignSheet, signWithPin } from "./sheet-actions";
import { ANNEX, CONTRACT, renderSigningApp } from "./signing-fixture";

function buildSignAssignment(id: string, ...documentIds: string[]) {
  const attachmentRefs = documentIds.map((refId) => ({ kind: "document" as const, refId }));
  return buildAssignment({ id, subject: id, kind: "sign", attachmentRefs });
}

function renderAssignment(...documentIds: string[]) {
  const assignments = [buildSignAssignment("first", ...documentIds)];
  return renderSigningApp({ path: "/assignment/first", rows: { assignments } });
}

async function signInSheet() {
  await openSignSheet();
  signWithPin(FAKE_PIN);
  await screen.findByText("Signature saved");
}

it("signs every attached document, then completes the assignment", async () => {
  const app = await renderAssignment("contract", "annex");

  await signInSheet();

  expect(await app.sendQueuedItems()).toMatchObject([
    { entity: "signature", payload: { documentId: "contract", assignmentId: "first" } },
    { entity: "signature", payload: { documentId: "annex", assignmentId: "first" } },
    { entity: "assignment", entityId: "first", payload: { result: "approved" } },
  ]);
});

it("does not send the completion when its signature is refused", async () => {
  const app = await renderAssignment("contract");
  await app.syncNow();
  await signInSheet();
  app.gateway.refuseNextItem(422, "certificate_revoked");

  expect(await app.sendQueuedItems()).toEqual([]);
});

it("signs the version that was shown when a newer one arrives meanwhile", async () => {
  const app = await renderAssignment("contract");
  await openSignSheet();
  const versions = [...CONTRACT.versions, buildVersion({ documentId: "contract", number: 2 })];
  app.gateway.store.upsertRows({ documents: [{ ...CONTRACT, versions }] });
  await app.syncNow();

  signWithPin(FAKE_PIN);
  await screen.findByText("Signature saved");

  const [signature] = await app.sendQueuedItems();
  expect(signature?.payload).toMatchObject({
    versionId: "contract-1",
    reviewedDocuments: [{ versionIds: ["contract-1"] }],
  });
});

it("signs several selected assignments with one PIN entry", async () => {
  const assignments = [
    buildSignAssignment("first", CONTRACT.id),
    buildSignAssignment("second", ANNEX.id),
  ];
  const app = await renderSigningApp({ path: "/", rows: { assignments } });
  fireEvent(await findRow("first"), "longPress");
  fireEvent.press(await findRow("second"));

  await signInSheet();

  const entities = (await app.sendQueuedItems()).map(({ entity }) => entity);
  expect(entities).toEqual(["signature", "assignment", "signature", "assignment"]);
});
