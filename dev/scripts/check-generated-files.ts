import { execSync } from "node:child_process";
import { readdirSync, readFileSync, statSync } from "node:fs";
import path from "node:path";

import { SetupError } from "../processes/setup-error";
import { runScript } from "./run-script";

const GENERATORS = [
  {
    command: "npm run generate:api",
    outputPaths: ["server/openapi.json", "src/api/generated", "dev/gateway/generated"],
  },
  { command: "npm run migrations:generate --prefix server", outputPaths: ["server/migrations"] },
];

function readContents(outputPath: string): string {
  if (statSync(outputPath).isFile()) return readFileSync(outputPath, "utf8");
  return readdirSync(outputPath)
    .map((name) => name + readContents(path.join(outputPath, name)))
    .join();
}

runScript(async () => {
  for (const { command, outputPaths } of GENERATORS) {
    const previousContents = outputPaths.map(readContents);
    execSync(command, { stdio: "pipe" });
    const stalePaths = outputPaths.filter(
      (outputPath, index) => readContents(outputPath) !== previousContents[index],
    );
    if (stalePaths.length > 0) {
      throw new SetupError(
        `\`${command}\` changed ${stalePaths.join(" and ")}: review and commit the result.`,
      );
    }
  }
});
