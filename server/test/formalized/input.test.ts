import fc from "fast-check";

import { FormalizedError } from "../../src/formalized/formalized-error.js";
import { parseView, readFixture } from "./read-fixture.js";

const xml = readFixture("transfer-5.03.xml");

function encodeWindows1251(text: string) {
  const characters = new TextDecoder("windows-1251").decode(Uint8Array.from(Array(256).keys()));
  return Buffer.from(Array.from(text, (character) => characters.indexOf(character)));
}

function buildXmlWithLines(lineCount: number) {
  return xml.replace(/<СведТов[^]*<\/СведТов>/, '<СведТов НомСтр="1"/>'.repeat(lineCount));
}

function buildXmlWithDepth(depth: number) {
  return xml.replace("</Файл>", `${"<a>".repeat(depth - 1)}${"</a>".repeat(depth - 1)}</Файл>`);
}

function buildXmlWithAttributes(attributeCount: number) {
  const attributes = Array.from({ length: attributeCount }, (_, index) => `a${index}=""`);
  return xml.replace("</Файл>", `<a ${attributes.join(" ")}/></Файл>`);
}

describe("formalised XML input", () => {
  it.each([
    ["Windows-1251", encodeWindows1251(xml.replace("UTF-8", "windows-1251"))],
    ["UTF-8 with a BOM", Buffer.from(`\uFEFF${xml}`)],
    ["UTF-16", Buffer.from(`\uFEFF${xml.replace("UTF-8", "UTF-16")}`, "utf16le")],
    ["UTF-8 without a declaration", Buffer.from(xml.replace(/<\?.*\?>/, ""))],
  ])("gives the same view for %s", async (_encoding, bytes) => {
    expect(await parseView(bytes)).toEqual(await parseView(xml));
  });

  it("accepts 20,000 lines", async () => {
    expect((await parseView(buildXmlWithLines(20_000))).lines).toHaveLength(20_000);
  });

  it("accepts depth 64", async () => {
    expect((await parseView(buildXmlWithDepth(64))).number).toBe("418");
  });

  it.each([
    ["20,001 lines", buildXmlWithLines(20_001), "lineCount exceeds the limit of 20000"],
    ["depth 65", buildXmlWithDepth(65), "depth exceeds the limit of 64"],
    ["257 attributes in one tag", buildXmlWithAttributes(257), "tagAttributeCount exceeds"],
    ["a DTD", xml.replace("<Файл", "<!DOCTYPE Файл><Файл"), "DTD"],
    ["an empty file", "", "root element"],
    ["a truncated file", xml.slice(0, -20), "Malformed XML"],
    ["bytes that contradict the declaration", encodeWindows1251(xml), "invalid byte sequence"],
    ["another vocabulary", "<Invoice/>", "Root element <Invoice>"],
    ["a decimal comma", xml.replace("68000.00", "68000,00"), '@ЦенаТов is "68000,00"'],
    ["an impossible date", xml.replace('ДатаДок="29.12', 'ДатаДок="31.02'), '"31.02.2026"'],
  ])("refuses %s", async (_description, content, message) => {
    await expect(parseView(content)).rejects.toThrow(message);
  });

  it("returns a valid view or a FormalizedError for mutated input", async () => {
    const fileNames = fc.constantFrom("act.xml", "correction.xml", "ubl-invoice.xml");
    const mutations = fc.tuple(fileNames, fc.nat(3000), fc.nat(20), fc.string({ maxLength: 4 }));

    await fc.assert(
      fc.asyncProperty(mutations, async ([fileName, offset, deleteCount, insertion]) => {
        const source = readFixture(fileName);
        const mutated = source.slice(0, offset) + insertion + source.slice(offset + deleteCount);
        await parseView(mutated).catch((error) => expect(error).toBeInstanceOf(FormalizedError));
      }),
      { numRuns: 300 },
    );
  });
});
