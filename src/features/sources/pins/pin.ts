import { z } from "zod";
import { identitySchema, matching, renamed, type Identity } from "../../../shared/identity";
import { keyOf, type Containers } from "../state";
import { groupsOf, placedIn, usesOf, type PlacedItem } from "../tree";

const addressSchema = z.object({ container: z.string(), id: z.number() });

export const pinSchema = z.object({
  id: z.string(),
  /** The scene that holds the item, itself or in one of its groups. */
  scene: identitySchema,
  group: identitySchema.nullable(),
  source: identitySchema,
  kind: z.string(),
  itemId: z.number(),
  /** The source's other copies in that scene, which the pin must never jump to. */
  twins: z.array(addressSchema),
});

export type Pin = z.infer<typeof pinSchema>;

export interface Collection {
  scenes: Identity[];
  containers: Containers;
}

const identityOf = ({ name, uuid }: Identity): Identity => (uuid ? { name, uuid } : { name });

const ownItems = (containers: Containers, scene: string) =>
  [scene, ...groupsOf(containers, scene)].flatMap((container) => placedIn(containers, container));

/** Everything by which the item can be found again. `home` says which scene, for a group that is in several. */
export function describePin(
  { scenes, containers }: Collection,
  item: PlacedItem,
  home?: Identity,
): Omit<Pin, "id"> | null {
  const holders = usesOf(containers, item.container).filter(({ kind }) => kind === "group");
  const owners = scenes.filter(
    ({ name }) => name === item.container || holders.some(({ container }) => container === name),
  );
  const scene = (home && matching(owners, home)[0]) ?? owners[0];
  if (!scene) return null;
  const twins = ownItems(containers, scene.name).filter(
    (other) => other.name === item.name && keyOf(other) !== keyOf(item),
  );
  return {
    scene: identityOf(scene),
    group: holders[0] ? identityOf(holders[0]) : null,
    source: identityOf(item),
    kind: item.kind,
    itemId: item.id,
    twins: twins.map(({ container, id }) => ({ container, id })),
  };
}

/** The pinned item as it is now: also after a rename, a move into or out of a group, or being added again. */
export function findPinned({ scenes, containers }: Collection, pin: Pin): PlacedItem | undefined {
  const [scene] = matching(scenes, pin.scene);
  if (!scene) return undefined;
  const items = ownItems(containers, scene.name);
  const container = pin.group ? matching(items, pin.group)[0]?.name : scene.name;
  const today = new Map([
    [pin.scene.name, scene.name],
    [pin.group?.name, container],
  ]);
  const twins = new Set(
    pin.twins.map((twin) => keyOf({ ...twin, container: today.get(twin.container) ?? twin.container })),
  );
  const copies = matching(items, pin.source);
  const candidates = copies.filter((copy) => !twins.has(keyOf(copy)));
  return (
    copies.find((copy) => copy.container === container && copy.id === pin.itemId) ??
    candidates.find((copy) => copy.container === container) ??
    candidates[0]
  );
}

export function renamePin(pin: Pin, from: string, to: string): Pin {
  return {
    ...pin,
    scene: renamed(pin.scene, from, to),
    group: pin.group && renamed(pin.group, from, to),
    source: renamed(pin.source, from, to),
    twins: pin.twins.map((twin) => (twin.container === from ? { ...twin, container: to } : twin)),
  };
}
