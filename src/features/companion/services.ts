import { lastTrackSchema, MUSIC_PATH, type Track } from "@scenelamp/contract/music";
import type { z } from "zod";
import type { LanAddress } from "../../shared/lan/address";
import type { Account } from "../account";
import { lanCompanion, type CompanionClient } from "./client";

export type LastTrack = z.infer<typeof lastTrackSchema>;

/** The account's last track, kept by our server for devices that cannot ask the PC. */
interface MusicArchive {
  read(): Promise<LastTrack>;
  report(track: Track): Promise<unknown>;
}

export interface CompanionServices {
  companionAt(address: LanAddress, secret?: string): CompanionClient;
  musicArchiveOf(account: Pick<Account, "api">): MusicArchive;
}

export const companionServices = (): CompanionServices => ({
  companionAt: lanCompanion,
  musicArchiveOf: ({ api }) => ({
    read: () => api.request({ path: MUSIC_PATH, schema: lastTrackSchema }),
    report: (track) =>
      api.request({ method: "PUT", path: MUSIC_PATH, body: { track }, schema: lastTrackSchema }),
  }),
});
