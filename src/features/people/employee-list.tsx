import UserGroupIcon from "@hugeicons/core-free-icons/UserGroupIcon";
import { FlashList } from "@shopify/flash-list";
import { type ReactElement, useDeferredValue, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useTranslation } from "@/i18n";
import { parseSearchQuery } from "@/lib/search-matching";
import { useAppSelector } from "@/state/app-state-provider";
import { selectEmployees } from "@/sync/views/row-selectors";
import { spacing } from "@/theme/tokens";
import { EmptyState } from "@/ui/empty-state";
import { SearchField } from "@/ui/search-field";
import { SectionHeader } from "@/ui/section";

import { EmployeeRow } from "./employee-row";
import { buildEmployeeIndex, searchEmployees } from "./employee-search";
import { useRecentEmployees } from "./use-recent-employees";

type EmployeeListProps = {
  /** Omitted in a single choice. */
  selectedIds?: readonly string[];
  excludedIds?: readonly string[];
  onPress: (employeeId: string) => void;
};

export function EmployeeList({
  selectedIds,
  excludedIds = [],
  onPress,
}: EmployeeListProps): ReactElement {
  const { t } = useTranslation();
  const employees = useAppSelector(selectEmployees);
  const index = useMemo(() => buildEmployeeIndex(employees), [employees]);
  const { recentIds, addRecentId } = useRecentEmployees();
  // The order is fixed when the list opens, so that a row does not move when it is ticked.
  const [firstIds] = useState(() => [...(selectedIds ?? []), ...recentIds]);
  const [query, setQuery] = useState("");
  const deferredQuery = useDeferredValue(query);
  const keyboardHeight = useKeyboardState((state) => state.height);
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, keyboardHeight);

  const terms = parseSearchQuery(deferredQuery);
  const { recent, others } = searchEmployees(index, { terms, recentIds: firstIds, excludedIds });
  const hasHeaders = terms.length === 0 && recent.length > 0 && others.length > 0;
  const items = hasHeaders
    ? [t("people.recent"), ...recent, t("people.everyone"), ...others]
    : [...recent, ...others];

  function chooseEmployee(id: string): void {
    if (!selectedIds?.includes(id)) addRecentId(id);
    onPress(id);
  }

  return (
    <>
      <View style={styles.search}>
        <SearchField label={t("people.search")} value={query} onChangeText={setQuery} />
      </View>
      <FlashList
        data={items}
        keyExtractor={(item) => (typeof item === "string" ? item : item.id)}
        getItemType={(item) => typeof item}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ flexGrow: 1, paddingBottom }}
        renderItem={({ item }) =>
          typeof item === "string" ? (
            <SectionHeader title={item} />
          ) : (
            <EmployeeRow
              employee={item}
              terms={terms}
              isChecked={selectedIds?.includes(item.id)}
              onPress={() => chooseEmployee(item.id)}
            />
          )
        }
        ListEmptyComponent={
          <EmptyState
            icon={UserGroupIcon}
            title={t("people.noMatches")}
            message={t(terms.length > 0 ? "people.noMatchesHint" : "people.emptyHint")}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
