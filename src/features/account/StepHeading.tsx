import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { space } from "../../app/theme";
import { Label } from "../../components/Label";

/** On a lower screen the art would push the field and its error under the keyboard. */
const ART_FROM_HEIGHT = 700;

export function StepHeading({ art, title, detail }: { art: ReactNode; title: string; detail: string }) {
  const { height } = useWindowDimensions();
  return (
    <View style={styles.heading}>
      {height >= ART_FROM_HEIGHT && <View style={styles.art}>{art}</View>}
      <Label role="heading" size="display" centered>
        {title}
      </Label>
      <Label color="quiet" centered style={styles.detail}>
        {detail}
      </Label>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: "center", gap: space.xs, paddingVertical: space.sm },
  art: { marginBottom: space.sm },
  detail: { maxWidth: "100%" },
});
