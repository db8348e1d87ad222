import { execFile, type ExecFileException } from "node:child_process";
import { promisify } from "node:util";
import { MUSIC_TIMEOUT_MS, type MusicPlayer, type PlayerReading } from "../desktop";
import { Refusal } from "../refusal";

const FIELD_END = "\x1f";
const PLAYER_END = "\x1e";
const FIELDS = ["playerInstance", "status", "position", "mpris:length", "title", "artist", "album"];
const FORMAT = FIELDS.map((field) => `{{${field}}}`).join(FIELD_END) + PLAYER_END;

/** Null when playerctl ran and found no player that could do it. */
async function playerctl(...args: string[]) {
  try {
    return (await promisify(execFile)("playerctl", args, { timeout: MUSIC_TIMEOUT_MS })).stdout;
  } catch (error) {
    if ((error as ExecFileException).code === 1) return null;
    throw new Refusal("musicUnavailable");
  }
}

function parsePlayer(text: string): PlayerReading & { id: string } {
  const [id = "", status, position, length, title = "", artist = "", album = ""] = text.split(FIELD_END);
  const inMs = (microseconds = "") => Math.round(Number(microseconds) / 1000) || 0;
  const isPlaying = status === "Playing";
  return {
    id: id.trim(),
    title,
    artist,
    album,
    isPlaying,
    positionMs: inMs(position),
    durationMs: inMs(length),
  };
}

export function createMprisMusic(): MusicPlayer {
  let followedId: string | undefined;

  /** Follows the player that plays, and stays with it while it is paused, so that Play resumes that one. */
  async function read() {
    const output = (await playerctl("--all-players", "metadata", "--format", FORMAT)) ?? "";
    const players = output.split(PLAYER_END).slice(0, -1).map(parsePlayer);
    const playing = players.filter(({ isPlaying }) => isPlaying);
    const candidates = playing.length > 0 ? playing : players;
    const player = candidates.find(({ id }) => id === followedId) ?? candidates[0];
    followedId = player?.id;
    return player ?? null;
  }

  return {
    read,
    async control(action) {
      const player = await read();
      if (!player) throw new Refusal("noPlayer");
      if ((await playerctl(`--player=${player.id}`, action)) === null) throw new Refusal("playerRefused");
    },
  };
}
