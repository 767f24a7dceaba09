import BookOpen01Icon from "@hugeicons/core-free-icons/BookOpen01Icon";
import Search01Icon from "@hugeicons/core-free-icons/Search01Icon";
import { type ReactElement, useDeferredValue, useMemo, useState } from "react";

import { useTranslation } from "@/i18n";
import { parseSearchQuery } from "@/lib/search-matching";
import { useAppSelector } from "@/state/app-state-provider";
import { selectIsReplicaLoaded } from "@/sync/engine/sync-status-slice";
import { EmptyState } from "@/ui/empty-state";
import { SearchResults } from "@/ui/search-results";
import { ListSkeleton } from "@/ui/skeleton";

import { findRecords, listRecords, selectDirectories } from "./directory-search";
import { RecordRow } from "./record-row";

const PAGE_SIZE = 200;

type RecordListProps = {
  /** Null lists every directory. */
  directoryName: string | null;
  query: string;
  highlightedId?: string | null;
  /** Turns the rows into checkboxes. */
  checkedIds?: ReadonlySet<string>;
  onPress: (recordId: string) => void;
};

export function RecordList(props: RecordListProps): ReactElement {
  const { directoryName, highlightedId, checkedIds, onPress } = props;
  const { t } = useTranslation();
  const isLoaded = useAppSelector(selectIsReplicaLoaded);
  const directories = useAppSelector(selectDirectories);
  const query = useDeferredValue(props.query);
  const terms = useMemo(() => parseSearchQuery(query), [query]);
  const [limit, setLimit] = useState(PAGE_SIZE);
  const { rows, hasMore } = useMemo(() => {
    const scope = directories.filter(
      ({ name }) => directoryName === null || name === directoryName,
    );
    if (terms.length === 0) return { rows: listRecords(scope), hasMore: false };
    return findRecords(scope, terms, limit);
  }, [directories, directoryName, terms, limit]);

  if (!isLoaded) return <ListSkeleton />;
  const emptyReason = terms.length > 0 ? "noMatches" : "noRecords";
  return (
    <SearchResults
      queryKey={`${directoryName}/${query}`}
      data={rows}
      onEndReached={hasMore ? () => setLimit(limit + PAGE_SIZE) : undefined}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <RecordRow
          record={item}
          terms={terms}
          hasDirectoryName={directoryName === null}
          isHighlighted={item.id === highlightedId}
          isChecked={checkedIds?.has(item.id)}
          onPress={() => onPress(item.id)}
        />
      )}
      ListEmptyComponent={
        <EmptyState
          icon={terms.length > 0 ? Search01Icon : BookOpen01Icon}
          tone="neutral"
          title={t(`directory.${emptyReason}`)}
          message={t(`directory.${emptyReason}Hint`)}
        />
      }
    />
  );
}
