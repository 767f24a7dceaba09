import { z } from "zod";

import { idSchema } from "../validation/common.schemas.js";

export const directoryRecordSchema = z
  .object({
    id: idSchema,
    directoryName: z.string(),
    title: z.string(),
    fields: z.record(z.string(), z.string()),
  })
  .meta({ id: "DirectoryRecord" });
export type DirectoryRecord = z.infer<typeof directoryRecordSchema>;
