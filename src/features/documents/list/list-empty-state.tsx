import CloudDownloadIcon from "@hugeicons/core-free-icons/CloudDownloadIcon";
import File02Icon from "@hugeicons/core-free-icons/File02Icon";
import PencilEdit02Icon from "@hugeicons/core-free-icons/PencilEdit02Icon";
import StarIcon from "@hugeicons/core-free-icons/StarIcon";
import { router } from "expo-router";
import type { ReactElement } from "react";

import { useTranslation } from "@/i18n";
import { useAppSelector } from "@/state/app-state-provider";
import { selectIsReplicaLoaded } from "@/sync/engine/sync-status-slice";
import { EmptyState } from "@/ui/empty-state";
import { ListSkeleton } from "@/ui/skeleton";

import type { DocumentFilter } from "./list-rules";

const FILTER_ICONS = {
  recent: File02Icon,
  favourites: StarIcon,
  downloaded: CloudDownloadIcon,
  drafts: PencilEdit02Icon,
};

export function ListEmptyState({ filter }: { filter: DocumentFilter }): ReactElement {
  const { t } = useTranslation();
  if (!useAppSelector(selectIsReplicaLoaded)) return <ListSkeleton rowCount={7} />;
  const findAction = { label: t("documents.list.find"), onPress: () => router.navigate("/search") };
  return (
    <EmptyState
      icon={FILTER_ICONS[filter]}
      title={t(`documents.list.empty.${filter}`)}
      message={t(`documents.list.emptyHint.${filter}`)}
      action={filter === "recent" ? findAction : undefined}
    />
  );
}
