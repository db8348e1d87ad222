import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useTranslation } from "react-i18next";
import { Icon } from "../../components/Icon";
import { ChatScreen } from "../../screens/ChatScreen";
import { ControlRoomScreen } from "../../screens/ControlRoomScreen";
import { SettingsScreen } from "../../screens/SettingsScreen";
import { StudioScreen } from "../../screens/StudioScreen";
import { useFormFactor } from "../../shared/formFactor";
import { useColors } from "../theme";
import type { TabRoutes } from "./routes";

const Tabs = createBottomTabNavigator<TabRoutes>();

const ICONS = {
  ControlRoom: "tv",
  Deck: "grid",
  Studio: "tv",
  Chat: "chatbubbles",
  Settings: "settings",
} as const;

export function MainTabs() {
  const { t } = useTranslation();
  const colors = useColors();
  const { isTablet } = useFormFactor();
  return (
    <Tabs.Navigator
      screenOptions={({ route: { name } }) => ({
        headerShown: false,
        title: t(`common.tabs.${name}`),
        tabBarAccessibilityLabel: t(`common.tabs.${name}`),
        tabBarInactiveTintColor: colors.quiet,
        tabBarIcon: ({ focused }) => (
          <Icon
            name={focused ? ICONS[name] : `${ICONS[name]}-outline`}
            color={focused ? "accent" : "quiet"}
            size={22}
          />
        ),
      })}
    >
      {isTablet && <Tabs.Screen name="ControlRoom" component={ControlRoomScreen} />}
      {!isTablet && <Tabs.Screen name="Studio" component={StudioScreen} />}
      {!isTablet && <Tabs.Screen name="Chat" component={ChatScreen} />}
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
