import { existsSync } from "node:fs";

import { settingsSchema, type Settings } from "./settings.schemas.js";

export class Configuration {
  readonly settings: Settings;

  /** Throws one message that names every invalid variable, and none of their values. */
  constructor(environment: NodeJS.ProcessEnv) {
    const nonEmptyEntries = Object.entries(environment).filter(([, value]) => value !== "");
    const result = settingsSchema.safeParse(Object.fromEntries(nonEmptyEntries));
    if (!result.success) {
      const problems = result.error.issues.map(({ path, message }) => {
        return `${path.join(".")}: ${message}`;
      });
      throw new Error(`Invalid configuration. ${problems.join("; ")}.`);
    }
    this.settings = result.data;
  }
}

/** Variables that are already set take precedence over `.env` in the working directory. */
export function loadConfiguration(): Configuration {
  if (existsSync(".env")) process.loadEnvFile(".env");
  return new Configuration(process.env);
}
