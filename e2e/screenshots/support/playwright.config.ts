import path from "node:path";

import { defineConfig } from "@playwright/test";

import { ROOT_DIRECTORY } from "../../../dev/project-paths";
import baseConfig from "../../../playwright.config";

export default defineConfig({
  ...baseConfig,
  testDir: "..",
  testMatch: "*.scenes.ts",
  outputDir: path.join(ROOT_DIRECTORY, "test-results"),
  reporter: [["list"], ["./contact-sheet-reporter.ts"]],
  use: { ...baseConfig.use, deviceScaleFactor: 2, contextOptions: { reducedMotion: "reduce" } },
  projects: [
    { name: "en-light" },
    { name: "ru-dark", use: { locale: "ru-RU", colorScheme: "dark" } },
    {
      name: "small",
      grep: /@main/,
      use: { locale: "ru-RU", viewport: { width: 320, height: 568 } },
    },
    { name: "large-text", grep: /@main/, use: { locale: "ru-RU" } },
    {
      name: "tablet",
      grep: /@main/,
      use: { viewport: { width: 1180, height: 820 }, deviceScaleFactor: 1 },
    },
  ],
});
