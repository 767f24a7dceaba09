import type { FormalizedLine } from "../formalized.schemas.js";
import { readText, type XmlElement } from "../xml-element.js";
import { readDecimal } from "../xml-values.js";

/** Common UN/ECE Recommendation 20 codes. "One", "each" and "piece" need no symbol. */
const UNIT_SYMBOLS = new Map([
  ["C62", null],
  ["EA", null],
  ["H87", null],
  ["DAY", "d"],
  ["GRM", "g"],
  ["HUR", "h"],
  ["KGM", "kg"],
  ["KMT", "km"],
  ["KWH", "kWh"],
  ["LTR", "l"],
  ["MIN", "min"],
  ["MON", "mo"],
  ["MTK", "m²"],
  ["MTQ", "m³"],
  ["MTR", "m"],
  ["TNE", "t"],
]);

function getUnitSymbol(unitCode: string | null): string | null {
  const symbol = unitCode === null ? null : UNIT_SYMBOLS.get(unitCode);
  return symbol === undefined ? unitCode : symbol;
}

export function readUblLine(line: XmlElement): FormalizedLine {
  const name = readText(line, "Item/Name", "Item/Description");
  const description = readText(line, "Item/Description");
  const taxPercent = readDecimal(line, "Item/ClassifiedTaxCategory/Percent");
  return {
    number: readText(line, "ID"),
    name,
    description: description === name ? null : description,
    quantity: readDecimal(line, "InvoicedQuantity", "CreditedQuantity"),
    unit: getUnitSymbol(readText(line, "InvoicedQuantity/@unitCode", "CreditedQuantity/@unitCode")),
    unitPrice: readDecimal(line, "Price/PriceAmount"),
    netAmount: readDecimal(line, "LineExtensionAmount"),
    taxRate: taxPercent === null ? null : `${taxPercent}%`,
    taxAmount: readDecimal(line, "TaxTotal/TaxAmount"),
    grossAmount: null,
    priceBaseQuantity: readDecimal(line, "Price/BaseQuantity"),
    before: null,
  };
}
