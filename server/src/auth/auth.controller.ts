import { Body, Post } from "@nestjs/common";

import { Operation } from "../openapi/api-operation.decorator.js";
import { AppController, CurrentCaller } from "./access.decorators.js";
import { changePasswordRequestSchema, type ChangePasswordRequest } from "./auth.schemas.js";
import { AuthService } from "./auth.service.js";
import type { Caller } from "./caller.js";
import { PasswordsService } from "./passwords.service.js";

@AppController("auth")
export class AuthController {
  constructor(
    private readonly authService: AuthService,
    private readonly passwordsService: PasswordsService,
  ) {}

  @Post("logout")
  @Operation("signOut")
  signOut(@CurrentCaller() caller: Caller): Promise<void> {
    return this.authService.signOut(caller);
  }

  @Post("password")
  @Operation("changePassword")
  changePassword(
    @CurrentCaller() caller: Caller,
    @Body({ schema: changePasswordRequestSchema }) request: ChangePasswordRequest,
  ): Promise<void> {
    return this.passwordsService.changePassword(caller, request);
  }
}
