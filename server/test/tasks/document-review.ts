import { createHash } from "node:crypto";

import type { TestUser } from "../support/test-user.js";

/** What the app sends with an approval: the state of the documents that it showed. */
export async function reviewDocuments(user: TestUser) {
  return (await user.pullAll()).changes.documents.map(({ id, name, fields, versions }) => {
    const entries = Object.entries(fields).toSorted(([a], [b]) => (a < b ? -1 : 1));
    return {
      documentId: id,
      versionIds: versions.map((version) => version.id),
      fieldsHash: createHash("sha256")
        .update(JSON.stringify([name, entries]))
        .digest("hex"),
    };
  });
}
