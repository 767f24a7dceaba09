import { FormalizedError } from "../formalized-error.js";
import type { FormalizedContent } from "../formalized.schemas.js";
import { readText, type XmlElement } from "../xml-element.js";
import { readAct } from "./fns-act.js";
import { getCurrencyAlphaCode } from "./fns-classifiers.js";
import { readCorrection } from "./fns-correction.js";
import { readInvoice } from "./fns-invoice.js";

/** A format is identified by its form code (КНД) together with its version. */
const READERS_BY_FORMAT = new Map<string, (document: XmlElement) => FormalizedContent>([
  ["КНД 1115125 v5.01", readInvoice],
  ["КНД 1115131 v5.01", readInvoice],
  ["КНД 1115131 v5.02", readInvoice],
  ["КНД 1115131 v5.03", readInvoice],
  ["КНД 1115127 v5.01", readCorrection],
  ["КНД 1175012 v5.01", readAct],
]);

export function isFnsRoot(element: XmlElement): boolean {
  return element.name === "Файл" && "ВерсФорм" in element.attributes;
}

export function readFnsDocument(root: XmlElement): FormalizedContent {
  // The element that carries the form code is Документ in most forms and ИнфПок in some.
  const document = root.children.find(({ attributes }) => "КНД" in attributes);
  if (!document) {
    throw new FormalizedError("unknown_format", "No child of <Файл> has a КНД attribute");
  }
  const format = `КНД ${document.attributes.КНД} v${root.attributes.ВерсФорм}`;
  const content = READERS_BY_FORMAT.get(format)?.(document) ?? { kind: "fieldTree" };
  return {
    title: readText(document, "@НаимДокОпр"),
    ...content,
    format,
    currencyAlphaCode: getCurrencyAlphaCode(content.currency ?? null),
  };
}
