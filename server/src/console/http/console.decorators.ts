import {
  applyDecorators,
  Controller,
  createParamDecorator,
  type ExecutionContext,
  UseFilters,
  UseGuards,
  UseInterceptors,
} from "@nestjs/common";
import { FileInterceptor } from "@nestjs/platform-express";
import { ApiExcludeController } from "@nestjs/swagger";

import { Public } from "../../auth/access.decorators.js";
import { MAX_FILE_BYTES } from "../../imports/import-limits.js";
import { ConsoleFilter } from "./console.filter.js";
import { ConsoleGuard, type ConsoleRequest } from "./console.guard.js";
import { CsrfInterceptor } from "./csrf.interceptor.js";

const UPLOAD_OPTIONS = {
  limits: { fileSize: MAX_FILE_BYTES, files: 1, fields: 10 },
  defParamCharset: "utf8",
};

function createController(
  path: string,
  interceptors: Parameters<typeof UseInterceptors>,
): ClassDecorator {
  return applyDecorators(
    Controller(`console/${path}`),
    ApiExcludeController(),
    // No bearer token opens the console; ConsoleGuard checks the cookie instead.
    Public(),
    UseGuards(ConsoleGuard),
    UseInterceptors(...interceptors, CsrfInterceptor),
    UseFilters(ConsoleFilter),
  );
}

export function ConsoleController(path = ""): ClassDecorator {
  return createController(path, []);
}

/** Also accepts a multipart form with one file, in the field `file`. */
export function ConsoleUploadController(path = ""): ClassDecorator {
  return createController(path, [FileInterceptor("file", UPLOAD_OPTIONS)]);
}

export const CurrentPage = createParamDecorator((_data: unknown, context: ExecutionContext) => {
  return context.switchToHttp().getRequest<ConsoleRequest>().consolePage;
});
