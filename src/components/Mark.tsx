import { View } from "react-native";
import { useColors } from "../app/theme";

/** Scenelamp's mark: a 16:9 frame with a lit tally lamp in one corner. */
export function Mark({ width }: { width: number }) {
  const colors = useColors();
  const unit = width / 16;
  const lamp = unit * 2.8;
  return (
    <View
      aria-hidden
      style={{
        width,
        height: unit * 9,
        alignItems: "flex-end",
        padding: unit * 0.9,
        borderWidth: unit * 0.9,
        borderRadius: unit * 2.2,
        borderColor: colors.accent,
      }}
    >
      <View
        style={{
          width: lamp,
          height: lamp,
          borderRadius: lamp,
          backgroundColor: colors.program,
          boxShadow: `0 0 ${unit * 1.5}px ${colors.program}`,
        }}
      />
    </View>
  );
}
