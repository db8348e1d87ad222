import { NavigationContainer, type Theme } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { DemoFrame } from "../../features/demo";
import { useObs } from "../../features/obs";
import { AccountScreen } from "../../screens/AccountScreen";
import { ConnectScreen } from "../../screens/ConnectScreen";
import { LinksScreen } from "../../screens/LinksScreen";
import { QuickMessagesScreen } from "../../screens/QuickMessagesScreen";
import { SignInScreen } from "../../screens/SignInScreen";
import { SoundsScreen } from "../../screens/SoundsScreen";
import { WelcomeScreen } from "../../screens/WelcomeScreen";
import { typeScale, useColors, useScheme } from "../theme";
import { BrowserBackButton } from "./BrowserBackButton";
import { MainTabs } from "./MainTabs";
import type { StackRoutes } from "./routes";

const Stack = createNativeStackNavigator<StackRoutes>();

/** The font of every other text, where the navigator would choose its own. */
const FONTS: Theme["fonts"] = {
  regular: { fontFamily: "System", fontWeight: "400" },
  medium: { fontFamily: "System", fontWeight: "500" },
  bold: { fontFamily: "System", fontWeight: "600" },
  heavy: { fontFamily: "System", fontWeight: "700" },
};

export function Navigation() {
  const { t } = useTranslation();
  const { accent, page, panel, ink, line, program } = useColors();
  const dark = useScheme() === "dark";
  const theme = useMemo(
    () => ({
      dark,
      fonts: FONTS,
      colors: {
        primary: accent,
        background: page,
        card: panel,
        text: ink,
        border: line,
        notification: program,
      },
    }),
    [dark, accent, page, panel, ink, line, program],
  );
  const hasObs = useObs().store.getState().status !== "idle";

  return (
    <DemoFrame>
      <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
        <Stack.Navigator
          initialRouteName={hasObs ? "Main" : "Welcome"}
          screenOptions={{
            headerShadowVisible: false,
            headerBackButtonDisplayMode: "minimal",
            headerTitleAlign: "center",
            headerTitleStyle: typeScale.title,
            headerLeft: Platform.OS === "web" ? (props) => <BrowserBackButton {...props} /> : undefined,
          }}
        >
          <Stack.Screen
            name="Welcome"
            component={WelcomeScreen}
            options={{ title: t("welcome.name"), headerShown: false }}
          />
          <Stack.Screen
            name="Main"
            component={MainTabs}
            options={{ title: t("welcome.name"), headerShown: false, gestureEnabled: false }}
          />
          <Stack.Screen
            name="Connect"
            component={ConnectScreen}
            options={{ title: t("connections.title") }}
          />
          <Stack.Screen
            name="SignIn"
            component={SignInScreen}
            options={{ title: t("account.signInTitle") }}
          />
          <Stack.Screen name="Account" component={AccountScreen} options={{ title: t("account.title") }} />
          <Stack.Screen
            name="QuickMessages"
            component={QuickMessagesScreen}
            options={{ title: t("settings.quickMessages.title") }}
          />
          <Stack.Screen name="Links" component={LinksScreen} options={{ title: t("settings.links.title") }} />
          <Stack.Screen
            name="Sounds"
            component={SoundsScreen}
            options={{ title: t("settings.sounds.title") }}
          />
        </Stack.Navigator>
      </NavigationContainer>
    </DemoFrame>
  );
}
