import { Controller, Get } from "@nestjs/common";
import { ApiTags } from "@nestjs/swagger";
import { sql } from "drizzle-orm";
import { z } from "zod";

import { Public } from "../auth/access.decorators.js";
import { Database } from "../database/database.js";
import { Operation } from "../openapi/api-operation.decorator.js";

const healthSchema = z.object({ status: z.literal("ok") });

@Public()
@ApiTags("operations")
@Controller("health")
export class HealthController {
  constructor(private readonly database: Database) {}

  /** A failed query becomes 503 `unavailable`. */
  @Get()
  @Operation("getHealth", healthSchema)
  async getHealth(): Promise<z.infer<typeof healthSchema>> {
    await this.database.execute(sql`select 1`);
    return { status: "ok" };
  }
}
