import { Get, Param, Post } from "@nestjs/common";
import { z } from "zod";

import { ApiKeysService } from "../../api-keys/api-keys.service.js";
import { API_KEY_SCOPES } from "../../api-keys/api-keys.tables.js";
import { ProblemError } from "../../problems/problem-error.js";
import { createTextSchema } from "../../validation/text.schemas.js";
import type { ConsolePage } from "../http/console-page.js";
import { ConsoleController, CurrentPage } from "../http/console.decorators.js";
import { submitForm } from "../http/form-submission.js";
import { common } from "../ui/common.messages.js";
import { FormPage, SecretPage } from "../ui/dialog-pages.js";
import { ApiKeyListPage, NewApiKeyPage } from "./api-key-pages.js";
import { messages } from "./api-keys.messages.js";

@ConsoleController("api-keys")
export class ApiKeysController {
  constructor(private readonly apiKeysService: ApiKeysService) {}

  @Get()
  async showList(@CurrentPage() page: ConsolePage): Promise<string> {
    return page.render(<ApiKeyListPage keys={await this.apiKeysService.listKeys()} />);
  }

  @Get("new")
  showNewForm(@CurrentPage() page: ConsolePage): string {
    return page.render(<NewApiKeyPage />);
  }

  @Post("new")
  createKey(@CurrentPage() page: ConsolePage): Promise<string> {
    return submitForm(page, {
      schema: z.object({ name: createTextSchema(200).min(1), scope: z.enum(API_KEY_SCOPES) }),
      renderForm: (form) => <NewApiKeyPage form={form} />,
      submit: async ({ name, scope }) => {
        const key = await this.apiKeysService.createKey(name, scope, page.actor);
        return page.render(
          <SecretPage
            title={messages.newKey}
            subject={name}
            text={messages.usage}
            secret={key}
            backPath="api-keys"
          />,
        );
      },
    });
  }

  @Get(":id/revoke")
  async confirmRevocation(
    @CurrentPage() page: ConsolePage,
    @Param("id") id: string,
  ): Promise<string> {
    const key = (await this.apiKeysService.listKeys()).find((candidate) => candidate.id === id);
    if (!key) throw new ProblemError("not_found", `API key ${id} does not exist`);
    return page.render(
      <FormPage
        title={messages.revokeTitle}
        subject={key.name}
        text={messages.revokeText}
        submitLabel={common.revoke}
        backPath="api-keys"
        isDestructive
      />,
    );
  }

  @Post(":id/revoke")
  async revokeKey(@CurrentPage() page: ConsolePage, @Param("id") id: string): Promise<string> {
    await this.apiKeysService.revokeKey(id, page.actor);
    return page.redirect("api-keys", { notice: "revoked" });
  }
}
