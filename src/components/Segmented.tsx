import { View } from "react-native";
import { radius, space, themedStyles, useColors } from "../app/theme";
import { Label } from "./Label";
import { TONES, type Tone } from "./Tag";
import { Tappable } from "./Tappable";

interface SegmentedProps<Value> {
  label: string;
  options: readonly { value: Value; label: string; tone?: Tone }[];
  value: Value;
  onChange: (value: Value) => unknown;
  /** Tabs choose what is shown below; radios choose a setting. */
  role?: "radio" | "tab";
  disabled?: boolean;
}

export function Segmented<Value>({
  label,
  options,
  value,
  onChange,
  role = "radio",
  disabled,
}: SegmentedProps<Value>) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View role={role === "tab" ? "tablist" : "radiogroup"} aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isChosen = option.value === value;
        const { fill, ink } = TONES[option.tone ?? "accent"];
        return (
          <Tappable
            key={option.label}
            role={role}
            label={option.label}
            {...{ [role === "tab" ? "aria-selected" : "aria-checked"]: isChosen }}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isChosen && { backgroundColor: colors[fill] }]}>
              <Label dense strong numberOfLines={1} color={isChosen ? ink : "quiet"}>
                {option.label}
              </Label>
            </View>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { flexDirection: "row", borderRadius: radius.control, backgroundColor: colors.well },
  target: { flex: 1, padding: 3 },
  segment: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: space.sm,
    borderRadius: radius.control - 3,
  },
}));
