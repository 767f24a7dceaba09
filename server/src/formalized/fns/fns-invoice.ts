import type { FormalizedContent, FormalizedLine } from "../formalized.schemas.js";
import { findElement, findElements, readText, type XmlElement } from "../xml-element.js";
import { readDate, readDecimal } from "../xml-values.js";
import { getUnitSymbol } from "./fns-classifiers.js";
import { readParties } from "./fns-party.js";
import { readBasisReferences, readRevision } from "./fns-references.js";

function readLine(line: XmlElement): FormalizedLine {
  const unitName = readText(line, "@НаимЕдИзм", "ДопСведТов/@НаимЕдИзм");
  return {
    number: readText(line, "@НомСтр"),
    name: readText(line, "@НаимТов"),
    description: readText(line, "ДопСведТов/@ХарактерТов"),
    quantity: readDecimal(line, "@КолТов"),
    unit: unitName ?? getUnitSymbol(readText(line, "@ОКЕИ_Тов")),
    unitPrice: readDecimal(line, "@ЦенаТов"),
    netAmount: readDecimal(line, "@СтТовБезНДС"),
    taxRate: readText(line, "@НалСт"),
    taxAmount: readDecimal(line, "СумНал/СумНал"),
    grossAmount: readDecimal(line, "@СтТовУчНал"),
    priceBaseQuantity: null,
    before: null,
  };
}

/** Reads the seller's title of an invoice or universal transfer document (УПД). */
export function readInvoice(document: XmlElement): FormalizedContent {
  const header = findElement(document, "СвСчФакт");
  const totals = findElement(document, "ТаблСчФакт/ВсегоОпл");
  const grossTotal = readDecimal(totals, "@СтТовУчНалВсего");
  const operation = readText(document, "СвПродПер/СвПер/@СодОпер");
  return {
    kind: readText(document, "@Функция") === "СЧФ" ? "invoice" : "transferDocument",
    number: readText(header, "@НомерДок", "@НомерСчФ"),
    date: readDate(header, "@ДатаДок", "@ДатаСчФ"),
    revision: readRevision(
      header,
      ["ИспрДок/@НомИспр", "ИспрСчФ/@НомИспрСчФ"],
      ["ИспрДок/@ДатаИспр", "ИспрСчФ/@ДатаИспрСчФ"],
    ),
    currency: readText(header, "ДенИзм/@КодОКВ", "@КодОКВ"),
    ...readParties(document, [
      ["seller", "СвСчФакт/СвПрод"],
      ["buyer", "СвСчФакт/СвПокуп"],
      ["consignor", "СвСчФакт/ГрузОт/ГрузОтпр"],
      ["consignee", "СвСчФакт/ГрузПолуч"],
      ["factor", "СвСчФакт/ДопСвФХЖ1/СвФактор"],
      ["carrier", "СвПродПер/СвПер/ТранГруз/Перевозчик"],
    ]),
    lines: findElements(document, "ТаблСчФакт/СведТов").map(readLine),
    netTotal: readDecimal(totals, "@СтТовБезНДСВсего"),
    taxTotal: readDecimal(totals, "СумНалВсего/СумНал"),
    grossTotal,
    payableTotal: grossTotal,
    references: readBasisReferences(document, "СвПродПер/СвПер/ОснПер"),
    notes: operation ? [operation] : [],
  };
}
