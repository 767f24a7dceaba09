import { type CanActivate, type ExecutionContext, Injectable } from "@nestjs/common";
import { Reflector } from "@nestjs/core";
import type { Request, Response } from "express";

import { AdministratorSessionsService } from "../../administrators/administrator-sessions.service.js";
import { Configuration } from "../../config/configuration.js";
import { ProblemError } from "../../problems/problem-error.js";
import { ConsolePage } from "./console-page.js";

const CONTENT_SECURITY_POLICY =
  "default-src 'none'; style-src 'self'; font-src 'self'; img-src 'self'; form-action 'self'; base-uri 'none'; frame-ancestors 'none'";

export type ConsoleRequest = Request & { consolePage: ConsolePage };

/** Marks a console route that needs no administrator's session. */
export const AllowSignedOut = Reflector.createDecorator<true>({ transform: () => true });

@Injectable()
export class ConsoleGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly configuration: Configuration,
    private readonly sessionsService: AdministratorSessionsService,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const request = context.switchToHttp().getRequest<ConsoleRequest>();
    const response = context.switchToHttp().getResponse<Response>();
    response.set("Content-Security-Policy", CONTENT_SECURITY_POLICY);
    const page = new ConsolePage(request, response, this.configuration.settings.PUBLIC_URL);
    request.consolePage = page;
    page.administratorLogin = await this.sessionsService.findLogin(page.token);
    if (page.administratorLogin || this.reflector.get(AllowSignedOut, context.getHandler()))
      return true;
    throw new ProblemError("session_expired", "an administrator's session is required");
  }
}
