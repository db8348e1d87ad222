import { starterTiles } from "@scenelamp/contract/deck";
import { useMemo } from "react";
import { useHasBridge, useLightsState } from "../lights";
import { useSceneNames } from "../scenes";
import { useSettingsValue } from "../settings";

/** The tiles that this device shows: the arranged ones, or else a start from what it has at hand. */
export function useTiles() {
  const settings = useSettingsValue((all) => all);
  const isArranged = settings.tiles.length > 0;
  const { listed: sceneNames } = useSceneNames();
  const hasBridge = useHasBridge();
  const lights = useLightsState(({ targets }) => (isArranged ? null : targets));
  const tiles = useMemo(() => {
    const all = lights ? starterTiles({ ...settings, sceneNames, lights }) : settings.tiles;
    return hasBridge ? all : all.filter(({ kind }) => kind !== "light");
  }, [settings, sceneNames, lights, hasBridge]);
  return { tiles, isArranged };
}
