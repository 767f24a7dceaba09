import type { GatewayError } from "@/api/gateway-error";

import { isMarkItem, type OutboxItem } from "../outbox/outbox-item";

const FIRST_RETRY_DELAY_MS = 30_000;
export const MAX_RETRY_DELAY_MS = 600_000;
const RETRY_DELAYS_MS = [FIRST_RETRY_DELAY_MS, 120_000, MAX_RETRY_DELAY_MS, MAX_RETRY_DELAY_MS];

/** True when the gateway itself rejected the request, so it stored nothing. */
export function isRefusal({ status, code }: GatewayError): boolean {
  return isClientError(status) && code !== "unexpected_response";
}

/** The item after `error`, given that the gateway is reachable and the session is valid. */
export function applySendError(item: OutboxItem, error: GatewayError, nowMs: number): OutboxItem {
  if (error.status === 429) {
    const delayMs = Math.min(error.retryAfterMs ?? FIRST_RETRY_DELAY_MS, MAX_RETRY_DELAY_MS);
    return { ...item, nextAttemptAt: new Date(nowMs + delayMs).toISOString() };
  }
  if (
    error.code === "version_conflict" &&
    item.entity === "documentVersion" &&
    !item.payload.asExtraVersion
  ) {
    return { ...item, payload: { ...item.payload, asExtraVersion: true } };
  }

  const attempted = {
    ...item,
    attempts: item.attempts + 1,
    lastError: error.code,
    errorDetails: error.details,
    nextAttemptAt: null,
  };
  // The gateway purges an upload whose item is late, so the next attempt uploads it again.
  if (error.code === "file_missing" && item.isFileUploaded)
    return scheduleRetry({ ...attempted, isFileUploaded: false }, nowMs);
  if (isRefusal(error)) return { ...attempted, status: "refused" };
  // A proxy's 4xx says nothing about what an earlier attempt did.
  if (isClientError(error.status) && !isMarkItem(item))
    return { ...attempted, status: "exhausted" };
  return scheduleRetry(attempted, nowMs);
}

function scheduleRetry(item: OutboxItem, nowMs: number): OutboxItem {
  // A mark is not shown in the queue, so nobody could press its Retry.
  const delayMs =
    RETRY_DELAYS_MS[item.attempts - 1] ?? (isMarkItem(item) ? MAX_RETRY_DELAY_MS : null);
  return delayMs === null
    ? { ...item, status: "exhausted" }
    : { ...item, nextAttemptAt: new Date(nowMs + delayMs).toISOString() };
}

function isClientError(status: number | null): boolean {
  return status !== null && status >= 400 && status < 500;
}
