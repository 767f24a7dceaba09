import { sumDecimals } from "../decimal.js";
import type { FormalizedContent, FormalizedReference } from "../formalized.schemas.js";
import { findElement, findElements, readText, readTexts, type XmlElement } from "../xml-element.js";
import { readDate, readDecimal } from "../xml-values.js";
import { readUblLine } from "./ubl-line.js";
import { readUblParty } from "./ubl-party.js";

const CREDIT_NOTE_TYPE_CODE = "381";
const REFERENCE_PATHS: [kind: FormalizedReference["kind"], path: string][] = [
  ["correctedInvoice", "BillingReference/InvoiceDocumentReference"],
  ["order", "OrderReference"],
  ["contract", "ContractDocumentReference"],
];

export function isUblRoot({ name, namespace }: XmlElement): boolean {
  return (
    (name === "Invoice" || name === "CreditNote") &&
    namespace === `urn:oasis:names:specification:ubl:schema:xsd:${name}-2`
  );
}

/** A further TaxTotal can repeat the tax in the accounting currency, which must not be added. */
function readTaxTotal(root: XmlElement, currency: string | null): string | null {
  const taxTotals = findElements(root, "TaxTotal").filter(
    (total) => (readText(total, "TaxAmount/@currencyID") ?? currency) === currency,
  );
  return sumDecimals(taxTotals.map((total) => readDecimal(total, "TaxAmount")));
}

function readReferences(root: XmlElement): FormalizedReference[] {
  return REFERENCE_PATHS.flatMap(([kind, path]) =>
    findElements(root, path).map((reference) => ({
      kind,
      name: null,
      number: readText(reference, "ID"),
      date: readDate(reference, "IssueDate"),
    })),
  );
}

export function readUblDocument(root: XmlElement): FormalizedContent {
  const totals = findElement(root, "LegalMonetaryTotal");
  const currency =
    readText(totals, "PayableAmount/@currencyID") ?? readText(root, "DocumentCurrencyCode");
  const bankAccount = readText(root, "PaymentMeans/PayeeFinancialAccount/ID");
  const payee = readUblParty(findElement(root, "PayeeParty"), "payee", bankAccount);
  const seller = findElement(root, "AccountingSupplierParty/Party");
  const isCreditNote =
    root.name === "CreditNote" || readText(root, "InvoiceTypeCode") === CREDIT_NOTE_TYPE_CODE;
  return {
    kind: isCreditNote ? "creditNote" : "invoice",
    format: `UBL ${root.name}`,
    number: readText(root, "ID"),
    date: readDate(root, "IssueDate"),
    dueDate: readDate(root, "DueDate", "PaymentMeans/PaymentDueDate"),
    currency,
    currencyAlphaCode: currency !== null && /^[A-Z]{3}$/.test(currency) ? currency : null,
    seller: readUblParty(seller, "seller", payee || isCreditNote ? null : bankAccount),
    buyer: readUblParty(findElement(root, "AccountingCustomerParty/Party"), "buyer"),
    otherParties: payee ? [payee] : [],
    lines: findElements(root, `${root.name}Line`).map(readUblLine),
    netTotal: readDecimal(totals, "TaxExclusiveAmount"),
    taxTotal: readTaxTotal(root, currency),
    grossTotal: readDecimal(totals, "TaxInclusiveAmount"),
    allowanceTotal: readDecimal(totals, "AllowanceTotalAmount"),
    chargeTotal: readDecimal(totals, "ChargeTotalAmount"),
    prepaidTotal: readDecimal(totals, "PrepaidAmount"),
    roundingAmount: readDecimal(totals, "PayableRoundingAmount"),
    payableTotal: readDecimal(totals, "PayableAmount"),
    references: readReferences(root),
    notes: [...readTexts(root, "Note"), ...readTexts(root, "PaymentTerms/Note")],
  };
}
