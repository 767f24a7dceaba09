import { z } from "zod";

import { isAnyOf } from "../database/array-parameters.js";
import type { Executor } from "../database/database.js";
import { directoryRecords } from "../directories/directories.tables.js";
import type { DocumentTypeField } from "../documents/documents.schemas.js";
import { ProblemError } from "../problems/problem-error.js";
import { documentTypes } from "./document-types.tables.js";

type FieldWrite = {
  documentId: string;
  typeId: string;
  /** The values being written; '' clears a field. */
  values: Record<string, string>;
  /** Whether a required field that `values` omits counts as empty. */
  isComplete: boolean;
};

const VALUE_SCHEMAS = {
  text: z.string(),
  number: z.string().regex(/^-?\d+(\.\d+)?$/),
  date: z.iso.date(),
  record: z.string(),
};

function createFieldError(documentId: string, field: string, reason: string): ProblemError {
  const detail = `Field "${field}" of document ${documentId} ${reason}`;
  return new ProblemError("invalid_field_value", detail, { documentId, field });
}

function validateValues(write: FieldWrite, fields: DocumentTypeField[]): void {
  const { documentId, values } = write;
  for (const [key, value] of Object.entries(values)) {
    if (value !== "" && !fields.some((field) => field.key === key)) {
      throw createFieldError(documentId, key, `is not defined by type ${write.typeId}`);
    }
  }
  for (const { key, kind, isRequired } of fields) {
    const value = values[key];
    if (isRequired && !value?.trim() && (write.isComplete || key in values)) {
      throw createFieldError(documentId, key, "is required");
    }
    if (value && !VALUE_SCHEMAS[kind].safeParse(value).success) {
      throw createFieldError(documentId, key, `is not a valid ${kind}`);
    }
  }
}

/** Checks written values against their document types and the directories that they refer to. */
export async function validateFieldWrites(executor: Executor, writes: FieldWrite[]): Promise<void> {
  const typeIds = [...new Set(writes.map(({ typeId }) => typeId))];
  const types = await executor
    .select()
    .from(documentTypes)
    .where(isAnyOf(documentTypes.id, typeIds));
  const fieldsByTypeId = new Map(types.map(({ id, fields }) => [id, fields]));

  const references = writes.flatMap((write) => {
    const { documentId, typeId, values } = write;
    const fields = fieldsByTypeId.get(typeId);
    if (!fields) throw createFieldError(documentId, "typeId", `names the unknown type ${typeId}`);
    validateValues(write, fields);
    return fields
      .filter(({ key, kind }) => kind === "record" && values[key])
      .map(({ key, directoryName }) => ({ documentId, key, directoryName, id: values[key] }));
  });
  if (references.length === 0) return;

  const recordIds = references.map(({ id }) => id);
  const records = await executor
    .select({ id: directoryRecords.id, directoryName: directoryRecords.directoryName })
    .from(directoryRecords)
    .where(isAnyOf(directoryRecords.id, recordIds));
  const directoryNames = new Map(records.map(({ id, directoryName }) => [id, directoryName]));
  for (const { documentId, key, directoryName, id } of references) {
    if (directoryNames.get(id) === directoryName) continue;
    throw createFieldError(documentId, key, `is not a record of directory "${directoryName}"`);
  }
}
