/** A native text view lays out its whole text at once, so long texts become list rows. */
const MAX_BLOCK_LENGTH = 4000;

/** Splits at line breaks where it can, then at spaces, and never inside a surrogate pair. */
export function splitIntoBlocks(source: string): string[] {
  const text = source.replaceAll(/\r\n?/g, "\n");
  const blocks: string[] = [];
  let offset = 0;
  while (text.length - offset > MAX_BLOCK_LENGTH) {
    const candidate = text.slice(offset, offset + MAX_BLOCK_LENGTH).replace(/[\uD800-\uDBFF]$/, "");
    const lineBreakIndex = candidate.lastIndexOf("\n");
    const separatorIndex = lineBreakIndex > 0 ? lineBreakIndex : candidate.lastIndexOf(" ");
    const block = separatorIndex > 0 ? candidate.slice(0, separatorIndex) : candidate;
    blocks.push(block);
    offset += separatorIndex > 0 ? block.length + 1 : block.length;
  }
  return [...blocks, text.slice(offset)];
}
