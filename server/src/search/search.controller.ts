import { Get, Query } from "@nestjs/common";

import { AppController, CurrentCaller } from "../auth/access.decorators.js";
import type { Caller } from "../auth/caller.js";
import { Operation } from "../openapi/api-operation.decorator.js";
import {
  type SearchQuery,
  searchQuerySchema,
  type SearchResult,
  searchResultSchema,
} from "./search.schemas.js";
import { SearchService } from "./search.service.js";

@AppController("search")
export class SearchController {
  constructor(private readonly searchService: SearchService) {}

  @Get()
  @Operation("searchDocuments", searchResultSchema)
  searchDocuments(
    @CurrentCaller() caller: Caller,
    @Query({ schema: searchQuerySchema }) { query }: SearchQuery,
  ): Promise<SearchResult> {
    return this.searchService.searchDocuments(caller.employeeId, query);
  }
}
