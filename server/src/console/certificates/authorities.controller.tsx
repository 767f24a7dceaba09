import { Get, Param, Post } from "@nestjs/common";
import { z } from "zod";

import { AuthoritiesService } from "../../certificates/authorities.service.js";
import {
  AUTHORITY_VALIDITY_DAYS,
  createAuthority,
  createValidityPeriod,
} from "../../certificates/certificate-issuing.js";
import { authorityNameSchema } from "../../certificates/certificates.schemas.js";
import { ProblemError } from "../../problems/problem-error.js";
import type { ConsolePage } from "../http/console-page.js";
import { ConsoleUploadController, CurrentPage } from "../http/console.decorators.js";
import { submitForm } from "../http/form-submission.js";
import { ImportAuthorityPage, NewAuthorityPage } from "./certificate-forms.js";
import {
  CREDENTIAL_PROBLEMS,
  credentialFormSchema,
  importUploadedCredential,
} from "./credential-upload.js";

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
      schema: z.object({ name: authorityNameSchema }),
      renderForm: (form) => <NewAuthorityPage form={form} />,
      submit: async ({ name }) => {
        const authority = await createAuthority({
          commonName: name,
          ...createValidityPeriod(AUTHORITY_VALIDITY_DAYS),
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
      submit: (input) =>
        importUploadedCredential(page, input, (credential) =>
          this.authoritiesService.addAuthority(page.actor, credential),
        ),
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
