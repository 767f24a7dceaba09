import { negateDecimal, sumDecimals } from "../decimal.js";
import type {
  FormalizedContent,
  FormalizedLine,
  FormalizedLineValues,
  FormalizedReference,
  FormalizedTotals,
} from "../formalized.schemas.js";
import { findElement, findElements, readText, type XmlElement } from "../xml-element.js";
import { readDate, readDecimal } from "../xml-values.js";
import { getUnitSymbol } from "./fns-classifiers.js";
import { readParties } from "./fns-party.js";
import { readBasisReferences, readRevision } from "./fns-references.js";

/** `suffix` selects the values before (До) or after (После) the change. */
function readLineValues(line: XmlElement, suffix: "До" | "После"): FormalizedLineValues {
  return {
    quantity: readDecimal(line, `@КолТов${suffix}`),
    unit: getUnitSymbol(readText(line, `@ОКЕИ_Тов${suffix}`)),
    unitPrice: readDecimal(line, `@ЦенаТов${suffix}`),
    netAmount: readDecimal(line, `СтТовБезНДС/@Стоим${suffix}Изм`),
    taxRate: readText(line, `@НалСт${suffix}`),
    taxAmount: readDecimal(line, `СумНал${suffix}/СумНДС`),
    grossAmount: readDecimal(line, `СтТовУчНал/@Стоим${suffix}Изм`),
  };
}

function readLine(line: XmlElement): FormalizedLine {
  return {
    number: readText(line, "@НомСтр"),
    name: readText(line, "@НаимТов"),
    description: null,
    ...readLineValues(line, "После"),
    priceBaseQuantity: null,
    before: readLineValues(line, "До"),
  };
}

function readTotals(totals: XmlElement | undefined): FormalizedTotals | null {
  if (!totals) return null;
  return {
    netTotal: readDecimal(totals, "@СтТовБезНДСВсего"),
    taxTotal: readDecimal(totals, "СумНал/СумНДС"),
    grossTotal: readDecimal(totals, "@СтТовУчНалВсего"),
  };
}

function readCorrectedInvoice(invoice: XmlElement): FormalizedReference {
  return {
    kind: "correctedInvoice",
    name: null,
    number: readText(invoice, "@НомерСчФ"),
    date: readDate(invoice, "@ДатаСчФ"),
  };
}

/** Reads the seller's title of a correction invoice or universal correction document (УКД). */
export function readCorrection(document: XmlElement): FormalizedContent {
  const header = findElement(document, "СвКСчФ");
  const increase = readTotals(findElement(document, "ТаблКСчФ/ВсегоУвел"));
  const decrease = readTotals(findElement(document, "ТаблКСчФ/ВсегоУм"));
  const operation = readText(document, "СодФХЖ3/@СодОпер");
  return {
    kind: "correction",
    number: readText(header, "@НомерКСчФ"),
    date: readDate(header, "@ДатаКСчФ"),
    revision: readRevision(header, ["ИспрКСчФ/@НомИспрКСчФ"], ["ИспрКСчФ/@ДатаИспрКСчФ"]),
    currency: readText(header, "@КодОКВ"),
    ...readParties(header, [
      ["seller", "СвПрод"],
      ["buyer", "СвПокуп"],
    ]),
    lines: findElements(document, "ТаблКСчФ/СведТов").map(readLine),
    increase,
    decrease,
    payableTotal: sumDecimals([
      increase?.grossTotal ?? null,
      negateDecimal(decrease?.grossTotal ?? null),
    ]),
    references: [
      ...findElements(header, "СчФ").map(readCorrectedInvoice),
      ...readBasisReferences(document, "СодФХЖ3/ОснКор"),
    ],
    notes: operation ? [operation] : [],
  };
}
