import type { BottomTabBarProps } from "expo-router/js-tabs";
import type { ReactElement } from "react";
import { ScrollView, View } from "react-native";

import { createThemedStyles } from "@/theme/theme";
import { spacing } from "@/theme/tokens";

import type { IconSource } from "./icon";
import { TabBarItem } from "./tab-bar-item";
import { useIsWide } from "./use-is-wide";

export type Tab = {
  /** The route's file name in the tabs directory. */
  name: string;
  label: string;
  icon: IconSource;
};

/** A bottom bar, or a rail in a wide window. */
export function TabBar({
  tabs,
  state,
  navigation,
  insets,
}: BottomTabBarProps & { tabs: readonly Tab[] }): ReactElement {
  const styles = useStyles();
  const isWide = useIsWide();

  const items = state.routes.map((route, index) => {
    const tab = tabs.find(({ name }) => name === route.name);
    if (tab === undefined) return null;
    const isSelected = index === state.index;
    const selectTab = (): void => {
      // `useScrollToTop` listens for this event on the current tab.
      const event = navigation.emit({
        type: "tabPress",
        target: route.key,
        canPreventDefault: true,
      });
      if (!isSelected && !event.defaultPrevented) navigation.navigate(route.name, route.params);
    };
    return (
      <TabBarItem
        key={route.key}
        label={tab.label}
        icon={tab.icon}
        isSelected={isSelected}
        isInRail={isWide}
        onPress={selectTab}
      />
    );
  });

  if (!isWide) {
    return (
      <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
        {items}
      </View>
    );
  }
  return (
    <View style={[styles.rail, { paddingTop: insets.top }]}>
      <ScrollView showsVerticalScrollIndicator={false}>
        <View role="tablist" style={styles.railItems}>
          {items}
        </View>
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: "row",
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
  rail: {
    width: 88,
    borderRightWidth: 1,
    borderRightColor: colors.border,
    backgroundColor: colors.background,
  },
  railItems: { gap: spacing.xs, paddingVertical: spacing.xs },
}));
