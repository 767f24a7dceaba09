import type { DocumentType, DocumentTypeField } from "@/api/generated";

function buildField(
  key: string,
  label: string,
  kind: DocumentTypeField["kind"],
): DocumentTypeField {
  return { key, label, kind, directoryName: null, isRequired: false };
}

function buildRecordField(key: string, label: string, directoryName: string): DocumentTypeField {
  return { ...buildField(key, label, "record"), directoryName };
}

const counterpartyEn = buildRecordField("counterparty", "Counterparty", "Counterparties");
const costCentreEn = buildRecordField("costCentre", "Cost centre", "Cost centres");
const counterpartyRu = buildRecordField("counterparty", "Контрагент", "Контрагенты");
const costCentreRu = buildRecordField("costCentre", "Статья затрат", "Статьи затрат");

export const documentTypes: (DocumentType & { numberPrefix: string })[] = [
  {
    id: "contract",
    numberPrefix: "Д",
    name: "Contract",
    fields: [
      { ...counterpartyEn, isRequired: true },
      buildField("amount", "Amount, ₽", "number"),
      buildField("validUntil", "Valid until", "date"),
      buildField("terms", "Payment terms", "text"),
      costCentreEn,
    ],
  },
  {
    id: "accounting",
    numberPrefix: "Вх",
    name: "Accounting document",
    fields: [counterpartyEn, costCentreEn],
  },
  {
    id: "policy",
    numberPrefix: "П",
    name: "Policy or order",
    fields: [
      buildRecordField("department", "Department", "Departments"),
      buildField("effectiveFrom", "Effective from", "date"),
    ],
  },
  { id: "memo", numberPrefix: "СЗ", name: "Memo", fields: [buildField("topic", "Topic", "text")] },
  {
    id: "contract-ru",
    numberPrefix: "Д",
    name: "Договор",
    fields: [
      { ...counterpartyRu, isRequired: true },
      buildField("amount", "Сумма, ₽", "number"),
      buildField("validUntil", "Действует до", "date"),
      buildField("terms", "Условия оплаты", "text"),
      costCentreRu,
    ],
  },
  {
    id: "incoming-ru",
    numberPrefix: "Вх",
    name: "Входящий документ",
    fields: [counterpartyRu, costCentreRu],
  },
  {
    id: "policy-ru",
    numberPrefix: "П",
    name: "Приказ или положение",
    fields: [buildField("effectiveFrom", "Действует с", "date")],
  },
  {
    id: "memo-ru",
    numberPrefix: "СЗ",
    name: "Служебная записка",
    fields: [buildField("topic", "Тема", "text")],
  },
];
