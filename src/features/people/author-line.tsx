import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { useTranslation } from "@/i18n";
import { useAppSelector } from "@/state/app-state-provider";
import { selectEmployees } from "@/sync/views/row-selectors";
import { spacing } from "@/theme/tokens";
import { Avatar } from "@/ui/avatar";
import { Text } from "@/ui/text";

type AuthorLineProps = {
  employeeId: string;
  /** Shown while the employee's row is missing. */
  fallbackName?: string;
  /** Follows the department. */
  caption: string;
};

export function AuthorLine({ employeeId, fallbackName, caption }: AuthorLineProps): ReactElement {
  const { t } = useTranslation();
  const employee = useAppSelector((state) => selectEmployees(state).get(employeeId));
  const name = employee?.name ?? fallbackName ?? t("people.unknown");
  return (
    <View accessible style={styles.line}>
      <Avatar name={name} />
      <View style={styles.texts}>
        <Text variant="small" weight="medium">
          {name}
        </Text>
        <Text variant="caption" color="textSecondary">
          {[employee?.department, caption].filter(Boolean).join(" · ")}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  texts: { flex: 1 },
});
