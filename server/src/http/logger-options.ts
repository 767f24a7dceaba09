import type { Params } from "nestjs-pino";
import type { SerializedError, SerializedRequest, SerializedResponse } from "pino";

import type { Configuration } from "../config/configuration.js";
import { getErrorCode, unwrapQueryError } from "../database/database-errors.js";

/** Leaves out query parameters and PostgreSQL's `detail`, both of which hold row values. */
function serializeError({ raw }: SerializedError): object {
  const cause = unwrapQueryError(raw);
  if (!(cause instanceof Error)) return { message: String(cause) };
  return {
    type: cause.name,
    code: getErrorCode(cause),
    message: cause.message,
    stack: cause.stack,
  };
}

/** Headers, query strings and bodies are never logged: they hold tokens and users' text. */
export function createLoggerOptions({ settings }: Configuration): Params {
  return {
    pinoHttp: {
      level: settings.LOG_LEVEL,
      serializers: {
        req: ({ id, method, url }: SerializedRequest) => ({ id, method, path: url.split("?")[0] }),
        res: ({ statusCode }: SerializedResponse) => ({ statusCode }),
        err: serializeError,
      },
    },
  };
}
