import ArrowRight01Icon from "@hugeicons/core-free-icons/ArrowRight01Icon";
import BookOpen01Icon from "@hugeicons/core-free-icons/BookOpen01Icon";
import { router } from "expo-router";
import type { ReactElement } from "react";

import { usePullToRefresh } from "@/features/sync-status/use-pull-to-refresh";
import { useTranslation } from "@/i18n";
import { useAppSelector } from "@/state/app-state-provider";
import { selectIsReplicaLoaded } from "@/sync/engine/sync-status-slice";
import { EmptyState } from "@/ui/empty-state";
import { Icon } from "@/ui/icon";
import { ListRow } from "@/ui/list-row";
import { SearchResults } from "@/ui/search-results";
import { ListSkeleton } from "@/ui/skeleton";
import { IconTile } from "@/ui/tiles";

import { selectDirectories } from "./directory-search";

export function DirectoryList(): ReactElement {
  const { t } = useTranslation();
  const pullToRefresh = usePullToRefresh();
  const isLoaded = useAppSelector(selectIsReplicaLoaded);
  const directories = useAppSelector(selectDirectories);
  if (!isLoaded) return <ListSkeleton />;
  return (
    <SearchResults
      {...pullToRefresh}
      queryKey=""
      data={directories}
      keyExtractor={({ name }) => name}
      renderItem={({ item: { name, records } }) => (
        <ListRow
          leading={<IconTile icon={BookOpen01Icon} />}
          title={name}
          subtitle={t("directory.recordCount", { count: records.length })}
          trailing={<Icon icon={ArrowRight01Icon} size={20} color="textSecondary" />}
          onPress={() => router.push({ pathname: "/directories", params: { name } })}
        />
      )}
      ListEmptyComponent={
        <EmptyState
          icon={BookOpen01Icon}
          tone="neutral"
          title={t("directory.noDirectories")}
          message={t("directory.noRecordsHint")}
        />
      }
    />
  );
}
