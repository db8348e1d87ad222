import { View } from "react-native";
import { radius, themedStyles } from "../../../app/theme";
import { Icon } from "../../../components/Icon";
import { Tappable } from "../../../components/Tappable";
import { useObsReady } from "../../obs";

interface EyeProps {
  label: string;
  isShown: boolean;
  /** Switched on, yet off air because something round it is hidden. */
  isMasked?: boolean;
  onPress: () => void;
}

export function Eye({ label, isShown, isMasked, onPress }: EyeProps) {
  const styles = useStyles();
  const isLit = isShown && !isMasked;
  return (
    <Tappable
      role="switch"
      aria-checked={isShown}
      label={label}
      disabled={!useObsReady()}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.face, isShown && (isMasked ? styles.masked : styles.lit)]}>
        <Icon name={isShown ? "eye" : "eye-off-outline"} color={isLit ? "onAccent" : "quiet"} />
      </View>
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  target: { justifyContent: "center", borderRadius: radius.control },
  // Lower than the target, so that a column of lit eyes does not run together.
  face: {
    height: 36,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.control,
    backgroundColor: colors.well,
  },
  lit: { backgroundColor: colors.accent },
  masked: { borderWidth: 1, borderStyle: "dashed", borderColor: colors.accent },
}));
