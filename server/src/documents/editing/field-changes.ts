import { ProblemError } from "../../problems/problem-error.js";
import { LIMITS } from "../../validation/limits.js";
import { createTextSchema } from "../../validation/text.schemas.js";
import type { FieldChange } from "../document-requests.schemas.js";
import type { DocumentRow } from "../documents.tables.js";

type FieldEdit = { name: string; values: Record<string, string> };

const nameSchema = createTextSchema(LIMITS.documentNameLength).min(1);

function parseName(documentId: string, value: string): string {
  const { success, data } = nameSchema.safeParse(value);
  if (success) return data;
  const limit = LIMITS.documentNameLength;
  const code = value.trim() === "" ? "invalid_field_value" : "limit_exceeded";
  const details = { documentId, field: "name", limit };
  throw new ProblemError(code, `name must have 1 to ${limit} code points`, details);
}

/**
 * Returns what `changes` alters in `document`, or null if nothing. A field that someone else set
 * to a different value since its base is a conflict, and then no field is changed.
 */
export function resolveFieldChanges(
  document: DocumentRow,
  changes: FieldChange[],
): FieldEdit | null {
  const serverValues = new Map<string | null, string>(Object.entries(document.fields));
  serverValues.set(null, document.name);
  const differences = changes
    .map((change) => ({ ...change, serverValue: serverValues.get(change.key) ?? "" }))
    .filter(({ value, serverValue }) => value !== serverValue);
  if (differences.length === 0) return null;

  const conflicts = differences
    .filter(({ baseValue, serverValue }) => baseValue !== serverValue)
    .map(({ key, serverValue, value }) => ({ key, serverValue, value }));
  if (conflicts.length > 0) {
    const detail = `${conflicts.length} field(s) of document ${document.id} differ from baseValue`;
    throw new ProblemError("field_conflict", detail, { documentId: document.id, conflicts });
  }

  const nameChange = differences.findLast(({ key }) => key === null);
  return {
    name: nameChange ? parseName(document.id, nameChange.value) : document.name,
    values: Object.fromEntries(
      differences.flatMap(({ key, value }) => (key === null ? [] : [[key, value]])),
    ),
  };
}
