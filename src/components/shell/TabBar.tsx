import type { BottomTabBarProps } from "expo-router/js-tabs";
import ChartColumn from "lucide-react-native/icons/chart-column";
import LogIn from "lucide-react-native/icons/log-in";
import ScanLine from "lucide-react-native/icons/scan-line";
import Settings from "lucide-react-native/icons/settings";
import SquareParking from "lucide-react-native/icons/square-parking";
import { memo } from "react";
import { Pressable, View } from "react-native";
import { useWording } from "@/hooks/wording";
import { classes } from "../ui/classes";
import { Icon } from "../ui/Icon";
import { Text } from "../ui/Text";

export const TABS = [
  { route: "index", label: "common.tabCheckIn", icon: LogIn },
  { route: "exit", label: "common.tabExit", icon: ScanLine },
  { route: "on-site", label: "common.tabOnSite", icon: SquareParking },
  { route: "reports", label: "common.tabReports", icon: ChartColumn },
  { route: "settings", label: "common.tabSettings", icon: Settings },
] as const;

interface TabProps extends Pick<BottomTabBarProps["navigation"], "navigate"> {
  tab: (typeof TABS)[number];
  selected: boolean;
}

const Tab = memo(function Tab({ tab: { route, label, icon }, selected, navigate }: TabProps) {
  const { t } = useWording();
  const tone = selected ? "good" : "quiet";
  return (
    <Pressable
      role="tab"
      aria-selected={selected}
      aria-label={t(label)}
      onPress={() => navigate(route)}
      className="h-14 flex-1 items-center justify-center gap-0.5 active:opacity-50"
    >
      <View
        className={classes("rounded-full px-4 py-0.5", selected ? "bg-good-wash" : "bg-canvas")}
      >
        <Icon as={icon} tone={tone} size={22} />
      </View>
      <Text variant="label" tone={tone} className="text-caption" allowFontScaling={false}>
        {t(label)}
      </Text>
    </Pressable>
  );
});

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const current = state.routes[state.index]?.name;
  return (
    <View className="border-t border-edge bg-canvas" style={{ paddingBottom: insets.bottom }}>
      <View role="tablist" className="w-full max-w-content flex-row self-center">
        {TABS.map((tab) => (
          <Tab
            key={tab.route}
            tab={tab}
            selected={tab.route === current}
            navigate={navigation.navigate}
          />
        ))}
      </View>
    </View>
  );
}
