import { View } from "react-native";
import { radius, themedStyles } from "../app/theme";
import { Tappable } from "./Tappable";

interface ToggleProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => unknown;
  disabled?: boolean;
}

/** Unlike the platform's switch, it moves only when `isOn` does, so it cannot show a refused state. */
export function Toggle({ label, isOn, onChange, disabled }: ToggleProps) {
  const styles = useStyles();
  return (
    <Tappable
      role="switch"
      aria-checked={isOn}
      label={label}
      disabled={disabled}
      onPress={() => onChange(!isOn)}
      style={styles.target}
    >
      <View style={[styles.track, isOn && styles.trackOn]}>
        <View style={[styles.knob, isOn && styles.knobOn]} />
      </View>
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  target: { alignItems: "center", justifyContent: "center" },
  track: { width: 48, padding: 3, borderRadius: radius.round, backgroundColor: colors.line },
  trackOn: { backgroundColor: colors.accent },
  knob: { width: 22, height: 22, borderRadius: radius.round, backgroundColor: colors.quiet },
  knobOn: { alignSelf: "flex-end", backgroundColor: colors.onAccent },
}));
