import type { ReactNode } from "react";
import { Modal, Pressable, StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useReducedMotion } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { space, themedStyles } from "../app/theme";
import { KeyboardRoom } from "./KeyboardRoom";
import { ToastHost } from "./ToastHost";

interface OverlayProps {
  label: string;
  atBottom?: boolean;
  onDismiss: () => void;
  children: ReactNode;
}

/** The dimmed layer under a sheet or a confirmation. */
export function Overlay({ label, atBottom, onDismiss, children }: OverlayProps) {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      animationType={useReducedMotion() ? "none" : "fade"}
      supportedOrientations={["portrait", "portrait-upside-down", "landscape"]}
      onRequestClose={onDismiss}
    >
      <GestureHandlerRootView style={styles.scrim}>
        <KeyboardRoom>
          <View
            style={[
              styles.stage,
              atBottom ? styles.bottom : styles.middle,
              { paddingTop: top + space.lg, paddingLeft: left, paddingRight: right },
            ]}
          >
            <Pressable aria-hidden tabIndex={-1} onPress={onDismiss} style={StyleSheet.absoluteFill} />
            {children}
            <ToastHost />
          </View>
        </KeyboardRoom>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  stage: { flex: 1, alignItems: "center" },
  bottom: { justifyContent: "flex-end" },
  middle: { justifyContent: "center", paddingBottom: space.xl },
}));
