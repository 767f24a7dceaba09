import type { CreateDocumentRequest } from "@/api/generated/types.gen";
import type { SyncClient } from "@/sync/sync-client";

import { type DraftFile, getDraftFileName } from "./document-draft";

/** Leaves room for the extension within the limit of a file name. */
const MAX_BLANK_NAME_LENGTH = 100;

type NewDocument = Omit<CreateDocumentRequest["payload"], "version"> & {
  id: string;
  file: DraftFile;
};

/** Copies the draft's file, so the draft stays complete if queueing fails. */
export async function createDocument(
  { files, outbox }: SyncClient,
  { id, file, ...card }: NewDocument,
): Promise<void> {
  const blankName = Array.from(card.name).slice(0, MAX_BLANK_NAME_LENGTH).join("");
  const fileName = getDraftFileName(file, blankName);
  const version = await files.importFile(
    file.kind === "stored" ? { fileName, path: file.path } : { fileName, bytes: new Uint8Array() },
  );
  const payload = { ...card, version };
  await outbox.enqueueActions([
    { entity: "document", op: "create", entityId: id, title: card.name, payload },
  ]);
}
