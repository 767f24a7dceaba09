import { ProblemError } from "./problem-error.js";

interface ValidationIssue {
  readonly message: string;
  readonly path?: readonly (PropertyKey | { readonly key: PropertyKey })[];
}

const MAX_FIELD_PATH_LENGTH = 200;

/** Reports the first issue, with the path of its field and the limit that it exceeds, if any. */
export function createValidationProblem([issue]: readonly ValidationIssue[]): ProblemError {
  const segments = (issue.path ?? []).map((segment) =>
    String(typeof segment === "object" ? segment.key : segment),
  );
  const field = segments.join(".").slice(0, MAX_FIELD_PATH_LENGTH);
  const detail = `${field || "request"}: ${issue.message}`;
  if ("maximum" in issue && typeof issue.maximum === "number") {
    return new ProblemError("limit_exceeded", detail, { field, limit: issue.maximum });
  }
  return new ProblemError("invalid_request", detail, field ? { field } : {});
}
