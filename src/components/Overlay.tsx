import type { ReactNode } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider, useSafeAreaInsets } from "react-native-safe-area-context";
import { space, themedStyles } from "../app/theme";
import { KeyboardRoom } from "./KeyboardRoom";
import { ModalWindow } from "./ModalWindow";
import { ToastHost } from "./ToastHost";

interface StageProps {
  atBottom?: boolean;
  onDismiss: () => void;
  children: ReactNode;
}

function Stage({ atBottom, onDismiss, children }: StageProps) {
  const styles = useStyles();
  const { top, right, bottom, left } = useSafeAreaInsets();
  return (
    <View
      onAccessibilityEscape={onDismiss}
      collapsable={false}
      style={[
        styles.stage,
        atBottom ? styles.bottom : { paddingBottom: bottom + space.xl },
        { paddingTop: top + space.lg, paddingLeft: left, paddingRight: right },
      ]}
    >
      <Pressable aria-hidden tabIndex={-1} onPress={onDismiss} style={StyleSheet.absoluteFill} />
      {children}
      <ToastHost place={atBottom ? "top" : "bottom"} />
    </View>
  );
}

/** The dimmed layer under a sheet or a confirmation. */
export function Overlay({ label, ...stage }: StageProps & { label: string }) {
  return (
    <ModalWindow label={label} onDismiss={stage.onDismiss}>
      <GestureHandlerRootView style={useStyles().scrim}>
        {/* It covers the whole window, so its insets are not those of the screen that opened it. */}
        <SafeAreaProvider>
          <KeyboardRoom>
            <Stage {...stage} />
          </KeyboardRoom>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ModalWindow>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  stage: { flex: 1, alignItems: "center", justifyContent: "center" },
  bottom: { justifyContent: "flex-end" },
}));
