import { screen } from "@testing-library/react-native";

import type { Document, DocumentTypeField, SyncChanges } from "@/api/generated";
import { selectUnsyncedItems } from "@/sync/outbox/outbox-selectors";
import type { SyncClient } from "@/sync/sync-client";

import {
  buildDocument,
  buildDocumentType,
  buildRecord,
} from "../../../dev/fake-gateway/row-builders";
import { renderApp } from "../../support/render-app";
import { pressButton } from "../../support/screen-actions";

function buildField(key: string, label: string, kind: DocumentTypeField["kind"]) {
  const directoryName = kind === "record" ? "Counterparties" : null;
  return { key, label, kind, directoryName, isRequired: kind === "record" };
}

export const TYPE_ROWS = {
  records: [buildRecord({ id: "northwind", title: "Northwind Ltd" })],
  documentTypes: [
    buildDocumentType(),
    buildDocumentType({
      id: "contract",
      name: "Contract",
      fields: [
        buildField("counterparty", "Counterparty", "record"),
        buildField("total.net", "Amount", "number"),
        buildField("validUntil", "Valid until", "date"),
      ],
    }),
  ],
};

export function buildContract(overrides: Partial<Document> = {}) {
  return buildDocument({
    id: "lease",
    typeId: "contract",
    name: "Warehouse lease",
    fields: { counterparty: "northwind", "total.net": "4820000.5", validUntil: "2027-12-31" },
    ...overrides,
  });
}

/** Resolves once the card is shown and its open mark has synced. */
export async function renderCard(overrides: Partial<Document> = {}, rows?: Partial<SyncChanges>) {
  const app = await renderApp({
    rows: { ...TYPE_ROWS, documents: [buildContract(overrides)], ...rows },
    path: "/document/lease",
  });
  await screen.findByText("Versions");
  await app.syncNow();
  return app;
}

export async function chooseMenuAction(name: string) {
  await pressButton("More actions");
  await pressButton(name);
}

export function listQueuedItems({ client }: { client: SyncClient }) {
  return selectUnsyncedItems(client.store.getState());
}
