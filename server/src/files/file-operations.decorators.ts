import { applyDecorators } from "@nestjs/common";
import { ApiBody, ApiConsumes, ApiOperation, ApiResponse } from "@nestjs/swagger";

import { Operation } from "../openapi/api-operation.decorator.js";
import { problemSchema } from "../problems/problems.schemas.js";
import { storedFileSchema } from "./files.schemas.js";

const BINARY_SCHEMA = { type: "string", format: "binary" } as const;

export function UploadOperation(operationId: string): MethodDecorator {
  return applyDecorators(
    Operation(operationId, storedFileSchema),
    ApiConsumes("application/octet-stream"),
    ApiBody({ schema: BINARY_SCHEMA }),
  );
}

export function DownloadOperation(operationId: string): MethodDecorator {
  const content = { "application/octet-stream": { schema: BINARY_SCHEMA } };
  return applyDecorators(
    ApiOperation({ operationId }),
    ApiResponse({ status: 200, description: "The file", content }),
    ApiResponse({ status: 206, description: "The requested Range", content }),
    ApiResponse({ status: "default", description: "Refusal", standardSchema: problemSchema }),
  );
}
