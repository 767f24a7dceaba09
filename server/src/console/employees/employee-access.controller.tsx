import { Get, Param, Post } from "@nestjs/common";

import { EmployeeAccessService } from "../../employees/employee-access.service.js";
import type { ConsolePage } from "../http/console-page.js";
import { ConsoleController, CurrentPage } from "../http/console.decorators.js";
import { FormPage } from "../ui/dialog-pages.js";
import { OneTimePasswordPage } from "./employee-form-pages.js";
import { EmployeeLookupService } from "./employee-lookup.service.js";
import { messages } from "./employees.messages.js";

@ConsoleController("employees/:id")
export class EmployeeAccessController {
  constructor(
    private readonly lookupService: EmployeeLookupService,
    private readonly accessService: EmployeeAccessService,
  ) {}

  @Get("reset-password")
  async confirmReset(@CurrentPage() page: ConsolePage, @Param("id") id: string): Promise<string> {
    const { name } = await this.lookupService.getEmployee(id);
    return page.render(
      <FormPage
        title={messages.resetTitle}
        subject={name}
        text={messages.resetText}
        submitLabel={messages.reset}
        backPath={`employees/${id}/profile`}
        isDestructive
      />,
    );
  }

  @Post("reset-password")
  async resetPassword(@CurrentPage() page: ConsolePage, @Param("id") id: string): Promise<string> {
    const employee = await this.lookupService.getEmployee(id);
    return page.render(
      <OneTimePasswordPage
        {...employee}
        oneTimePassword={await this.accessService.resetPassword(id, page.actor)}
      />,
    );
  }

  @Get("release-seat")
  async confirmRelease(@CurrentPage() page: ConsolePage, @Param("id") id: string): Promise<string> {
    const { name } = await this.lookupService.getEmployee(id);
    return page.render(
      <FormPage
        title={messages.releaseTitle}
        subject={name}
        text={messages.releaseText}
        submitLabel={messages.release}
        backPath={`employees/${id}/profile`}
      />,
    );
  }

  @Post("release-seat")
  async releaseSeat(@CurrentPage() page: ConsolePage, @Param("id") id: string): Promise<string> {
    await this.accessService.releaseSeat(id, page.actor);
    return page.redirect(`employees/${id}/profile`, { notice: "seatReleased" });
  }
}
