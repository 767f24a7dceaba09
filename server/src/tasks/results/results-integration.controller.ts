import { Get, Query } from "@nestjs/common";

import { IntegrationController } from "../../auth/access.decorators.js";
import { Operation } from "../../openapi/api-operation.decorator.js";
import {
  resultPageSchema,
  resultQuerySchema,
  type ResultPage,
  type ResultQuery,
} from "./results.schemas.js";
import { ResultsService } from "./results.service.js";

@IntegrationController("results")
export class ResultsIntegrationController {
  constructor(private readonly resultsService: ResultsService) {}

  @Get()
  @Operation("getResults", resultPageSchema)
  getResults(@Query({ schema: resultQuerySchema }) query: ResultQuery): Promise<ResultPage> {
    return this.resultsService.getResults(query.since);
  }
}
