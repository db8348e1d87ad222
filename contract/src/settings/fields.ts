import * as z from "zod";
import { channelRule, messageRule, pathRule, playerIdRule, titleRule, urlRule } from "../input";

export const MAX_LIST_LENGTH = 500;
export const MIN_COLUMNS = 2;
export const MAX_COLUMNS = 6;
export const MAX_FORMER_NAMES = 4;
export const SCENE_COLUMNS = ["left", "right", "hidden"] as const;
export const TILE_KINDS = ["sound", "scene", "link", "quickMessage", "light"] as const;
export const TILE_SIZES = ["1x1", "2x1", "2x2"] as const;
export const LISTS = ["quickMessages", "links", "sounds", "tiles"] as const;
/** The id of the one record in `general`. */
export const GENERAL_ID = "general";

const order = z.number().min(-1e9).max(1e9);
// OBS and the bridge own these names, so they are kept exactly.
const foreignName = z.string().min(1).max(500);
// The length is checked first, so that a huge list is refused without a look at its items.
const listOf = <Item extends z.ZodType>(item: Item, maxLength = MAX_LIST_LENGTH) =>
  z.array(z.any()).max(maxLength).pipe(z.array(item));

/** Every synced field. Each is stamped and merged by itself. */
export const FIELDS = {
  general: {
    twitchChannel: channelRule,
    aoePlayerId: playerIdRule.nullable(),
    sceneColumn: z.enum(SCENE_COLUMNS),
    columns: z.int().min(MIN_COLUMNS).max(MAX_COLUMNS),
    // Devices publish these two for the website's editor, which cannot see the LAN.
    sceneNames: listOf(foreignName),
    lights: listOf(z.object({ id: foreignName.max(100), name: foreignName })),
  },
  quickMessages: { text: messageRule, order },
  links: { title: titleRule, url: urlRule, favourite: z.boolean(), order },
  sounds: { title: titleRule, pcFilePath: pathRule, order },
  tiles: {
    kind: z.enum(TILE_KINDS),
    // A scene's name, a light's id, or the id of a row in another list.
    refId: foreignName,
    // What its scene was called before, newest first.
    formerNames: listOf(foreignName, MAX_FORMER_NAMES).optional(),
    size: z.enum(TILE_SIZES),
    order,
  },
};

export type Collection = keyof typeof FIELDS;
export type ListName = (typeof LISTS)[number];
export type Values = { [C in Collection]: z.output<z.ZodObject<(typeof FIELDS)[C]>> };
export type Row<List extends ListName> = { id: string } & Values[List];

export type General = Values["general"];
export type QuickMessage = Row<"quickMessages">;
export type PcLink = Row<"links">;
export type Sound = Row<"sounds">;
export type Tile = Row<"tiles">;
export type Settings = General & { [List in ListName]: Row<List>[] };
