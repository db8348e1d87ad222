import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useTranslation } from "react-i18next";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon } from "../../components/Icon";
import { ChatScreen } from "../../screens/ChatScreen";
import { ControlRoomScreen } from "../../screens/ControlRoomScreen";
import { DeckScreen } from "../../screens/DeckScreen";
import { SettingsScreen } from "../../screens/SettingsScreen";
import { StudioScreen } from "../../screens/StudioScreen";
import { useFormFactor } from "../../shared/formFactor";
import { TOUCH_SIZE, typeScale, useColors } from "../theme";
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
  const { isTablet, isLandscape } = useFormFactor();
  const isWide = isTablet || isLandscape;
  const height = (isWide ? TOUCH_SIZE + 2 : 56) + useSafeAreaInsets().bottom;
  return (
    <Tabs.Navigator
      screenOptions={({ route: { name } }) => ({
        headerShown: false,
        title: t(`common.tabs.${name}`),
        tabBarAccessibilityLabel: t(`common.tabs.${name}`),
        tabBarInactiveTintColor: colors.quiet,
        tabBarStyle: { height },
        tabBarLabelPosition: isWide ? "beside-icon" : "below-icon",
        tabBarLabelStyle: isWide ? typeScale.body : typeScale.caption,
        tabBarAllowFontScaling: false,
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
      <Tabs.Screen name="Deck" component={DeckScreen} />
      {!isTablet && <Tabs.Screen name="Studio" component={StudioScreen} />}
      {!isTablet && <Tabs.Screen name="Chat" component={ChatScreen} />}
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
