import { spawn, type ChildProcess } from "node:child_process";
import type { SoundPlayer } from "../desktop";
import { Refusal } from "../refusal";

const OPTIONS = ["-nodisp", "-vn", "-autoexit", "-loglevel", "level+error", "-stats"];
/** ffplay goes by content, so a playlist named like a sound could otherwise point it anywhere. */
const AUDIO_ONLY = ["-protocol_whitelist", "file", "-format_whitelist", "mp3,wav,flac,ogg,mov,aac,asf,aiff"];
/** Its status line shows this once audio runs, unless the sound is over before the first line. */
const AUDIO_RUNNING = "M-A:";
/** It exits with 0 even when it could not open the file. */
const COMPLAINT = /\[(error|fatal)\]/;

export function createFfplaySounds(): SoundPlayer {
  const players = new Set<ChildProcess>();

  const play = (file: string) =>
    new Promise<void>((resolve, reject) => {
      const player = spawn("ffplay", [...OPTIONS, ...AUDIO_ONLY, "-i", `file:${file}`], {
        stdio: ["ignore", "ignore", "pipe"],
      });
      players.add(player);
      let hasComplained = false;
      player.stderr.setEncoding("utf8").on("data", (output: string) => {
        hasComplained ||= COMPLAINT.test(output);
        if (output.includes(AUDIO_RUNNING)) resolve();
      });
      player.on("error", () => reject(new Refusal("noSoundPlayer")));
      player.on("close", (code) => {
        players.delete(player);
        if (player.killed || (code === 0 && !hasComplained)) resolve();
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
