import { Get, Param, Post } from "@nestjs/common";
import type { VNode } from "preact";

import { ReassignmentService } from "../../assignments/reassignment.service.js";
import { DevicesService } from "../../devices/devices.service.js";
import { employeeFieldsSchema } from "../../employees/employees.schemas.js";
import { EmployeesService } from "../../employees/employees.service.js";
import { ImportsService } from "../../imports/imports.service.js";
import type { ConsolePage } from "../http/console-page.js";
import { ConsoleController, CurrentPage } from "../http/console.decorators.js";
import { type FormState, submitForm } from "../http/form-submission.js";
import { PAGE_SIZE, readListRequest } from "../http/paging.js";
import { NewEmployeePage, OneTimePasswordPage } from "./employee-form-pages.js";
import { EmployeeListPage } from "./employee-list-page.js";
import { EmployeeLookupService } from "./employee-lookup.service.js";
import { EmployeePage } from "./employee-page.js";
import { messages } from "./employees.messages.js";

const profileSchema = employeeFieldsSchema.omit({ active: true });

@ConsoleController("employees")
export class EmployeesController {
  constructor(
    private readonly lookupService: EmployeeLookupService,
    private readonly employeesService: EmployeesService,
    private readonly reassignmentService: ReassignmentService,
    private readonly devicesService: DevicesService,
    private readonly importsService: ImportsService,
  ) {}

  @Get()
  async showList(@CurrentPage() page: ConsolePage): Promise<string> {
    const list = await this.lookupService.listEmployees(readListRequest(page));
    return page.render(
      <EmployeeListPage
        list={list}
        pendingImports={await this.importsService.listImportsWithPasswords()}
      />,
    );
  }

  @Get("new")
  showNewForm(@CurrentPage() page: ConsolePage): string {
    return page.render(<NewEmployeePage />);
  }

  @Post("new")
  createEmployee(@CurrentPage() page: ConsolePage): Promise<string> {
    return submitForm(page, {
      schema: profileSchema,
      renderForm: (form) => <NewEmployeePage form={form} />,
      problems: { login_conflict: ["login", messages.loginTaken] },
      submit: async (fields) =>
        page.render(
          <OneTimePasswordPage
            {...await this.employeesService.createEmployee(fields, page.actor)}
          />,
        ),
    });
  }

  @Get(":id/profile")
  async showEmployee(@CurrentPage() page: ConsolePage, @Param("id") id: string): Promise<string> {
    return page.render(await this.loadEmployeePage(id));
  }

  @Post(":id/profile")
  updateEmployee(@CurrentPage() page: ConsolePage, @Param("id") id: string): Promise<string> {
    return submitForm(page, {
      schema: profileSchema,
      renderForm: (form) => this.loadEmployeePage(id, form),
      problems: { login_conflict: ["login", messages.loginTaken] },
      submit: async (fields) => {
        await this.employeesService.updateEmployee(id, fields, page.actor);
        return page.redirect(page.path, { notice: "saved" });
      },
    });
  }

  private async loadEmployeePage(id: string, form?: FormState): Promise<VNode> {
    return (
      <EmployeePage
        employee={await this.lookupService.getEmployee(id)}
        waitingTaskCount={await this.reassignmentService.countWaitingTasks(id)}
        devices={await this.devicesService.listDevices({ employeeId: id, limit: PAGE_SIZE })}
        form={form}
      />
    );
  }
}
