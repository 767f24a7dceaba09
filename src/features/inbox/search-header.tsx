import ArrowLeft01Icon from "@hugeicons/core-free-icons/ArrowLeft01Icon";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { zTaskKind } from "@/api/generated/zod.gen";
import { useTranslation } from "@/i18n";
import { spacing } from "@/theme/tokens";
import { FilterChips } from "@/ui/filter-chips";
import { IconButton } from "@/ui/icon-button";
import { SearchField } from "@/ui/search-field";

import type { InboxSearch } from "./inbox-rules";

type SearchHeaderProps = { search: InboxSearch; onChange: (search: InboxSearch | null) => void };

export function SearchHeader({ search, onChange }: SearchHeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <View style={styles.header}>
        <IconButton
          icon={ArrowLeft01Icon}
          label={t("inbox.search.close")}
          onPress={() => onChange(null)}
        />
        <View style={styles.field}>
          <SearchField
            autoFocus={search.query === "" && search.kind === "all"}
            label={t("inbox.search.label")}
            value={search.query}
            onChangeText={(query) => onChange({ ...search, query })}
          />
        </View>
      </View>
      <FilterChips<InboxSearch["kind"]>
        label={t("inbox.search.kindLabel")}
        options={[
          { value: "all", label: t("inbox.search.allKinds") },
          ...zTaskKind.options.map((value) => ({ value, label: t(`assignments.kinds.${value}`) })),
        ]}
        value={search.kind}
        onChange={(kind) => onChange({ ...search, kind })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: "row",
    alignItems: "center",
    paddingVertical: spacing.xs,
    paddingLeft: spacing.xs,
    paddingRight: spacing.lg,
  },
  field: { flex: 1 },
});
