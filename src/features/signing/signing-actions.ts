import type { SignatureKind } from "@/api/generated/types.gen";
import type { OutboxAction } from "@/sync/outbox/outbox-item";

import type { SigningJob, SigningTarget } from "./signing-job";

type SignatureOptions = {
  kind: SignatureKind;
  certThumbprint: string;
  signedAt: string;
  /** By `hashSha256`. Null for a server certificate, with which the gateway signs. */
  cmsByHash: ReadonlyMap<string, string> | null;
  createUuid: () => string;
};

function buildSignatureAction(
  { document, version }: SigningTarget,
  assignment: SigningJob["assignment"],
  { kind, certThumbprint, signedAt, cmsByHash, createUuid }: SignatureOptions,
): OutboxAction {
  const action = { entity: "signature", entityId: createUuid(), title: document.name } as const;
  const payload = {
    documentId: document.id,
    versionId: version.id,
    hashSha256: version.hashSha256,
    kind,
    certThumbprint,
    signedAt,
    assignmentId: assignment?.id ?? null,
    reviewedDocuments: assignment?.reviewedDocuments ?? [],
  };
  if (cmsByHash === null) return { ...action, op: "sign", payload };
  const cmsBase64 = cmsByHash.get(version.hashSha256);
  if (cmsBase64 === undefined)
    throw new Error(`cmsByHash has no signature of ${version.hashSha256}`);
  return { ...action, op: "create", payload: { ...payload, cmsBase64 } };
}

/** The completion follows its signatures, so the outbox holds it until they are confirmed. */
export function buildJobActions(
  { targets, assignment }: SigningJob,
  options: SignatureOptions,
): OutboxAction[] {
  const signatures = targets.map((target) => buildSignatureAction(target, assignment, options));
  if (assignment === null) return signatures;
  const { id, subject, comment, reviewedDocuments } = assignment;
  const payload = { result: "approved", comment, forwardedToId: null, reviewedDocuments } as const;
  return [
    ...signatures,
    { entity: "assignment", op: "complete", entityId: id, title: subject, payload },
  ];
}
