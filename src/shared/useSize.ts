import { useCallback, useState } from "react";
import type { LayoutChangeEvent } from "react-native";

/** A view's size, zero until its first layout. It keeps its last size while a tab hides the view. */
export function useSize() {
  const [size, setSize] = useState({ width: 0, height: 0 });
  const onLayout = useCallback(({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    const { width, height } = layout;
    if (width > 0)
      setSize((last) => (last.width === width && last.height === height ? last : { width, height }));
  }, []);
  return [size, onLayout] as const;
}
