import { createHash, randomUUID } from "node:crypto";
import { readdir, readFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { DatabaseError, escapeIdentifier, escapeLiteral } from "pg";

import {
  buildDatabaseUrl,
  dropDatabase,
  ensureDatabase,
  queryServer,
} from "../../dev/gateway/database";
import { createApiKey, installLicence, type LicenceTerms } from "../../dev/gateway/gateway-admin";
import { runGatewayCommand } from "../../dev/gateway/gateway-process";
import { SERVER_DIRECTORY } from "../../dev/project-paths";

const DUPLICATE_NAME_CODES = ["42P04", "23505"];

export function createDatabaseName() {
  return `paraph_test_${randomUUID().replaceAll("-", "")}`;
}

/**
 * Creates a migrated database with a licence, and returns its API key. The command line prepares
 * one template for each set of migrations and licence terms, because it takes seconds to start.
 */
export async function createDatabaseFromTemplate(databaseName: string, licence: LicenceTerms) {
  const templateName = await getTemplateName(licence);
  if ((await readApiKey(templateName)) === undefined) await createTemplate(templateName, licence);
  await queryServer(
    `CREATE DATABASE ${escapeIdentifier(databaseName)} TEMPLATE ${escapeIdentifier(templateName)}`,
  );
  return (await readApiKey(templateName))!;
}

async function getTemplateName(licence: LicenceTerms) {
  const directory = path.join(SERVER_DIRECTORY, "migrations");
  const fileNames = (await readdir(directory)).filter((fileName) => fileName.endsWith(".sql"));
  const hash = createHash("sha256").update(JSON.stringify(licence));
  for (const fileName of [...fileNames, "meta/_journal.json"])
    hash.update(await readFile(path.join(directory, fileName)));
  return `paraph_template_${hash.digest("hex").slice(0, 16)}`;
}

/** The gateway stores only the key's hash, so the template keeps the key as its comment. */
async function readApiKey(templateName: string) {
  const rows = await queryServer<{ comment: string }>(
    "SELECT shobj_description(oid, 'pg_database') AS comment FROM pg_database WHERE datname = $1",
    [templateName],
  );
  return rows[0]?.comment;
}

/** The template gets its name last, so a parallel test file never copies an unfinished one. */
async function createTemplate(templateName: string, licence: LicenceTerms) {
  const draftName = createDatabaseName();
  const settings = {
    DATABASE_URL: buildDatabaseUrl(draftName),
    FILE_DIRECTORY: tmpdir(),
    PORT: "0",
  };
  try {
    await ensureDatabase(draftName);
    await runGatewayCommand(settings, ["migrate"]);
    const [apiKey] = await Promise.all([createApiKey(settings), installLicence(settings, licence)]);
    await queryServer(
      `COMMENT ON DATABASE ${escapeIdentifier(draftName)} IS ${escapeLiteral(apiKey)}`,
    );
    await queryServer(
      `ALTER DATABASE ${escapeIdentifier(draftName)} RENAME TO ${escapeIdentifier(templateName)}`,
    );
  } catch (error) {
    const wasCreatedMeanwhile =
      error instanceof DatabaseError && DUPLICATE_NAME_CODES.includes(error.code!);
    if (!wasCreatedMeanwhile) throw error;
  } finally {
    await dropDatabase(draftName);
  }
}
