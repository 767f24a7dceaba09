import { constants } from "node:zlib";

import { StandardSchemaValidationPipe, type NestApplicationOptions } from "@nestjs/common";
import type { NestExpressApplication } from "@nestjs/platform-express";
import { WsAdapter } from "@nestjs/platform-ws";
import compression from "compression";
import cookieParser from "cookie-parser";
import type { NextFunction, Request, Response } from "express";
import helmet from "helmet";
import { Logger } from "nestjs-pino";

import { ApiKeysService } from "../api-keys/api-keys.service.js";
import { Configuration } from "../config/configuration.js";
import { MetricsService } from "../metrics/metrics.service.js";
import { ProblemFilter } from "../problems/problem.filter.js";
import { createValidationProblem } from "../problems/validation-problem.js";
import { createBodyParser } from "./body-parsers.js";

export const HTTP_APPLICATION_OPTIONS: NestApplicationOptions = {
  bodyParser: false,
  bufferLogs: true,
  abortOnError: false,
  return503OnClosing: true,
};

/** Longer than the idle timeout of common proxies, so that none reuses a closing connection. */
const KEEP_ALIVE_TIMEOUT_MS = 75_000;
/** A 50 MB upload on a slow mobile link outlasts Node's default of five minutes. */
const REQUEST_TIMEOUT_MS = 60 * 60_000;
const IDLE_SOCKET_TIMEOUT_MS = 5 * 60_000;

function forbidCaching(_request: Request, response: Response, next: NextFunction): void {
  response.setHeader("Cache-Control", "no-store");
  next();
}

/** Byte ranges refer to a file as it is stored, so files are never compressed. */
function isCompressible(request: Request, response: Response): boolean {
  return !response.hasHeader("Accept-Ranges") && compression.filter(request, response);
}

export function configureHttp(application: NestExpressApplication): void {
  const { CORS_ORIGINS, TRUST_PROXY } = application.get(Configuration).settings;
  application.useLogger(application.get(Logger));
  application.set("trust proxy", TRUST_PROXY);
  application.set("etag", false);
  if (CORS_ORIGINS.length > 0) {
    application.enableCors({
      origin: CORS_ORIGINS.includes("*") ? "*" : CORS_ORIGINS,
      exposedHeaders: ["Retry-After", "Content-Range", "Accept-Ranges"],
      maxAge: 600,
    });
  }
  application.use(
    application.get(MetricsService).createRequestTimer(),
    helmet(),
    forbidCaching,
    compression({ filter: isCompressible, level: constants.Z_BEST_SPEED }),
    createBodyParser(application.get(ApiKeysService)),
  );
  application.use("/console", cookieParser());
  application.useGlobalPipes(
    new StandardSchemaValidationPipe({ exceptionFactory: createValidationProblem }),
  );
  application.useGlobalFilters(new ProblemFilter());
  application.useWebSocketAdapter(new WsAdapter(application));

  const server = application.getHttpServer();
  server.keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;
  server.requestTimeout = REQUEST_TIMEOUT_MS;
  server.setTimeout(IDLE_SOCKET_TIMEOUT_MS);
}
