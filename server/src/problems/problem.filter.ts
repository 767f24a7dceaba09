import { STATUS_CODES } from "node:http";

import { Catch, Logger, type ArgumentsHost, type ExceptionFilter } from "@nestjs/common";
import type { Response } from "express";

import { toProblemError } from "./problem-mapping.js";
import type { Problem } from "./problems.schemas.js";

@Catch()
export class ProblemFilter implements ExceptionFilter {
  private readonly logger = new Logger(ProblemFilter.name);

  catch(error: unknown, host: ArgumentsHost): void {
    const response = host.switchToHttp().getResponse<Response>();
    const { status, code, message, details } = toProblemError(error);
    if (status >= 500) this.logger.error({ err: error }, "request failed");
    if (response.headersSent) {
      response.destroy();
      return;
    }
    const problem: Problem = {
      type: `urn:paraph:problem:${code}`,
      title: STATUS_CODES[status] ?? code,
      status,
      code,
      detail: message,
      details,
    };
    if (details.retryAfterSeconds) response.set("Retry-After", String(details.retryAfterSeconds));
    if (status === 401) response.set("WWW-Authenticate", "Bearer");
    response.status(status).type("application/problem+json").json(problem);
  }
}
