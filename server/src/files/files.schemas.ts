import { z } from "zod";

import { sha256Schema } from "../validation/common.schemas.js";

export const storedFileSchema = z
  .object({ storageKey: z.string(), hashSha256: sha256Schema, sizeBytes: z.int() })
  .meta({ id: "StoredFile" });
export type StoredFile = z.infer<typeof storedFileSchema>;
