import { screen } from "@testing-library/react-native";

import type { FormalizedLine, FormalizedView } from "@/api/generated";

import { buildStoredDocument, describeFile } from "../../support/stored-documents";
import { pressButton, renderDocument } from "./render-document";

const line: FormalizedLine = {
  number: "1",
  name: "Steel beam",
  description: null,
  quantity: "12",
  unit: "t",
  unitPrice: "68000",
  netAmount: "816000",
  taxRate: "20%",
  taxAmount: "163200",
  grossAmount: "979200",
  priceBaseQuantity: null,
  before: null,
};

const view: FormalizedView = {
  formatVersion: 1,
  kind: "transferDocument",
  format: "КНД 1115131 v5.03",
  title: null,
  number: "418",
  date: "2026-12-29",
  dueDate: null,
  revision: null,
  currency: "643",
  currencyAlphaCode: "RUB",
  seller: null,
  buyer: null,
  otherParties: [],
  lines: [line],
  netTotal: null,
  taxTotal: null,
  grossTotal: null,
  allowanceTotal: null,
  chargeTotal: null,
  prepaidTotal: null,
  roundingAmount: null,
  payableTotal: "10000.00",
  increase: null,
  decrease: null,
  references: [],
  notes: [],
  fields: [{ depth: 0, name: "ВерсФорм", value: "5.03" }],
};

function renderView(overrides: object = {}) {
  const stored = buildStoredDocument("invoice.xml", "<Файл/>", { isFormalized: true });
  const viewBytes = Buffer.from(JSON.stringify({ ...view, ...overrides }));
  stored.version.formalizedView = describeFile(viewBytes);
  stored.files[stored.version.formalizedView.storageKey] = viewBytes;
  return renderDocument("view", stored);
}

it("shows the stated total even when the lines add up to another", async () => {
  await renderView();

  expect(await screen.findAllByText(/^10,000\.00\s₽$/)).toHaveLength(2);
  expect(screen.getByText("979,200.00")).toBeOnTheScreen();
});

it("shows a correction's previous values", async () => {
  await renderView({
    kind: "correction",
    lines: [{ ...line, before: { ...line, quantity: "10" } }],
  });

  expect(await screen.findByText(/Was: 10\st × 68,000\.00 · VAT 20%/)).toBeOnTheScreen();
});

it("shows the remaining fields on request", async () => {
  await renderView();

  await pressButton("Show");

  expect(await screen.findByText("ВерсФорм")).toBeOnTheScreen();
});

it("draws only the visible part of 20,000 lines", async () => {
  await renderView({ lines: Array.from({ length: 20_000 }, () => line) });

  const drawnLines = await screen.findAllByText("Steel beam", {}, { timeout: 60_000 });

  expect(drawnLines.length).toBeLessThan(100);
});

it("offers another app for a view in an unknown format", async () => {
  await renderView({ formatVersion: 2 });

  expect(await screen.findByText("Open in another app")).toBeOnTheScreen();
});
