import type { Client } from "pg";

/** The gateway's base tables, read with SQL. The derived access and feed tables are left out. */
export type GatewayRows = {
  employees: { id: string; active: boolean }[];
  tasks: { id: string; subject: string; authorId: string; state: string; documentIds: string[] }[];
  assignments: {
    id: string;
    taskId: string;
    performerId: string;
    state: string;
    result: string | null;
    comment: string | null;
    forwardedToId: string | null;
    isRead: boolean;
  }[];
  documents: {
    id: string;
    authorId: string;
    name: string;
    fields: Record<string, string>;
    deleted: boolean;
    isOrganisationWide: boolean;
    versions: { id: string; hashSha256: string }[];
    signatures: { id: string; hashSha256: string }[];
  }[];
};

const selectJson = (query: string) =>
  `(SELECT coalesce(json_agg(item), '[]') FROM (${query}) item)`;

const ROWS_QUERY = `SELECT
  ${selectJson("SELECT id, active FROM employees")} AS employees,
  ${selectJson(`SELECT id, subject, author_id AS "authorId", state,
    jsonb_path_query_array(attachment_refs, '$[*].refId') AS "documentIds"
    FROM tasks ORDER BY id`)} AS tasks,
  ${selectJson(`SELECT id, task_id AS "taskId", performer_id AS "performerId", state, result,
    result_comment AS comment, forwarded_to_id AS "forwardedToId", is_read AS "isRead"
    FROM assignments`)} AS assignments,
  ${selectJson(`SELECT id, author_id AS "authorId", name, fields, deleted,
    is_organisation_wide AS "isOrganisationWide",
    ${selectJson(`SELECT id, hash_sha256 AS "hashSha256" FROM document_versions
      WHERE document_id = documents.id ORDER BY number`)} AS versions,
    ${selectJson(`SELECT id, file_hash_sha256 AS "hashSha256" FROM signatures
      WHERE document_id = documents.id`)} AS signatures
    FROM documents ORDER BY id`)} AS documents`;

export async function readGatewayRows(database: Client) {
  return (await database.query<GatewayRows>({ name: "read_rows", text: ROWS_QUERY })).rows[0]!;
}

/** The read rules, stated independently of the gateway's queries. */
export function selectReadableRows(rows: GatewayRows, employeeId: string | null) {
  const assignments = rows.assignments.filter(({ performerId }) => performerId === employeeId);
  const tasks = rows.tasks.filter(
    ({ id, authorId }) =>
      authorId === employeeId || assignments.some(({ taskId }) => taskId === id),
  );
  const documents = rows.documents.filter(
    ({ id, authorId, deleted, isOrganisationWide }) =>
      !deleted &&
      (isOrganisationWide ||
        authorId === employeeId ||
        tasks.some(({ documentIds }) => documentIds.includes(id))),
  );
  return { assignments, tasks, documents };
}
