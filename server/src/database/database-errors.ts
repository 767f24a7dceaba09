import { DrizzleQueryError } from "drizzle-orm/errors";

/** Drizzle's wrapper repeats the query's parameters, which may hold secrets and users' text. */
export function unwrapQueryError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

/** The SQLSTATE of a PostgreSQL error, or the code of a Node.js system error. */
export function getErrorCode(error: unknown): string | undefined {
  const cause = unwrapQueryError(error);
  const hasCode = cause instanceof Error && "code" in cause;
  return hasCode && typeof cause.code === "string" ? cause.code : undefined;
}

const CONNECTION_ERROR_CODE =
  /^(08...|57P0[123]|53300|ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|EHOSTUNREACH)$/;

// node-postgres gives these errors no code.
const CONNECTION_ERROR_MESSAGE =
  /^(Connection terminated|timeout exceeded when trying to connect|timeout expired|Client has encountered a connection error)/;

export function isConnectionError(error: unknown): boolean {
  const cause = unwrapQueryError(error);
  if (CONNECTION_ERROR_CODE.test(getErrorCode(cause) ?? "")) return true;
  return cause instanceof Error && CONNECTION_ERROR_MESSAGE.test(cause.message);
}
