import { Tabs } from "expo-router/js-tabs";
import type { ReactElement } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { TabBarBackground } from "@/components/shell/TabBarBackground";
import { Icon, type IconName } from "@/components/ui/Icon";
import { TAB_BAR_HEIGHT } from "@/constants/layout";
import { FONT_FAMILIES } from "@/constants/typography";
import { useAppTheme } from "@/hooks/useAppTheme";

const TABS: { name: string; title: string; icon: IconName }[] = [
  { name: "index", title: "Watchlist", icon: "chart-line" },
  { name: "portfolio", title: "Portfolio", icon: "chart-donut" },
  { name: "news", title: "News", icon: "newspaper-variant-outline" },
  { name: "settings", title: "Settings", icon: "cog-outline" },
];

export default function TabLayout(): ReactElement {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.primary,
        tabBarInactiveTintColor: colors.onSurfaceVariant,
        tabBarBackground: () => <TabBarBackground />,
        tabBarLabelPosition: "below-icon",
        tabBarLabelStyle: { fontFamily: FONT_FAMILIES.medium, fontSize: 11, lineHeight: 14 },
        tabBarStyle: {
          position: "absolute",
          height: TAB_BAR_HEIGHT + insets.bottom,
          borderTopColor: colors.outlineVariant,
        },
      }}
    >
      {TABS.map(({ name, title, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarAccessibilityLabel: title,
            tabBarIcon: ({ focused }) => (
              <Icon name={icon} size={25} tone={focused ? "primary" : "muted"} />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
