import { useTranslation } from "react-i18next";
import { radius, space, themedStyles } from "../../../app/theme";
import { Icon } from "../../../components/Icon";
import { Label } from "../../../components/Label";
import { Tappable } from "../../../components/Tappable";
import { useObsReady } from "../../obs";
import { useScenes, useWishedStudioMode } from "../hooks";

export function StudioModeSwitch({ compact }: { compact?: boolean }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { setStudioMode } = useScenes();
  const isOn = useWishedStudioMode();
  const ink = isOn ? "onAccent" : "ink";
  return (
    <Tappable
      role="switch"
      aria-checked={isOn}
      label={t("scenes.studioMode")}
      disabled={!useObsReady()}
      onPress={() => setStudioMode(!isOn)}
      style={[styles.button, isOn && styles.on]}
    >
      <Icon name={isOn ? "copy" : "copy-outline"} color={ink} />
      {!compact && (
        <Label strong color={ink} dense>
          {t("scenes.studioMode")}
        </Label>
      )}
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
    backgroundColor: colors.well,
  },
  on: { backgroundColor: colors.accent },
}));
