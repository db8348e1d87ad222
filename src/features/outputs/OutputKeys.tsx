import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { radius } from "../../app/theme";
import { KeyFace } from "../../components/KeyFace";
import { HoldTarget, type HoldState } from "./HoldTarget";
import { useElapsed } from "./hooks";
import type { GuardedKind } from "./output";
import { LIGHTS, OutputSymbol } from "./OutputSymbol";

function OutputKeyFace(state: HoldState) {
  const { kind, phase, isHeld } = state;
  const { t } = useTranslation();
  const elapsed = useElapsed(kind);

  // "Live" stands on the key only while it is true.
  function title() {
    if (kind === "record" || phase === "running" || phase === "stopping") return t(`outputs.${kind}.running`);
    return t(phase === "reconnecting" ? "outputs.stream.cutOff" : "outputs.stream.idleKey");
  }

  function caption() {
    if (isHeld) return t("outputs.keepHolding");
    if (phase === "running") return elapsed || t("outputs.lastKnown");
    if (phase === "off") return t("outputs.tapToStart");
    return phase === "reconnecting" ? t("outputs.retrying") : t(`outputs.phase.${phase}`);
  }

  return (
    <KeyFace
      symbol={(size) => <OutputSymbol {...state} size={size} />}
      title={title()}
      caption={caption()}
      lit={LIGHTS[phase]}
      alert={phase === "failed"}
    />
  );
}

function OutputKey({ kind }: { kind: GuardedKind }) {
  return (
    <HoldTarget kind={kind} style={styles.key}>
      {(state) => <OutputKeyFace {...state} />}
    </HoldTarget>
  );
}

export const StreamKey = () => <OutputKey kind="stream" />;
export const RecordKey = () => <OutputKey kind="record" />;

const styles = StyleSheet.create({ key: { flex: 1, borderRadius: radius.panel } });
