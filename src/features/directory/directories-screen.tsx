import BookOpen01Icon from "@hugeicons/core-free-icons/BookOpen01Icon";
import { useLocalSearchParams } from "expo-router";
import { type ReactElement, useState } from "react";

import { useTranslation } from "@/i18n";
import { EmptyState } from "@/ui/empty-state";
import { ScreenHeader } from "@/ui/headers";
import { ListDetailLayout } from "@/ui/list-detail-layout";
import { Screen } from "@/ui/screen";
import { SearchBar } from "@/ui/search-bar";
import { useDetailPane } from "@/ui/use-detail-pane";

import { DirectoryList } from "./directory-list";
import { RecordDetail } from "./record-detail";
import { RecordList } from "./record-list";

/** Lists one directory's records, or without `name` the directories and a search across them. */
export function DirectoriesScreen(): ReactElement {
  const { name = null } = useLocalSearchParams<{ name?: string }>();
  const { t } = useTranslation();
  const pane = useDetailPane((id: string) => `/record/${id}`);
  const [query, setQuery] = useState("");

  return (
    <ListDetailLayout
      list={
        <Screen>
          <ScreenHeader title={name ?? t("directory.title")} />
          <SearchBar label={t("directory.search")} value={query} onChangeText={setQuery} />
          {name === null && query.trim() === "" ? (
            <DirectoryList />
          ) : (
            <RecordList
              directoryName={name}
              query={query}
              highlightedId={pane.target}
              onPress={pane.openDetail}
            />
          )}
        </Screen>
      }
      detail={
        pane.target === null ? (
          <EmptyState
            icon={BookOpen01Icon}
            tone="neutral"
            title={t("directory.noSelection")}
            message={t("directory.noSelectionHint")}
          />
        ) : (
          <RecordDetail id={pane.target} />
        )
      }
    />
  );
}
