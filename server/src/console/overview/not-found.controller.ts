import { Get } from "@nestjs/common";

import { ProblemError } from "../../problems/problem-error.js";
import { ConsoleController } from "../http/console.decorators.js";

@ConsoleController()
export class NotFoundController {
  @Get("*path")
  refuseUnknownPath(): never {
    throw new ProblemError("not_found", "no such console page");
  }
}
