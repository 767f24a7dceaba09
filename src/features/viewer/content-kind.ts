import mime from "mime";

import type { LocalVersion } from "@/sync/views/local-rows";

export type ContentKind = "pdf" | "docx" | "image" | "plainText" | "richText" | "xml" | "other";

/** Larger texts are read and edited in another app. */
export const MAX_TEXT_BYTES = 2 * 1024 * 1024;

const KINDS_BY_MIME: Record<string, ContentKind> = {
  "application/pdf": "pdf",
  "application/vnd.openxmlformats-officedocument.wordprocessingml.document": "docx",
  "image/bmp": "image",
  "image/gif": "image",
  "image/heic": "image",
  "image/jpeg": "image",
  "image/png": "image",
  "image/webp": "image",
  "text/csv": "plainText",
  "text/markdown": "plainText",
  "text/plain": "plainText",
  "text/html": "richText",
  "application/xml": "xml",
  "text/xml": "xml",
};

/** The extension comes first, because back ends often report only application/octet-stream. */
export function getContentKind(file: Pick<LocalVersion, "fileName" | "mime">): ContentKind {
  return KINDS_BY_MIME[mime.getType(file.fileName) ?? file.mime] ?? "other";
}
