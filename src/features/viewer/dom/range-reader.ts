import { fromBase64 } from "@exodus/bytes/base64.js";

/** Returns a part of the file as base64, because only JSON crosses the WebView bridge. */
export type RangeReader = (offset: number, length: number) => Promise<string>;

const MAX_MESSAGE_BYTES = 1024 * 1024;

export async function readByteRange(
  readRange: RangeReader,
  startOffset: number,
  endOffset: number,
): Promise<Uint8Array<ArrayBuffer>> {
  const bytes = new Uint8Array(endOffset - startOffset);
  for (let offset = startOffset; offset < endOffset; offset += MAX_MESSAGE_BYTES) {
    const base64 = await readRange(offset, Math.min(MAX_MESSAGE_BYTES, endOffset - offset));
    bytes.set(fromBase64(base64), offset - startOffset);
  }
  return bytes;
}
