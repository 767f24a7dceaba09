import { z } from "zod";

import type { SyncPage } from "./sync.schemas.js";

const DAY_MS = 86_400_000;
const RETENTION_DAYS = 90;
export const CURSOR_LIFETIME_DAYS = 30;

export interface FeedPosition {
  /** Every entry up to this revision has been sent. */
  revision: number;
  /** The feed's revision when the full download began. Retention applies up to it. */
  backlogRevision: number;
}

export interface SyncCursor {
  epoch: string;
  startedAtMs: number;
  shared: FeedPosition;
  personal: FeedPosition;
}

/** The latest revisions of the two feeds that an employee reads. */
export interface FeedHeads {
  epoch: string;
  sharedRevision: number;
  personalRevision: number;
}

const FORMAT_VERSION = "1";
const countSchema = z
  .string()
  .regex(/^\d{1,15}$/)
  .transform(Number);
const cursorPartsSchema = z.tuple([
  z.literal(FORMAT_VERSION),
  z.string(),
  countSchema,
  countSchema,
  countSchema,
  countSchema,
  countSchema,
]);

export function encodeCursor({ epoch, startedAtMs, shared, personal }: SyncCursor): string {
  const revisions = [shared, personal].flatMap((feed) => [feed.revision, feed.backlogRevision]);
  return [FORMAT_VERSION, epoch, startedAtMs, ...revisions].join(".");
}

function decodeCursor(text: string): SyncCursor | undefined {
  const { data } = cursorPartsSchema.safeParse(text.split("."));
  if (!data) return undefined;
  const [, epoch, startedAtMs, shared, sharedBacklog, personal, personalBacklog] = data;
  return {
    epoch,
    startedAtMs,
    shared: { revision: shared, backlogRevision: sharedBacklog },
    personal: { revision: personal, backlogRevision: personalBacklog },
  };
}

function isRestored({ epoch, shared, personal }: SyncCursor, heads: FeedHeads): boolean {
  return (
    epoch !== heads.epoch ||
    Math.max(shared.revision, shared.backlogRevision) > heads.sharedRevision ||
    Math.max(personal.revision, personal.backlogRevision) > heads.personalRevision
  );
}

/** The cursor to read from: `since` when it is usable, else the start of a full download. */
export function resolveCursor(
  since: string | undefined,
  heads: FeedHeads,
  nowMs: number,
): { cursor: SyncCursor; reset: SyncPage["reset"] } {
  const initialCursor = {
    epoch: heads.epoch,
    startedAtMs: nowMs,
    shared: { revision: 0, backlogRevision: heads.sharedRevision },
    personal: { revision: 0, backlogRevision: heads.personalRevision },
  };
  if (!since) return { cursor: initialCursor, reset: null };
  const cursor = decodeCursor(since);
  if (cursor && isRestored(cursor, heads)) return { cursor: initialCursor, reset: "restored" };
  // An unreadable cursor resets too: a refusal would stop that device's sync for good.
  if (!cursor || Math.abs(nowMs - cursor.startedAtMs) > CURSOR_LIFETIME_DAYS * DAY_MS) {
    return { cursor: initialCursor, reset: "expired" };
  }
  return { cursor, reset: null };
}

export function getRetentionStart(cursor: SyncCursor): Date {
  return new Date(cursor.startedAtMs - RETENTION_DAYS * DAY_MS);
}
