import { randomUUID } from "node:crypto";

import { Get, Param, Post } from "@nestjs/common";
import type { VNode } from "preact";

import type { DirectoryRecord } from "../../directories/directories.schemas.js";
import { DirectoriesService } from "../../directories/directories.service.js";
import { DirectoryQueriesService } from "../../directories/directory-queries.service.js";
import type { ConsolePage } from "../http/console-page.js";
import { ConsoleController, CurrentPage } from "../http/console.decorators.js";
import { createFormState, type FormState, submitForm } from "../http/form-submission.js";
import { readListRequest } from "../http/paging.js";
import { FormPage } from "../ui/dialog-pages.js";
import { messages } from "./directories.messages.js";
import { DirectoryListPage, RecordListPage } from "./directory-pages.js";
import { buildRecord, readRecordForm, recordFormSchema, toFormValues } from "./record-form.js";
import { RecordPage } from "./record-page.js";

const RECORD_PATHS = ["new", "records/:id"];

@ConsoleController("directories")
export class DirectoriesController {
  constructor(
    private readonly directoriesService: DirectoriesService,
    private readonly queries: DirectoryQueriesService,
  ) {}

  @Get()
  async showList(@CurrentPage() page: ConsolePage): Promise<string> {
    const { directory } = page.query;
    if (!directory)
      return page.render(<DirectoryListPage directories={await this.queries.listDirectories()} />);
    const { records, totalCount } = await this.queries.searchRecords({
      ...readListRequest(page),
      directoryName: directory,
    });
    return page.render(
      <RecordListPage directory={directory} list={{ rows: records, totalCount }} />,
    );
  }

  @Get(RECORD_PATHS)
  async showRecord(@CurrentPage() page: ConsolePage, @Param("id") id?: string): Promise<string> {
    const record = id ? await this.queries.getRecord(id) : undefined;
    const values = record ? toFormValues(record) : { directoryName: page.query.directory };
    return page.render(await this.loadRecordPage(createFormState(values), record));
  }

  @Post(RECORD_PATHS)
  async saveRecord(@CurrentPage() page: ConsolePage, @Param("id") id?: string): Promise<string> {
    const record = id ? await this.queries.getRecord(id) : undefined;
    const values = page.formValues;
    if (values.intent === "addField")
      return page.render(await this.loadRecordPage(createFormState(values), record));
    return submitForm(page, {
      schema: recordFormSchema,
      input: readRecordForm(values),
      renderForm: (form) => this.loadRecordPage(form, record),
      submit: async (input) => {
        await this.directoriesService.saveRecords(page.actor, {
          records: [buildRecord(id ?? randomUUID(), input)],
          deletedIds: [],
        });
        return page.redirect("directories", { directory: input.directoryName, notice: "saved" });
      },
    });
  }

  @Get("records/:id/delete")
  async confirmDeletion(
    @CurrentPage() page: ConsolePage,
    @Param("id") id: string,
  ): Promise<string> {
    const { title } = await this.queries.getRecord(id);
    return page.render(
      <FormPage
        title={messages.deleteTitle}
        subject={title}
        text={messages.deleteText}
        submitLabel={messages.delete}
        backPath={`directories/records/${id}`}
        isDestructive
      />,
    );
  }

  @Post("records/:id/delete")
  async deleteRecord(@CurrentPage() page: ConsolePage, @Param("id") id: string): Promise<string> {
    const { directoryName } = await this.queries.getRecord(id);
    await this.directoriesService.saveRecords(page.actor, { records: [], deletedIds: [id] });
    return page.redirect("directories", { directory: directoryName, notice: "deleted" });
  }

  private async loadRecordPage(form: FormState, record?: DirectoryRecord): Promise<VNode> {
    return (
      <RecordPage
        record={record}
        form={form}
        directoryNames={await this.queries.listDirectoryNames()}
      />
    );
  }
}
