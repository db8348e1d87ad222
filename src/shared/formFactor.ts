import { useWindowDimensions } from "react-native";

const TABLET_MIN = { width: 700, height: 560 };

/** Goes by the window, so a narrow split view on a tablet gets the phone layout. */
export function useFormFactor() {
  const { width, height } = useWindowDimensions();
  return { isTablet: width >= TABLET_MIN.width && height >= TABLET_MIN.height, isLandscape: width > height };
}
