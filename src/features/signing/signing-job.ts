import type { Assignment, ReviewedDocument } from "@/api/generated/types.gen";
import type { LocalDocument, LocalVersion } from "@/sync/views/local-rows";
import { buildReviewedDocument } from "@/sync/views/reviewed-documents";
import type { DocumentSnapshot } from "@/sync/views/reviewed-documents";

export type SigningTarget = {
  document: Pick<LocalDocument, "id" | "name" | "regNumber">;
  version: LocalVersion;
};

/** The versions to sign, and the assignment that their signatures complete. */
export type SigningJob = {
  targets: SigningTarget[];
  assignment: {
    id: string;
    subject: string;
    comment: string | null;
    reviewedDocuments: ReviewedDocument[];
  } | null;
};

export type AssignmentToSign = {
  assignment: Pick<Assignment, "id" | "subject">;
  /** One for each attached document, as the user was shown it. */
  snapshots: readonly DocumentSnapshot[];
  comment: string | null;
};

export function canSignDocument({ status, deleted }: LocalDocument): boolean {
  return status !== "obsolete" && !deleted;
}

/** Returns null when the document does not have `versionId`. The default is its latest version. */
export function createDocumentJob(document: LocalDocument, versionId?: string): SigningJob | null {
  const { versions } = document;
  const version =
    versionId === undefined ? versions.at(-1) : versions.find(({ id }) => id === versionId);
  return version ? { targets: [{ document, version }], assignment: null } : null;
}

/**
 * Signs the latest version that the user was shown, even when a newer one has arrived since.
 * Returns null when one of the documents is no longer on the device.
 */
export function createAssignmentJob(
  { assignment, snapshots, comment }: AssignmentToSign,
  documents: ReadonlyMap<string, LocalDocument>,
): SigningJob | null {
  const targets: SigningTarget[] = [];
  for (const { id, versionIds } of snapshots) {
    const document = documents.get(id);
    const version = document?.versions.filter((entry) => versionIds.includes(entry.id)).at(-1);
    if (!document || !version) return null;
    targets.push({ document, version });
  }
  const reviewedDocuments = snapshots.map(buildReviewedDocument);
  return {
    targets,
    assignment: { id: assignment.id, subject: assignment.subject, comment, reviewedDocuments },
  };
}
