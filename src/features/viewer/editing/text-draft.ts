import { utf8fromStringLoose, utf8toString } from "@exodus/bytes/utf8.js";
import { z } from "zod";

import type { FileStorage } from "@/platform/file-storage";
import { createSerialQueue } from "@/sync/serial-queue";

const textDraftSchema = z.object({
  formatVersion: z.literal(1),
  /** The latest version when the editor was first opened. */
  baseVersionId: z.string(),
  fileName: z.string(),
  isRichText: z.boolean(),
  lineBreak: z.enum(["\n", "\r\n"]),
  needsByteOrderMark: z.boolean(),
  text: z.string(),
});

export type TextDraft = z.infer<typeof textDraftSchema>;

export type DraftStore = {
  readDraft: () => Promise<TextDraft | null>;
  /** `null` removes the draft. Calls made during a write collapse into the last of them. */
  writeDraft: (draft: TextDraft | null) => Promise<void>;
};

/** Each write makes a new numbered file and then removes the older, so a crash always leaves one. */
export function createDraftStore(files: FileStorage, documentId: string): DraftStore {
  const directoryPath = `drafts/${documentId}`;
  const queue = createSerialQueue();
  let latestDraft: TextDraft | null = null;

  async function listSequenceNumbers(): Promise<number[]> {
    return (await files.listFiles(directoryPath)).map(({ name }) => Number(name));
  }

  async function replaceDraftFile(draft: TextDraft | null): Promise<void> {
    if (draft !== latestDraft) return;
    if (draft === null) return files.removeDirectory(directoryPath);
    const oldNumbers = await listSequenceNumbers();
    const path = `${directoryPath}/${Math.max(0, ...oldNumbers) + 1}`;
    await files.writeBytes(path, utf8fromStringLoose(JSON.stringify(draft)));
    for (const oldNumber of oldNumbers) await files.removeFile(`${directoryPath}/${oldNumber}`);
  }

  return {
    async readDraft() {
      const numbers = await listSequenceNumbers();
      if (numbers.length === 0) return null;
      const bytes = await files.readBytes(`${directoryPath}/${Math.max(...numbers)}`);
      return textDraftSchema.parse(JSON.parse(utf8toString(bytes)));
    },
    writeDraft(draft) {
      latestDraft = draft;
      return queue.runTask(() => replaceDraftFile(draft));
    },
  };
}

/** The bytes of the new version: UTF-8, with the line breaks that the original file had. */
export function encodeDraft(draft: TextDraft): Uint8Array<ArrayBuffer> {
  const content = draft.isRichText
    ? `<!doctype html>\n<meta charset="utf-8">\n${draft.text}\n`
    : draft.text.replaceAll(/\r?\n/g, draft.lineBreak);
  return utf8fromStringLoose(draft.needsByteOrderMark ? `\uFEFF${content}` : content);
}
