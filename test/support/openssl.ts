import { execFileSync } from "node:child_process";
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

type Files = Record<string, Uint8Array | string>;

/** Runs `openssl` among `inputFiles` in a temporary directory. Throws on a non-zero exit code. */
export function runOpenSsl(command: string, inputFiles: Files = {}, outputNames: string[] = []) {
  const cwd = mkdtempSync(join(tmpdir(), "paraph-openssl-"));
  try {
    for (const [name, data] of Object.entries(inputFiles)) writeFileSync(join(cwd, name), data);
    const stdout = execFileSync("openssl", command.split(" "), { cwd, stdio: "pipe" });
    const files = Object.fromEntries(
      outputNames.map((name) => [name, readFileSync(join(cwd, name))]),
    );
    return { stdout, files };
  } finally {
    rmSync(cwd, { recursive: true });
  }
}

/** Returns the content that OpenSSL verified. Throws when it refuses the signature. */
export function verifyWithOpenSsl(
  files: Record<"signature" | "content" | "root", Uint8Array | string>,
) {
  const command =
    "cms -verify -binary -cades -inform DER -in signature -content content -CAfile root";
  return runOpenSsl(command, files).stdout;
}
