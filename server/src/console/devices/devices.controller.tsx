import { Get, Param, Post } from "@nestjs/common";
import { eq } from "drizzle-orm";

import type { DeviceSummary } from "../../devices/device-queries.js";
import { DevicesService } from "../../devices/devices.service.js";
import { devices } from "../../devices/devices.tables.js";
import { employees } from "../../employees/employees.tables.js";
import { ProblemError } from "../../problems/problem-error.js";
import type { ConsolePage } from "../http/console-page.js";
import { ConsoleController, CurrentPage } from "../http/console.decorators.js";
import { matchWords, readListRequest } from "../http/paging.js";
import { common } from "../ui/common.messages.js";
import { FormPage } from "../ui/dialog-pages.js";
import { DeviceListPage, DevicePage } from "./device-pages.js";
import { messages } from "./devices.messages.js";

@ConsoleController("devices")
export class DevicesController {
  constructor(private readonly devicesService: DevicesService) {}

  @Get()
  async showList(@CurrentPage() page: ConsolePage): Promise<string> {
    const { query, offset, limit } = readListRequest(page);
    const condition = matchWords(query, [employees.name, employees.login, devices.model]);
    const [rows, totalCount] = await Promise.all([
      this.devicesService.listDevices({ condition, offset, limit }),
      this.devicesService.countDevices(condition),
    ]);
    return page.render(<DeviceListPage list={{ rows, totalCount }} />);
  }

  @Get(":id")
  async showDevice(@CurrentPage() page: ConsolePage, @Param("id") id: string): Promise<string> {
    return page.render(<DevicePage device={await this.getDevice(id)} />);
  }

  @Post(":id/provider-licence")
  async setProviderLicence(
    @CurrentPage() page: ConsolePage,
    @Param("id") id: string,
  ): Promise<string> {
    await this.devicesService.setProviderLicence(id, page.query.assigned === "true", page.actor);
    return page.redirect(`devices/${id}`, { notice: "saved" });
  }

  @Get(":id/revoke")
  async confirmRevocation(
    @CurrentPage() page: ConsolePage,
    @Param("id") id: string,
  ): Promise<string> {
    const { model, employeeName } = await this.getDevice(id);
    return page.render(
      <FormPage
        title={messages.revokeTitle}
        subject={`${model} · ${employeeName}`}
        text={messages.revokeText}
        submitLabel={common.revoke}
        backPath={`devices/${id}`}
      />,
    );
  }

  @Post(":id/revoke")
  async revokeDevice(@CurrentPage() page: ConsolePage, @Param("id") id: string): Promise<string> {
    await this.devicesService.revokeDevice(id, page.actor);
    return page.redirect(`devices/${id}`, { notice: "sessionEnded" });
  }

  @Get(":id/wipe")
  async confirmWipe(@CurrentPage() page: ConsolePage, @Param("id") id: string): Promise<string> {
    const { model, employeeName } = await this.getDevice(id);
    return page.render(
      <FormPage
        title={messages.wipeTitle}
        subject={`${model} · ${employeeName}`}
        text={messages.wipeText}
        submitLabel={messages.wipe}
        backPath={`devices/${id}`}
        isDestructive
      />,
    );
  }

  @Post(":id/wipe")
  async wipeDevice(@CurrentPage() page: ConsolePage, @Param("id") id: string): Promise<string> {
    await this.devicesService.wipeDevice(id, page.actor);
    return page.redirect(`devices/${id}`, { notice: "wipeRequested" });
  }

  private async getDevice(id: string): Promise<DeviceSummary> {
    const [device] = await this.devicesService.listDevices({ condition: eq(devices.id, id) });
    if (!device) throw new ProblemError("not_found", `device ${id} does not exist`);
    return device;
  }
}
