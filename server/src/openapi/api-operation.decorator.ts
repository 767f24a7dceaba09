import { applyDecorators, HttpCode } from "@nestjs/common";
import { ApiOperation, ApiResponse } from "@nestjs/swagger";
import type { z } from "zod";

import { problemSchema } from "../problems/problems.schemas.js";

/** Documents a route that answers 200 with `responseSchema`, or 204 when there is none. */
export function Operation(operationId: string, responseSchema?: z.ZodType): MethodDecorator {
  const status = responseSchema ? 200 : 204;
  return applyDecorators(
    HttpCode(status),
    ApiOperation({ operationId }),
    ApiResponse({ status, description: "Success", standardSchema: responseSchema }),
    ApiResponse({ status: "default", description: "Refusal", standardSchema: problemSchema }),
  );
}
