import { useNavigation, type NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackNavigationProp } from "@react-navigation/native-stack";

export type TabRoutes = Record<"ControlRoom" | "Deck" | "Studio" | "Chat" | "Settings", undefined>;

export type StackRoutes = Record<
  "Welcome" | "Connect" | "SignIn" | "Account" | "QuickMessages" | "Links" | "Sounds",
  undefined
> & {
  Main: NavigatorScreenParams<TabRoutes> | undefined;
};

export const useRoutes = () => useNavigation<NativeStackNavigationProp<StackRoutes>>();
