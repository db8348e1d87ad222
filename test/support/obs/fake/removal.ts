import { announceRemoved } from "../../../../src/features/demo/studio/collections";
import { itemFields } from "../../../../src/features/demo/studio/requests";
import type { Item, Source } from "../../../../src/features/demo/studio/sources";
import type { World } from "../../../../src/features/demo/studio/world";

export const holds = (container: Source, wanted: Source): boolean =>
  container === wanted || container.items.some(({ source }) => holds(source, wanted));

/** OBS reports a removal at once, yet lists the source until each scene that held it is next drawn. */
export function createRemoval(world: World) {
  const removed = new WeakSet<Source>();

  function markRemoved(source: Source) {
    if (!removed.has(source)) announceRemoved(world, source);
    removed.add(source);
  }

  function destroyIfUnused(source: Source) {
    const { sources, scenes, devices } = world.collection;
    if ([...scenes, ...devices.values()].some((user) => holds(user, source))) return;
    markRemoved(source);
    sources.delete(source.name);
    source.items.forEach((item) => destroyIfUnused(item.source));
  }

  function removeItem(container: Source, item: Item) {
    container.items = container.items.filter((each) => each !== item);
    world.emit("SceneItemRemoved", itemFields(container, item));
    destroyIfUnused(item.source);
  }

  function render(container: Source) {
    for (const item of container.items) {
      if (removed.has(item.source)) removeItem(container, item);
      else render(item.source);
    }
  }

  const renderShown = () => [world.aired.scene, world.preview].forEach((scene) => scene && render(scene));

  function removeSource(source: Source) {
    const { devices } = world.collection;
    devices.forEach((device, slot) => device === source && devices.delete(slot));
    markRemoved(source);
    renderShown();
    destroyIfUnused(source);
  }

  world.listen(({ type }) => {
    if (type === "SceneTransitionStarted" || type === "CurrentPreviewSceneChanged") renderShown();
  });

  return { removeSource, removeItem, render };
}
