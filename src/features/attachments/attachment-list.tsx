import { router } from "expo-router";
import type { ReactElement } from "react";

import type { AttachmentRef } from "@/api/generated/types.gen";
import { useTranslation } from "@/i18n";
import { Card } from "@/ui/card";
import { Section } from "@/ui/section";

import { AttachmentRow } from "./attachment-row";

type AttachmentListProps = {
  attachments: readonly AttachmentRef[];
  /** Replaces the default, which opens the attachment's card. */
  onOpen?: (attachment: AttachmentRef) => void;
  /** The document that is shown beside the list. */
  highlightedId?: string;
};

export function openAttachment({ kind, refId }: AttachmentRef): void {
  router.navigate(kind === "document" ? `/document/${refId}` : `/record/${refId}`);
}

export function AttachmentList({
  attachments,
  onOpen = openAttachment,
  highlightedId,
}: AttachmentListProps): ReactElement | null {
  const { t } = useTranslation();
  if (attachments.length === 0) return null;
  return (
    <Section title={t("attachments.title")} count={attachments.length}>
      <Card dividerInset="text">
        {attachments.map((attachment) => (
          <AttachmentRow
            key={`${attachment.kind}/${attachment.refId}`}
            attachment={attachment}
            isHighlighted={attachment.kind === "document" && attachment.refId === highlightedId}
            onPress={() => onOpen(attachment)}
          />
        ))}
      </Card>
    </Section>
  );
}
