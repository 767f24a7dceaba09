type FormalizedErrorCode =
  | "unknown_format"
  | "malformed_xml"
  | "dtd_forbidden"
  | "limit_exceeded"
  | "invalid_value";

/** The input cannot be read as a formalised document. */
export class FormalizedError extends Error {
  constructor(
    readonly code: FormalizedErrorCode,
    message: string,
  ) {
    super(message);
    this.name = "FormalizedError";
  }
}
