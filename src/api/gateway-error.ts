import type { ProblemCode, ProblemDetails } from "./generated/types.gen";
import { zProblem } from "./generated/zod.gen";

export type GatewayErrorCode =
  | ProblemCode
  /** A timeout or a network error. */
  | "no_response"
  /** An answer that is neither the route's result nor a problem document. */
  | "unexpected_response"
  /** `GET /version` failed, or something other than the gateway answered it. */
  | "gateway_unreachable"
  | "unsupported_version";

type GatewayErrorOptions = {
  status?: number;
  details?: ProblemDetails;
  retryAfterMs?: number;
  cause?: unknown;
};

export class GatewayError extends Error {
  readonly code: GatewayErrorCode;
  readonly status: number | null;
  readonly details: ProblemDetails;
  readonly retryAfterMs: number | null;

  constructor(code: GatewayErrorCode, options: GatewayErrorOptions = {}) {
    super(`Gateway request failed with code ${code}, status ${options.status ?? "none"}`, {
      cause: options.cause,
    });
    this.name = "GatewayError";
    this.code = code;
    this.status = options.status ?? null;
    this.details = options.details ?? {};
    this.retryAfterMs = options.retryAfterMs ?? null;
  }
}

/** Maps an HTTP error response to its code. `retryAfter` is the header's value in seconds. */
export function createResponseError(
  status: number,
  body: unknown,
  retryAfter?: unknown,
): GatewayError {
  const retryAfterMs = Number(retryAfter) > 0 ? Number(retryAfter) * 1000 : undefined;
  const problem = zProblem.safeParse(body);
  return problem.success
    ? new GatewayError(problem.data.code, { status, details: problem.data.details, retryAfterMs })
    : new GatewayError("unexpected_response", { status, retryAfterMs });
}

export function hasErrorCode(error: unknown, code: GatewayErrorCode): error is GatewayError {
  return error instanceof GatewayError && error.code === code;
}
