import { createContext, useContext, useLayoutEffect, type ReactNode } from "react";
import { Keyboard, Modal, Platform } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { FullWindowOverlay } from "react-native-screens";

const InsideModal = createContext(false);

function OverModal({ children }: { children: ReactNode }) {
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return <FullWindowOverlay>{children}</FullWindowOverlay>;
}

interface ModalWindowProps {
  label: string;
  onDismiss: () => void;
  children: ReactNode;
}

/** Lifts its children above the whole app. */
export function ModalWindow({ label, onDismiss, children }: ModalWindowProps) {
  const isNested = useContext(InsideModal);
  const isStill = useReducedMotion();
  // When two modals go at once, iOS dismisses only the upper one, and the lower blocks every touch.
  if (isNested && Platform.OS === "ios") return <OverModal>{children}</OverModal>;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      animationType={isStill ? "none" : "fade"}
      supportedOrientations={["portrait", "portrait-upside-down", "landscape"]}
      onRequestClose={onDismiss}
    >
      <InsideModal value>{children}</InsideModal>
    </Modal>
  );
}
