import { HttpException } from "@nestjs/common";

import { getErrorCode, isConnectionError } from "../database/database-errors.js";
import { ProblemError } from "./problem-error.js";

/** The status of a Nest exception, or of an error from Express middleware. */
function getHttpStatus(error: Error): number | undefined {
  if (error instanceof HttpException) return error.getStatus();
  return "status" in error && typeof error.status === "number" ? error.status : undefined;
}

function mapHttpError(error: Error): ProblemError | undefined {
  const status = getHttpStatus(error);
  if (status === undefined || status < 400 || status >= 500) return undefined;
  if (status === 404) return new ProblemError("not_found", "no such route or resource");
  return new ProblemError(status === 413 ? "payload_too_large" : "invalid_request", error.message);
}

function mapErrorCode(code: string | undefined): ProblemError | undefined {
  switch (code) {
    case "ENOSPC":
    case "EDQUOT":
    case "53100":
      return new ProblemError("storage_full", "the gateway's storage is full");
    case "22021":
    case "22P05":
      return new ProblemError("invalid_request", "text must not contain U+0000");
    case "40001":
    case "40P01":
      return new ProblemError("unavailable", "the transaction conflicted with others; try again");
    default:
      return undefined;
  }
}

/** An unexpected error becomes `internal_error`, whose detail reveals nothing. */
export function toProblemError(error: unknown): ProblemError {
  if (error instanceof ProblemError) return error;
  if (isConnectionError(error)) return new ProblemError("unavailable", "PostgreSQL is unreachable");
  return (
    (error instanceof Error ? mapHttpError(error) : undefined) ??
    mapErrorCode(getErrorCode(error)) ??
    new ProblemError("internal_error", "unexpected error; see the gateway's log")
  );
}
