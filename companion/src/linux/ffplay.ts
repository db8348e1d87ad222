import { spawn, type ChildProcess } from "node:child_process";
import type { SoundPlayer } from "../desktop";
import { Refusal } from "../refusal";

const OPTIONS = ["-nodisp", "-vn", "-autoexit", "-loglevel", "quiet", "-stats"];
/** ffplay goes by content, so a playlist named like a sound could otherwise point it anywhere. */
const AUDIO_ONLY = ["-protocol_whitelist", "file", "-format_whitelist", "mp3,wav,flac,ogg,mov,aac,asf,aiff"];
/** ffplay exits with 0 whatever happens. Its status line shows this once audio is running. */
const AUDIO_RUNNING = "M-A:";

export function createFfplaySounds(): SoundPlayer {
  const players = new Set<ChildProcess>();

  const play = (file: string) =>
    new Promise<void>((resolve, reject) => {
      const player = spawn("ffplay", [...OPTIONS, ...AUDIO_ONLY, "-i", `file:${file}`], {
        stdio: ["ignore", "ignore", "pipe"],
      });
      players.add(player);
      player.stderr.on("data", (status: Buffer) => status.includes(AUDIO_RUNNING) && resolve());
      player.on("error", () => reject(new Refusal("noSoundPlayer")));
      player.on("close", () => {
        players.delete(player);
        if (player.killed) resolve();
        else reject(new Refusal("unplayable"));
      });
    });

  function stopAll() {
    players.forEach((player) => player.kill("SIGKILL"));
    players.clear();
    return Promise.resolve();
  }

  return { play, stopAll, playingCount: () => players.size };
}
