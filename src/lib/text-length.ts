/** Text as the gateway stores it: trimmed and in NFC. */
export function normalizeText(text: string): string {
  return text.trim().normalize("NFC");
}

/** The length that the limits apply to: the code points of the normalised text. */
export function getTextLength(text: string): number {
  return Array.from(normalizeText(text)).length;
}
