import { trackSchema } from "@scenelamp/contract/music";
import { z } from "zod";
import { MUSIC_TIMEOUT_MS, type Desktop, type MusicPlayer, type SoundPlayer } from "../desktop";
import { Refusal } from "../refusal";
import { MUSIC_SCRIPT, SOUND_SCRIPT } from "./scripts";
import { createShell, type StartScript } from "./shell";

/** The first sound also loads the codecs. */
const SOUND_TIMEOUT_MS = 5000;

const readingSchema = trackSchema.extend({ positionMs: z.number(), durationMs: z.number() }).nullable();

/** Music and sounds each have a process, so that a stuck music player never holds up a sound. */
export function createWindowsPlayers(start: StartScript): Omit<Desktop, "openLink"> {
  const playing = new Set<number>();
  let lastSound = 0;

  const sessions = createShell({
    start,
    script: MUSIC_SCRIPT,
    timeoutMs: MUSIC_TIMEOUT_MS,
    unavailable: "musicUnavailable",
  });
  const speakers = createShell({
    start,
    script: SOUND_SCRIPT,
    timeoutMs: SOUND_TIMEOUT_MS,
    unavailable: "noSoundPlayer",
    onEnded: (sound) => playing.delete(sound),
    onGone: () => playing.clear(),
  });

  const music: MusicPlayer = {
    read: async () => readingSchema.parse(await sessions.ask({ command: "read" })),
    async control(command) {
      const accepted = await sessions.ask({ command });
      if (accepted !== true) throw new Refusal(accepted === null ? "noPlayer" : "playerRefused");
    },
  };

  const sounds: SoundPlayer = {
    async play(file) {
      const sound = ++lastSound;
      playing.add(sound);
      try {
        if ((await speakers.ask({ command: "play", sound, file })) !== true) throw new Refusal("unplayable");
      } catch (error) {
        playing.delete(sound);
        throw error;
      }
    },
    async stopAll() {
      await speakers.ask({ command: "stop" });
    },
    playingCount: () => playing.size,
  };

  return { music, sounds, close: () => [sessions, speakers].forEach((shell) => shell.close()) };
}
