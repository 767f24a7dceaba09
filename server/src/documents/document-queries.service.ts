import { Injectable, type OnModuleInit } from "@nestjs/common";

import { Database } from "../database/database.js";
import { readSnapshot } from "../database/snapshot.js";
import { ProblemError } from "../problems/problem-error.js";
import { RowLoaderRegistry } from "../sync/row-loader-registry.js";
import { isReadableBy } from "./access/read-access.js";
import { loadDocuments, loadReadableDocuments } from "./document-loader.js";
import type { Document } from "./documents.schemas.js";

@Injectable()
export class DocumentQueriesService implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly rowLoaders: RowLoaderRegistry,
  ) {}

  onModuleInit(): void {
    this.rowLoaders.registerLoader("documents", loadReadableDocuments);
  }

  /** A null `readerId` stands for the back end, which reads every document, deleted ones too. */
  async getDocument(readerId: string | null, documentId: string): Promise<Document> {
    const condition = readerId === null ? undefined : isReadableBy(readerId);
    const [document] = await readSnapshot(this.database, (transaction) =>
      loadDocuments(transaction, readerId, [documentId], condition),
    );
    if (document) return document;
    throw new ProblemError("not_found", `Document ${documentId} was not found`, { documentId });
  }
}
