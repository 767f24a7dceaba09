import { Injectable, type OnModuleInit } from "@nestjs/common";
import { sql } from "drizzle-orm";

import type { Actor } from "../audit/actor.js";
import { AuditService } from "../audit/audit.service.js";
import { isAnyOf } from "../database/array-parameters.js";
import { Database } from "../database/database.js";
import { ChangeFeed } from "../feed/change-feed.js";
import { RowLoaderRegistry } from "../sync/row-loader-registry.js";
import type { DocumentTypeInput } from "./document-types.schemas.js";
import { type DocumentTypeRow, documentTypes } from "./document-types.tables.js";

@Injectable()
export class DocumentTypesService implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly changeFeed: ChangeFeed,
    private readonly rowLoaders: RowLoaderRegistry,
    private readonly auditService: AuditService,
  ) {}

  onModuleInit(): void {
    this.rowLoaders.registerLoader("documentTypes", (executor, _employeeId, ids) =>
      executor
        .select({ id: documentTypes.id, name: documentTypes.name, fields: documentTypes.fields })
        .from(documentTypes)
        .where(isAnyOf(documentTypes.id, ids)),
    );
  }

  listDocumentTypes(): Promise<DocumentTypeRow[]> {
    return this.database.select().from(documentTypes).orderBy(documentTypes.name);
  }

  /** Values that documents already hold are kept, also those of a removed field. */
  async upsertDocumentTypes(actor: Actor, types: DocumentTypeInput[]): Promise<void> {
    if (types.length === 0) return;
    await this.changeFeed.runTransaction(async (context) => {
      await context.transaction
        .insert(documentTypes)
        .values(types)
        .onConflictDoUpdate({
          target: documentTypes.id,
          set: {
            name: sql`excluded.name`,
            numberPrefix: sql`excluded.number_prefix`,
            fields: sql`excluded.fields`,
          },
        });
      for (const { id } of types) {
        context.recordChange({ entity: "documentTypes", id, employeeIds: "shared" });
      }
      await this.auditService.recordEvents(
        context.transaction,
        types.map(({ id }) => ({
          ...actor,
          action: "documentType.save",
          targetType: "documentType",
          targetId: id,
        })),
      );
    });
  }
}
