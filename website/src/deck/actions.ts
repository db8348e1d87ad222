import type { RowValues, SettingsEditor, Sync } from "@scenelamp/contract/client";
import { starterTiles } from "@scenelamp/contract/deck";
import type { General, Tile } from "@scenelamp/contract/settings";
import type { Deed, History } from "../editing/history";
import type { NamedTile } from "./tiles";

type Target = Pick<NamedTile, "id" | "name">;

/** Each is one step to undo. The first change to the starter deck also stores it as the user's own. */
export function deckActions({ sync, history }: { sync: Pick<Sync, "store">; history: History }) {
  /** Gives the id that each starter tile has from now on. */
  function adoptStarter(edit: SettingsEditor) {
    const settings = sync.store.getState();
    const starter = settings.tiles.length === 0 ? starterTiles(settings) : [];
    return new Map(
      starter.map(({ id, kind, refId, size }) => [id, edit.add("tiles", { kind, refId, size })]),
    );
  }

  const changeTile = (verb: Deed["verb"], tile: Target, change: (edit: SettingsEditor, id: string) => void) =>
    history.perform({ verb, name: tile.name }, (edit) => {
      const id = adoptStarter(edit).get(tile.id) ?? tile.id;
      change(edit, id);
      return id;
    });

  return {
    keepStarter: () => void history.perform({ verb: "arranged" }, adoptStarter),
    move: (tile: Target, to: number) => changeTile("moved", tile, (edit, id) => edit.move("tiles", id, to)),
    resize: (tile: Target, size: Tile["size"]) =>
      changeTile("changed", tile, (edit, id) => edit.update("tiles", id, { size })),
    remove: (tile: Target) => changeTile("removed", tile, (edit, id) => edit.remove("tiles", id).confirm()),
    add: (tile: RowValues<"tiles">, name: string, { fromBlank = false } = {}) =>
      history.perform({ verb: "added", name }, (edit) => {
        if (!fromBlank) adoptStarter(edit);
        return edit.add("tiles", tile);
      }),
    clear: () =>
      history.perform({ verb: "cleared" }, (edit) =>
        sync.store.getState().tiles.forEach(({ id }) => edit.remove("tiles", id).confirm()),
      ),
    setLayout: <Field extends "columns" | "sceneColumn">(field: Field, value: General[Field], name: string) =>
      history.perform({ verb: "changed", name }, (edit) => edit.setField(field, value)),
  };
}
