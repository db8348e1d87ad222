import { useTranslation } from "react-i18next";
import type { StyleProp, ViewStyle } from "react-native";
import { radius, space, themedStyles } from "../../../app/theme";
import { Icon } from "../../../components/Icon";
import { Label } from "../../../components/Label";
import { Tappable } from "../../../components/Tappable";
import { useObsReady } from "../../obs";
import { usePictures } from "../../pictures";
import { useCanTransition, useChosenTransition, useScenes } from "../hooks";

interface TransitionButtonProps {
  /** A bar under the pictures, in place of a column between them. */
  wide?: boolean;
  /** Leaves out the transition's name and duration. */
  brief?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function TransitionButton({ wide, brief, style }: TransitionButtonProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { name, durationMs } = useChosenTransition();
  const { expectTap } = usePictures();
  const isPossible = useCanTransition();
  const detail = [name, durationMs && t("scenes.milliseconds", { durationMs })].filter(Boolean).join(" · ");
  return (
    <Tappable
      label={t("scenes.transition")}
      accessibilityHint={detail}
      disabled={!useObsReady() || !isPossible}
      onTouchStart={() => expectTap()}
      onPress={useScenes().transition}
      style={[styles.button, wide && styles.wide, style]}
    >
      <Icon name="arrow-forward" color="onAccent" size={wide ? 22 : 30} />
      <Label size="title" color="onAccent" numberOfLines={1} dense>
        {t("scenes.transition")}
      </Label>
      {!brief && (
        <Label
          dense
          size="caption"
          color="onAccent"
          centered
          numberOfLines={wide ? 1 : 2}
          style={styles.detail}
        >
          {detail}
        </Label>
      )}
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    alignItems: "center",
    justifyContent: "center",
    gap: space.xs,
    padding: space.xs,
    borderRadius: radius.hero,
    backgroundColor: colors.accent,
  },
  wide: {
    flexDirection: "row",
    gap: space.sm,
    minHeight: 52,
    paddingHorizontal: space.sm,
    borderRadius: radius.panel,
  },
  detail: { flexShrink: 1 },
}));
