import { radius, themedStyles } from "../../../app/theme";
import { IconButton } from "../../../components/Button";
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
    <IconButton
      role="switch"
      aria-checked={isShown}
      label={label}
      icon={isShown ? "eye" : "eye-off-outline"}
      color={isLit ? "onAccent" : "quiet"}
      fill={isLit ? "accent" : "well"}
      disabled={!useObsReady()}
      onPress={onPress}
      style={isShown && isMasked && styles.masked}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  masked: { borderWidth: 1, borderStyle: "dashed", borderColor: colors.accent, borderRadius: radius.control },
}));
