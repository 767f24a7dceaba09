import Search01Icon from "@hugeicons/core-free-icons/Search01Icon";
import Sorting01Icon from "@hugeicons/core-free-icons/Sorting01Icon";
import { type ReactElement, useState } from "react";

import { NoticesButton } from "@/features/notifications/notices-button";
import { useLastSyncText } from "@/features/sync-status/use-last-sync-text";
import { useTranslation } from "@/i18n";
import { TabHeader } from "@/ui/headers";
import { IconButton } from "@/ui/icon-button";
import { OptionSheet } from "@/ui/option-sheet";

import { EMPTY_SEARCH, SORT_KEYS } from "./inbox-rules";
import type { InboxView } from "./use-inbox-view";

export function InboxHeader({ view }: { view: InboxView }): ReactElement {
  const { t } = useTranslation();
  const lastSyncText = useLastSyncText();
  const [isSortOpen, setIsSortOpen] = useState(false);
  return (
    <>
      <TabHeader
        title={t("inbox.title")}
        subtitle={lastSyncText}
        actions={
          <>
            <IconButton
              icon={Search01Icon}
              label={t("inbox.search.open")}
              onPress={() => view.setSearch(EMPTY_SEARCH)}
            />
            <NoticesButton />
            <IconButton
              icon={Sorting01Icon}
              label={t("inbox.sort.title")}
              onPress={() => setIsSortOpen(true)}
            />
          </>
        }
      />
      <OptionSheet
        isOpen={isSortOpen}
        onClose={() => setIsSortOpen(false)}
        title={t("inbox.sort.title")}
        options={SORT_KEYS.map((value) => ({
          value,
          label: t(`inbox.sort.${value}`),
          description:
            value === "completedAt" && view.filter !== "done"
              ? t("inbox.sort.completedAtHint")
              : undefined,
        }))}
        value={view.sortKey}
        onChange={view.setSortKey}
      />
    </>
  );
}
