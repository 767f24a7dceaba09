import { z } from "zod";

import { GatewayError } from "@/api/gateway-error";
import { sendRequest } from "@/api/gateway-request";
import { downloadFile } from "@/api/generated/sdk.gen";
import type { StoredFile } from "@/api/generated/types.gen";

import { readConnection } from "../session/gateway-connection";
import { getContentPath } from "./content-path";
import { type FileContext, PARTIAL_DIRECTORY } from "./file-context";
import { commitFile } from "./import-file";

/** Native downloads cannot resume after an error, so a file is requested in ranges. */
const PART_BYTES = 2 * 1024 * 1024;
const PART_TIMEOUT_MS = 90_000;

/** axios gives an ArrayBuffer on the phone and a Buffer in Node. */
const binaryBodySchema = z
  .custom<ArrayBuffer>((body) => typeof body === "object" && body !== null && "byteLength" in body)
  .transform((body) => new Uint8Array(body));

export type TransferControl = {
  signal: AbortSignal;
  /** Asked before each part. */
  canContinue: () => Promise<boolean>;
  onProgress: (receivedBytes: number) => void;
};

async function requestPart(
  context: FileContext,
  { storageKey, sizeBytes }: StoredFile,
  offset: number,
  { signal, onProgress }: TransferControl,
): Promise<Uint8Array<ArrayBuffer>> {
  const endOffset = Math.min(sizeBytes, offset + PART_BYTES);
  const connection = { ...(await readConnection(context)), signal };
  const bytes = await sendRequest(connection, binaryBodySchema, (options) =>
    downloadFile({
      ...options,
      path: { storageKey },
      headers: { Range: `bytes=${offset}-${endOffset - 1}` },
      responseType: "arraybuffer",
      timeout: PART_TIMEOUT_MS,
      onDownloadProgress: ({ loaded }) => onProgress(Math.min(sizeBytes, offset + loaded)),
    }),
  );
  if (bytes.length === endOffset - offset) return bytes;
  // A proxy may ignore Range and send the whole file. Any other length is not this file.
  if (bytes.length === sizeBytes) return bytes.slice(offset);
  throw new GatewayError("unexpected_response");
}

/** Continues from the parts already on disk, and stores the file only if its hash matches. */
export async function transferFile(
  context: FileContext,
  file: StoredFile,
  control: TransferControl,
): Promise<"stored" | "paused" | "hashMismatch"> {
  const { files } = context.adapters;
  const partialPath = `${PARTIAL_DIRECTORY}/${file.hashSha256}`;
  // A screen can ask for a stored file before start-up has listed the content directory.
  if (await files.hasFile(getContentPath(file.hashSha256))) {
    await commitFile(context, partialPath, file);
    return "stored";
  }
  if (file.sizeBytes === 0) await files.writeBytes(partialPath, new Uint8Array());
  let offset = (await files.getFileSize(partialPath)) ?? 0;
  while (offset < file.sizeBytes) {
    if (!(await control.canContinue())) return "paused";
    control.onProgress(offset);
    const bytes = await requestPart(context, file, offset, control);
    await files.appendBytes(partialPath, bytes);
    offset += bytes.length;
  }
  if ((await files.hashFile(partialPath)) !== file.hashSha256) {
    await files.removeFile(partialPath);
    return "hashMismatch";
  }
  await commitFile(context, partialPath, file);
  return "stored";
}
