import File02Icon from "@hugeicons/core-free-icons/File02Icon";
import { type ReactElement, useDeferredValue } from "react";

import { CacheOnlyNote, GatewayFooter } from "@/features/documents/search/search-notes";
import { useEmployeeNames } from "@/features/people/use-employee-names";
import { useReportError } from "@/features/sync-status/use-show-error";
import { useTranslation } from "@/i18n";
import { findHighlightRanges } from "@/lib/search-matching";
import { useAdapters, useSyncClient } from "@/state/app-state-provider";
import { buildOpenMark } from "@/sync/files/open-marks";
import type { LocalDocument } from "@/sync/views/local-rows";
import { selectDocuments } from "@/sync/views/row-selectors";
import { CheckboxRow } from "@/ui/choice-rows";
import { EmptyState } from "@/ui/empty-state";
import { HighlightedText } from "@/ui/highlighted-text";
import { SearchResults } from "@/ui/search-results";
import { ListSkeleton } from "@/ui/skeleton";
import { FileTile } from "@/ui/tiles";

import { useDocumentChoices } from "./use-document-choices";

type DocumentChoicesProps = {
  query: string;
  checkedIds: ReadonlySet<string>;
  onPress: (documentId: string) => void;
};

export function DocumentChoices({
  query,
  checkedIds,
  onPress,
}: DocumentChoicesProps): ReactElement {
  const { t } = useTranslation();
  const getName = useEmployeeNames();
  const deferredQuery = useDeferredValue(query);
  const { rows, terms, gatewaySearch, showMore } = useDocumentChoices(deferredQuery);
  const { store, outbox } = useSyncClient();
  const { clock } = useAdapters();
  const reportError = useReportError();

  function chooseDocument(document: LocalDocument): void {
    // The mark makes the gateway send the row, which the editor and the task show.
    if (!selectDocuments(store.getState()).has(document.id))
      outbox.enqueueActions([buildOpenMark(document, clock.getTimeMs())]).catch(reportError);
    onPress(document.id);
  }

  return (
    <>
      {terms.length > 0 && <CacheOnlyNote search={gatewaySearch} />}
      <SearchResults
        queryKey={deferredQuery}
        data={rows}
        onEndReached={showMore}
        keyExtractor={({ id }) => id}
        renderItem={({ item: document }) => {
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
              onPress={() => chooseDocument(document)}
            />
          );
        }}
        ListFooterComponent={rows.length > 0 ? <GatewayFooter search={gatewaySearch} /> : null}
        ListEmptyComponent={
          gatewaySearch.status === "searching" ? (
            <ListSkeleton rowCount={4} />
          ) : (
            <EmptyState
              icon={File02Icon}
              tone="neutral"
              title={t("attachments.picker.noDocuments")}
              message={t("attachments.picker.noDocumentsHint")}
            />
          )
        }
      />
    </>
  );
}
