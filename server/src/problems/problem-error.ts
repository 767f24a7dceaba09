import {
  STATUS_BY_PROBLEM_CODE,
  type ProblemCode,
  type ProblemDetails,
} from "./problems.schemas.js";

/** A refusal that the caller can act on. The HTTP status follows from `code`. */
export class ProblemError extends Error {
  override readonly name = "ProblemError";
  readonly status: number;

  constructor(
    readonly code: ProblemCode,
    detail: string,
    readonly details: ProblemDetails = {},
  ) {
    super(detail);
    this.status = STATUS_BY_PROBLEM_CODE[code];
  }
}
