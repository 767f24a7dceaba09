import { SetupError } from "../processes/setup-error";

/** Runs a script's main function. Exiting the process also stops every child that it started. */
export function runScript(main: () => Promise<void>): void {
  process.once("SIGINT", () => process.exit(130));
  process.once("SIGTERM", () => process.exit(143));
  main().catch((error: unknown) => {
    console.error(error instanceof SetupError ? error.message : error);
    process.exit(1);
  });
}
