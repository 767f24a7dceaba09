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

export function TabHeader({ title, subtitle, actions }: TabHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <Text role="heading" variant="title" numberOfLines={1} maxFontSizeMultiplier={1.5}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </View>
      {actions}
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
  titles: { flex: 1, paddingHorizontal: spacing.md },
  afterNavigation: { paddingLeft: spacing.sm },
});
