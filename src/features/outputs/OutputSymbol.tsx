import type { ColorRole } from "@scenelamp/contract/palette";
import { ActivityIndicator } from "react-native";
import { useColors } from "../../app/theme";
import { Icon } from "../../components/Icon";
import { useObsReady } from "../obs";
import { HoldRing } from "./HoldRing";
import type { HoldState } from "./HoldTarget";
import { canStop, isChanging, type Phase } from "./output";

const ON = { fill: "program", ink: "onProgram" } as const;
const INTERRUPTED = { fill: "amber", ink: "onAmber" } as const;

/** The colours of a button that is lit. */
export const LIGHTS: Partial<Record<Phase, { fill: ColorRole; ink: ColorRole }>> = {
  running: ON,
  stopping: ON,
  reconnecting: INTERRUPTED,
  paused: INTERRUPTED,
};

export function OutputSymbol({ kind, phase, isHeld, size }: HoldState & { size: number }) {
  const isReady = useObsReady();
  const color = useColors()[LIGHTS[phase]?.ink ?? "accent"];
  if (canStop(phase)) return <HoldRing size={size} color={color} isHeld={isHeld} />;
  if (isChanging(phase))
    return <ActivityIndicator aria-hidden color={color} animating={isReady} hidesWhenStopped={false} />;
  const idleIcon = kind === "stream" ? "radio-outline" : "radio-button-on";
  return <Icon name={phase === "failed" ? "alert-circle" : idleIcon} color="danger" size={size} />;
}
