import { z } from "zod";

import type { StorageEntry } from "@/platform/key-value-storage";

import { SEGMENT_PREFIX } from "../storage-keys";
import type { SyncAdapters } from "../sync-context";
import type { ChangeSet } from "./replica-tables";

/** Android cannot read a value over about 2 MB; this many UTF-16 units take at most 768 KB. */
const MAX_CHUNK_LENGTH = 256 * 1024;

/** One immutable `ChangeSet`, stored as JSON text in `chunkCount` values. */
export const segmentSchema = z.object({ id: z.string(), chunkCount: z.number() });

export type Segment = z.infer<typeof segmentSchema>;

export function listSegmentKeys({ id, chunkCount }: Segment): string[] {
  return Array.from({ length: chunkCount }, (_, index) => getChunkKey(id, index));
}

export async function writeSegment(
  { storage, random }: SyncAdapters,
  changeSetJson: string,
): Promise<Segment> {
  const id = random.createUuid();
  const entries = splitIntoChunks(changeSetJson).map((chunk, index): StorageEntry => [
    getChunkKey(id, index),
    chunk,
  ]);
  await storage.writeEntries(entries);
  return { id, chunkCount: entries.length };
}

export async function readSegment({ storage }: SyncAdapters, segment: Segment): Promise<ChangeSet> {
  const chunks = await storage.readValues(listSegmentKeys(segment));
  const value: unknown = chunks.includes(null) ? null : JSON.parse(chunks.join(""));
  if (!isChangeSet(value)) throw new Error(`Replica segment ${segment.id} is not a change set`);
  return value;
}

/** Rows are validated once, on arrival from the gateway, so reading checks only the envelope. */
function isChangeSet(value: unknown): value is ChangeSet {
  return typeof value === "object" && value !== null && "changes" in value && "deletions" in value;
}

function getChunkKey(segmentId: string, index: number): string {
  return `${SEGMENT_PREFIX}${segmentId}/${index}`;
}

function splitIntoChunks(text: string): string[] {
  const chunks: string[] = [];
  for (let start = 0; start < text.length;) {
    let end = start + MAX_CHUNK_LENGTH;
    // Half of a surrogate pair would not survive the native store's UTF-8 encoding.
    if ((text.codePointAt(end - 1) ?? 0) > 0xffff) end += 1;
    chunks.push(text.slice(start, end));
    start = end;
  }
  return chunks;
}
