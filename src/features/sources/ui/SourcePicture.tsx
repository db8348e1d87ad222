import { StyleSheet, useWindowDimensions } from "react-native";
import { space } from "../../../app/theme";
import { Monitor } from "../../scenes";

const USUAL_ASPECT = 16 / 9;
const NARROWEST_FRAME = 9 / 16;
const SHARE_OF_WINDOW = 0.27;

/**
 * A source's shape must be known before its first picture: OBS works out the height from the width
 * that we ask for, and would spend gigabytes on a thin, tall line. Only the frame's width follows it.
 */
export function SourcePicture({ source, aspect: known }: { source: string; aspect?: number | null }) {
  const screen = useWindowDimensions();
  const aspect = known ?? USUAL_ASPECT;
  const height = Math.round(
    Math.min((screen.width - 2 * space.lg) / USUAL_ASPECT, screen.height * SHARE_OF_WINDOW),
  );
  return (
    <Monitor
      source={source}
      aspect={aspect}
      testID="source-picture"
      style={[styles.frame, { height, width: height * Math.max(aspect, NARROWEST_FRAME) }]}
    />
  );
}

const styles = StyleSheet.create({ frame: { alignSelf: "center", maxWidth: "100%" } });
