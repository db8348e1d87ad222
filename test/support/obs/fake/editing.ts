import { announceCreated } from "../../../../src/features/demo/studio/collections";
import {
  findInput,
  findItem,
  findScene,
  findSource,
  inputFields,
  refuse,
  sceneFields,
  itemFields,
  Status,
  type Handlers,
} from "../../../../src/features/demo/studio/requests";
import { addItem, createSource, type Source } from "../../../../src/features/demo/studio/sources";
import type { Studio } from "../../../../src/features/demo/studio/studio";
import { listScenes } from "../../../../src/features/demo/studio/switching";
import type { InputPlan } from "../../../../src/features/demo/studio/plan";
import { colourInput } from "../inputs";
import { createRemoval, holds } from "./removal";

const AUDIO_KINDS = /ffmpeg|vlc|browser|(in|out)put_capture/;

/** What a streamer does in OBS's own window, and the app never does. */
export function createEditing({ world, switching, handlers: { GetSourceScreenshot } }: Studio) {
  const announceScenes = () => world.emit("SceneListChanged", { scenes: listScenes(world) });
  const freeName = (name: string) =>
    world.collection.sources.has(name) ? refuse(Status.alreadyExists) : name;
  const itemOf = (container: Source, name: string) =>
    container.items.find(({ source }) => source.name === name) ?? refuse(Status.notFound);
  const removal = createRemoval(world);

  function create(plan: InputPlan) {
    const source = createSource(plan);
    world.collection.sources.set(freeName(plan.name), source);
    announceCreated(world, source);
    return source;
  }

  function rename(source: Source, name: string) {
    const oldName = source.name;
    source.name = freeName(name);
    world.collection.sources = new Map(
      [...world.collection.sources.values()].map((each) => [each.name, each]),
    );
    return oldName;
  }

  function place(scene: Source, source: Source, enabled = true) {
    if (holds(source, scene)) refuse(Status.creationFailed);
    const item = addItem(scene, source, { hidden: !enabled });
    world.emit("SceneItemCreated", { ...itemFields(scene, item), sceneItemIndex: scene.items.length - 1 });
    return { sceneItemId: item.id };
  }

  function announceOrder(container: Source) {
    const sceneItems = container.items.map(({ id }, sceneItemIndex) => ({ sceneItemId: id, sceneItemIndex }));
    world.emit("SceneItemListReindexed", { ...sceneFields(container), sceneItems });
  }

  const handlers: Handlers = {
    GetSourceScreenshot(request) {
      removal.render(findSource(world, request.sourceName, request.sourceUuid));
      return GetSourceScreenshot?.(request);
    },
    CreateScene({ sceneName }) {
      const scene = create({ name: sceneName, kind: "scene" });
      world.collection.scenes.unshift(scene);
      announceScenes();
      return { sceneUuid: scene.uuid };
    },
    RemoveScene(request) {
      const scene = findScene(world, request);
      const { scenes, program } = world.collection;
      const index = scenes.indexOf(scene);
      const neighbour = scenes[index - 1] ?? scenes[index + 1] ?? refuse(Status.failed);
      scenes.splice(index, 1);
      removal.removeSource(scene);
      if (world.preview === scene) switching.setPreview(neighbour);
      if (program === scene && !world.preview) switching.transitionTo(neighbour);
      announceScenes();
    },
    SetSceneName({ newSceneName, ...address }) {
      const scene = findScene(world, address);
      world.emit("SceneNameChanged", { oldSceneName: rename(scene, newSceneName), ...sceneFields(scene) });
    },
    CreateInput({ inputName, inputKind, inputSettings, sceneItemEnabled, ...address }) {
      const scene = findScene(world, address);
      const { layer } = colourInput(inputName, "#d1d1d1", { ...world.plan.canvas, ...inputSettings });
      const sound = AUDIO_KINDS.test(inputKind) ? () => [] : undefined;
      const input = create({ name: inputName, kind: inputKind, layer, sound });
      return { inputUuid: input.uuid, ...place(scene, input, sceneItemEnabled) };
    },
    RemoveInput: (request) => removal.removeSource(findInput(world, request)),
    SetInputName({ newInputName, ...address }) {
      const input = findInput(world, address);
      world.emit("InputNameChanged", { oldInputName: rename(input, newInputName), ...inputFields(input) });
    },
    GetSceneItemId: ({ sourceName, ...address }) => ({
      sceneItemId: itemOf(findScene(world, address, ["scene", "group"]), sourceName).id,
    }),
    CreateSceneItem: ({ sourceName, sourceUuid, sceneItemEnabled, ...address }) =>
      place(findScene(world, address), findSource(world, sourceName, sourceUuid), sceneItemEnabled),
    RemoveSceneItem(request) {
      const { container, item } = findItem(world, request);
      removal.removeItem(container, item);
    },
    SetSceneItemIndex({ sceneItemIndex, ...address }) {
      const { container, item } = findItem(world, address);
      container.items = container.items.filter((each) => each !== item).toSpliced(sceneItemIndex, 0, item);
      announceOrder(container);
    },
  };

  /** These have no request, so real OBS offers them only to a mouse. */
  const byMouse = {
    /** Drags a scene to a place counted from the top. OBS sends no event for it. */
    moveScene(sceneName: string, place: number) {
      const scene = findScene(world, { sceneName });
      const others = world.collection.scenes.filter((each) => each !== scene);
      world.collection.scenes = others.toSpliced(others.length - place, 0, scene);
    },
    /** The item gets a new id, and all that OBS reports is the scene's new order. */
    moveIntoGroup(sceneName: string, sourceName: string, groupName: string) {
      const scene = findScene(world, { sceneName });
      const item = itemOf(scene, sourceName);
      addItem(findScene(world, { sceneName: groupName }, ["group"]), item.source, {
        ...item,
        hidden: !item.enabled,
      });
      scene.items = scene.items.filter((each) => each !== item);
      announceOrder(scene);
    },
    renameGroup(sceneName: string, newName: string) {
      const group = findScene(world, { sceneName }, ["group"]);
      world.emit("SceneNameChanged", { oldSceneName: rename(group, newName), ...sceneFields(group) });
    },
  };

  return { handlers, byMouse };
}
