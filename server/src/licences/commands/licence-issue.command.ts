import { createPrivateKey, type KeyObject } from "node:crypto";
import { readFile, writeFile } from "node:fs/promises";

import { Command } from "commander";
import { z } from "zod";

import { createArgumentParser } from "../../cli/argument-parser.js";
import { resolveCallerPath } from "../../cli/caller-path.js";
import { printLine } from "../../cli/output.js";
import { licenceSchema, signLicence } from "../licence-file.js";

interface IssueOptions {
  privateKey: string;
  organisation: string;
  seats: number;
  providerLicences: number;
  expires: string;
  output?: string;
}

const parseCount = createArgumentParser(
  z
    .string()
    .regex(/^\d{1,9}$/, "Expected a whole number.")
    .transform(Number),
);
const parseExpiry = createArgumentParser(
  z.iso
    .date("Expected a date as YYYY-MM-DD.")
    .transform((date) => `${date}T23:59:59.999Z`)
    .pipe(licenceSchema.shape.expiresAt),
);

async function readPrivateKey(path: string): Promise<KeyObject> {
  const pem = await readFile(path);
  const message = `${path} is not an unencrypted Ed25519 private key in PEM format.`;
  let key: KeyObject;
  try {
    key = createPrivateKey(pem);
  } catch (error) {
    throw new Error(message, { cause: error });
  }
  if (key.asymmetricKeyType !== "ed25519") throw new Error(message);
  return key;
}

export const command = new Command("licence:issue")
  .description("sign a licence file; needs no database")
  .requiredOption("--private-key <file>", "Ed25519 private key in PEM format", resolveCallerPath)
  .requiredOption(
    "--organisation <name>",
    "the licensee",
    createArgumentParser(licenceSchema.shape.organisation),
  )
  .requiredOption("--seats <count>", "employees who may be signed in", parseCount)
  .option("--provider-licences <count>", "devices that may sign with a device key", parseCount, 0)
  .requiredOption("--expires <date>", "last valid day in UTC, as YYYY-MM-DD", parseExpiry)
  .option("--output <file>", "write to a file instead of standard output", resolveCallerPath)
  .action(async ({ privateKey, expires, output, ...terms }: IssueOptions) => {
    const licence = { formatVersion: 1, ...terms, expiresAt: expires } as const;
    const text = await signLicence(licence, await readPrivateKey(privateKey));
    if (output) await writeFile(output, `${text}\n`);
    else printLine(text);
  });
