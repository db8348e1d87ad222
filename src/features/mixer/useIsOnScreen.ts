import { useIsFocused } from "@react-navigation/native";
import { useEffect, useRef, useState } from "react";
import { useWindowDimensions, type View } from "react-native";

const LOOK_EVERY_MS = 300;

/** Whether a view is in the window of the screen that shows. It is not told when a page round it scrolls, so it looks. */
export function useIsOnScreen() {
  const view = useRef<View>(null);
  const isFocused = useIsFocused();
  const windowHeight = useWindowDimensions().height;
  const [isInWindow, setInWindow] = useState(false);

  useEffect(() => {
    if (!isFocused) return;
    const look = () =>
      view.current?.measureInWindow((_left, top, _width, height) =>
        setInWindow(top < windowHeight && top + height > 0),
      );
    look();
    const timer = setInterval(look, LOOK_EVERY_MS);
    return () => clearInterval(timer);
  }, [isFocused, windowHeight]);

  return [isFocused && isInWindow, view] as const;
}
