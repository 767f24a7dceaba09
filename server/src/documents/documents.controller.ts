import { Get, Param } from "@nestjs/common";

import { AppController, CurrentCaller } from "../auth/access.decorators.js";
import type { Caller } from "../auth/caller.js";
import { Operation } from "../openapi/api-operation.decorator.js";
import { idSchema } from "../validation/common.schemas.js";
import { DocumentQueriesService } from "./document-queries.service.js";
import { type Document, documentSchema } from "./documents.schemas.js";

@AppController("documents")
export class DocumentsController {
  constructor(private readonly documentQueries: DocumentQueriesService) {}

  @Get(":id")
  @Operation("getDocument", documentSchema)
  getDocument(
    @CurrentCaller() caller: Caller,
    @Param("id", { schema: idSchema }) id: string,
  ): Promise<Document> {
    return this.documentQueries.getDocument(caller.employeeId, id);
  }
}
