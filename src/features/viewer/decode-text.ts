import { getBOMEncoding, TextDecoder } from "@exodus/bytes/encoding-lite.js";

export const ALTERNATIVE_ENCODINGS = ["Windows-1251", "UTF-16"] as const;

const XML_DECLARATION_BYTES = 200;

/** Returns `null` when `bytes` is not text in `encoding`. The result has no byte order mark. */
export function decodeText(bytes: Uint8Array, encoding: string): string | null {
  const isBigEndian = encoding === "UTF-16" && getBOMEncoding(bytes) === "utf-16be";
  try {
    const decoder = new TextDecoder(isBigEndian ? "utf-16be" : encoding, { fatal: true });
    const text = decoder.decode(bytes);
    // UTF-16 read as a one-byte encoding decodes without an error, into text full of U+0000.
    return text.includes("\0") ? null : text;
  } catch {
    return null;
  }
}

export function getXmlEncoding(bytes: Uint8Array): string {
  const declaration = String.fromCharCode(...bytes.subarray(0, XML_DECLARATION_BYTES));
  const declaredEncoding = /^<\?xml[^>]*\sencoding\s*=\s*["']([^"']+)/.exec(declaration)?.[1];
  return getBOMEncoding(bytes) ?? declaredEncoding ?? "UTF-8";
}
