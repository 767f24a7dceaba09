import Building03Icon from "@hugeicons/core-free-icons/Building03Icon";
import FileSyncIcon from "@hugeicons/core-free-icons/FileSyncIcon";
import type { ReactElement, ReactNode } from "react";

import type { AttachmentRef } from "@/api/generated/types.gen";
import { FileStateButton } from "@/features/files/file-state-button";
import { useTranslation } from "@/i18n";
import { useFormatters } from "@/i18n/formatters";
import { useAppSelector } from "@/state/app-state-provider";
import { selectIsReplicaLoaded } from "@/sync/engine/sync-status-slice";
import { selectDocuments, selectRecords } from "@/sync/views/row-selectors";
import { ListRow } from "@/ui/list-row";
import { FileTile, IconTile } from "@/ui/tiles";

type AttachmentRowProps = {
  attachment: AttachmentRef;
  onPress?: () => void;
  /** Replaces a document's download state, for example with a remove button. */
  action?: ReactNode;
  isHighlighted?: boolean;
};

export function AttachmentRow(props: AttachmentRowProps): ReactElement {
  return props.attachment.kind === "document" ? (
    <DocumentRow {...props} />
  ) : (
    <RecordRow {...props} />
  );
}

function DocumentRow({ attachment, ...rowProps }: AttachmentRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatFileSize } = useFormatters();
  const document = useAppSelector((state) => selectDocuments(state).get(attachment.refId));
  const version = document?.versions.at(-1);
  if (!document || !version)
    return <MissingAttachmentRow attachment={attachment} action={rowProps.action} />;
  const details = [
    document.regNumber,
    t("attachments.version", { number: version.number }),
    formatFileSize(version.sizeBytes),
  ];
  return (
    <ListRow
      {...rowProps}
      leading={<FileTile fileName={version.fileName} />}
      title={document.name}
      subtitle={details.filter(Boolean).join(" · ")}
      action={rowProps.action ?? <FileStateButton document={document} version={version} />}
    />
  );
}

function RecordRow({ attachment, ...rowProps }: AttachmentRowProps): ReactElement {
  const record = useAppSelector((state) => selectRecords(state).get(attachment.refId));
  if (!record) return <MissingAttachmentRow attachment={attachment} action={rowProps.action} />;
  return (
    <ListRow
      {...rowProps}
      leading={<IconTile icon={Building03Icon} />}
      title={record.title}
      subtitle={record.directoryName}
    />
  );
}

function MissingAttachmentRow({ attachment, action }: AttachmentRowProps): ReactElement {
  const { t } = useTranslation();
  const isLoaded = useAppSelector(selectIsReplicaLoaded);
  return (
    <ListRow
      leading={<IconTile icon={FileSyncIcon} />}
      title={t(`attachments.kinds.${attachment.kind}`)}
      titleColor="textSecondary"
      subtitle={t(isLoaded ? "attachments.notArrived" : "common.loading")}
      action={action}
    />
  );
}
