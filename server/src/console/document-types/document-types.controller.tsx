import { randomUUID } from "node:crypto";

import { Get, Param, Post } from "@nestjs/common";
import type { VNode } from "preact";

import { DirectoryQueriesService } from "../../directories/directory-queries.service.js";
import type { DocumentTypeInput } from "../../document-types/document-types.schemas.js";
import { DocumentTypesService } from "../../document-types/document-types.service.js";
import { ProblemError } from "../../problems/problem-error.js";
import type { ConsolePage } from "../http/console-page.js";
import { ConsoleController, CurrentPage } from "../http/console.decorators.js";
import { createFormState, type FormState, submitForm } from "../http/form-submission.js";
import {
  buildDocumentType,
  documentTypeFormSchema,
  readDocumentTypeForm,
  toFormValues,
} from "./document-type-form.js";
import { DocumentTypeListPage, DocumentTypePage } from "./document-type-pages.js";

const FORM_PATHS = ["new", ":id/edit"];

@ConsoleController("document-types")
export class DocumentTypesController {
  constructor(
    private readonly typesService: DocumentTypesService,
    private readonly directoryQueries: DirectoryQueriesService,
  ) {}

  @Get()
  async showList(@CurrentPage() page: ConsolePage): Promise<string> {
    return page.render(
      <DocumentTypeListPage types={await this.typesService.listDocumentTypes()} />,
    );
  }

  @Get(FORM_PATHS)
  async showType(@CurrentPage() page: ConsolePage, @Param("id") id?: string): Promise<string> {
    const type = id ? await this.getType(id) : undefined;
    return page.render(await this.loadTypePage(createFormState(type && toFormValues(type)), type));
  }

  @Post(FORM_PATHS)
  async saveType(@CurrentPage() page: ConsolePage, @Param("id") id?: string): Promise<string> {
    const type = id ? await this.getType(id) : undefined;
    const values = page.formValues;
    if (values.intent === "addField")
      return page.render(await this.loadTypePage(createFormState(values), type));
    return submitForm(page, {
      schema: documentTypeFormSchema,
      input: readDocumentTypeForm(values),
      renderForm: (form) => this.loadTypePage(form, type),
      submit: async (input) => {
        await this.typesService.upsertDocumentTypes(page.actor, [
          buildDocumentType(id ?? randomUUID(), input),
        ]);
        return page.redirect("document-types", { notice: "saved" });
      },
    });
  }

  private async getType(id: string): Promise<DocumentTypeInput> {
    const type = (await this.typesService.listDocumentTypes()).find(
      (candidate) => candidate.id === id,
    );
    if (!type) throw new ProblemError("not_found", `document type ${id} does not exist`);
    return type;
  }

  private async loadTypePage(form: FormState, type?: DocumentTypeInput): Promise<VNode> {
    return (
      <DocumentTypePage
        type={type}
        form={form}
        directoryNames={await this.directoryQueries.listDirectoryNames()}
      />
    );
  }
}
