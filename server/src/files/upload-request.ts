import type { IncomingMessage } from "node:http";

import { ProblemError } from "../problems/problem-error.js";
import { sha256Schema } from "../validation/common.schemas.js";
import { LIMITS } from "../validation/limits.js";

function assertFileSize(sizeBytes: number): void {
  const limit = LIMITS.fileSizeBytes;
  if (sizeBytes <= limit) return;
  const detail = `sizeBytes ${sizeBytes} exceeds the limit of ${limit}`;
  throw new ProblemError("file_too_large", detail, { limit });
}

/** Refuses by Content-Length before any byte is read, and counts bytes for chunked bodies. */
export async function* readUploadBody(request: IncomingMessage): AsyncGenerator<Uint8Array> {
  assertFileSize(Number(request.headers["content-length"] ?? 0));
  // The socket must outlive a failure, so that the client receives the refusal.
  const chunks: AsyncIterable<Uint8Array> = request.iterator({ destroyOnReturn: false });
  let sizeBytes = 0;
  try {
    for await (const chunk of chunks) {
      sizeBytes += chunk.length;
      assertFileSize(sizeBytes);
      yield chunk;
    }
  } catch (error) {
    if (!request.readableAborted) throw error;
    throw new ProblemError("invalid_request", `The upload was aborted after ${sizeBytes} bytes`);
  } finally {
    request.resume();
  }
}

export function parseContentHash(header: string | undefined): string {
  const { success, data } = sha256Schema.safeParse(header?.toLowerCase());
  if (success) return data;
  throw new ProblemError("invalid_request", "X-Content-SHA256 must be 64 hexadecimal digits", {
    field: "X-Content-SHA256",
  });
}
