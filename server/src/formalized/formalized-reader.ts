import type { Readable } from "node:stream";

import { listFields } from "./field-tree.js";
import { isFnsRoot, readFnsDocument } from "./fns/fns-document.js";
import { FormalizedError } from "./formalized-error.js";
import { assertWithinLimit } from "./formalized-limits.js";
import { FORMALIZED_VIEW_FORMAT_VERSION, type FormalizedView } from "./formalized.schemas.js";
import { isUblRoot, readUblDocument } from "./ubl/ubl-document.js";
import { parseXml } from "./xml-parser.js";

const LINE_NAMES = new Set(["СведТов", "Работа", "InvoiceLine", "CreditNoteLine"]);

/** Embedded signatures, files and product marking codes: large, and not readable by a person. */
const SKIPPED_NAMES = new Set(["ЭП", "КИЗ", "EmbeddedDocumentBinaryObject", "UBLExtensions"]);

const EMPTY_VIEW: FormalizedView = {
  formatVersion: FORMALIZED_VIEW_FORMAT_VERSION,
  kind: "fieldTree",
  format: "",
  title: null,
  number: null,
  date: null,
  dueDate: null,
  revision: null,
  currency: null,
  currencyAlphaCode: null,
  seller: null,
  buyer: null,
  otherParties: [],
  lines: [],
  netTotal: null,
  taxTotal: null,
  grossTotal: null,
  allowanceTotal: null,
  chargeTotal: null,
  prepaidTotal: null,
  roundingAmount: null,
  payableTotal: null,
  increase: null,
  decrease: null,
  references: [],
  notes: [],
  fields: [],
};

/**
 * Reads an FNS or UBL file. Throws FormalizedError for any other or invalid input; its code is
 * `unknown_format` unless the root element was recognised.
 */
export async function readFormalizedView(source: Readable): Promise<FormalizedView> {
  let isRecognized = false;
  let lineCount = 0;
  const root = await parseXml(source, {
    skippedNames: SKIPPED_NAMES,
    validateElement(element, depth) {
      if (depth === 0 && !isFnsRoot(element) && !isUblRoot(element)) {
        const message = `Root element <${element.name}> is not an FNS file or a UBL invoice or credit note`;
        throw new FormalizedError("unknown_format", message);
      }
      isRecognized = true;
      if (LINE_NAMES.has(element.name)) lineCount += 1;
      assertWithinLimit("lineCount", lineCount);
    },
  }).catch((error: unknown) => {
    if (isRecognized || !(error instanceof FormalizedError)) throw error;
    throw new FormalizedError("unknown_format", error.message);
  });
  const content = isFnsRoot(root) ? readFnsDocument(root) : readUblDocument(root);
  const fields = listFields(root, content.kind === "fieldTree" ? new Set() : LINE_NAMES);
  return { ...EMPTY_VIEW, ...content, fields };
}
