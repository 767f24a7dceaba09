import { createHash } from "node:crypto";

import type { ReviewedDocument } from "./document-requests.schemas.js";
import type { DocumentRow } from "./documents.tables.js";

/** The app computes the same hash over the name and fields that it showed. */
function computeFieldsHash({ name, fields }: DocumentRow): string {
  const entries = Object.entries(fields)
    .filter(([, value]) => value !== "")
    .toSorted(([firstKey], [secondKey]) => (firstKey < secondKey ? -1 : 1));
  return createHash("sha256")
    .update(JSON.stringify([name, entries]))
    .digest("hex");
}

/** True if the user was shown the current fields and every version that the gateway holds. */
export function matchesReview(
  document: DocumentRow,
  versionIds: string[],
  review: ReviewedDocument | undefined,
): boolean {
  if (review?.fieldsHash !== computeFieldsHash(document)) return false;
  const reviewedVersionIds = new Set(review.versionIds);
  return (
    reviewedVersionIds.size === versionIds.length &&
    versionIds.every((id) => reviewedVersionIds.has(id))
  );
}
