import { finished } from "node:stream/promises";

import { Get, Logger, Param, Post, type StreamableFile } from "@nestjs/common";

import { ImportPasswordsService } from "../../imports/import-passwords.service.js";
import { ImportsService } from "../../imports/imports.service.js";
import { messages as employeeMessages } from "../employees/employees.messages.js";
import type { ConsolePage } from "../http/console-page.js";
import { ConsoleController, CurrentPage } from "../http/console.decorators.js";
import { createCsvDownload } from "../http/csv-download.js";
import { common } from "../ui/common.messages.js";
import { ImportPage } from "./import-page.js";

const IMPORT_PATHS = ["employees/import/:id", "directories/import/:id"];

@ConsoleController()
export class ImportsController {
  private readonly logger = new Logger(ImportsController.name);

  constructor(
    private readonly importsService: ImportsService,
    private readonly passwordsService: ImportPasswordsService,
  ) {}

  @Get(IMPORT_PATHS)
  async showImport(@CurrentPage() page: ConsolePage, @Param("id") id: string): Promise<string> {
    return page.render(<ImportPage {...await this.importsService.getImport(id)} />);
  }

  @Post(IMPORT_PATHS)
  async applyImport(@CurrentPage() page: ConsolePage, @Param("id") id: string): Promise<string> {
    await this.importsService.applyImport(id, page.actor);
    return page.redirect(page.path);
  }

  @Post("employees/import/:id/passwords")
  async downloadPasswords(
    @CurrentPage() page: ConsolePage,
    @Param("id") id: string,
  ): Promise<StreamableFile | string> {
    const passwords = await this.passwordsService.issuePasswords(id, page.actor);
    if (!passwords) return page.redirect(`employees/import/${id}`);
    finished(page.response)
      .catch(() => this.passwordsService.reopenDownload(id, passwords))
      .catch((error: unknown) =>
        this.logger.error({ err: error }, `reopenDownload of import ${id} failed`),
      );
    const headers = [common.login, employeeMessages.fullName, employeeMessages.oneTimePassword].map(
      (header) => page.t(header),
    );
    const rows = passwords.map(({ login, name, oneTimePassword }) => [
      login,
      name,
      oneTimePassword,
    ]);
    return createCsvDownload(page, "paraph-passwords.csv", headers, [rows]);
  }
}
