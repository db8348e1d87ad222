import { StyleSheet, View } from "react-native";
import { space } from "../../app/theme";
import { LinkBanner } from "../../features/connections";

/** Floats over the middle of its parent, so that no control moves when the link drops. */
export function LinkTrouble() {
  return (
    <View style={[StyleSheet.absoluteFill, styles.middle]}>
      <LinkBanner />
    </View>
  );
}

const styles = StyleSheet.create({
  middle: { alignItems: "center", justifyContent: "center", padding: space.md, pointerEvents: "box-none" },
});
