import { z } from "zod";

import { documentSchema } from "../documents/documents.schemas.js";
import { createTextSchema } from "../validation/text.schemas.js";

export const searchQuerySchema = z.object({ query: createTextSchema(255) });
export type SearchQuery = z.infer<typeof searchQuerySchema>;

export const searchResultSchema = z
  .object({ documents: z.array(documentSchema), hasMore: z.boolean() })
  .meta({ id: "SearchResult" });
export type SearchResult = z.infer<typeof searchResultSchema>;
