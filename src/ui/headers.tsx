import ArrowLeft01Icon from "@hugeicons/core-free-icons/ArrowLeft01Icon";
import Cancel01Icon from "@hugeicons/core-free-icons/Cancel01Icon";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useTranslation } from "@/i18n";
import { sizes, spacing } from "@/theme/tokens";

import { goBack } from "./go-back";
import { IconButton } from "./icon-button";
import { Text } from "./text";

type TabHeaderProps = { title: string; subtitle?: string; actions?: ReactNode };

/** The subtitle runs under the actions, and the actions wrap when large text leaves no room. */
export function TabHeader({ title, subtitle, actions }: TabHeaderProps): ReactElement {
  return (
    <View style={styles.tabHeader}>
      <View style={styles.tabTitleRow}>
        <Text role="heading" variant="title" style={styles.tabTitle}>
          {title}
        </Text>
        {actions}
      </View>
      {subtitle !== undefined && (
        <Text variant="caption" color="textSecondary" style={styles.tabSubtitle}>
          {subtitle}
        </Text>
      )}
    </View>
  );
}

type ScreenHeaderProps = {
  title?: string;
  /** `none` is for a detail pane, which has nowhere to go back to. */
  navigation?: "back" | "close" | "none";
  onNavigate?: () => void;
  actions?: ReactNode;
};

export function ScreenHeader({
  title,
  navigation = "back",
  onNavigate = goBack,
  actions,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.header}>
      {navigation !== "none" && (
        <IconButton
          icon={navigation === "back" ? ArrowLeft01Icon : Cancel01Icon}
          label={t(`common.${navigation}`)}
          onPress={onNavigate}
        />
      )}
      <View style={[styles.titles, navigation !== "none" && styles.afterNavigation]}>
        {title !== undefined && (
          <Text role="heading" variant="heading" numberOfLines={2} maxFontSizeMultiplier={1.5}>
            {title}
          </Text>
        )}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.mainAction,
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: spacing.xs,
  },
  tabHeader: { minHeight: sizes.mainAction, paddingLeft: spacing.lg, paddingRight: spacing.xs },
  tabTitleRow: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
  },
  tabTitle: { flexGrow: 1 },
  tabSubtitle: {
    marginTop: -spacing.sm,
    marginBottom: spacing.xs,
    alignSelf: "flex-start",
    pointerEvents: "none",
  },
  titles: { flex: 1, paddingHorizontal: spacing.md },
  afterNavigation: { paddingLeft: spacing.sm },
});
