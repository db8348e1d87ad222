import { useIsFocused } from "@react-navigation/native";
import { Canvas } from "@shopify/react-native-skia";
import type { ReactNode } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";

interface DrawingProps {
  width: number;
  height: number;
  style?: StyleProp<ViewStyle>;
  /** Skia elements. They take their colours as props, since the theme does not reach them. */
  children: ReactNode;
}

/** A Skia canvas that takes no touches, and holds a graphics surface only while its screen shows. */
export function Drawing({ width, height, style, children }: DrawingProps) {
  const isShown = useIsFocused() && width >= 1 && height >= 1;
  return (
    <View aria-hidden style={[{ width, height, pointerEvents: "none" }, style]}>
      {isShown && <Canvas style={{ width, height }}>{children}</Canvas>}
    </View>
  );
}
