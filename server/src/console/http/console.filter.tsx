import { type ArgumentsHost, Catch, type ExceptionFilter, Logger } from "@nestjs/common";

import { toProblemError } from "../../problems/problem-mapping.js";
import { ErrorPage } from "../ui/error-page.js";
import type { ConsoleRequest } from "./console.guard.js";

@Catch()
export class ConsoleFilter implements ExceptionFilter {
  private readonly logger = new Logger(ConsoleFilter.name);

  catch(error: unknown, host: ArgumentsHost): void {
    const { consolePage: page } = host.switchToHttp().getRequest<ConsoleRequest>();
    const { code, status } = toProblemError(error);
    if (status >= 500) this.logger.error({ err: error }, "console request failed");
    page.response.send(
      code === "session_expired"
        ? page.redirect("sign-in")
        : page.render(<ErrorPage code={code} />, status),
    );
  }
}
