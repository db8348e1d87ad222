import { useWindowDimensions } from "react-native";

/** The least that the control room needs: three columns in landscape, two in portrait. */
const LANDSCAPE_TABLET = { width: 900, height: 600 };
const PORTRAIT_TABLET = { width: 700, height: 860 };

/** Goes by the window, so a narrow split view on a tablet gets the phone layout. */
export function useFormFactor() {
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  const least = isLandscape ? LANDSCAPE_TABLET : PORTRAIT_TABLET;
  return { isTablet: width >= least.width && height >= least.height, isLandscape };
}
