import PencilEdit02Icon from "@hugeicons/core-free-icons/PencilEdit02Icon";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { useEmployeeNames } from "@/features/people/use-employee-names";
import { useTranslation } from "@/i18n";
import { createThemedStyles } from "@/theme/theme";
import { spacing } from "@/theme/tokens";
import { Avatar } from "@/ui/avatar";
import { Divider } from "@/ui/divider";
import { InlineGroup } from "@/ui/inline-group";
import { Pressable } from "@/ui/pressable";
import { Text } from "@/ui/text";
import { IconTile } from "@/ui/tiles";

type RowLayoutProps = {
  subject: string;
  /** The first is named and the others are counted. */
  employeeIds: readonly string[];
  date: string | null;
  isOverdue?: boolean;
  isHighlighted?: boolean;
  marks: ReactNode;
  /** What `marks` show, for the row's accessible name. */
  markLabels: readonly (string | null)[];
  onPress: () => void;
};

export function RowLayout(props: RowLayoutProps): ReactElement {
  const { subject, employeeIds, date, isOverdue, isHighlighted, marks, markLabels, onPress } =
    props;
  const styles = useStyles();
  const { t } = useTranslation();
  const getName = useEmployeeNames();
  const [firstId] = employeeIds;
  const name = firstId === undefined ? t("tasks.list.noPerformers") : getName(firstId);
  const otherCount = employeeIds.length - 1;
  const people = otherCount > 0 ? t("tasks.list.people", { name, otherCount }) : name;
  return (
    <>
      <Pressable
        aria-label={[subject, people, date, ...markLabels].filter(Boolean).join(", ")}
        accessibilityState={{ selected: isHighlighted }}
        onPress={onPress}
        style={[styles.row, isHighlighted && styles.highlighted]}
      >
        {firstId === undefined ? (
          <IconTile icon={PencilEdit02Icon} />
        ) : (
          <Avatar name={name} isOnSurface={isHighlighted} />
        )}
        <View style={styles.fill}>
          <View style={styles.topLine}>
            <Text variant="small" color="textSecondary" numberOfLines={1} style={styles.fill}>
              {people}
            </Text>
            <Text variant="caption" weight="medium" color={isOverdue ? "danger" : "textSecondary"}>
              {date}
            </Text>
          </View>
          <Text numberOfLines={2}>{subject}</Text>
          <InlineGroup style={styles.marks}>{marks}</InlineGroup>
        </View>
      </Pressable>
      <Divider inset="text" />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: "row",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  highlighted: { backgroundColor: colors.surface },
  fill: { flex: 1 },
  topLine: { flexDirection: "row", alignItems: "baseline", gap: spacing.sm },
  marks: { paddingTop: spacing.xs },
}));
