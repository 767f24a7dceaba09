import {
  type CallHandler,
  type ExecutionContext,
  Injectable,
  type NestInterceptor,
} from "@nestjs/common";
import type { Observable } from "rxjs";

import { hashToken } from "../../auth/tokens.js";
import { ProblemError } from "../../problems/problem-error.js";
import type { ConsoleRequest } from "./console.guard.js";

/** An interceptor, because a multipart body is parsed only after the guards. */
@Injectable()
export class CsrfInterceptor implements NestInterceptor {
  intercept(context: ExecutionContext, next: CallHandler): Observable<unknown> {
    const { method, consolePage: page } = context.switchToHttp().getRequest<ConsoleRequest>();
    if (method === "GET" || method === "HEAD") return next.handle();
    // Comparing hashes keeps the comparison's timing independent of the token.
    if (page.token && hashToken(page.formValues.csrfToken ?? "") === hashToken(page.csrfToken))
      return next.handle();
    throw new ProblemError("no_rights", "csrfToken is missing or belongs to another session");
  }
}
