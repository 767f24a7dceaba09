import type { Readable } from "node:stream";

import { DecodeStream } from "encoding-sniffer";
import { SaxesParser, type SaxesTagNS } from "saxes";

import { FormalizedError } from "./formalized-error.js";
import { assertWithinLimit } from "./formalized-limits.js";
import type { XmlElement } from "./xml-element.js";

type ParserOptions = {
  /** Called for each start tag; throwing stops the parse. */
  validateElement: (element: XmlElement, depth: number) => void;
  /** Elements whose text and descendants are discarded. */
  skippedNames: ReadonlySet<string>;
};

const XMLNS_NAMESPACE = "http://www.w3.org/2000/xmlns/";
const REPLACEMENT_CHARACTER = "\uFFFD";

function createElement(tag: SaxesTagNS): XmlElement {
  const attributes = Object.values(tag.attributes)
    .filter(({ uri }) => uri !== XMLNS_NAMESPACE)
    .map(({ name, value }): [string, string] => [name, value.trim()]);
  return {
    name: tag.local,
    namespace: tag.uri,
    attributes: Object.fromEntries(attributes),
    children: [],
    text: "",
  };
}

/** Parses `source` chunk by chunk, in the encoding of its BOM or XML declaration. */
export async function parseXml(source: Readable, options: ParserOptions): Promise<XmlElement> {
  const parser = new SaxesParser({ xmlns: true });
  const ancestors: XmlElement[] = [];
  const roots: XmlElement[] = [];
  let hasDoctype = false;
  let skippedDepth = 0;
  let elementCount = 0;
  let attributeCount = 0;
  let tagAttributeCount = 0;

  function throwMalformedXml(reason: string): never {
    const encoding = parser.xmlDecl.encoding ?? "UTF-8";
    throw new FormalizedError("malformed_xml", `Malformed XML (read as ${encoding}): ${reason}`);
  }

  function appendText(text: string): void {
    const element = ancestors.at(-1);
    if (element && skippedDepth === 0) element.text += text;
  }

  parser.on("error", (error) => throwMalformedXml(error.message));
  // The refusal waits for the root element, so that the caller learns the vocabulary first.
  parser.on("doctype", () => {
    hasDoctype = true;
  });
  parser.on("text", appendText);
  parser.on("cdata", appendText);
  parser.on("attribute", () => {
    attributeCount += 1;
    tagAttributeCount += 1;
    assertWithinLimit("attributeCount", attributeCount);
    assertWithinLimit("tagAttributeCount", tagAttributeCount);
  });
  parser.on("opentag", (tag) => {
    tagAttributeCount = 0;
    assertWithinLimit("depth", ancestors.length + skippedDepth + 1);
    if (skippedDepth > 0 || (ancestors.length > 0 && options.skippedNames.has(tag.local))) {
      skippedDepth += 1;
      return;
    }
    elementCount += 1;
    assertWithinLimit("elementCount", elementCount);
    const element = createElement(tag);
    options.validateElement(element, ancestors.length);
    if (hasDoctype) throw new FormalizedError("dtd_forbidden", "XML with a DTD is not accepted");
    (ancestors.at(-1)?.children ?? roots).push(element);
    ancestors.push(element);
  });
  parser.on("closetag", () => {
    if (skippedDepth > 0) {
      skippedDepth -= 1;
      return;
    }
    const element = ancestors.pop();
    if (element) element.text = element.text.trim();
  });

  const decoder = new DecodeStream({ defaultEncoding: "utf-8" });
  source.on("error", (error) => decoder.destroy(error));
  try {
    const chunks: AsyncIterable<string> = source.pipe(decoder);
    for await (const chunk of chunks) {
      const [validText] = chunk.split(REPLACEMENT_CHARACTER, 1);
      parser.write(validText);
      if (validText.length < chunk.length) throwMalformedXml("invalid byte sequence");
    }
  } finally {
    source.destroy();
  }
  parser.close();
  return roots[0] ?? throwMalformedXml("no root element");
}
