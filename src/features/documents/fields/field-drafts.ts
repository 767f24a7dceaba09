import { z } from "zod";

import type { RootState } from "@/sync/store";
import { defineStoredCollection } from "@/sync/stored-values/definitions";

import { type EditedInput, editedInputSchema } from "./card-entries";

/** By document id. */
export const fieldDraftCollection = defineStoredCollection({
  key: "fieldDrafts",
  schema: z.array(editedInputSchema),
});

export function selectFieldDraft(state: RootState, documentId: string): EditedInput[] | undefined {
  return fieldDraftCollection.selectEntries(state).get(documentId);
}
