import { Get, type StreamableFile } from "@nestjs/common";
import { z } from "zod";

import { AuditService } from "../../audit/audit.service.js";
import { Database } from "../../database/database.js";
import type { ConsolePage } from "../http/console-page.js";
import { ConsoleController, CurrentPage } from "../http/console.decorators.js";
import { createCsvDownload } from "../http/csv-download.js";
import { PAGE_SIZE } from "../http/paging.js";
import { common } from "../ui/common.messages.js";
import { type AuditEntry, auditFilterSchema, AuditLogService } from "./audit-log.service.js";
import { AuditPage } from "./audit-page.js";
import { actorLabels, getEventLabel, messages } from "./audit.messages.js";

const beforeIdSchema = z.coerce.number().int().optional().catch(undefined);
const EXPORT_HEADERS = [
  messages.time,
  messages.action,
  messages.actionCode,
  messages.actorType,
  messages.actor,
  common.login,
  messages.target,
  messages.targetId,
  messages.details,
];

async function* formatBatches(
  { t }: ConsolePage,
  batches: AsyncIterable<AuditEntry[]>,
): AsyncGenerator<string[][]> {
  for await (const entries of batches) {
    yield entries.map((entry) => [
      entry.occurredAt.toISOString(),
      t(getEventLabel(entry)),
      entry.action,
      t(actorLabels[entry.actorType]),
      entry.actorName,
      entry.actorLogin,
      entry.targetName,
      entry.targetId ?? "",
      JSON.stringify(entry.details),
    ]);
  }
}

@ConsoleController("audit")
export class AuditController {
  constructor(
    private readonly database: Database,
    private readonly auditLogService: AuditLogService,
    private readonly auditService: AuditService,
  ) {}

  @Get()
  async showLog(@CurrentPage() page: ConsolePage): Promise<string> {
    const filter = auditFilterSchema.parse(page.query);
    const entries = await this.auditLogService.listEntries(
      filter,
      PAGE_SIZE + 1,
      beforeIdSchema.parse(page.query.before),
    );
    return page.render(
      <AuditPage
        filter={filter}
        entries={entries.slice(0, PAGE_SIZE)}
        hasOlder={entries.length > PAGE_SIZE}
      />,
    );
  }

  @Get("export")
  async exportLog(@CurrentPage() page: ConsolePage): Promise<StreamableFile> {
    const filter = auditFilterSchema.parse(page.query);
    await this.auditService.recordEvent(this.database, {
      ...page.actor,
      action: "audit.export",
      targetType: "organisation",
      targetId: null,
      details: filter,
    });
    return createCsvDownload(
      page,
      "paraph-audit.csv",
      EXPORT_HEADERS.map((header) => page.t(header)),
      formatBatches(page, this.auditLogService.readBatches(filter)),
    );
  }
}
