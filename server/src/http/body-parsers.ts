import { isUtf8 } from "node:buffer";
import type { IncomingMessage, ServerResponse } from "node:http";

import express, { type RequestHandler } from "express";

import type { ApiKeysService } from "../api-keys/api-keys.service.js";
import { readBearerToken } from "../auth/tokens.js";
import { ProblemError } from "../problems/problem-error.js";

const MEGABYTE = 1024 * 1024;
const FILE_ROUTE = /^(\/integration)?\/files\//i;
const INTEGRATION_ROUTE = /^\/integration\//i;
const CONSOLE_ROUTE = /^\/console(\/|$)/i;

/** Decoding would replace invalid bytes with U+FFFD and store damaged text. */
function verifyUtf8(_request: IncomingMessage, _response: ServerResponse, body: Buffer): void {
  if (!isUtf8(body)) throw new ProblemError("invalid_request", "request body must be UTF-8");
}

function createLimitedParser(limit: number, createParser: typeof express.json): RequestHandler {
  const parseBody = createParser({ limit, verify: verifyUtf8 });
  return (request, response, next) => {
    parseBody(request, response, (error?: unknown) => {
      const isTooLarge =
        error instanceof Error && "type" in error && error.type === "entity.too.large";
      next(
        isTooLarge
          ? new ProblemError("payload_too_large", `request body exceeds ${limit} bytes`, { limit })
          : error,
      );
    });
  };
}

/** Parsing 10 MB of JSON can take 240 MB of memory, and the access guard runs only afterwards. */
function restrictToApiKey(
  apiKeysService: ApiKeysService,
  parseBody: RequestHandler,
): RequestHandler {
  return (request, response, next) => {
    apiKeysService.authenticateKey(readBearerToken(request), "integration").then(
      () => parseBody(request, response, next),
      (error: unknown) => {
        // The guard refuses the same key, and the metrics then know the route.
        const isKeyInvalid = error instanceof ProblemError && error.code === "invalid_api_key";
        next(isKeyInvalid ? undefined : error);
      },
    );
  };
}

export function createBodyParser(apiKeysService: ApiKeysService): RequestHandler {
  const parseAppJson = createLimitedParser(MEGABYTE, express.json);
  const parseIntegrationJson = restrictToApiKey(
    apiKeysService,
    createLimitedParser(10 * MEGABYTE, express.json),
  );
  const parseConsoleForm = createLimitedParser(MEGABYTE, express.urlencoded);
  return (request, response, next) => {
    // A file is streamed, even when its content type is JSON.
    if (FILE_ROUTE.test(request.path)) next();
    else if (INTEGRATION_ROUTE.test(request.path)) parseIntegrationJson(request, response, next);
    else if (CONSOLE_ROUTE.test(request.path)) parseConsoleForm(request, response, next);
    else parseAppJson(request, response, next);
  };
}
