import { useState } from "react";

import type { Assignment, AttachmentRef } from "@/api/generated/types.gen";
import { openAttachment } from "@/features/attachments/attachment-list";
import { useHasPreviewRoom } from "@/features/viewer/preview-pane";
import { listAttachedDocumentIds } from "@/sync/files/version-files";

export type AttachmentPaneState = {
  /** The document beside the assignment. Undefined when there is none or no room for it. */
  documentId: string | undefined;
  openAttachment: (attachment: AttachmentRef) => void;
  openDocument: (documentId: string) => void;
};

/** On a landscape tablet a document opens beside its assignment, and a second tap opens its card. */
export function useAttachmentPane(assignment: Assignment): AttachmentPaneState {
  const hasRoom = useHasPreviewRoom();
  const [chosenId, setChosenId] = useState(() => listAttachedDocumentIds(assignment)[0]);

  function openDocument(refId: string): void {
    if (hasRoom) setChosenId(refId);
    else openAttachment({ kind: "document", refId });
  }

  return {
    documentId: hasRoom ? chosenId : undefined,
    openDocument,
    openAttachment(attachment) {
      const isOtherDocument = attachment.kind === "document" && attachment.refId !== chosenId;
      if (isOtherDocument) openDocument(attachment.refId);
      else openAttachment(attachment);
    },
  };
}
