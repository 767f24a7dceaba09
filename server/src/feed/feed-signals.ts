import { z } from "zod";

import { pushMessageSchema } from "../events/events.schemas.js";

export const SIGNAL_CHANNEL = "paraph_signals";

/** PostgreSQL refuses a NOTIFY payload of 8,000 bytes or more. */
const MAX_PAYLOAD_BYTES = 7900;

const feedSignalSchema = z.object({
  feedId: z.string(),
  message: z.union([pushMessageSchema, z.object({ type: z.literal("checkSessions") })]),
});

/** What a committed transaction tells every instance about the sockets of one feed. */
export type FeedSignal = z.infer<typeof feedSignalSchema>;

export function encodeSignals(signals: readonly FeedSignal[]): string[] {
  const batches: string[][] = [];
  let batchBytes = MAX_PAYLOAD_BYTES;
  for (const signal of signals) {
    const text = JSON.stringify(signal);
    const signalBytes = Buffer.byteLength(text) + 1;
    if (batchBytes + signalBytes > MAX_PAYLOAD_BYTES) {
      batches.push([]);
      batchBytes = 0;
    }
    batches[batches.length - 1].push(text);
    batchBytes += signalBytes;
  }
  return batches.map((batch) => `[${batch.join(",")}]`);
}

export function decodeSignals(payload: string): FeedSignal[] {
  return z.array(feedSignalSchema).parse(JSON.parse(payload));
}
