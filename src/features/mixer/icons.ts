import type { IconName } from "../../components/Icon";
import type { Slot } from "./channels";

export function soundIcon(slot: Slot | undefined, isMuted = false): IconName {
  if (slot === "mic") return isMuted ? "mic-off" : "mic";
  return isMuted ? "volume-mute" : "volume-high";
}
