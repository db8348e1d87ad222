import { z } from "zod";

const PROFILE_ID = /^[1-9]\d{0,9}$/;
const STEAM_ID = /^7656\d{13}$/;

export const isSteamId = (id: string) => STEAM_ID.test(id);

/** The game's own profile number, or a 17-digit Steam ID. */
export const playerIdSchema = z.string().refine((id) => PROFILE_ID.test(id) || isSteamId(id));

const PLACES_OF_AN_ID = [
  /^#?(\d+)$/,
  /^(\d+)-(?!\d+(?:-\d+)*$)[^/\s]+$/,
  /\baoe4world\.com\/(?:[\w-]+\/)*?players\/(\d+)(?:[-/?#\s]|$)/i,
  /\bageofempires\.com\/\S*[?&]profileId=(\d+)(?:[&#\s]|$)/i,
  /\bsteamcommunity\.com\/profiles\/(\d+)(?:[/?#\s]|$)/i,
];

export type PlayerIdProblem = "empty" | "steamName" | "link" | "notAnId";

function problemWith(text: string): PlayerIdProblem {
  if (text === "") return "empty";
  if (/steamcommunity\.com\/id\//i.test(text)) return "steamName";
  return /\w\.\w+\/|^https?:/i.test(text) ? "link" : "notAnId";
}

/** Reads an id, or a link to a profile on AoE4 World, ageofempires.com or Steam. */
export function parsePlayerId(typed: string): { problem: null; id: string } | { problem: PlayerIdProblem } {
  const text = typed.replace(/["'“”„<>]/g, "").trim();
  const found = PLACES_OF_AN_ID.map((place) => place.exec(text)?.[1]).find(Boolean);
  const id = playerIdSchema.safeParse(found?.replace(/^0+/, ""));
  return id.success ? { problem: null, id: id.data } : { problem: problemWith(text) };
}
