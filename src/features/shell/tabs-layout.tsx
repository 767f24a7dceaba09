import { Tabs } from "expo-router/js-tabs";
import type { ReactElement } from "react";

import { useTranslation } from "@/i18n";
import { TabBar } from "@/ui/tab-bar";
import { useIsWide } from "@/ui/use-is-wide";

import { listTabs } from "./tabs";

export function TabsLayout(): ReactElement {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const tabs = listTabs(t);
  return (
    <Tabs
      screenOptions={{ headerShown: false, tabBarPosition: isWide ? "left" : "bottom" }}
      tabBar={(tabBarProps) => <TabBar {...tabBarProps} tabs={tabs} />}
    >
      {tabs.map(({ name, label }) => (
        <Tabs.Screen key={name} name={name} options={{ title: label }} />
      ))}
    </Tabs>
  );
}
