import { type General, GENERAL_ID, type ListName, type Row, type Settings, type Tile } from "./fields";
import type { Records, SettingsDocument } from "./merge";
import { hasAllFields, type SettingsRecord } from "./records";

const DEFAULTS: General = {
  twitchChannel: "",
  aoePlayerId: null,
  sceneColumn: "left",
  columns: 3,
  sceneNames: [],
  lights: [],
};

/** The list that holds what a tile of each kind stands for. */
export const LIST_OF_TILE: Partial<Record<Tile["kind"], ListName>> = {
  sound: "sounds",
  link: "links",
  quickMessage: "quickMessages",
};

/** Keeps the identity of unchanged rows and lists, so that screens redraw only what changed. */
function remembered<Key extends object, Value>(read: (key: Key) => Value) {
  const values = new WeakMap<Key, Value>();
  return (key: Key) => {
    const value = values.get(key) ?? read(key);
    values.set(key, value);
    return value;
  };
}

const valuesOf = ({ fields }: SettingsRecord) =>
  Object.fromEntries(Object.entries(fields).map(([name, { value }]) => [name, value]));

const rowOf = remembered(
  (record: SettingsRecord) => ({ id: record.id, ...valuesOf(record) }) as Row<ListName>,
);

const rowsOf = remembered((records: Records) =>
  [...records.values()]
    .filter(hasAllFields)
    .map(rowOf)
    .sort((a, b) => a.order - b.order || (a.id < b.id ? -1 : 1)),
);

function shownTiles(source: SettingsDocument) {
  const tiles = rowsOf(source.tiles) as Tile[];
  const shown = tiles.filter(({ kind, refId }) => {
    const list = LIST_OF_TILE[kind];
    return !list || source[list].get(refId)?.deleted === false;
  });
  return shown.length === tiles.length ? tiles : shown;
}

/** What screens show: defaults filled in, lists in order, and no tile of a deleted row. */
export function readSettings(source: SettingsDocument): Settings {
  const general = source.general.get(GENERAL_ID);
  return {
    ...DEFAULTS,
    ...(general && valuesOf(general)),
    quickMessages: rowsOf(source.quickMessages) as Settings["quickMessages"],
    links: rowsOf(source.links) as Settings["links"],
    sounds: rowsOf(source.sounds) as Settings["sounds"],
    tiles: shownTiles(source),
  };
}
