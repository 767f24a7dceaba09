import { Get, Param, Post } from "@nestjs/common";
import { z } from "zod";

import { AuthoritiesService } from "../../certificates/authorities.service.js";
import { createAuthority, createValidityPeriod } from "../../certificates/certificate-issuing.js";
import { ProblemError } from "../../problems/problem-error.js";
import { createTextSchema } from "../../validation/text.schemas.js";
import type { ConsolePage } from "../http/console-page.js";
import { ConsoleUploadController, CurrentPage } from "../http/console.decorators.js";
import { submitForm } from "../http/form-submission.js";
import {
  CREDENTIAL_PROBLEMS,
  credentialFormSchema,
  ImportAuthorityPage,
  NewAuthorityPage,
  readUploadedCredential,
} from "./certificate-forms.js";

const VALIDITY_DAYS = 3650;

@ConsoleUploadController("certificates/authorities")
export class AuthoritiesController {
  constructor(private readonly authoritiesService: AuthoritiesService) {}

  @Get("new")
  showNewForm(@CurrentPage() page: ConsolePage): string {
    return page.render(<NewAuthorityPage />);
  }

  @Post("new")
  createAuthority(@CurrentPage() page: ConsolePage): Promise<string> {
    return submitForm(page, {
      schema: z.object({ name: createTextSchema(64).min(1) }),
      renderForm: (form) => <NewAuthorityPage form={form} />,
      submit: async ({ name }) => {
        const authority = await createAuthority({
          commonName: name,
          ...createValidityPeriod(VALIDITY_DAYS),
        });
        await this.authoritiesService.addAuthority(page.actor, authority);
        return page.redirect("certificates", { notice: "certificateAdded" });
      },
    });
  }

  @Get("import")
  showImportForm(@CurrentPage() page: ConsolePage): string {
    return page.render(<ImportAuthorityPage />);
  }

  @Post("import")
  importAuthority(@CurrentPage() page: ConsolePage): Promise<string> {
    return submitForm(page, {
      schema: credentialFormSchema,
      renderForm: (form) => <ImportAuthorityPage form={form} />,
      problems: CREDENTIAL_PROBLEMS,
      submit: async (input) => {
        await this.authoritiesService.addAuthority(
          page.actor,
          await readUploadedCredential(page, input),
        );
        return page.redirect("certificates", { notice: "certificateAdded" });
      },
    });
  }

  @Get(":id/pem")
  async downloadAuthority(
    @CurrentPage() page: ConsolePage,
    @Param("id") id: string,
  ): Promise<string> {
    const authority = (await this.authoritiesService.listAuthorities()).find(
      ({ thumbprint }) => thumbprint === id,
    );
    if (!authority) throw new ProblemError("not_found", `authority ${id} does not exist`);
    page.response.attachment("paraph-ca.pem");
    return authority.certificatePem;
  }
}
