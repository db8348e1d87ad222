import { useState } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import { space } from "../../../app/theme";
import { Monitor } from "../../scenes";

const USUAL_ASPECT = 16 / 9;
const SHARE_OF_WINDOW = 0.27;

/** A source has a shape of its own. Only the frame's width follows it, so the rows below hold still. */
export function SourcePicture({ source }: { source: string }) {
  const screen = useWindowDimensions();
  const [aspect, setAspect] = useState<number | null>(null);
  const height = Math.round(
    Math.min((screen.width - 2 * space.lg) / USUAL_ASPECT, screen.height * SHARE_OF_WINDOW),
  );
  return (
    <Monitor
      source={source}
      aspect={aspect ?? USUAL_ASPECT}
      onAspect={aspect === null ? setAspect : undefined}
      testID="source-picture"
      style={[styles.frame, { height, width: height * (aspect ?? USUAL_ASPECT) }]}
    />
  );
}

const styles = StyleSheet.create({ frame: { alignSelf: "center", maxWidth: "100%" } });
