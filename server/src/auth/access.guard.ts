import { Injectable, type CanActivate, type ExecutionContext } from "@nestjs/common";
import { Reflector } from "@nestjs/core";

import { ApiKeysService } from "../api-keys/api-keys.service.js";
import { SessionsService } from "../sessions/sessions.service.js";
import { Access, type AuthenticatedRequest } from "./access.decorators.js";
import { readBearerToken } from "./tokens.js";

@Injectable()
export class AccessGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly sessionsService: SessionsService,
    private readonly apiKeysService: ApiKeysService,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const targets = [context.getHandler(), context.getClass()];
    const access = this.reflector.getAllAndOverride(Access, targets) ?? "session";
    if (access === "public") return true;

    const request = context.switchToHttp().getRequest<AuthenticatedRequest>();
    const token = readBearerToken(request);
    if (access === "session") {
      request.caller = await this.sessionsService.authenticateToken(token);
      request.actor = { actorType: "employee", actorId: request.caller.employeeId };
    } else {
      request.actor = await this.apiKeysService.authenticateKey(token, access);
    }
    return true;
  }
}
