import type { FormalizedReference, FormalizedView } from "../formalized.schemas.js";
import { findElements, readText, type XmlElement } from "../xml-element.js";
import { readDate } from "../xml-values.js";

export function readBasisReferences(
  parent: XmlElement | undefined,
  path: string,
): FormalizedReference[] {
  return findElements(parent, path).map((basis) => ({
    kind: "basis",
    name: readText(basis, "@НаимОсн", "@РеквНаимДок"),
    number: readText(basis, "@НомОсн", "@РеквНомерДок"),
    date: readDate(basis, "@ДатаОсн", "@РеквДатаДок"),
  }));
}

/** Version 5.01 marks an unrevised document with a revision element that holds only dashes. */
export function readRevision(
  parent: XmlElement | undefined,
  numberPaths: string[],
  datePaths: string[],
): FormalizedView["revision"] {
  const number = readText(parent, ...numberPaths);
  const date = readDate(parent, ...datePaths);
  return number === null && date === null ? null : { number, date };
}
