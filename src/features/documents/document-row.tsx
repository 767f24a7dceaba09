import StarIcon from "@hugeicons/core-free-icons/StarIcon";
import type { ReactElement } from "react";

import { FileStateButton } from "@/features/files/file-state-button";
import { useEmployeeNames } from "@/features/people/use-employee-names";
import { useSyncStateLabel } from "@/features/sync-status/sync-mark";
import { useTranslation } from "@/i18n";
import { findHighlightRanges, type SearchTerm } from "@/lib/search-matching";
import { useAppSelector } from "@/state/app-state-provider";
import { selectSyncState } from "@/sync/outbox/outbox-selectors";
import type { LocalDocument } from "@/sync/views/local-rows";
import { HighlightedText } from "@/ui/highlighted-text";
import { Icon } from "@/ui/icon";
import { ListRow } from "@/ui/list-row";
import { FileTile } from "@/ui/tiles";

type DocumentRowProps = {
  document: LocalDocument;
  isHighlighted: boolean;
  onOpen: (id: string) => void;
  /** The search terms to highlight. */
  terms?: SearchTerm[];
};

export function DocumentRow(props: DocumentRowProps): ReactElement {
  const { document, isHighlighted, onOpen, terms } = props;
  const { id, name, regNumber, status, favourite } = document;
  const { t } = useTranslation();
  const authorName = useEmployeeNames()(document.authorId);
  const syncState = useAppSelector((state) => selectSyncState(state, "document", id));
  const syncLabel = useSyncStateLabel(syncState);
  const statusLabel = status === "active" ? null : t(`documents.statuses.${status}`);
  const latestVersion = document.versions.at(-1);
  const labelParts = [name, statusLabel, regNumber, authorName, syncLabel];
  if (favourite) labelParts.push(t("documents.favourite"));

  function renderMatches(text: string, field?: "number"): ReactElement {
    const ranges = terms ? findHighlightRanges(text, terms, field) : [];
    return <HighlightedText text={text} ranges={ranges} />;
  }

  return (
    <ListRow
      aria-label={labelParts.filter(Boolean).join(", ")}
      leading={<FileTile fileName={latestVersion?.fileName ?? ""} />}
      title={renderMatches(name)}
      subtitle={
        <>
          {statusLabel !== null && `${statusLabel} · `}
          {regNumber !== null && <>{renderMatches(regNumber, "number")} · </>}
          {renderMatches(authorName)}
          {syncLabel !== null && ` · ${syncLabel}`}
        </>
      }
      subtitleColor={syncState === "failed" ? "danger" : "textSecondary"}
      trailing={favourite && <Icon icon={StarIcon} size={16} isFilled />}
      action={latestVersion && <FileStateButton document={document} version={latestVersion} />}
      isHighlighted={isHighlighted}
      onPress={() => onOpen(id)}
    />
  );
}
