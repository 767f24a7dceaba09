import { sumDecimals } from "../decimal.js";
import type { FormalizedContent, FormalizedLine } from "../formalized.schemas.js";
import { findElement, findElements, readText, type XmlElement } from "../xml-element.js";
import { readDate, readDecimal } from "../xml-values.js";
import { getUnitSymbol } from "./fns-classifiers.js";
import { readParties } from "./fns-party.js";
import { readBasisReferences, readRevision } from "./fns-references.js";

function readLine(work: XmlElement): FormalizedLine {
  const name = readText(work, "@НаимРабот");
  const description = readText(work, "Описание");
  return {
    number: readText(work, "@Номер"),
    name: name ?? description,
    description: name === null ? null : description,
    quantity: readDecimal(work, "@Количество"),
    unit: readText(work, "@НаимЕдИзм") ?? getUnitSymbol(readText(work, "@ОКЕИ")),
    unitPrice: readDecimal(work, "@Цена"),
    netAmount: readDecimal(work, "@СтоимБезНДС"),
    taxRate: readText(work, "@НалСт"),
    taxAmount: readDecimal(work, "@СумНДС"),
    grossAmount: readDecimal(work, "@СтоимУчНДС"),
    priceBaseQuantity: null,
    before: null,
  };
}

/** An act states totals for each section of work and none for the whole document. */
function sumSectionTotals(sections: XmlElement[], path: string): string | null {
  return sumDecimals(sections.map((section) => readDecimal(section, path)));
}

/** Reads the contractor's title of an act of completed work or services. */
export function readAct(document: XmlElement): FormalizedContent {
  const header = findElement(document, "СвДокПРУ");
  const sections = findElements(header, "СодФХЖ1/ОписРабот");
  const grossTotal = sumSectionTotals(sections, "@СтУчНДСИт");
  const operation = readText(document, "СодФХЖ2/@СодОпер");
  return {
    kind: "act",
    title: readText(header, "НаимДок/@НаимДокОпр"),
    number: readText(header, "ИдентДок/@НомДокПРУ"),
    date: readDate(header, "ИдентДок/@ДатаДокПРУ"),
    revision: readRevision(header, ["ИспрДокПРУ/@НомИспрДокПРУ"], ["ИспрДокПРУ/@ДатаИспрДокПРУ"]),
    currency: readText(header, "ДенИзм/@КодОКВ"),
    ...readParties(header, [
      ["seller", "СодФХЖ1/Исполнитель"],
      ["buyer", "СодФХЖ1/Заказчик"],
    ]),
    lines: sections.flatMap((section) => findElements(section, "Работа")).map(readLine),
    netTotal: sumSectionTotals(sections, "@СтБезНДСИт"),
    taxTotal: sumSectionTotals(sections, "@СумНДСИт"),
    grossTotal,
    payableTotal: grossTotal,
    references: readBasisReferences(header, "СодФХЖ1/Основание"),
    notes: operation ? [operation] : [],
  };
}
