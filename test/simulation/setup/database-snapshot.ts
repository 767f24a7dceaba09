import { type Client, escapeIdentifier } from "pg";

/** Copies every table, and returns the function that sets the database back to that copy. */
export async function saveDatabaseSnapshot(database: Client) {
  const { rows } = await database.query<{ tablename: string }>(
    "SELECT tablename FROM pg_tables WHERE schemaname = 'public'",
  );
  const tableNames = rows.map(({ tablename }) => escapeIdentifier(tablename));
  await database.query("CREATE SCHEMA snapshot");
  for (const name of tableNames)
    await database.query(`CREATE TABLE snapshot.${name} AS TABLE public.${name}`);

  const deletion = combineStatements(tableNames.map((name) => `DELETE FROM public.${name}`));
  const insertion = combineStatements(
    tableNames.map(
      (name) => `INSERT INTO public.${name} OVERRIDING SYSTEM VALUE TABLE snapshot.${name}`,
    ),
  );
  return async function restoreSnapshot() {
    await database.query({ name: "delete_rows", text: deletion });
    await database.query({ name: "insert_snapshot", text: insertion });
  };
}

/** Foreign keys are checked at the end of a statement, so the order of the tables is irrelevant. */
function combineStatements(statements: string[]) {
  const parts = statements.map((statement, index) => `part_${index} AS (${statement})`);
  return `WITH ${parts.join(", ")} SELECT`;
}
