import InboxCheckIcon from "@hugeicons/core-free-icons/InboxCheckIcon";
import SearchRemoveIcon from "@hugeicons/core-free-icons/SearchRemoveIcon";
import type { ReactElement } from "react";

import { useTranslation } from "@/i18n";
import { useAppSelector } from "@/state/app-state-provider";
import { selectSyncStatus } from "@/sync/engine/sync-status-slice";
import { EmptyState } from "@/ui/empty-state";
import { ListSkeleton } from "@/ui/skeleton";

import type { InboxFilter, InboxSearch } from "./inbox-rules";

export type InboxEmptyStateProps = {
  filter: InboxFilter;
  search: InboxSearch | null;
  onResetSearch: () => void;
};

export function InboxEmptyState(props: InboxEmptyStateProps): ReactElement {
  const { filter, search, onResetSearch } = props;
  const { t } = useTranslation();
  const { loadPhase, downloadProgress } = useAppSelector(selectSyncStatus);
  if (loadPhase !== "loaded" || downloadProgress !== null) return <ListSkeleton rowCount={6} />;
  if (search !== null && (search.query.trim() !== "" || search.kind !== "all")) {
    return (
      <EmptyState
        icon={SearchRemoveIcon}
        tone="neutral"
        title={t("inbox.empty.noMatches")}
        message={t("inbox.empty.noMatchesHint")}
        action={{ label: t("inbox.empty.reset"), onPress: onResetSearch }}
      />
    );
  }
  return (
    <EmptyState
      icon={InboxCheckIcon}
      title={t("inbox.empty.title")}
      message={t(`inbox.empty.${filter}`)}
    />
  );
}
