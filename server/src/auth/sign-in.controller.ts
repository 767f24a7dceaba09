import { Body, Ip, Post } from "@nestjs/common";

import { Operation } from "../openapi/api-operation.decorator.js";
import { PublicAppController } from "./access.decorators.js";
import {
  sessionSchema,
  signInRequestSchema,
  type Session,
  type SignInRequest,
} from "./auth.schemas.js";
import { AuthService } from "./auth.service.js";

@PublicAppController("auth")
export class SignInController {
  constructor(private readonly authService: AuthService) {}

  @Post("login")
  @Operation("signIn", sessionSchema)
  signIn(
    @Body({ schema: signInRequestSchema }) request: SignInRequest,
    @Ip() address: string,
  ): Promise<Session> {
    return this.authService.signIn(request, address);
  }
}
