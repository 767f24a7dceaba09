import { Command } from "commander";

import { runInApplication } from "../../cli/application-context.js";
import { printLine } from "../../cli/output.js";
import { AuthoritiesService } from "../authorities.service.js";

export const command = new Command("ca:export")
  .description("print every trusted CA certificate as PEM, for whoever verifies signatures")
  .action(async () => {
    const authorities = await runInApplication((application) =>
      application.get(AuthoritiesService).listAuthorities(),
    );
    for (const { certificatePem } of authorities) printLine(certificatePem);
  });
