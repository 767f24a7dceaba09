import {
  applyDecorators,
  Controller,
  createParamDecorator,
  type ExecutionContext,
} from "@nestjs/common";
import { Reflector } from "@nestjs/core";
import { ApiBearerAuth, ApiTags } from "@nestjs/swagger";
import type { Request } from "express";

import type { Actor } from "../audit/actor.js";
import type { Caller } from "./caller.js";

export interface AuthenticatedRequest extends Request {
  caller?: Caller;
  actor?: Actor;
}

/** The credential that a route needs. Without this decorator it needs a session. */
export const Access = Reflector.createDecorator<"public" | "session" | "integration" | "metrics">();

export function Public(): ClassDecorator & MethodDecorator {
  return Access("public");
}

export function AppController(path = ""): ClassDecorator {
  return applyDecorators(Controller(path), ApiTags("app"), ApiBearerAuth("session"));
}

export function PublicAppController(path: string): ClassDecorator {
  return applyDecorators(Controller(path), Public(), ApiTags("app"));
}

export function IntegrationController(path = ""): ClassDecorator {
  return applyDecorators(
    Controller(`integration/${path}`),
    Access("integration"),
    ApiTags("integration"),
    ApiBearerAuth("apiKey"),
  );
}

export const CurrentCaller = createParamDecorator((_data: unknown, context: ExecutionContext) => {
  return context.switchToHttp().getRequest<AuthenticatedRequest>().caller;
});

export const CurrentActor = createParamDecorator((_data: unknown, context: ExecutionContext) => {
  return context.switchToHttp().getRequest<AuthenticatedRequest>().actor;
});
