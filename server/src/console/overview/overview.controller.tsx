import { Get, Post } from "@nestjs/common";
import QRCode from "qrcode";
import { z } from "zod";

import { LicencesService } from "../../licences/licences.service.js";
import { OrganisationService } from "../../organisation/organisation.service.js";
import type { ConsolePage } from "../http/console-page.js";
import { ConsoleUploadController, CurrentPage } from "../http/console.decorators.js";
import { getUploadedFile, submitForm } from "../http/form-submission.js";
import { LicencePage, OverviewPage } from "./overview-page.js";
import { messages } from "./overview.messages.js";
import { OverviewService } from "./overview.service.js";
import { buildSetupLink } from "./setup-card.js";

@ConsoleUploadController()
export class OverviewController {
  constructor(
    private readonly overviewService: OverviewService,
    private readonly licencesService: LicencesService,
    private readonly organisationService: OrganisationService,
  ) {}

  @Get()
  async showOverview(@CurrentPage() page: ConsolePage): Promise<string> {
    return page.render(<OverviewPage {...await this.overviewService.loadOverview()} />);
  }

  @Get("setup-code.svg")
  renderSetupCode(@CurrentPage() page: ConsolePage): Promise<string> {
    page.response.type("svg");
    return QRCode.toString(buildSetupLink(page), { type: "svg" });
  }

  @Get("licence")
  showLicenceForm(@CurrentPage() page: ConsolePage): string {
    return page.render(<LicencePage />);
  }

  @Post("licence")
  installLicence(@CurrentPage() page: ConsolePage): Promise<string> {
    return submitForm(page, {
      schema: z.object({}),
      renderForm: (form) => <LicencePage form={form} />,
      problems: {
        invalid_licence: ["file", messages.invalidLicence],
        licence_exhausted: ["file", messages.tooFewProviderLicences],
      },
      submit: async () => {
        await this.licencesService.installLicence(
          getUploadedFile(page).file.toString(),
          page.actor,
        );
        return page.redirect("", { notice: "licenceInstalled" });
      },
    });
  }

  @Post("app-lock")
  async setAppLock(@CurrentPage() page: ConsolePage): Promise<string> {
    await this.organisationService.setAppLockRequired(page.query.required !== "false", page.actor);
    return page.redirect("", { notice: "saved" });
  }
}
