import { Picture } from "@shopify/react-native-skia";
import { useEffect, useEffectEvent, useMemo, useRef } from "react";
import { useDerivedValue, useSharedValue } from "react-native-reanimated";
import { useStore } from "zustand";
import { shallow } from "zustand/shallow";
import { useColors } from "../../app/theme";
import { Drawing } from "../../components/Drawing";
import { TRACK_HEIGHT } from "../../components/Slider";
import { ROW_HEIGHT, TRACK } from "./ChannelRow";
import { useDesk, useMixer } from "./hooks";
import type { Levels } from "./levels";
import { createMeterTools, recordMeters, shareOfScale, type Reading } from "./meterPicture";

const areSame = (a: Reading[], b: Reading[]) =>
  a.length === b.length && a.every((reading, row) => shallow(reading, b[row]));

interface MetersProps {
  /** The channels in view, and the row of the first. */
  names: string[];
  firstRow: number;
  width: number;
}

/** All meters in one canvas. Levels reach it through a shared value, so React does not render for them. */
export function Meters({ names, firstRow, width }: MetersProps) {
  const { quiet } = useColors();
  const { watchLevels, wishedMutes } = useMixer();
  const wishes = useStore(wishedMutes);
  const mutes = useDesk(({ sounds }) =>
    names.map((name) => wishes.get(name) ?? sounds.get(name)?.isMuted ?? false),
  );
  const tools = useMemo(() => createMeterTools(width, quiet), [width, quiet]);
  const readings = useSharedValue<Reading[]>([]);
  const picture = useDerivedValue(() => recordMeters(tools, readings.get(), mutes));

  // Kept here as well, since reading a shared value waits for the UI thread.
  const drawn = useRef<Reading[]>([]);
  const draw = useEffectEvent((levels: Levels) => {
    const points = (db?: number) => Math.round(shareOfScale(db) * width);
    const next = names
      .map((name) => levels.get(name))
      .map((level) => ({ bar: points(level?.db), peak: points(level?.peakDb) }));
    if (areSame(next, drawn.current)) return;
    drawn.current = next;
    readings.set(next);
  });
  useEffect(() => watchLevels((levels) => draw(levels)), [watchLevels]);

  return (
    <Drawing
      width={width}
      height={(names.length - 1) * ROW_HEIGHT + TRACK_HEIGHT}
      style={{ position: "absolute", top: firstRow * ROW_HEIGHT + TRACK.top, left: TRACK.left }}
    >
      <Picture picture={picture} />
    </Drawing>
  );
}
