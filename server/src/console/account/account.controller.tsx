import { Get, Ip, Post } from "@nestjs/common";
import { z } from "zod";

import { AdministratorSessionsService } from "../../administrators/administrator-sessions.service.js";
import { AdministratorsService } from "../../administrators/administrators.service.js";
import { createToken } from "../../auth/tokens.js";
import {
  loginSchema,
  newPasswordSchema,
  passwordSchema,
} from "../../employees/employees.schemas.js";
import type { ConsolePage } from "../http/console-page.js";
import { ConsoleController, CurrentPage } from "../http/console.decorators.js";
import { AllowSignedOut } from "../http/console.guard.js";
import { FieldError, submitForm } from "../http/form-submission.js";
import { PasswordPage, SignInPage } from "./account-pages.js";
import { messages } from "./account.messages.js";

@ConsoleController()
export class AccountController {
  constructor(
    private readonly administratorsService: AdministratorsService,
    private readonly sessionsService: AdministratorSessionsService,
  ) {}

  @Get("sign-in")
  @AllowSignedOut()
  async showSignIn(@CurrentPage() page: ConsolePage): Promise<string> {
    if (page.administratorLogin) return page.redirect("");
    if (!page.token) page.setToken(createToken());
    return page.render(
      <SignInPage hasAdministrators={await this.administratorsService.hasAdministrators()} />,
    );
  }

  @Post("sign-in")
  @AllowSignedOut()
  signIn(@CurrentPage() page: ConsolePage, @Ip() address: string): Promise<string> {
    return submitForm(page, {
      schema: z.object({ login: loginSchema, password: passwordSchema.min(1) }),
      renderForm: (form) => <SignInPage form={form} hasAdministrators />,
      problems: { too_many_requests: ["password", messages.throttled] },
      submit: async ({ login, password }) => {
        if (!(await this.sessionsService.checkPassword(login, password, address)))
          throw new FieldError("password", messages.wrongCredentials);
        page.setToken(await this.sessionsService.startSession(login, address));
        return page.redirect("");
      },
    });
  }

  @Post("sign-out")
  async signOut(@CurrentPage() page: ConsolePage, @Ip() address: string): Promise<string> {
    await this.sessionsService.endSession(page.token, address);
    page.setToken(createToken());
    return page.redirect("sign-in");
  }

  @Get("account")
  showPasswordForm(@CurrentPage() page: ConsolePage): string {
    return page.render(<PasswordPage />);
  }

  @Post("account")
  changePassword(@CurrentPage() page: ConsolePage, @Ip() address: string): Promise<string> {
    const login = page.administratorLogin ?? "";
    return submitForm(page, {
      schema: z.object({
        password: passwordSchema,
        newPassword: newPasswordSchema,
        confirmation: z.string(),
      }),
      renderForm: (form) => <PasswordPage form={form} />,
      problems: { too_many_requests: ["password", messages.throttled] },
      submit: async ({ password, newPassword, confirmation }) => {
        if (confirmation !== newPassword) throw new FieldError("confirmation", messages.mismatch);
        if (!(await this.sessionsService.checkPassword(login, password, address)))
          throw new FieldError("password", messages.wrongPassword);
        await this.administratorsService.changePassword(login, newPassword, page.actor);
        page.setToken(await this.sessionsService.startSession(login, address));
        return page.redirect("", { notice: "passwordChanged" });
      },
    });
  }
}
