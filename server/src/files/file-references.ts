import { type Column, type SQL, sql } from "drizzle-orm";

import { documentVersions } from "../documents/documents.tables.js";
import { signatures } from "../signatures/signatures.tables.js";

/** A subquery for the ids of the documents that hold a file as a version, view or signature. */
export function selectReferringDocumentIds(hashSha256: string | Column): SQL {
  return sql`(
    select ${documentVersions.documentId} from ${documentVersions}
    where ${documentVersions.hashSha256} = ${hashSha256}
      or ${documentVersions.viewHashSha256} = ${hashSha256}
    union all
    select ${signatures.documentId} from ${signatures} where ${signatures.fileHashSha256} = ${hashSha256}
  )`;
}
