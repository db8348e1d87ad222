import { useState } from "react";
import type { NativeScrollEvent, NativeSyntheticEvent } from "react-native";
import { useSize } from "./useSize";

/** A sliver at the edge does not count as in view. */
const SLIVER = 12;

/** Which stretch of a scrolling view's content is in view, and the props that keep that up to date. */
export function useScrollWindow(sideways = false) {
  const [{ width, height }, onLayout] = useSize();
  const [offset, setOffset] = useState(0);
  const onScroll = ({ nativeEvent: { contentOffset } }: NativeSyntheticEvent<NativeScrollEvent>) =>
    setOffset(Math.round((sideways ? contentOffset.x : contentOffset.y) / SLIVER) * SLIVER);
  return {
    scrollProps: { onLayout, onScroll, onMomentumScrollEnd: onScroll, scrollEventThrottle: 100 },
    /** Whether any of a stretch is in view, or within `margin` of it. */
    shows: (start: number, length: number, margin = 0) =>
      start + length + margin > offset + SLIVER &&
      start - margin < offset + (sideways ? width : height) - SLIVER,
  };
}
