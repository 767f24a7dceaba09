import BookOpen01Icon from "@hugeicons/core-free-icons/BookOpen01Icon";
import { router, useLocalSearchParams } from "expo-router";
import { type ReactElement, useState } from "react";

import { useTranslation } from "@/i18n";
import { EmptyState } from "@/ui/empty-state";
import { ScreenHeader } from "@/ui/headers";
import { ListDetailLayout } from "@/ui/list-detail-layout";
import { Screen } from "@/ui/screen";
import { SearchBar } from "@/ui/search-bar";
import { useIsWide } from "@/ui/use-is-wide";

import { DirectoryList } from "./directory-list";
import { RecordDetail } from "./record-detail";
import { RecordList } from "./record-list";

/** Lists one directory's records, or without `name` the directories and a search across them. */
export function DirectoriesScreen(): ReactElement {
  const { name = null } = useLocalSearchParams<{ name?: string }>();
  const { t } = useTranslation();
  const isWide = useIsWide();
  const [query, setQuery] = useState("");
  const [detailId, setDetailId] = useState<string | null>(null);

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
              highlightedId={isWide ? detailId : null}
              onPress={(id) => (isWide ? setDetailId(id) : router.navigate(`/record/${id}`))}
            />
          )}
        </Screen>
      }
      detail={
        detailId === null ? (
          <EmptyState
            icon={BookOpen01Icon}
            tone="neutral"
            title={t("directory.noSelection")}
            message={t("directory.noSelectionHint")}
          />
        ) : (
          <RecordDetail id={detailId} />
        )
      }
    />
  );
}
