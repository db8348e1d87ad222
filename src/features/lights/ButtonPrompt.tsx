import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { radius, space, themedStyles } from "../../app/theme";
import { Icon } from "../../components/Icon";
import { Label } from "../../components/Label";
import { useCore } from "../../shared/core";
import { problemOf, type Bridge, type BridgeProblem } from "./bridges";
import { useLights } from "./hooks";
import { PAIRING_MS } from "./pairing";

const TICK_MS = 250;

interface ButtonPromptProps {
  bridge: Bridge;
  onPaired: () => void;
  onFailed: (problem: BridgeProblem) => void;
}

/** A bridge seen from above: three lamps over the large button. */
function BridgePicture() {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.bridge}>
      <View style={styles.lamps}>
        <View style={styles.lamp} />
        <View style={styles.lamp} />
        <View style={styles.lamp} />
      </View>
      <View style={styles.button}>
        <Icon name="hand-right" color="accent" size={26} />
      </View>
    </View>
  );
}

/** Pairs for as long as it is shown, and counts down. */
export function ButtonPrompt({ bridge, onPaired, onFailed }: ButtonPromptProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { keepAwake } = useCore();
  const { pair } = useLights();
  const [leftMs, setLeftMs] = useState(PAIRING_MS);
  const finish = useEffectEvent((problem: BridgeProblem | null) =>
    problem ? onFailed(problem) : onPaired(),
  );

  useEffect(() => keepAwake(), [keepAwake]);

  useEffect(() => {
    const leaving = new AbortController();
    const deadline = Date.now() + PAIRING_MS;
    const ticker = setInterval(() => setLeftMs(Math.max(0, deadline - Date.now())), TICK_MS);
    void pair(bridge, leaving.signal)
      .then(() => null, problemOf)
      .then((problem) => leaving.signal.aborted || finish(problem));
    return () => {
      leaving.abort();
      clearInterval(ticker);
    };
  }, [pair, bridge]);

  return (
    <View style={styles.prompt}>
      <BridgePicture />
      <View style={styles.words}>
        <Label role="alert" size="title" centered>
          {t("lights.pairing.press")}
        </Label>
        <Label color="quiet" centered>
          {t("lights.pairing.pressDetail")}
        </Label>
        <View style={styles.track}>
          <View style={[styles.fill, { width: `${(leftMs / PAIRING_MS) * 100}%` }]} />
        </View>
        <Label role="timer" color="quiet" strong tabular>
          {t("lights.pairing.secondsLeft", { seconds: Math.ceil(leftMs / 1000) })}
        </Label>
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  // Side by side where the sheet is wide, so that a phone on its side still shows the countdown.
  prompt: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "center",
    rowGap: space.sm,
    columnGap: space.xl,
  },
  words: { flexBasis: 280, alignItems: "center", gap: space.sm },
  bridge: {
    width: 132,
    height: 132,
    alignItems: "center",
    justifyContent: "center",
    marginVertical: space.md,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: 34,
    backgroundColor: colors.well,
  },
  lamps: { position: "absolute", top: 14, flexDirection: "row", gap: 18 },
  lamp: { width: 6, height: 6, borderRadius: radius.round, backgroundColor: colors.accent },
  button: {
    width: 66,
    height: 66,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 3,
    borderColor: colors.accent,
    borderRadius: radius.round,
    backgroundColor: colors.panel,
  },
  track: {
    width: 200,
    marginTop: space.sm,
    overflow: "hidden",
    borderRadius: radius.round,
    backgroundColor: colors.line,
  },
  fill: { height: 6, backgroundColor: colors.accent },
}));
