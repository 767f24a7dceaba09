import { assertWithinLimit } from "./formalized-limits.js";
import type { FormalizedField } from "./formalized.schemas.js";
import type { XmlElement } from "./xml-element.js";

/** Lists attributes and elements in document order, each with its depth below `root`. */
export function listFields(root: XmlElement, omittedNames: ReadonlySet<string>): FormalizedField[] {
  const fields: FormalizedField[] = [];

  function appendField(depth: number, name: string, value: string): void {
    fields.push({ depth, name, value: value || null });
    assertWithinLimit("fieldCount", fields.length);
  }

  function appendContent(element: XmlElement, depth: number): void {
    for (const [name, value] of Object.entries(element.attributes)) appendField(depth, name, value);
    for (const child of element.children) {
      if (omittedNames.has(child.name)) continue;
      appendField(depth, child.name, child.text);
      appendContent(child, depth + 1);
    }
  }

  appendContent(root, 0);
  return fields;
}
