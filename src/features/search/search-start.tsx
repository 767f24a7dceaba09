import Clock01Icon from "@hugeicons/core-free-icons/Clock01Icon";
import Search01Icon from "@hugeicons/core-free-icons/Search01Icon";
import type { ReactElement } from "react";
import { View } from "react-native";

import { useTranslation } from "@/i18n";
import { Button } from "@/ui/button";
import { EmptyState } from "@/ui/empty-state";
import { Icon } from "@/ui/icon";
import { ListRow } from "@/ui/list-row";
import { SectionHeader } from "@/ui/section";

import { useRecentQueries } from "./use-recent-queries";

/** What the tab shows before the user types. */
export function SearchStart({ onChoose }: { onChoose: (query: string) => void }): ReactElement {
  const { t } = useTranslation();
  const { queries, clearQueries } = useRecentQueries();
  if (queries.length === 0)
    return (
      <EmptyState icon={Search01Icon} title={t("search.start")} message={t("search.startHint")} />
    );
  return (
    <View>
      <SectionHeader
        title={t("search.recent")}
        action={
          <Button
            variant="text"
            size="small"
            label={t("common.clear")}
            accessibilityLabel={t("search.clearRecent")}
            onPress={clearQueries}
          />
        }
      />
      {queries.map((query) => (
        <ListRow
          key={query}
          leading={<Icon icon={Clock01Icon} size={20} color="textSecondary" />}
          title={query}
          titleLineCount={1}
          onPress={() => onChoose(query)}
        />
      ))}
    </View>
  );
}
