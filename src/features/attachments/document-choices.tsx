import File02Icon from "@hugeicons/core-free-icons/File02Icon";
import { type ReactElement, useDeferredValue, useMemo } from "react";

import { useEmployeeNames } from "@/features/people/use-employee-names";
import { useTranslation } from "@/i18n";
import {
  createSearchEntry,
  findHighlightRanges,
  matchesSearchTerms,
  parseSearchQuery,
  type SearchEntry,
} from "@/lib/search-matching";
import { useAppSelector } from "@/state/app-state-provider";
import type { LocalDocument } from "@/sync/views/local-rows";
import { selectDocuments, selectEmployees } from "@/sync/views/row-selectors";
import { CheckboxRow } from "@/ui/choice-rows";
import { EmptyState } from "@/ui/empty-state";
import { HighlightedText } from "@/ui/highlighted-text";
import { SearchResults } from "@/ui/search-results";
import { FileTile } from "@/ui/tiles";

type DocumentChoicesProps = {
  query: string;
  checkedIds: ReadonlySet<string>;
  onPress: (documentId: string) => void;
};

function getLastUseTime({ lastOpenedAt, updatedAt }: LocalDocument): string {
  return lastOpenedAt !== null && lastOpenedAt > updatedAt ? lastOpenedAt : updatedAt;
}

function useDocumentIndex(): { document: LocalDocument; entry: SearchEntry }[] {
  const documents = useAppSelector(selectDocuments);
  const employees = useAppSelector(selectEmployees);
  return useMemo(
    () =>
      [...documents.values()]
        .filter(({ deleted }) => !deleted)
        .sort((first, second) => (getLastUseTime(first) > getLastUseTime(second) ? -1 : 1))
        .map((document) => {
          const authorName = employees.get(document.authorId)?.name ?? "";
          return {
            document,
            entry: createSearchEntry([document.name, authorName], document.regNumber),
          };
        }),
    [documents, employees],
  );
}

/** The cached documents, most recently used first. */
export function DocumentChoices({
  query,
  checkedIds,
  onPress,
}: DocumentChoicesProps): ReactElement {
  const { t } = useTranslation();
  const getName = useEmployeeNames();
  const deferredQuery = useDeferredValue(query);
  const terms = parseSearchQuery(deferredQuery);
  const matches = useDocumentIndex().filter(
    ({ entry }) => terms.length === 0 || matchesSearchTerms(entry, terms),
  );
  return (
    <SearchResults
      queryKey={deferredQuery}
      data={matches}
      keyExtractor={({ document }) => document.id}
      renderItem={({ item: { document } }) => {
        const { id, name, regNumber, authorId, versions } = document;
        const details = [regNumber, getName(authorId)].filter(Boolean).join(" · ");
        return (
          <CheckboxRow
            aria-label={`${name}, ${details}`}
            leading={<FileTile fileName={versions.at(-1)?.fileName ?? ""} />}
            title={<HighlightedText text={name} ranges={findHighlightRanges(name, terms)} />}
            subtitle={
              <HighlightedText
                text={details}
                ranges={findHighlightRanges(details, terms, "number")}
              />
            }
            isChecked={checkedIds.has(id)}
            onPress={() => onPress(id)}
          />
        );
      }}
      ListEmptyComponent={
        <EmptyState
          icon={File02Icon}
          tone="neutral"
          title={t("attachments.picker.noDocuments")}
          message={t("attachments.picker.noDocumentsHint")}
        />
      }
    />
  );
}
