import { z } from "zod";

import type { FileStorage } from "@/platform/file-storage";
import { defineStoredCollection } from "@/sync/stored-values/definitions";

const workingCopySchema = z.object({
  baseVersionId: z.string(),
  baseHashSha256: z.string(),
  fileName: z.string(),
  path: z.string(),
});

/** The copy of a version that another app was given to edit. */
export type WorkingCopy = z.infer<typeof workingCopySchema>;

/** By document id. Stored, because the system may end this app while the other one is open. */
export const workingCopies = defineStoredCollection({
  key: "workingCopies",
  schema: workingCopySchema,
});

export function getWorkingDirectory(documentId: string): string {
  return `working-copies/${documentId}`;
}

export async function isWorkingCopyChanged(
  files: FileStorage,
  copy: WorkingCopy | undefined,
): Promise<boolean> {
  if (!copy || !(await files.hasFile(copy.path))) return false;
  return (await files.hashFile(copy.path)) !== copy.baseHashSha256;
}
