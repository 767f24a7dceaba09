import { z } from "zod";

import { FormalizedError } from "./formalized-error.js";
import { readText, type XmlElement } from "./xml-element.js";

const XSD_DECIMAL = /^([+-]?)(?=\.?\d)(\d{0,30})(?:\.(\d{0,30}))?$/;
const FNS_DATE = /^(\d\d)\.(\d\d)\.(\d{4})$/;
const XSD_TIME_ZONE = /(Z|[+-]\d\d:\d\d)$/;
const isoDateSchema = z.iso.date();

function createValueError(paths: string[], value: string, expected: string): FormalizedError {
  const message = `${paths.join(" or ")} is "${value.slice(0, 50)}", expected ${expected}`;
  return new FormalizedError("invalid_value", message);
}

/** Reads an xs:decimal as a plain decimal string with the stated number of fraction digits. */
export function readDecimal(parent: XmlElement | undefined, ...paths: string[]): string | null {
  const value = readText(parent, ...paths);
  if (value === null) return null;
  const match = XSD_DECIMAL.exec(value);
  if (!match) throw createValueError(paths, value, "a decimal such as 1234.50");
  const [, sign, integer, fraction] = match;
  return `${sign === "-" ? "-" : ""}${BigInt(integer)}${fraction ? `.${fraction}` : ""}`;
}

/** Reads an FNS date (DD.MM.YYYY) or an xs:date as YYYY-MM-DD. */
export function readDate(parent: XmlElement | undefined, ...paths: string[]): string | null {
  const value = readText(parent, ...paths);
  if (value === null) return null;
  const date = value.replace(FNS_DATE, "$3-$2-$1").replace(XSD_TIME_ZONE, "");
  if (!isoDateSchema.safeParse(date).success) {
    throw createValueError(paths, value, "a date as DD.MM.YYYY or YYYY-MM-DD");
  }
  return date;
}
