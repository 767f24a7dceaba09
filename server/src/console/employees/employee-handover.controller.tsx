import { Get, Param, Post } from "@nestjs/common";
import { z } from "zod";

import { ReassignmentService } from "../../assignments/reassignment.service.js";
import { EmployeesService } from "../../employees/employees.service.js";
import type { ConsolePage } from "../http/console-page.js";
import { ConsoleController, CurrentPage } from "../http/console.decorators.js";
import { FieldError, submitForm } from "../http/form-submission.js";
import { DeactivationPage, type Handover, ReassignmentPage } from "./employee-form-pages.js";
import { EmployeeLookupService } from "./employee-lookup.service.js";
import { messages } from "./employees.messages.js";

@ConsoleController("employees/:id")
export class EmployeeHandoverController {
  constructor(
    private readonly lookupService: EmployeeLookupService,
    private readonly employeesService: EmployeesService,
    private readonly reassignmentService: ReassignmentService,
  ) {}

  @Get("reassign")
  async showReassignment(
    @CurrentPage() page: ConsolePage,
    @Param("id") id: string,
  ): Promise<string> {
    return page.render(<ReassignmentPage {...await this.loadHandover(id)} />);
  }

  @Post("reassign")
  reassignWork(@CurrentPage() page: ConsolePage, @Param("id") id: string): Promise<string> {
    return submitForm(page, {
      schema: z.object({ login: z.string().trim().min(1) }),
      renderForm: async (form) => <ReassignmentPage {...await this.loadHandover(id)} form={form} />,
      submit: async ({ login }) => {
        await this.reassignmentService.reassignWork(
          page.actor,
          id,
          await this.getSuccessorId(id, login),
        );
        return page.redirect(`employees/${id}/profile`, { notice: "reassigned" });
      },
    });
  }

  @Get("deactivate")
  async showDeactivation(
    @CurrentPage() page: ConsolePage,
    @Param("id") id: string,
  ): Promise<string> {
    return page.render(<DeactivationPage {...await this.loadHandover(id)} />);
  }

  @Post("deactivate")
  deactivateEmployee(@CurrentPage() page: ConsolePage, @Param("id") id: string): Promise<string> {
    return submitForm(page, {
      schema: z.object({ login: z.string().trim().optional() }),
      renderForm: async (form) => <DeactivationPage {...await this.loadHandover(id)} form={form} />,
      submit: async ({ login }) => {
        if (login) {
          const successorId = await this.getSuccessorId(id, login);
          await this.reassignmentService.reassignWorkAndDeactivate(page.actor, id, successorId);
        } else {
          await this.employeesService.updateEmployee(id, { active: false }, page.actor);
        }
        return page.redirect(`employees/${id}/profile`, { notice: "deactivated" });
      },
    });
  }

  @Post("activate")
  async activateEmployee(
    @CurrentPage() page: ConsolePage,
    @Param("id") id: string,
  ): Promise<string> {
    await this.employeesService.updateEmployee(id, { active: true }, page.actor);
    return page.redirect(`employees/${id}/profile`, { notice: "saved" });
  }

  private async getSuccessorId(id: string, successorLogin: string): Promise<string> {
    const successorId = await this.lookupService.getActiveId(successorLogin);
    if (successorId === id) throw new FieldError("login", messages.sameEmployee);
    return successorId;
  }

  private async loadHandover(id: string): Promise<Handover> {
    const employee = await this.lookupService.getEmployee(id);
    return {
      employee,
      waitingTaskCount: await this.reassignmentService.countWaitingTasks(id),
      suggestions: await this.lookupService.suggestSuccessors(employee),
    };
  }
}
