/** At four UTF-8 bytes a character, this stays under the 255 bytes that a file name may have. */
const MAX_STEM_LENGTH = 60;

/** A name from the gateway as one path segment, so that a copy stays inside its directory. */
export function getSafeFileName(fileName: string): string {
  const extension = /\.[a-z\d]{1,10}$/i.exec(fileName)?.[0] ?? "";
  const stem = fileName
    .slice(0, fileName.length - extension.length)
    .replaceAll(/[\p{Cc}/\\:*?"<>|[\]{}^`%#]/gu, "_")
    .replace(/^\.+/, "");
  return (Array.from(stem).slice(0, MAX_STEM_LENGTH).join("") || "document") + extension;
}
