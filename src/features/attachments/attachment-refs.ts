import type { AttachmentRef } from "@/api/generated/types.gen";

export function excludeAttachments(
  attachments: readonly AttachmentRef[],
  excluded: readonly AttachmentRef[],
): AttachmentRef[] {
  return attachments.filter(
    ({ kind, refId }) => !excluded.some((other) => other.kind === kind && other.refId === refId),
  );
}
