import type { Desktop } from "../desktop";
import { createFfplaySounds } from "./ffplay";
import { createMprisMusic } from "./mpris";

export function createLinuxPlayers(): Omit<Desktop, "openLink"> {
  const sounds = createFfplaySounds();
  return { music: createMprisMusic(), sounds, close: () => void sounds.stopAll() };
}
