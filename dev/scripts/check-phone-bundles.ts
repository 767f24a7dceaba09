import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { z } from "zod";

import { SetupError } from "../processes/setup-error";
import { runScript } from "./run-script";

const DEVELOPMENT_SOURCE = /^\/?(dev|test|e2e|server)\//;
const APP_SOURCE = /^\/?src\/app-root\.tsx$/;

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function listSources(exportDirectory: string): string[] {
  return readdirSync(exportDirectory, { recursive: true, encoding: "utf8" })
    .filter((fileName) => fileName.endsWith(".map"))
    .map((fileName) => readFileSync(path.join(exportDirectory, fileName), "utf8"))
    .flatMap((json) => sourceMapSchema.parse(JSON.parse(json)).sources);
}

// The argument is the output directory of `expo export --source-maps` for iOS and Android.
runScript(async () => {
  const sources = listSources(process.argv[2] ?? "dist");
  const appBundleCount = sources.filter((source) => APP_SOURCE.test(source)).length;
  if (appBundleCount !== 2) throw new Error(`Expected 2 app source maps, found ${appBundleCount}`);

  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
  if (developmentSources.length > 0) {
    throw new SetupError(`Remove these from the phone bundles: ${developmentSources.join(", ")}.`);
  }
  console.log(`None of the ${sources.length} bundled modules is development code.`);
});
