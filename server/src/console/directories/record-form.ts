import { z } from "zod";

import type { DirectoryRecord } from "../../directories/directories.schemas.js";
import {
  MAX_FIELD_COUNT,
  recordInputSchema,
  recordNameSchema,
  recordValueSchema,
} from "../../directories/record-input.schemas.js";
import type { TextMap } from "../http/console-page.js";
import { FieldError, listRowIndexes } from "../http/form-submission.js";
import { messages } from "./directories.messages.js";

/** Null stands for a row without a value, so that an error's path keeps its row's index. */
export const recordFormSchema = recordInputSchema.omit({ id: true }).extend({
  fields: z
    .array(z.object({ name: recordNameSchema, value: recordValueSchema }).nullable())
    .max(MAX_FIELD_COUNT),
});

export function readRecordForm(values: TextMap): unknown {
  const fields = listRowIndexes(values, "name").map((index) => {
    const value = values[`fields.${index}.value`]?.replaceAll("\r\n", "\n").trim();
    return value ? { name: values[`fields.${index}.name`], value } : null;
  });
  return { ...values, fields };
}

export function buildRecord(id: string, input: z.infer<typeof recordFormSchema>): DirectoryRecord {
  const fields = new Map<string, string>();
  for (const [index, field] of input.fields.entries()) {
    if (!field) continue;
    if (fields.has(field.name))
      throw new FieldError(`fields.${index}.name`, messages.duplicateField);
    fields.set(field.name, field.value);
  }
  return { ...input, id, fields: Object.fromEntries(fields) };
}

export function toFormValues({
  directoryName,
  title,
  fields,
}: Omit<DirectoryRecord, "id">): TextMap {
  const entries = Object.entries(fields).flatMap(([name, value], index) => [
    [`fields.${index}.name`, name],
    [`fields.${index}.value`, value],
  ]);
  return { directoryName, title, ...Object.fromEntries(entries) };
}
