import { MAX_LIST_LENGTH, type Settings, type Tile } from "../settings";

const FITS_ONE_CELL = 12;

type Material = Pick<
  Settings,
  "sceneColumn" | "sceneNames" | "sounds" | "quickMessages" | "links" | "lights"
>;

/** The deck of someone who has arranged none: everything at hand, and the scenes unless their column has them. */
export function starterTiles({
  sceneColumn,
  sceneNames,
  sounds,
  quickMessages,
  links,
  lights,
}: Material): Tile[] {
  const named = (kind: Tile["kind"], refId: string, name: string) =>
    ({ kind, refId, size: name.length > FITS_ONE_CELL ? "2x1" : "1x1" }) as const;
  const actions = [
    ...sounds.map(({ id, title }) => named("sound", id, title)),
    ...quickMessages.map(({ id, text }) => named("quickMessage", id, text)),
    ...links.map(({ id, title }) => named("link", id, title)),
    ...lights.map(({ id, name }) => named("light", id, name)),
  ];
  const scenes =
    sceneColumn === "hidden"
      ? sceneNames.map((refId) => ({ kind: "scene", refId, size: "1x1" }) as const)
      : [];
  return [...scenes, ...actions]
    .slice(0, MAX_LIST_LENGTH)
    .map((tile, order) => ({ ...tile, order, id: `${tile.kind}:${tile.refId}` }));
}
