import Search01Icon from "@hugeicons/core-free-icons/Search01Icon";
import type { ReactElement } from "react";
import { Keyboard, StyleSheet, View } from "react-native";

import { LIMITS } from "@/api/limits";
import { RecordDetail } from "@/features/directory/record-detail";
import { DocumentDetail } from "@/features/documents/card/document-detail";
import { CacheOnlyNote } from "@/features/documents/search/search-notes";
import { TaskDetail } from "@/features/tasks/detail/task-detail";
import { useTranslation } from "@/i18n";
import { spacing } from "@/theme/tokens";
import { EmptyState } from "@/ui/empty-state";
import { ListDetailLayout } from "@/ui/list-detail-layout";
import { Screen } from "@/ui/screen";
import { SearchField } from "@/ui/search-field";
import { useDetailPane } from "@/ui/use-detail-pane";

import type { ResultTarget } from "./result-items";
import { ResultList } from "./result-list";
import { useRecentQueries } from "./use-recent-queries";
import { useSearch } from "./use-search";

export function SearchScreen(): ReactElement {
  const { t } = useTranslation();
  const search = useSearch();
  const { addQuery } = useRecentQueries();
  const pane = useDetailPane(({ kind, id }: ResultTarget) => `/${kind}/${id}`);

  function openResult(target: ResultTarget): void {
    Keyboard.dismiss();
    addQuery(search.query);
    pane.openDetail(target);
  }

  const list = (
    <Screen>
      <View style={styles.field}>
        <SearchField
          label={t("search.label")}
          value={search.query}
          maxLength={LIMITS.documentNameLength}
          onChangeText={search.setQuery}
          onSubmitEditing={() => addQuery(search.query)}
        />
      </View>
      <CacheOnlyNote search={search.gatewaySearch} />
      <ResultList search={search} openTarget={pane.target} onOpen={openResult} />
    </Screen>
  );
  const detail = <ResultDetail target={pane.target} onClose={pane.closeDetail} />;
  return <ListDetailLayout list={list} detail={detail} />;
}

type ResultDetailProps = { target: ResultTarget | null; onClose: () => void };

function ResultDetail({ target, onClose }: ResultDetailProps): ReactElement {
  const { t } = useTranslation();
  if (target?.kind === "document")
    return <DocumentDetail id={target.id} onClose={onClose} isPane />;
  if (target?.kind === "task") return <TaskDetail id={target.id} />;
  if (target?.kind === "record") return <RecordDetail id={target.id} />;
  return (
    <EmptyState
      icon={Search01Icon}
      tone="neutral"
      title={t("search.noSelection")}
      message={t("search.noSelectionHint")}
    />
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
