import { Get, Param, Post } from "@nestjs/common";
import { z } from "zod";

import { AuthoritiesService } from "../../certificates/authorities.service.js";
import { IssuanceService } from "../../certificates/issuance.service.js";
import { RevocationService } from "../../certificates/revocation.service.js";
import { loginSchema } from "../../employees/employees.schemas.js";
import { EmployeeLookupService } from "../employees/employee-lookup.service.js";
import type { ConsolePage } from "../http/console-page.js";
import { ConsoleUploadController, CurrentPage } from "../http/console.decorators.js";
import { createFormState, submitForm } from "../http/form-submission.js";
import { readListRequest } from "../http/paging.js";
import { common } from "../ui/common.messages.js";
import { FormPage } from "../ui/dialog-pages.js";
import { ImportCertificatePage, IssuePage } from "./certificate-forms.js";
import { CertificateListPage, shortenThumbprint } from "./certificate-list-page.js";
import { CertificateLookupService } from "./certificate-lookup.service.js";
import { messages } from "./certificates.messages.js";
import {
  CREDENTIAL_PROBLEMS,
  credentialFormSchema,
  importUploadedCredential,
} from "./credential-upload.js";

@ConsoleUploadController("certificates")
export class CertificatesController {
  constructor(
    private readonly lookupService: CertificateLookupService,
    private readonly employeeLookup: EmployeeLookupService,
    private readonly authoritiesService: AuthoritiesService,
    private readonly issuanceService: IssuanceService,
    private readonly revocationService: RevocationService,
  ) {}

  @Get()
  async showList(@CurrentPage() page: ConsolePage): Promise<string> {
    const list = await this.lookupService.listCertificates(readListRequest(page));
    return page.render(
      <CertificateListPage
        authorities={await this.authoritiesService.listAuthorities()}
        list={list}
      />,
    );
  }

  @Get("issue")
  showIssueForm(@CurrentPage() page: ConsolePage): string {
    return page.render(<IssuePage form={createFormState({ login: page.query.login })} />);
  }

  @Post("issue")
  issueCertificate(@CurrentPage() page: ConsolePage): Promise<string> {
    return submitForm(page, {
      schema: z.object({ login: loginSchema }),
      renderForm: (form) => <IssuePage form={form} />,
      submit: async ({ login }) => {
        await this.issuanceService.issueServerCertificate(
          page.actor,
          await this.employeeLookup.getActiveId(login),
        );
        return page.redirect("certificates", { notice: "certificateAdded" });
      },
    });
  }

  @Get("import")
  showImportForm(@CurrentPage() page: ConsolePage): string {
    return page.render(<ImportCertificatePage />);
  }

  @Post("import")
  importCertificate(@CurrentPage() page: ConsolePage): Promise<string> {
    return submitForm(page, {
      schema: credentialFormSchema.extend({ login: loginSchema }),
      renderForm: (form) => <ImportCertificatePage form={form} />,
      problems: CREDENTIAL_PROBLEMS,
      submit: async (input) => {
        const employeeId = await this.employeeLookup.getActiveId(input.login);
        return importUploadedCredential(page, input, (credential) =>
          this.issuanceService.importCertificate(page.actor, employeeId, credential),
        );
      },
    });
  }

  @Get(":id/revoke")
  async confirmRevocation(
    @CurrentPage() page: ConsolePage,
    @Param("id") id: string,
  ): Promise<string> {
    const { owner } = await this.lookupService.getCertificate(id);
    return page.render(
      <FormPage
        title={messages.revokeTitle}
        subject={`${owner} · ${shortenThumbprint(id)}`}
        text={messages.revokeText}
        submitLabel={common.revoke}
        backPath="certificates"
        isDestructive
      />,
    );
  }

  @Post(":id/revoke")
  async revokeCertificate(
    @CurrentPage() page: ConsolePage,
    @Param("id") id: string,
  ): Promise<string> {
    await this.revocationService.revokeCertificate(page.actor, id);
    return page.redirect("certificates", { notice: "revoked" });
  }
}
