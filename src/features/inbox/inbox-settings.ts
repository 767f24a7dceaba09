import { z } from "zod";

import { defineStoredValue } from "@/sync/stored-values/definitions";

export const activeSortKeyValue = defineStoredValue({
  key: "inboxSortKey",
  scope: "device",
  schema: z.enum(["deadline", "receivedAt"]),
  defaultValue: "deadline",
});

export const opensNextAssignmentValue = defineStoredValue({
  key: "opensNextAssignment",
  scope: "device",
  schema: z.boolean(),
  defaultValue: false,
});
