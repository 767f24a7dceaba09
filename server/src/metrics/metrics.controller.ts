import { Controller, Get, Header } from "@nestjs/common";
import { ApiBearerAuth, ApiOperation, ApiTags } from "@nestjs/swagger";
import { prometheusContentType } from "prom-client";

import { Access } from "../auth/access.decorators.js";
import { MetricsService } from "./metrics.service.js";

@Access("metrics")
@ApiTags("operations")
@ApiBearerAuth("apiKey")
@Controller("metrics")
export class MetricsController {
  constructor(private readonly metricsService: MetricsService) {}

  @Get()
  @Header("Content-Type", prometheusContentType)
  @ApiOperation({ operationId: "getMetrics" })
  getMetrics(): Promise<string> {
    return this.metricsService.renderMetrics();
  }
}
