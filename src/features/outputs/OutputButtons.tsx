import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { radius, space, themedStyles, TOUCH_SIZE, useColors } from "../../app/theme";
import { Label } from "../../components/Label";
import { useObsReady } from "../obs";
import { HoldTarget, type HoldState } from "./HoldTarget";
import { useElapsed } from "./hooks";
import { MoreOutputsButton } from "./MoreOutputs";
import { canStop } from "./output";
import { LIGHTS, OutputSymbol } from "./OutputSymbol";

const ONE_LINE = { numberOfLines: 1, adjustsFontSizeToFit: true, maxFontSizeMultiplier: 1.15 };

function ButtonFace({ compact, ...state }: HoldState & { compact?: boolean }) {
  const { kind, phase, isHeld } = state;
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const isReady = useObsReady();
  const elapsed = useElapsed(kind);
  const lit = LIGHTS[phase];
  const symbolSize = compact ? 22 : 26;

  function title() {
    if (phase === "off") return t(`outputs.${kind}.idle`);
    if (phase === "running") return `${t(`outputs.${kind}.running`)} ${elapsed}`;
    return compact && phase === "reconnecting" ? t("outputs.retrying") : t(`outputs.phase.${phase}`);
  }

  function caption() {
    if (lit && !isReady) return t("outputs.lastKnown");
    if (canStop(phase)) return t(isHeld ? "outputs.keepHolding" : "outputs.holdToStop");
    return phase === "failed" ? t("outputs.tapToRetry") : null;
  }

  return (
    <View style={[styles.face, compact && styles.compactFace, lit && { backgroundColor: colors[lit.fill] }]}>
      <View style={[styles.symbol, { width: symbolSize }]}>
        <OutputSymbol {...state} size={canStop(phase) ? symbolSize : 21} />
      </View>
      <View style={[styles.texts, lit && styles.steadyTexts]}>
        <Label
          {...ONE_LINE}
          strong
          tabular
          color={lit?.ink}
          style={[styles.title, compact && styles.compactTitle]}
        >
          {title()}
        </Label>
        {caption() && (
          <Label {...ONE_LINE} size="caption" color={lit?.ink ?? "quiet"}>
            {caption()}
          </Label>
        )}
      </View>
    </View>
  );
}

/** Record and Stream for a title bar. Their widths are fixed, so nothing moves under a finger. */
export function OutputButtons({ compact }: { compact?: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.buttons, compact && styles.compactButtons]}>
      <MoreOutputsButton />
      {(["record", "stream"] as const).map((kind) => (
        <HoldTarget key={kind} kind={kind} style={[styles.button, compact && styles.compactButton]}>
          {(state) => <ButtonFace {...state} compact={compact} />}
        </HoldTarget>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  buttons: { flexDirection: "row", alignItems: "center", gap: space.sm },
  compactButtons: { gap: 6 },
  button: { width: 152, borderRadius: radius.control },
  compactButton: { width: 124 },
  face: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    height: TOUCH_SIZE,
    paddingLeft: space.md,
    paddingRight: space.xs,
    borderRadius: radius.control,
    backgroundColor: colors.well,
  },
  compactFace: { gap: 6, paddingLeft: space.sm, paddingRight: 2 },
  symbol: { alignItems: "center" },
  texts: { flexShrink: 1, paddingRight: space.sm },
  // A running clock would otherwise push the ring about.
  steadyTexts: { flexGrow: 1, paddingRight: 0 },
  title: { lineHeight: 18 },
  compactTitle: { fontSize: 13, letterSpacing: -0.3 },
}));
