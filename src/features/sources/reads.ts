import { z } from "zod";
import { ObsRefusal, ObsStatus, type ObsLink } from "../obs";
import type { Item } from "./state";

const itemList = z.array(
  z.object({
    sceneItemId: z.number(),
    sceneItemEnabled: z.boolean(),
    sourceName: z.string(),
    sourceUuid: z.string().optional(),
    inputKind: z.string().nullish(),
    isGroup: z.boolean().nullish(),
    sceneItemTransform: z.object({ sourceWidth: z.number(), sourceHeight: z.number() }).partial().nullish(),
  }),
);

const aspectOf = ({ sourceWidth = 0, sourceHeight = 0 }) =>
  sourceWidth > 0 && sourceHeight > 0 ? sourceWidth / sourceHeight : null;

/** A container's items, top first, or null if it has just gone or changed its name. */
export async function readItems(obs: ObsLink, sceneName: string, isGroup: boolean): Promise<Item[] | null> {
  try {
    const { sceneItems } = await obs.request(isGroup ? "GetGroupSceneItemList" : "GetSceneItemList", {
      sceneName,
    });
    return itemList
      .parse(sceneItems)
      .reverse()
      .map((item) => ({
        id: item.sceneItemId,
        name: item.sourceName,
        uuid: item.sourceUuid,
        kind: item.inputKind ?? (item.isGroup ? "group" : "scene"),
        isShown: item.sceneItemEnabled,
        aspect: aspectOf({ ...item.sceneItemTransform }),
      }));
  } catch (error) {
    if (error instanceof ObsRefusal && error.code !== ObsStatus.notReady) return null;
    throw error;
  }
}
