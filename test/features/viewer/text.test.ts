import { splitIntoBlocks } from "@/features/viewer/content/split-text";
import { decodeText, getXmlEncoding } from "@/features/viewer/decode-text";
import {
  createDraftStore,
  encodeDraft,
  type TextDraft,
} from "@/features/viewer/editing/text-draft";

import { FakeFileStorage } from "../../fakes/file-storage";

const draft: TextDraft = {
  formatVersion: 1,
  baseVersionId: "version-1",
  fileName: "memo.txt",
  isRichText: false,
  lineBreak: "\n",
  needsByteOrderMark: false,
  text: "One\nTwo",
};

describe("decodeText", () => {
  it("drops the UTF-8 byte order mark", () => {
    expect(decodeText(Buffer.from("\uFEFFПриказ"), "UTF-8")).toBe("Приказ");
  });

  it("refuses UTF-16 without a byte order mark as UTF-8", () => {
    expect(decodeText(Buffer.from("Приказ 5", "utf16le"), "UTF-8")).toBeNull();
  });

  it("reads UTF-16 in both byte orders", () => {
    const littleEndian = Buffer.from("\uFEFFПриказ", "utf16le");
    const bigEndian = Buffer.from(littleEndian).swap16();

    expect([littleEndian, bigEndian].map((bytes) => decodeText(bytes, "UTF-16"))).toEqual([
      "Приказ",
      "Приказ",
    ]);
  });
});

it("takes an XML file's encoding from its declaration", () => {
  const bytes = Buffer.from('<?xml version="1.0" encoding="windows-1251"?><a/>');

  expect(getXmlEncoding(bytes)).toBe("windows-1251");
});

describe("splitIntoBlocks", () => {
  it("keeps every line of a long text", () => {
    const text = "Line\n\n".repeat(5000);

    expect(splitIntoBlocks(text).join("\n")).toBe(text);
  });

  it("keeps surrogate pairs whole in a text without spaces", () => {
    const blocks = splitIntoBlocks(`a${"😀".repeat(5000)}`);

    expect(blocks.map((block) => Buffer.from(block).toString())).toEqual(blocks);
  });
});

it("encodes a draft with the file's own line breaks", () => {
  expect(Buffer.from(encodeDraft({ ...draft, lineBreak: "\r\n" })).toString()).toBe("One\r\nTwo");
});

describe("the draft store", () => {
  it("keeps only the last of overlapping writes", async () => {
    const files = new FakeFileStorage();
    const store = createDraftStore(files, "memo");

    await Promise.all(["a", "ab", "abc"].map((text) => store.writeDraft({ ...draft, text })));

    expect(await store.readDraft()).toMatchObject({ text: "abc" });
    expect(files.filesByPath.size).toBe(1);
  });

  it("keeps the previous draft when a write fails", async () => {
    const files = new FakeFileStorage();
    const store = createDraftStore(files, "memo");
    await store.writeDraft(draft);
    files.isDiskFull = true;

    await expect(store.writeDraft({ ...draft, text: "Later" })).rejects.toThrow("no space");

    expect(await store.readDraft()).toEqual(draft);
  });
});
