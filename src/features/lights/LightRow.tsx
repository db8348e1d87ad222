import { BRIGHTNESS } from "@scenelamp/contract/hue";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { DISABLED_OPACITY, space } from "../../app/theme";
import { IconButton } from "../../components/Button";
import { Row } from "../../components/Row";
import { Slider } from "../../components/Slider";
import { Toggle } from "../../components/Toggle";
import { useLights, useLightsState, useLightTarget } from "./hooks";
import { percentOf, type LightTarget } from "./lighting";
import { describeLight } from "./words";

const ICONS = { light: "bulb", room: "home" } as const;
const FIVE_PERCENT = 13;

export function LightSwitch({ target }: { target: LightTarget }) {
  const { t } = useTranslation();
  const { setOn } = useLights();
  return (
    <View style={styles.switch}>
      <Toggle
        label={t("lights.switch", { name: target.name })}
        isOn={target.on}
        disabled={!target.reachable}
        onChange={(on) => setOn(target.id, on)}
      />
    </View>
  );
}

export const LightRow = memo(function LightRow({ id }: { id: string }) {
  const { t } = useTranslation();
  const { setBrightness, star } = useLights();
  const target = useLightTarget(id);
  const isStarred = useLightsState(({ starredId }) => starredId === id);
  if (!target) return null;
  const { kind, name, on, brightness, reachable } = target;
  const state = describeLight(t, target);
  const detail = kind === "room" ? t("lights.roomDetail", { state }) : state;

  return (
    <View>
      <Row
        icon={on ? ICONS[kind] : `${ICONS[kind]}-outline`}
        iconColor={on ? "accent" : "quiet"}
        title={name}
        detail={reachable ? detail : t("lights.unreachableHint")}
        trailing={
          <>
            <IconButton
              icon={isStarred ? "star" : "star-outline"}
              color={isStarred ? "accent" : "quiet"}
              label={t(isStarred ? "lights.unstar" : "lights.star", { name })}
              onPress={() => star(isStarred ? null : id)}
            />
            <LightSwitch target={target} />
          </>
        }
      />
      {reachable && brightness !== null && (
        <View style={[styles.slider, !on && styles.dark]}>
          <Slider
            {...BRIGHTNESS}
            step={FIVE_PERCENT}
            label={t("lights.brightness", { name })}
            value={brightness}
            valueText={t("lights.percent", { percent: percentOf(brightness) })}
            onChange={(level) => setBrightness(id, level)}
          />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  switch: { paddingHorizontal: space.xs },
  slider: { marginTop: -10, marginLeft: 62, marginRight: space.lg },
  dark: { opacity: DISABLED_OPACITY },
});
