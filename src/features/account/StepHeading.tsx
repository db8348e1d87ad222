import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "../../app/theme";
import { Label } from "../../components/Label";

export function StepHeading({ art, title, detail }: { art: ReactNode; title: string; detail: string }) {
  return (
    <View style={styles.heading}>
      {art}
      <Label role="heading" size="display" centered style={styles.title}>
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
  title: { marginTop: space.sm },
  detail: { maxWidth: "100%" },
});
