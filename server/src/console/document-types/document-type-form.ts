import { z } from "zod";

import {
  type DocumentTypeInput,
  documentTypeInputSchema,
  fieldDefinitionSchema,
  MAX_FIELD_COUNT,
} from "../../document-types/document-types.schemas.js";
import type { TextMap } from "../http/console-page.js";
import { FieldError, listRowIndexes } from "../http/form-submission.js";
import { messages } from "./document-types.messages.js";

/** One select holds both the kind and, after this prefix, a record field's directory. */
export const RECORD_KIND_PREFIX = "record:";

/** Null stands for a row without a label, so that an error's path keeps its row's index. */
export const documentTypeFormSchema = documentTypeInputSchema
  .omit({ id: true })
  .extend({ fields: z.array(fieldDefinitionSchema.nullable()).max(MAX_FIELD_COUNT) });

export function readDocumentTypeForm(values: TextMap): unknown {
  const fields = listRowIndexes(values, "label").map((index) => {
    const readValue = (name: string): string => values[`fields.${index}.${name}`]?.trim() ?? "";
    const [label, kind] = [readValue("label"), readValue("kind")];
    if (!label) return null;
    const kindFields = kind.startsWith(RECORD_KIND_PREFIX)
      ? { kind: "record", directoryName: kind.slice(RECORD_KIND_PREFIX.length) }
      : { kind };
    return {
      label,
      key: readValue("key") || label,
      isRequired: readValue("isRequired") !== "",
      ...kindFields,
    };
  });
  return { ...values, fields };
}

export function buildDocumentType(
  id: string,
  input: z.infer<typeof documentTypeFormSchema>,
): DocumentTypeInput {
  const keys = input.fields.map((field) => field?.key);
  const duplicateIndex = keys.findIndex((key, index) => key && keys.indexOf(key) < index);
  if (duplicateIndex !== -1)
    throw new FieldError(`fields.${duplicateIndex}.key`, messages.duplicateKey);
  return { ...input, id, fields: input.fields.filter((field) => field !== null) };
}

export function toFormValues({ name, numberPrefix, fields }: DocumentTypeInput): TextMap {
  const entries = fields.flatMap((field, index) => [
    [`fields.${index}.label`, field.label],
    [`fields.${index}.key`, field.key],
    [
      `fields.${index}.kind`,
      field.directoryName ? RECORD_KIND_PREFIX + field.directoryName : field.kind,
    ],
    [`fields.${index}.isRequired`, field.isRequired ? "on" : ""],
  ]);
  return { name, numberPrefix, ...Object.fromEntries(entries) };
}
