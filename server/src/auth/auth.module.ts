import { Module } from "@nestjs/common";

import { DevicesModule } from "../devices/devices.module.js";
import { LicencesModule } from "../licences/licences.module.js";
import { AuthController } from "./auth.controller.js";
import { AuthService } from "./auth.service.js";
import { CredentialsService } from "./credentials.service.js";
import { PasswordsService } from "./passwords.service.js";
import { SignInThrottle } from "./sign-in-throttle.js";
import { SignInController } from "./sign-in.controller.js";

@Module({
  imports: [DevicesModule, LicencesModule],
  controllers: [SignInController, AuthController],
  providers: [AuthService, CredentialsService, PasswordsService, SignInThrottle],
  exports: [PasswordsService, SignInThrottle],
})
export class AuthModule {}
