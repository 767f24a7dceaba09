import { once } from "node:events";

import { spawnNode } from "../processes/node-process";
import { ROOT_DIRECTORY } from "../project-paths";
import { runScript } from "./run-script";

// A scene runs when its variant, feature and name together contain every argument.
runScript(async () => {
  const filter = `^${process.argv
    .slice(2)
    .map((pattern) => `(?=.*(${pattern}))`)
    .join("")}`;
  const args = [
    require.resolve("@playwright/test/cli"),
    "test",
    "--config=e2e/screenshots/support/playwright.config.ts",
    `--grep=${filter}`,
  ];
  const playwright = spawnNode({ args, directory: ROOT_DIRECTORY, environment: {} }, "inherit");
  await once(playwright, "exit");
  process.exitCode = playwright.exitCode ?? 1;
});
