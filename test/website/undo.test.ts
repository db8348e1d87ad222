import { createSync } from "@scenelamp/contract/client";
import {
  acceptEdits,
  EMPTY_DOCUMENT,
  MAX_LIST_LENGTH,
  parseEdits,
  readSettings,
  recordsOf,
  TILE_SIZES,
} from "@scenelamp/contract/settings";
import fc from "fast-check";
import { expect, test } from "vitest";
import { deckActions } from "../../website/src/deck/actions";
import { offersOf, shownTiles } from "../../website/src/deck/tiles";
import { createHistory } from "../../website/src/editing/history";
import { change, deletion, general, newMessage, times } from "../support/server/edits";
import { MATERIAL } from "../support/server/material";

const silentSocket = { on: () => () => {}, store: { subscribe: () => () => {} } };

/** The real sync engine and the server's own rule for edits, with no network between them. */
async function openEditor() {
  let stored = EMPTY_DOCUMENT;
  let [time, ids] = [1000, 0];
  function store(edits = []) {
    const { merged, refused } = acceptEdits(stored, parseEdits(edits), ++time);
    stored = merged;
    return { revision: time, serverTime: time, complete: true, records: recordsOf(merged), refused };
  }
  const api = { request: async ({ body }) => store(body?.edits) };
  const sync = createSync({ api, socket: silentSocket, newId: () => `id${++ids}`, now: () => ++time });
  store(MATERIAL);
  sync.start("account");
  await sync.refresh();
  const history = createHistory(sync);
  return {
    sync,
    history,
    deck: deckActions({ sync, history }),
    settings: sync.store.getState,
    tiles: () => shownTiles(sync.store.getState(), "Light"),
    onServer: () => sync.refresh().then(() => readSettings(stored)),
    remove: (list, id) => history.perform({ verb: "deleted" }, (edit) => edit.remove(list, id).confirm()),
    async fromDevice(...edits) {
      await sync.refresh();
      store(edits.map((edit) => ({ ...edit, updatedAt: time + 1000 })));
      await sync.refresh();
    },
  };
}

const names = (tiles) => tiles.map(({ name }) => name);
const withoutIds = (rows) => rows.map(({ id, refId, ...row }) => row);
const asSeen = (settings) => ({
  ...settings,
  sounds: withoutIds(settings.sounds),
  quickMessages: withoutIds(settings.quickMessages),
  tiles: settings.tiles.length > 0 && withoutIds(shownTiles(settings, "Light")),
});

const withOne = (rows, index, act) => rows.length > 0 && act(rows[index % rows.length]);
const STEPS = {
  columns: ({ deck }, a) => deck.setLayout("columns", 2 + (a % 5), ""),
  hideScenes: ({ deck }) => deck.setLayout("sceneColumn", "hidden", ""),
  clear: ({ deck }) => deck.clear(),
  move: ({ deck, tiles }, a, b) => withOne(tiles(), a, (tile) => deck.move(tile, b % tiles().length)),
  resize: ({ deck, tiles }, a, b) => withOne(tiles(), a, (tile) => deck.resize(tile, TILE_SIZES[b % 3])),
  removeTile: ({ deck, tiles }, a) => withOne(tiles(), a, deck.remove),
  addTile: ({ deck, settings }, a) =>
    withOne([...offersOf(settings()).quickMessage], a, ([refId, name]) =>
      deck.add({ kind: "quickMessage", refId, size: "1x1" }, name),
    ),
  addMessage: ({ history }, a) =>
    history.perform({}, (edit) => edit.add("quickMessages", { text: `Line ${a}` })),
  rewrite: ({ history, settings }, a, b) =>
    withOne(settings().quickMessages, a, ({ id }) =>
      history.perform({}, (edit) => edit.update("quickMessages", id, { text: `Text ${b}` })),
    ),
  deleteMessage: ({ remove, settings }, a) =>
    withOne(settings().quickMessages, a, ({ id }) => remove("quickMessages", id)),
};

test("undo and redo, mixed with any edits, give back each earlier state, on the server too", async () => {
  const step = fc.constantFrom(...Object.keys(STEPS), "undo", "undo", "undo", "redo", "redo", "send");
  const steps = fc.array(fc.tuple(step, fc.nat(50), fc.nat(50)), { minLength: 10, maxLength: 40 });
  const property = fc.asyncProperty(steps, async (planned) => {
    const editor = await openEditor();
    const { history, settings, onServer } = editor;
    const states = [asSeen(settings())];
    const depth = () => history.store.getState().past.length;
    for (const [name, a, b] of planned) {
      const depthBefore = depth();
      if (name === "send") await editor.sync.refresh();
      else if (name in STEPS) STEPS[name](editor, a, b);
      else history[name]();
      if (name in STEPS && depth() > depthBefore) states[depth()] = asSeen(settings());
      else expect(asSeen(settings())).toEqual(states[depth()]);
    }
    expect(asSeen(await onServer())).toEqual(states[depth()]);
    while (depth() > 0) history.undo();
    expect(asSeen(await onServer())).toEqual(states[0]);
  });
  await fc.assert(property, { seed: 8, numRuns: 150 });
});

test("the first change to the starter deck keeps its other tiles, unless the user starts empty", async () => {
  const { deck, tiles, history, onServer } = await openEditor();
  deck.move(tiles()[4], 0);
  expect(names(tiles())).toEqual([
    "Ladder",
    "Air horn",
    "Applause",
    "GG",
    "Welcome in, raiders!",
    "Key light",
  ]);
  expect((await onServer()).tiles).toHaveLength(6);
  history.undo();
  expect((await onServer()).tiles).toEqual([]);
  deck.add({ kind: "scene", refId: "Gameplay", size: "2x2" }, "Gameplay", { fromBlank: true });
  expect(names(tiles())).toEqual(["Gameplay"]);
});

test("undo leaves alone what a device has changed or deleted since", async () => {
  const { history, fromDevice, onServer } = await openEditor();
  history.perform({}, (edit) =>
    ["horn", "claps"].forEach((id) => edit.update("sounds", id, { title: "New" })),
  );
  await fromDevice(
    change("sounds", "horn", { pcFilePath: "D:\\horn.wav" }),
    deletion("sounds", "claps"),
    general({ columns: 5 }),
  );
  history.undo();
  expect(await onServer()).toMatchObject({
    columns: 5,
    sounds: [{ title: "Air horn", pcFilePath: "D:\\horn.wav" }],
  });
});

test("an undo that no longer fits its list says so, and works once there is room", async () => {
  const { history, remove, fromDevice, settings } = await openEditor();
  remove("quickMessages", "gg");
  await fromDevice(...times(MAX_LIST_LENGTH - 1, (index) => newMessage(`more${index}`, "More", 10 + index)));
  history.undo();
  expect(history.store.getState().latest.outcome).toBe("listFull");
  await fromDevice(deletion("quickMessages", "more0"));
  history.undo();
  expect(settings().quickMessages[0].text).toBe("GG");
});

test("a tile is missing once a device reports scenes without its own", async () => {
  const { deck, tiles, fromDevice } = await openEditor();
  deck.add({ kind: "scene", refId: "Gameplay", size: "1x1" }, "Gameplay", { fromBlank: true });
  expect(tiles()).toMatchObject([{ isMissing: false }]);
  await fromDevice(general({ sceneNames: ["Intro"] }));
  expect(tiles()).toMatchObject([{ name: "Gameplay", isMissing: true }]);
});
