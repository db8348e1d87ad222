import type { MusicAction } from "@scenelamp/contract/companion";
import type { Track } from "@scenelamp/contract/music";

/** Shorter than the app's own time-out, so a stuck player does not make the whole PC look unreachable. */
export const MUSIC_TIMEOUT_MS = 3000;

/** What a player says, unchecked. A duration of 0 means that it gives none. */
export type PlayerReading = Track & { positionMs: number; durationMs: number };

export interface MusicPlayer {
  read(): Promise<PlayerReading | null>;
  control(action: MusicAction): Promise<void>;
}

export interface SoundPlayer {
  /** Resolves once the sound has started, over any that still play. */
  play(file: string): Promise<void>;
  stopAll(): Promise<void>;
  /** Counts sounds that are still starting, too. */
  playingCount(): number;
}

/** Everything that the companion asks of the operating system. */
export interface Desktop {
  music: MusicPlayer;
  sounds: SoundPlayer;
  openLink(url: string): Promise<unknown>;
  close(): void;
}
