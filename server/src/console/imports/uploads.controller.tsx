import { Get, Post } from "@nestjs/common";
import { z } from "zod";

import { DirectoryQueriesService } from "../../directories/directory-queries.service.js";
import { recordInputSchema } from "../../directories/record-input.schemas.js";
import { ENCODINGS } from "../../imports/csv-reader.js";
import { ImportFileError } from "../../imports/import-file-error.js";
import {
  ImportPreviewsService,
  type PreviewOutcome,
} from "../../imports/import-previews.service.js";
import type { ConsolePage } from "../http/console-page.js";
import { ConsoleUploadController, CurrentPage } from "../http/console.decorators.js";
import {
  createFormState,
  FieldError,
  getUploadedFile,
  submitForm,
} from "../http/form-submission.js";
import { UploadPage } from "./upload-page.js";

const uploadSchema = z.object({ encoding: z.enum(ENCODINGS).default("utf-8") });

async function showOutcome(
  page: ConsolePage,
  preview: Promise<PreviewOutcome>,
  directoryNames?: string[],
): Promise<string> {
  const outcome = await preview.catch((error: unknown) => {
    throw error instanceof ImportFileError ? new FieldError("file", error.reason) : error;
  });
  if ("id" in outcome) return page.redirect(`${page.path}/${outcome.id}`);
  return page.render(
    <UploadPage
      form={createFormState(page.formValues)}
      errors={outcome.errors}
      directoryNames={directoryNames}
    />,
    422,
  );
}

@ConsoleUploadController()
export class UploadsController {
  constructor(
    private readonly previewsService: ImportPreviewsService,
    private readonly directoryQueries: DirectoryQueriesService,
  ) {}

  @Get("employees/import")
  showEmployeesForm(@CurrentPage() page: ConsolePage): string {
    return page.render(<UploadPage />);
  }

  @Post("employees/import")
  uploadEmployees(@CurrentPage() page: ConsolePage): Promise<string> {
    return submitForm(page, {
      schema: uploadSchema,
      renderForm: (form) => <UploadPage form={form} />,
      submit: ({ encoding }) =>
        showOutcome(
          page,
          this.previewsService.previewEmployees({ ...getUploadedFile(page), encoding }),
        ),
    });
  }

  @Get("directories/import")
  async showRecordsForm(@CurrentPage() page: ConsolePage): Promise<string> {
    const form = createFormState({ directoryName: page.query.directory });
    return page.render(
      <UploadPage form={form} directoryNames={await this.directoryQueries.listDirectoryNames()} />,
    );
  }

  @Post("directories/import")
  async uploadRecords(@CurrentPage() page: ConsolePage): Promise<string> {
    const directoryNames = await this.directoryQueries.listDirectoryNames();
    return submitForm(page, {
      schema: uploadSchema.extend({ directoryName: recordInputSchema.shape.directoryName }),
      renderForm: (form) => <UploadPage form={form} directoryNames={directoryNames} />,
      submit: ({ encoding, directoryName }) =>
        showOutcome(
          page,
          this.previewsService.previewRecords(
            { ...getUploadedFile(page), encoding },
            directoryName,
          ),
          directoryNames,
        ),
    });
  }
}
